import { interpolateMagma } from 'd3-scale-chromatic';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAdjustableProps } from 'app/components/hooks/useAdjustableProps';
import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { Touchable } from 'app/components/Touchable';
import { clampValue } from 'app/domain/range';
import { resampleLevels } from 'app/domain/waveformLevels';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

const BAR_PITCH = 5;
const BAR_WIDTH = 3;
const COLOR_STEP_COUNT = 10;
const UNPLAYED_OPACITY = 0.35;
const SEEK_STEP = 0.1;

interface WaveformProps {
  /** Audio levels in [0, 1]. */
  levels: number[];
  height: number;
  /** The played fraction in [0, 1], or null when the sound is not loaded. */
  progress: number | null;
  label: string;
  onSeek: (progress: number) => void;
}

/** Returns one path per colour, so that a list row mounts a few native views, not one per bar. */
function createBarPaths(levels: number[], width: number, height: number): Map<string, string> {
  const barLevels = resampleLevels(levels, Math.floor(width / BAR_PITCH));
  const pathsByColor = new Map<string, string>();
  barLevels.forEach((level, index) => {
    const steppedLevel = Math.round(level * COLOR_STEP_COUNT) / COLOR_STEP_COUNT;
    const color = interpolateMagma(0.45 + 0.5 * steppedLevel);
    const x = ((index + 0.5) * width) / barLevels.length;
    const barLength = Math.max(0.1, level * (height - BAR_WIDTH));
    const barPath = `M${x} ${(height - barLength) / 2}v${barLength}`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + barPath);
  });
  return pathsByColor;
}

/** A sound drawn in the magma colour scale, as wide as its parent. A tap plays from that point. */
export function Waveform({ levels, height, progress, label, onSeek }: WaveformProps): ReactElement {
  const { width, handleLayout } = useLayoutSize();
  const adjustableProps = useAdjustableProps((direction) =>
    onSeek(clampValue((progress ?? 0) + direction * SEEK_STEP, 0, 1)),
  );
  const pressX = useRef(0);
  const bars = useMemo(
    () => (
      <Svg width={width} height={height}>
        {[...createBarPaths(levels, width, height)].map(([color, path]) => (
          <Path key={color} d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
        ))}
      </Svg>
    ),
    [levels, width, height],
  );

  return (
    <Touchable
      {...adjustableProps}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((progress ?? 0) * 100)}
      onLayout={handleLayout}
      onPressIn={({ nativeEvent }) => (pressX.current = nativeEvent.locationX)}
      onPress={() => onSeek(clampValue(pressX.current / Math.max(1, width), 0, 1))}
      style={{ height: Math.max(height, layout.minTouchSize) }}
    >
      <View style={[styles.layer, progress !== null && styles.unplayed]}>{bars}</View>
      {progress !== null && <View style={[styles.layer, { width: progress * width }]}>{bars}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  layer: { ...sharedStyles.overlay, justifyContent: 'center', overflow: 'hidden' },
  unplayed: { opacity: UNPLAYED_OPACITY },
});
