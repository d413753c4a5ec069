import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useReduceMotion } from 'app/components/ReduceMotionProvider';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';
import { extendDarkSky, skies, type SkyTheme } from 'app/theme/skies';

import { Landscape } from './Landscape';
import { Ridges } from './Ridges';
import { PlumBranch, Warbler } from './Warbler';

// These are in the coordinate system of the warbler's artwork.
const ARTWORK = { width: 283, height: 253, centerX: 137, ridgesHeight: 88 };
const SUN = { cx: 151, cy: 92, r: 75 };
const HALO_RADII = [99, 126];
const SUNRISE_DISTANCE = 215;

const MAX_SCALE = 1.5;
const FADE_CONFIG = { duration: 1500, reduceMotion: ReduceMotion.Never };

export interface SceneProps {
  sky: SkyTheme;
  /** From 0, almost black with the sun below the ridges, to 1. */
  daylightFraction: number;
  hasWarbler: boolean;
}

interface SunriseSceneProps extends SceneProps {
  /** The area, from the parent's bottom left corner, in which the sun and the warbler are centred. */
  stageWidth: number;
  stageHeight: number;
  /** The height of the text above the stage, behind which the sky stays dark. */
  headerHeight: number;
}

/** Fills a parent that is as wide as the window with the sky, the sun and the plum branch. */
export const SunriseScene = memo(function SunriseScene({
  sky,
  daylightFraction,
  hasWarbler,
  stageWidth,
  stageHeight,
  headerHeight,
}: SunriseSceneProps): ReactElement {
  const { width } = useWindowDimensions();
  const scale = Math.min(stageWidth / ARTWORK.width, stageHeight / ARTWORK.height, MAX_SCALE);
  const sunriseDistance = useReduceMotion() ? 0 : SUNRISE_DISTANCE * scale;
  const darkness = useDerivedValue(() => withTiming((1 - daylightFraction) ** 2, FADE_CONFIG));
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: darkness.get() * sunriseDistance }],
  }));
  const darknessStyle = useAnimatedStyle(() => ({ opacity: darkness.get() }));
  const warblerStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hasWarbler ? 1 : 0, FADE_CONFIG),
  }));
  const ridgesHeight = ARTWORK.ridgesHeight * scale;
  // The canvas extends above the artwork by its own height, which leaves space for the halo.
  const canvasProps = {
    width,
    height: 2 * ARTWORK.height * scale,
    viewBox: [
      ARTWORK.centerX - stageWidth / scale / 2,
      -ARTWORK.height,
      width / scale,
      2 * ARTWORK.height,
    ].join(' '),
  };

  return (
    <View aria-hidden style={sharedStyles.overlay}>
      <Landscape
        sky={extendDarkSky(sky, headerHeight / (headerHeight + stageHeight))}
        ridgesHeight={ridgesHeight}
      >
        <Animated.View style={[sharedStyles.overlay, darknessStyle]}>
          <Landscape sky={skies.preDawn} ridgesHeight={ridgesHeight} />
        </Animated.View>
        <Animated.View style={[styles.canvas, sunStyle]}>
          <Svg {...canvasProps} fill={colors.sun}>
            {HALO_RADII.map((radius) => (
              <Circle key={radius} {...SUN} r={radius} fillOpacity={0.11} />
            ))}
            <Circle {...SUN} />
          </Svg>
        </Animated.View>
      </Landscape>
      <Animated.View needsOffscreenAlphaCompositing style={[sharedStyles.overlay, darknessStyle]}>
        <Ridges ridgeColors={skies.preDawn.ridgeColors} width={width} height={ridgesHeight} />
      </Animated.View>
      <View style={styles.canvas}>
        <Svg {...canvasProps}>
          <PlumBranch />
        </Svg>
      </View>
      <Animated.View style={[styles.canvas, warblerStyle]}>
        <Svg {...canvasProps}>
          <Warbler />
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, bottom: 0 },
});
