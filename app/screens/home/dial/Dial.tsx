import { useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getLocalDate, getUtcOffsetMinutes } from 'app/domain/localDate';
import { MINUTE_MS } from 'app/domain/units';
import { parseWakeTime, serializeWakeTime } from 'app/domain/wakeTime';
import { setDraftMinutes } from 'app/screens/home/wakeTimeDraft';
import { useSettings, useUpdateSettings } from 'app/stores/hooks';
import { useHaptics } from 'app/stores/useHaptics';
import { useNow } from 'app/stores/useNow';
import { sharedStyles } from 'app/theme/sharedStyles';

import { DIAL } from './dialGeometry';
import { Knob } from './Knob';
import { RingMarker } from './RingMarker';
import { SleepArc } from './SleepArc';
import { SunRing } from './SunRing';

interface DialProps {
  size: number;
  scrollGesture: GestureType;
  onTypeTime: () => void;
}

/** The wake time's knob inside the sun ring. */
export function Dial({ size, scrollGesture, onTypeTime }: DialProps): ReactElement {
  const { wakeTime, knobLocked } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const now = useNow(MINUTE_MS);
  const wakeMinutes = useSharedValue(parseWakeTime(wakeTime));
  const scale = size / DIAL.size;

  useEffect(() => wakeMinutes.set(parseWakeTime(wakeTime)), [wakeMinutes, wakeTime]);
  useEffect(() => () => setDraftMinutes(null), []);

  const handleStep = useCallback(
    (minutesOfDay: number) => {
      setDraftMinutes(minutesOfDay);
      playHaptic('selection');
    },
    [playHaptic],
  );
  const handleRelease = useCallback(
    (minutesOfDay: number) => {
      updateSettings({ wakeTime: serializeWakeTime(minutesOfDay) });
      setDraftMinutes(null);
    },
    [updateSettings],
  );
  const dragOptions = {
    wakeMinutes,
    isLocked: knobLocked,
    scrollGesture,
    onStep: handleStep,
    onRelease: handleRelease,
  };

  return (
    <View style={[sharedStyles.center, { width: size, height: size }]}>
      <SunRing key={getUtcOffsetMinutes(now)} date={getLocalDate(now)} scale={scale} />
      <SleepArc now={now} wakeMinutes={wakeMinutes} />
      <Knob scale={scale} dragOptions={dragOptions} onTypeTime={onTypeTime} />
      <RingMarker scale={scale} dragOptions={dragOptions} />
    </View>
  );
}
