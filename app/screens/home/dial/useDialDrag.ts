import { useMemo } from 'react';
import { Gesture, type GestureType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  computeAngleTurns,
  computeKnobMinutes,
  computeMarkerMinutes,
  computeRotationTurns,
} from 'app/domain/dial';
import { computePolarPoint } from 'app/domain/polar';
import { MINUTES_PER_DAY } from 'app/domain/units';

export const DRAG_THRESHOLD = 10;
/** Close to the centre, a small movement would be a large rotation. */
const DEAD_ZONE_RADIUS = 24;

export interface DialDragOptions {
  wakeMinutes: SharedValue<number>;
  isLocked: boolean;
  /** The enclosing scroll view's gesture, which waits for the drag. */
  scrollGesture: GestureType;
  /** Called on the JS thread for each new value. */
  onStep: (minutesOfDay: number) => void;
  onRelease: (minutesOfDay: number) => void;
}

interface DragHandle {
  kind: 'knob' | 'marker';
  /** The width and height of the dragged view. */
  size: number;
  /** The distance from the dial's centre to the view's centre. */
  orbitRadius: number;
}

/** Returns the gesture that rotates a handle around the dial's centre, on the UI thread. */
export function useDialDrag(
  { kind, size, orbitRadius }: DragHandle,
  { wakeMinutes, isLocked, scrollGesture, onStep, onRelease }: DialDragOptions,
): PanGesture {
  const dragState = useSharedValue({
    centerX: 0,
    centerY: 0,
    startMinutes: 0,
    angleTurns: 0,
    rotationTurns: 0,
  });

  return useMemo(() => {
    const computeMinutes = kind === 'knob' ? computeKnobMinutes : computeMarkerMinutes;
    return Gesture.Pan()
      .withTestId(`${kind}Drag`)
      .enabled(!isLocked)
      .maxPointers(1)
      .minDistance(kind === 'knob' ? DRAG_THRESHOLD : 0)
      .blocksExternalGesture(scrollGesture)
      .onBegin((event) => {
        // The marker moves during the drag, so the dial's centre is kept in window coordinates.
        const startMinutes = wakeMinutes.get();
        const handleCenter = computePolarPoint(startMinutes / MINUTES_PER_DAY, orbitRadius);
        const x = handleCenter.x + event.x - size / 2;
        const y = handleCenter.y + event.y - size / 2;
        dragState.set({
          centerX: event.absoluteX - x,
          centerY: event.absoluteY - y,
          startMinutes,
          angleTurns: computeAngleTurns(x, y),
          rotationTurns: 0,
        });
      })
      .onUpdate((event) => {
        const state = dragState.get();
        const x = event.absoluteX - state.centerX;
        const y = event.absoluteY - state.centerY;
        const angleTurns = computeAngleTurns(x, y);
        const isInDeadZone = Math.hypot(x, y) < DEAD_ZONE_RADIUS;
        const stepTurns = isInDeadZone ? 0 : computeRotationTurns(state.angleTurns, angleTurns);
        const rotationTurns = state.rotationTurns + stepTurns;
        dragState.set({ ...state, angleTurns, rotationTurns });
        const minutesOfDay = computeMinutes(state.startMinutes, rotationTurns);
        if (minutesOfDay === wakeMinutes.get()) return;
        wakeMinutes.set(minutesOfDay);
        scheduleOnRN(onStep, minutesOfDay);
      })
      .onEnd(() => {
        scheduleOnRN(onRelease, wakeMinutes.get());
      });
  }, [kind, size, orbitRadius, wakeMinutes, isLocked, scrollGesture, onStep, onRelease, dragState]);
}
