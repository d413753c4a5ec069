import { scaleBand, scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { wrapValue } from 'app/domain/range';
import { createTimeAxis } from 'app/domain/timeAxis';
import { MINUTES_PER_DAY } from 'app/domain/units';
import type { WeekdayWakeTime } from 'app/domain/wakeStatistics';
import { useFormatters } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';

import { CHART_LABEL_HEIGHT, ChartLabel, ValueAxis } from './ChartLabel';

const PLOT_HEIGHT = 96;
const DOT_RADIUS = 5;
const PLOT_TOP = CHART_LABEL_HEIGHT + DOT_RADIUS;
const PLOT_BOTTOM = PLOT_HEIGHT - DOT_RADIUS;
const MAX_WEEKDAY_LABEL_LENGTH = 4;
const VALUE_WIDTH = 48;

/** Draws a weekday's mean as a labelled dot on a stem, and times without a mean as hollow dots. */
export function WeekdayChart({ wakeTimes }: { wakeTimes: WeekdayWakeTime[] }): ReactElement {
  const { formatTimeOfDay, formatWeekday, getTimeParts } = useFormatters();
  const { width, handleLayout } = useLayoutSize();
  const weekdays = wakeTimes.map(({ weekday }) => weekday);
  const { startMinutes, endMinutes, getPosition } = createTimeAxis(
    wakeTimes.flatMap(({ minutesOfDay }) => minutesOfDay),
  );
  const scaleX = scaleBand(weekdays, [0, width]);
  const scaleY = scaleLinear([startMinutes, endMinutes], [PLOT_BOTTOM, PLOT_TOP]);
  const ticks = [startMinutes, (startMinutes + endMinutes) / 2, endMinutes].map((minutes) => ({
    label: formatTimeOfDay(wrapValue(minutes, MINUTES_PER_DAY)),
    y: scaleY(minutes),
  }));
  const points = wakeTimes.flatMap(({ weekday, minutesOfDay }) =>
    minutesOfDay.map((minutes) => ({
      key: `${weekday}-${minutes}`,
      label: getTimeParts(minutes).digits,
      x: (scaleX(weekday) ?? 0) + scaleX.bandwidth() / 2,
      y: scaleY(getPosition(minutes)),
      isMean: minutesOfDay.length === 1,
    })),
  );
  const meanPoints = points.filter((point) => point.isMean);
  const singlePoints = points.filter((point) => !point.isMean);
  const hasShortNames = weekdays.every(
    (weekday) => formatWeekday(weekday, 'weekdayShort').length <= MAX_WEEKDAY_LABEL_LENGTH,
  );

  return (
    <View aria-hidden style={styles.chart}>
      <ValueAxis ticks={ticks} />
      <View onLayout={handleLayout} style={styles.plot}>
        <Svg width={width} height={PLOT_HEIGHT} style={styles.drawing}>
          {ticks.map(({ y }) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.separator} />
          ))}
          {meanPoints.map(({ key, x, y }) => (
            <G key={key}>
              <Line
                x1={x}
                x2={x}
                y1={y}
                y2={PLOT_BOTTOM}
                stroke={colors.accent}
                strokeWidth={2}
                opacity={0.35}
              />
              <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.accent} />
            </G>
          ))}
          {singlePoints.map(({ key, x, y }) => (
            <Circle
              key={key}
              cx={x}
              cy={y}
              r={DOT_RADIUS - 1.5}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
        {width > 0 &&
          meanPoints.map(({ key, label, x, y }) => (
            <View key={key} style={[styles.value, { left: x, top: y }]}>
              <ChartLabel variant="figure" color="text" style={styles.valueText}>
                {label}
              </ChartLabel>
            </View>
          ))}
        {weekdays.map((weekday) => (
          <ChartLabel key={weekday} align="center" numberOfLines={1} style={styles.weekday}>
            {formatWeekday(weekday, hasShortNames ? 'weekdayShort' : 'weekdayNarrow')}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1, flexDirection: 'row', paddingTop: PLOT_HEIGHT + 2 },
  drawing: { position: 'absolute', top: 0, left: 0 },
  value: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: VALUE_WIDTH,
    height: CHART_LABEL_HEIGHT,
    marginLeft: -VALUE_WIDTH / 2,
    marginTop: -CHART_LABEL_HEIGHT - DOT_RADIUS - 1,
  },
  // The background hides a grid line behind the digits.
  valueText: { backgroundColor: colors.surface },
  weekday: { flex: 1 },
});
