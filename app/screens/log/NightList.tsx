import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from 'app/components/Card';
import { SectionTitle } from 'app/components/SectionTitle';
import { getMonthStartDate, getYear, type LocalDate } from 'app/domain/localDate';
import { getMorningDate, type NightEntry } from 'app/domain/nightHistory';
import { useFormatters } from 'app/stores/hooks';
import { useToday } from 'app/stores/useToday';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { NightRow } from './NightRow';

interface ListItem {
  entry: NightEntry;
  isFirstOfMonth: boolean;
}

function createListItems(entries: NightEntry[]): ListItem[] {
  const months = entries.map(({ night }) => getMonthStartDate(getMorningDate(night)));
  return entries.map((entry, index) => ({
    entry,
    isFirstOfMonth: months[index] !== months[index - 1],
  }));
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return (
    <View style={sharedStyles.contentColumn}>
      {item.isFirstOfMonth ? <MonthTitle date={getMorningDate(item.entry.night)} /> : <Separator />}
      <NightRow entry={item.entry} />
    </View>
  );
}

interface NightListProps {
  /** Latest first. */
  entries: NightEntry[];
  header: ReactElement;
  onEndReached: () => void;
}

export function NightList({ entries, header, onEndReached }: NightListProps): ReactElement {
  const items = useMemo(() => createListItems(entries), [entries]);
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.entry.night.id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      // Anchoring to the first row would scroll the charts away when their height changes.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={() => setHasScrolled(true)}
      // A list without measured rows is always at its end, and would load the whole history.
      onEndReached={hasScrolled ? onEndReached : undefined}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

function MonthTitle({ date }: { date: LocalDate }): ReactElement {
  const { formatDate } = useFormatters();
  const isCurrentYear = useToday().startsWith(getYear(date));
  return (
    <View style={styles.monthTitle}>
      <SectionTitle title={formatDate(date, isCurrentYear ? 'month' : 'monthYear')} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: layout.margin },
  header: { ...sharedStyles.contentColumn, gap: layout.gap },
  monthTitle: { paddingTop: 8, paddingBottom: 4 },
});
