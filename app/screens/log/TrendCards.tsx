import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MINUTE_MS } from 'app/domain/units';
import type { WakeStatistics } from 'app/domain/wakeStatistics';
import { useFormatters } from 'app/stores/hooks';
import { useCoordinates } from 'app/stores/useCoordinates';
import { layout } from 'app/theme/layout';

import { EmptyTrendCard, TrendCard } from './TrendCard';

const MIN_CARD_WIDTH = 136;

interface TrendCardsProps {
  statistics: WakeStatistics;
}

/** The sunrise and sleep charts, side by side while their text fits. */
export function TrendCards({ statistics }: TrendCardsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_CARD_WIDTH * fontScale }];
  return (
    <View style={styles.grid}>
      <View style={cellStyle}>
        <SunriseCard statistics={statistics} />
      </View>
      <View style={cellStyle}>
        <SleepCard statistics={statistics} />
      </View>
    </View>
  );
}

function SunriseCard({ statistics }: TrendCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const coordinates = useCoordinates();
  const title = t('log.sunrise.title');

  function formatDifference(differenceMs: number): string {
    if (Math.abs(differenceMs) < MINUTE_MS / 2) return t('log.sunrise.same');
    const duration = formatDuration(Math.abs(differenceMs));
    return t(differenceMs > 0 ? 'log.sunrise.after' : 'log.sunrise.before', { duration });
  }

  if (statistics.sunriseTrend) {
    return (
      <TrendCard
        trend={statistics.sunriseTrend}
        title={title}
        description={t('log.sunrise.description')}
        positiveColor="accent"
        baselineLabel={t('log.sunrise.baseline')}
        formatValue={formatDifference}
      />
    );
  }
  if (!coordinates) {
    return (
      <EmptyTrendCard
        title={title}
        icon="map-pin"
        message={t('log.sunrise.setPlace')}
        onPress={() => navigation.navigate('Location')}
      />
    );
  }
  const message = t(statistics.hasPolarMorning ? 'log.sunrise.polar' : 'log.sunrise.nextMorning');
  return <EmptyTrendCard title={title} icon="sunrise" message={message} />;
}

/** Shows the time in bed when no night of the range has a sleep estimate. */
function SleepCard({ statistics }: TrendCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const trend = statistics.sleepTrend ?? statistics.timeInBedTrend;
  if (!trend) {
    return (
      <EmptyTrendCard
        title={t('nightFigures.sleepLabel.sleep')}
        icon="moon"
        message={t('log.sleep.unknown')}
      />
    );
  }
  const kind = statistics.sleepTrend ? 'sleep' : 'timeInBed';
  return (
    <TrendCard
      trend={trend}
      title={t(`nightFigures.sleepLabel.${kind}`)}
      description={t(`log.sleep.description.${kind}`)}
      positiveColor="secondary"
      formatValue={formatDuration}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
