import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from 'app/components/EmptyState';
import { QueryContent } from 'app/components/QueryContent';
import type { StatisticsRange } from 'app/domain/trend';
import { useNightEntries, useWakeStatistics } from 'app/stores/nightHistoryQueries';
import { loadNextPage } from 'app/stores/pagination';
import { useToday } from 'app/stores/useToday';
import { sharedStyles } from 'app/theme/sharedStyles';

import { NightList } from './NightList';
import { RangeButton } from './RangeButton';
import { TrendCards } from './TrendCards';
import { WakeSoundCard } from './WakeSoundCard';
import { WeekdayCard } from './WeekdayCard';

interface MorningsViewProps {
  range: StatisticsRange;
  onRangeChange: (range: StatisticsRange) => void;
}

export function MorningsView({ range, onRangeChange }: MorningsViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Reads run in this order, so the charts are ready when the list first renders.
  const statisticsQuery = useWakeStatistics(range, useToday());
  const entriesQuery = useNightEntries();

  const { data: entries, isError } = entriesQuery;
  if (isError || !entries?.length) {
    const refetchQueries = (): Promise<unknown> =>
      Promise.all([statisticsQuery.refetch(), entriesQuery.refetch()]);
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <QueryContent query={{ data: entries, isError, refetch: refetchQueries }}>
          {() => (
            <EmptyState
              title={t('log.empty.title')}
              description={t('log.empty.description')}
              action={{
                label: t('log.empty.action'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
              }}
            />
          )}
        </QueryContent>
      </ScrollView>
    );
  }

  const charts = (
    <QueryContent query={statisticsQuery}>
      {(statistics) => (
        <>
          <WeekdayCard
            statistics={statistics}
            rangeButton={<RangeButton range={range} onChange={onRangeChange} />}
          />
          {statistics.morningCount > 0 && (
            <>
              <TrendCards statistics={statistics} />
              <WakeSoundCard averages={statistics.wakeSoundAverages} />
            </>
          )}
        </>
      )}
    </QueryContent>
  );
  return (
    <NightList entries={entries} header={charts} onEndReached={() => loadNextPage(entriesQuery)} />
  );
}

const styles = StyleSheet.create({
  message: { ...sharedStyles.contentColumn, flexGrow: 1 },
});
