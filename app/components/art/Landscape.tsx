import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';
import type { SkyTheme } from 'app/theme/skies';

import { Gradient } from './Gradient';
import { Ridges } from './Ridges';
import { Stars } from './Stars';

/** The height of the lowest point of the far ridge, as a fraction of the ridges' height. */
const HORIZON_FRACTION = 0.66;

interface LandscapeProps {
  sky: SkyTheme;
  ridgesHeight: number;
  /** The distance from the parent's bottom edge to the foot of the ridges. */
  bottomOffset?: number;
  /** Drawn in front of the sky and behind the ridges. */
  children?: ReactNode;
}

/** Fills a parent that is as wide as the window with a sky above the ridges. */
export const Landscape = memo(function Landscape({
  sky,
  ridgesHeight,
  bottomOffset = 0,
  children,
}: LandscapeProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={[sharedStyles.overlay, { bottom: bottomOffset }]}>
      <View style={[sharedStyles.overlay, { bottom: ridgesHeight * HORIZON_FRACTION }]}>
        <Gradient stops={sky.gradientStops} />
        {sky.hasStars && <Stars width={width} />}
      </View>
      <View style={styles.clippedLayer}>{children}</View>
      <Ridges ridgeColors={sky.ridgeColors} width={width} height={ridgesHeight} />
      <View style={styles.seamCover} />
    </View>
  );
});

const styles = StyleSheet.create({
  clippedLayer: { ...sharedStyles.overlay, overflow: 'hidden' },
  // The far ridges' colours show along the anti-aliased bottom edge.
  seamCover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -3,
    height: 6,
    backgroundColor: colors.background,
  },
});
