import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useUpdateSettings } from 'app/stores/hooks';
import { useHaptics } from 'app/stores/useHaptics';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

import { DIAL } from './dialGeometry';
import { KnobDisplay } from './KnobDisplay';
import { DRAG_THRESHOLD, useDialDrag, type DialDragOptions } from './useDialDrag';
import { useKnobAccessibility } from './useKnobAccessibility';

const LOCK_PRESS_DURATION_MS = 1500;
const PRESS_FADE_CONFIG = {
  duration: LOCK_PRESS_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface KnobProps {
  scale: number;
  dragOptions: DialDragOptions;
  onTypeTime: () => void;
}

/** A drag turns the minutes, a tap opens the time field, and a long press toggles the lock. */
export function Knob({ scale, dragOptions, onTypeTime }: KnobProps): ReactElement {
  const { wakeMinutes, isLocked } = dragOptions;
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const [hasUnlockHint, setHasUnlockHint] = useState(false);
  const pressProgress = useSharedValue(0);
  const size = 2 * DIAL.knobRadius * scale;

  function toggleLock(): void {
    updateSettings({ knobLocked: !isLocked });
    setHasUnlockHint(false);
    playHaptic('impact');
  }

  const drag = useDialDrag({ kind: 'knob', size, orbitRadius: 0 }, dragOptions);
  const longPress = Gesture.LongPress()
    .withTestId('knobLongPress')
    .runOnJS(true)
    .minDuration(LOCK_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onBegin(() => pressProgress.set(withTiming(1, PRESS_FADE_CONFIG)))
    .onStart(toggleLock)
    .onFinalize(() => pressProgress.set(withTiming(0)));
  const tap = Gesture.Tap()
    .withTestId('knobTap')
    .runOnJS(true)
    .onStart(isLocked ? () => setHasUnlockHint(true) : onTypeTime);
  const accessibilityProps = useKnobAccessibility(onTypeTime, toggleLock);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(wakeMinutes.get() % 60) * 6}deg` }],
  }));
  const pressStyle = useAnimatedStyle(() => ({ opacity: pressProgress.get() }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, longPress, tap)}>
      <View
        {...accessibilityProps}
        collapsable={false}
        style={[sharedStyles.center, { width: size, height: size }]}
      >
        <Animated.View style={[styles.pressOutline, { borderRadius: size / 2 }, pressStyle]} />
        <Animated.View style={[sharedStyles.overlay, rotationStyle]}>
          <View style={[styles.minuteTick, { marginTop: 6 * scale, height: 12 * scale }]} />
        </Animated.View>
        <KnobDisplay scale={scale} isLocked={isLocked} hasUnlockHint={isLocked && hasUnlockHint} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressOutline: { ...sharedStyles.overlay, borderWidth: 2, borderColor: colors.accent },
  minuteTick: { alignSelf: 'center', width: 3, borderRadius: 1.5, backgroundColor: colors.accent },
});
