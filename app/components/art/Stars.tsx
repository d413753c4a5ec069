import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

const FIELD_WIDTH = 1400;
const FIELD_HEIGHT = 300;
const STAR_COUNT = 150;

/** Returns a repeatable pseudo-random value in [0, 1) for seed. */
function hashToUnitInterval(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const heightFraction = hashToUnitInterval(3 * index + 2);
  const brightness = hashToUnitInterval(3 * index + 3);
  return {
    cx: hashToUnitInterval(3 * index + 1) * FIELD_WIDTH,
    cy: heightFraction * FIELD_HEIGHT,
    r: 0.5 + 0.7 * brightness,
    opacity: (0.2 + 0.5 * brightness) * (1 - 0.8 * heightFraction),
  };
});

/** A star field along the top of its parent, which fades towards the horizon. */
export const Stars = memo(function Stars({ width }: { width: number }): ReactElement {
  return (
    <View aria-hidden style={sharedStyles.overlay}>
      <Svg width={width} height={FIELD_HEIGHT}>
        {STARS.filter((star) => star.cx < width).map((star) => (
          <Circle key={star.cx} fill={colors.text} {...star} />
        ))}
      </Svg>
    </View>
  );
});
