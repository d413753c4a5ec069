import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { DISTANT_WAKE_TIME_MS } from 'app/domain/nightWarnings';
import { computePolarPoint, createArcPath } from 'app/domain/polar';
import { wrapValue } from 'app/domain/range';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import { DAY_MS, MINUTES_PER_DAY } from 'app/domain/units';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

import { DIAL } from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MAX_SWEEP_TURNS = DISTANT_WAKE_TIME_MS / DAY_MS;

/** A dot at the current time, and a dotted arc from it to the wake time. */
export function SleepArc({
  now,
  wakeMinutes,
}: {
  now: Date;
  wakeMinutes: SharedValue<number>;
}): ReactElement {
  const nowTurns = getMinutesOfDay(now) / MINUTES_PER_DAY;
  const { x, y } = computePolarPoint(nowTurns, DIAL.ringRadius);
  const arcProps = useAnimatedProps(() => {
    const sweepTurns = wrapValue(wakeMinutes.get() / MINUTES_PER_DAY - nowTurns, 1);
    return {
      d: createArcPath(nowTurns, sweepTurns, DIAL.ringRadius),
      strokeOpacity: sweepTurns > MAX_SWEEP_TURNS ? 0 : 0.9,
    };
  });
  return (
    <View aria-hidden style={sharedStyles.overlay}>
      <Svg width="100%" height="100%" viewBox={DIAL.viewBox}>
        <AnimatedPath
          animatedProps={arcProps}
          fill="none"
          stroke={colors.text}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
        <Circle
          cx={x}
          cy={y}
          r={5.2}
          fill={colors.text}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}
