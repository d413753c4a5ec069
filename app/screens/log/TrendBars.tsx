import { scaleBand, scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import type { LocalDate } from 'app/domain/localDate';
import type { TrendBucket } from 'app/domain/trend';
import { MINUTE_MS } from 'app/domain/units';
import { colors, type ColorName } from 'app/theme/colors';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 3;
const UNSELECTED_OPACITY = 0.5;
/** Keeps a difference of a few minutes from filling the plot. */
const MIN_EXTENT_MS = 20 * MINUTE_MS;

/** Returns the interval that contains 0 and every bucket's mean. */
export function computeExtentMs(buckets: TrendBucket[]): [number, number] {
  const valuesMs = buckets.map(({ average }) => average?.meanMs ?? 0);
  const minimumMs = Math.min(0, ...valuesMs);
  return [minimumMs, Math.max(0, minimumMs + MIN_EXTENT_MS, ...valuesMs)];
}

/** Returns the scale from valuesMs to y, with space for a minimal bar at either end. */
export function createValueScale(valuesMs: number[], height: number): ScaleLinear<number, number> {
  return scaleLinear(
    [Math.min(...valuesMs), Math.max(...valuesMs)],
    [height - MIN_BAR_HEIGHT, MIN_BAR_HEIGHT],
  );
}

interface TrendBarsProps {
  buckets: TrendBucket[];
  /** Negative values always have the colour of the night arc. */
  positiveColor: ColorName;
  /** The values of the grid lines. They must span the buckets' extent. */
  ticksMs?: number[];
  selectedDate?: LocalDate;
}

/** Fills its parent with one bar per bucket. An empty bucket is a faint mark on the baseline. */
export function TrendBars({
  buckets,
  positiveColor,
  ticksMs,
  selectedDate,
}: TrendBarsProps): ReactElement {
  const { width, height, handleLayout } = useLayoutSize();
  const scaleX = scaleBand(
    buckets.map(({ date }) => date),
    [0, width],
  ).paddingInner(0.32);
  const scaleY = createValueScale(ticksMs ?? computeExtentMs(buckets), height);

  function renderBar({ date, average }: TrendBucket): ReactElement {
    const valueMs = average?.meanMs ?? 0;
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(scaleY(valueMs) - scaleY(0)));
    const color = valueMs < 0 ? 'secondary' : positiveColor;
    return (
      <Rect
        key={date}
        x={scaleX(date)}
        y={valueMs < 0 ? scaleY(0) : scaleY(0) - barHeight}
        width={scaleX.bandwidth()}
        height={barHeight}
        rx={Math.min(MAX_BAR_RADIUS, scaleX.bandwidth() / 2, barHeight / 2)}
        fill={average ? colors[color] : colors.surfaceSelected}
        opacity={selectedDate === undefined || date === selectedDate ? 1 : UNSELECTED_OPACITY}
      />
    );
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {ticksMs?.map((tickMs) => (
          <Line
            key={tickMs}
            x2={width}
            y1={scaleY(tickMs)}
            y2={scaleY(tickMs)}
            stroke={colors.separator}
          />
        ))}
        {width > 0 && buckets.map(renderBar)}
      </Svg>
    </View>
  );
}
