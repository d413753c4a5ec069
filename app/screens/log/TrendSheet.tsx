import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { FigureRow } from 'app/components/FigureRow';
import { useAnnouncement } from 'app/components/hooks/useAnnouncement';
import { IconButton } from 'app/components/IconButton';
import { Sheet } from 'app/components/sheet/Sheet';
import { Text } from 'app/components/Text';
import type { TrendBucket } from 'app/domain/trend';
import { DAY_MS, MINUTE_MS } from 'app/domain/units';
import { useFormatters } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { ChartLabel, ValueAxis } from './ChartLabel';
import { computeExtentMs, createValueScale, TrendBars } from './TrendBars';
import type { TrendChart } from './trendChart';

const PLOT_HEIGHT = 150;
const TICK_STEPS_MS = [10, 15, 30, 60, 120, 180, 360].map((minutes) => minutes * MINUTE_MS);
const MAX_STEP_COUNT = 4;

/** Returns round durations, ascending, that span the extent of buckets. */
function listTicksMs(buckets: TrendBucket[]): number[] {
  const [minimumMs, maximumMs] = computeExtentMs(buckets);
  const minStepMs = (maximumMs - minimumMs) / MAX_STEP_COUNT;
  const stepMs = TICK_STEPS_MS.find((candidateMs) => candidateMs >= minStepMs) ?? DAY_MS / 2;
  const firstStep = Math.floor(minimumMs / stepMs);
  const tickCount = Math.ceil(maximumMs / stepMs) - firstStep + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstStep + index) * stepMs);
}

interface TrendSheetProps {
  chart: TrendChart;
  /** The sentence that replaces the plot for a screen reader. */
  summary: string;
  onClose: () => void;
}

/** The large chart. A tap on a bar, or the arrow buttons, select the bucket whose value is shown. */
export function TrendSheet({ chart, summary, onClose }: TrendSheetProps): ReactElement {
  const { trend, title, description, positiveColor, baselineLabel = '0', formatValue } = chart;
  const { buckets, range } = trend;
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const readings = buckets.flatMap(({ date, average }) => (average ? { date, ...average } : []));
  const [selectedIndex, setSelectedIndex] = useState(readings.length - 1);
  const reading = readings[selectedIndex];
  const ticksMs = listTicksMs(buckets);
  const scaleY = createValueScale(ticksMs, PLOT_HEIGHT);
  const ticks = ticksMs.map((tickMs) => ({
    label: tickMs === 0 ? baselineLabel : formatDuration(Math.abs(tickMs)),
    y: scaleY(tickMs),
  }));
  const endBuckets = [...buckets.slice(0, 1), ...buckets.slice(-1)];

  return (
    <Sheet title={title} description={description} onClose={onClose}>
      {reading && (
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            color="text"
            label={t('log.trend.earlier')}
            isDisabled={selectedIndex === 0}
            onPress={() => setSelectedIndex(selectedIndex - 1)}
          />
          <Reading
            label={formatDate(reading.date, range === 'year' ? 'monthYear' : 'weekdayDayMonth')}
            value={formatValue(reading.meanMs)}
          />
          <IconButton
            icon="chevron-right"
            color="text"
            label={t('log.trend.later')}
            isDisabled={selectedIndex === readings.length - 1}
            onPress={() => setSelectedIndex(selectedIndex + 1)}
          />
        </View>
      )}
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <ValueAxis ticks={ticks} />
        <View style={sharedStyles.fill}>
          <View style={styles.plot}>
            <TrendBars
              buckets={buckets}
              positiveColor={positiveColor}
              ticksMs={ticksMs}
              selectedDate={reading?.date}
            />
            {buckets.map(({ date, average }) => (
              <Pressable
                key={date}
                aria-hidden
                tabIndex={-1}
                disabled={!average}
                onPress={() => setSelectedIndex(readings.findIndex((other) => other.date === date))}
                style={sharedStyles.fill}
              />
            ))}
          </View>
          <View style={styles.dateAxis}>
            {endBuckets.map(({ date }) => (
              <ChartLabel key={date}>
                {formatDate(date, range === 'year' ? 'monthYear' : 'dayMonthShort')}
              </ChartLabel>
            ))}
          </View>
        </View>
      </View>
      <FigureRow
        label={t('log.trend.wholePeriod')}
        value={formatValue(trend.average.meanMs)}
        description={t('log.averageOf', { count: trend.average.morningCount })}
      />
    </Sheet>
  );
}

function Reading({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const description = t('nightFigures.labelledValue', { label, value });
  useAnnouncement(description);
  return (
    <View accessible aria-label={description} style={sharedStyles.fill}>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
      <Text variant="figureLarge" align="center">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.background,
  },
  chart: { flexDirection: 'row', paddingTop: 8 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 6 },
});
