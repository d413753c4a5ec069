import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { computePolarPoint } from 'app/domain/polar';
import { MINUTES_PER_DAY } from 'app/domain/units';
import { DIAL, MARKER_TOUCH_SIZE } from 'app/screens/home/dial/dialGeometry';

const STEP_COUNT = 24;

function getKnobSize(): number {
  const style = screen.getByRole('adjustable', { name: 'Wake time' }).props.style as ViewStyle;
  return Number(StyleSheet.flatten(style).width);
}

/** Drags along a circle whose centre is the window's origin. touchPoint is within the view. */
function dragHandleAlongCircle(
  testId: string,
  touchPoint: { x: number; y: number },
  arc: { radius: number; startTurns: number; sweepTurns: number },
): void {
  const points = Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
    const { x, y } = computePolarPoint(
      arc.startTurns + (arc.sweepTurns * index) / STEP_COUNT,
      arc.radius,
    );
    return { absoluteX: x, absoluteY: y };
  });
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, ...points[0], ...touchPoint },
    ...points.map((point) => ({ state: State.ACTIVE, ...point })),
    { state: State.END },
  ]);
}

/** A positive sweepTurns is clockwise. */
export function dragKnob(sweepTurns: number): void {
  const radius = getKnobSize() / 2;
  dragHandleAlongCircle('knobDrag', { x: radius, y: 0 }, { radius, startTurns: 0, sweepTurns });
}

export function dragMarker(startMinutes: number, sweepMinutes: number): void {
  const radius = (getKnobSize() / 2 / DIAL.knobRadius) * DIAL.ringRadius;
  const center = MARKER_TOUCH_SIZE / 2;
  const arc = {
    radius,
    startTurns: startMinutes / MINUTES_PER_DAY,
    sweepTurns: sweepMinutes / MINUTES_PER_DAY,
  };
  dragHandleAlongCircle('markerDrag', { x: center, y: center }, arc);
}

export function tapKnob(): void {
  fireGestureHandler(getByGestureTestId('knobTap'));
}

export function longPressKnob(): void {
  fireGestureHandler(getByGestureTestId('knobLongPress'));
}
