import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { sharedStyles } from 'app/theme/sharedStyles';
import type { GradientStop } from 'app/theme/skies';

interface GradientProps {
  stops: readonly GradientStop[];
  isHorizontal?: boolean;
}

/** Fills its parent with a linear gradient, top to bottom or left to right. */
export function Gradient({ stops, isHorizontal = false }: GradientProps): ReactElement {
  const gradientId = useId();
  const [endX, endY] = isHorizontal ? [1, 0] : [0, 1];
  return (
    <View aria-hidden style={sharedStyles.overlay}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={endX} y2={endY}>
            {stops.map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
