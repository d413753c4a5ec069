import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowList } from 'app/components/Card';
import { FigureRow } from 'app/components/FigureRow';
import { Sheet } from 'app/components/sheet/Sheet';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { listWeekdays } from 'app/domain/localDate';
import type { WakeStatistics } from 'app/domain/wakeStatistics';
import { useFormatters, useLocale } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';

import { WeekdayChart } from './WeekdayChart';

interface WeekdayCardProps {
  statistics: WakeStatistics;
  rangeButton: ReactNode;
}

export function WeekdayCard({ statistics, rangeButton }: WeekdayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay, formatWeekday } = useFormatters();
  const firstWeekday = useLocale((state) => state.firstWeekday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wakeTimes = listWeekdays(firstWeekday).flatMap(
    (weekday) => statistics.weekdayWakeTimes[weekday] ?? [],
  );
  const rows = wakeTimes
    .filter(({ morningCount }) => morningCount > 0)
    .map(({ weekday, morningCount, minutesOfDay }) => ({
      label: formatWeekday(weekday, 'weekdayLong'),
      value: minutesOfDay.map(formatTimeOfDay).join(', '),
      description:
        minutesOfDay.length > 1
          ? t('log.weekdays.spread')
          : t('log.morningCount', { count: morningCount }),
    }));
  const title = t('log.weekdays.title');
  const values = rows
    .map(({ label, value }) => t('nightFigures.labelledValue', { label, value }))
    .join('. ');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {rangeButton}
      </View>
      {rows.length === 0 ? (
        <Text size={14} color="textMuted">
          {t('log.weekdays.empty')}
        </Text>
      ) : (
        <Touchable
          aria-label={t('log.weekdays.summary', { title, values })}
          accessibilityHint={t('log.showValues')}
          onPress={() => setIsSheetOpen(true)}
        >
          <WeekdayChart wakeTimes={wakeTimes} />
        </Touchable>
      )}
      {isSheetOpen && (
        <Sheet
          title={title}
          description={t('log.weekdays.description')}
          onClose={() => setIsSheetOpen(false)}
        >
          <RowList>
            {rows.map((row) => (
              <FigureRow key={row.label} {...row} />
            ))}
          </RowList>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: layout.gap },
  title: { flexGrow: 1, flexBasis: '55%', paddingVertical: 8 },
});
