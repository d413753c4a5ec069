import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from 'app/components/IconButton';
import { useMoonDescription } from 'app/components/moon/useMoonDescription';
import { QueryContent } from 'app/components/QueryContent';
import { Screen } from 'app/components/Screen';
import { LargeTypeButton } from 'app/components/season/LargeType';
import type { Bookmark } from 'app/domain/bookmark';
import type { LocalDate } from 'app/domain/localDate';
import { clampValue } from 'app/domain/range';
import { getSeason, type Season } from 'app/domain/season';
import type { ScreenProps } from 'app/navigation/routes';
import { useSeasonBookmarks } from 'app/stores/bookmarkQueries';
import { useFormatters } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { BookmarkArt } from './BookmarkArt';
import { BookmarkText } from './BookmarkText';

const MIN_ART_HEIGHT = 280;
const MAX_ART_HEIGHT = 440;
const MIN_SINGLE_COLUMN_HEIGHT = 700;

export function BookmarkDetailScreen({
  route,
  navigation,
}: ScreenProps<'BookmarkDetail'>): ReactElement {
  const { t } = useTranslation();
  const { seasonIndex, date } = route.params;
  const query = useSeasonBookmarks(seasonIndex);
  return (
    <Screen
      title={t('bookmarkDetail.title', { index: seasonIndex })}
      trailingButton={<LargeTypeButton />}
    >
      <QueryContent query={query}>
        {(bookmarks) => (
          <BookmarkPager
            season={getSeason(seasonIndex)}
            bookmarks={bookmarks}
            selectedDate={date ?? bookmarks.at(-1)?.date}
            onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

interface BookmarkPagerProps {
  season: Season;
  /** Oldest first. Empty for a season that has not been collected. */
  bookmarks: Bookmark[];
  selectedDate: LocalDate | undefined;
  onSelectDate: (date: LocalDate) => void;
}

function BookmarkPager({
  season,
  bookmarks,
  selectedDate,
  onSelectDate,
}: BookmarkPagerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const describeMoon = useMoonDescription();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width > layout.wideBreakpoint && height < MIN_SINGLE_COLUMN_HEIGHT;
  const artHeight = clampValue(Math.round(height / 2), MIN_ART_HEIGHT, MAX_ART_HEIGHT);

  const selectedIndex = bookmarks.findIndex(({ date }) => date === selectedDate);
  const bookmark = bookmarks[selectedIndex];
  const hasMultipleDates = bookmarks.length > 1;
  const dateLabel = hasMultipleDates
    ? t('bookmarkDetail.dateWithPosition', { position: selectedIndex + 1, total: bookmarks.length })
    : t('bookmarkDetail.date');

  function selectBookmark(target: Bookmark): void {
    onSelectDate(target.date);
    AccessibilityInfo.announceForAccessibility(
      `${formatDate(target.date, 'dayMonthYear')}, ${describeMoon(target)}`,
    );
  }

  function renderStepButton(step: -1 | 1): ReactElement {
    const target = bookmarks[selectedIndex + step];
    return (
      <IconButton
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(step < 0 ? 'bookmarkDetail.earlier' : 'bookmarkDetail.later')}
        color="text"
        isDisabled={!target}
        onPress={() => target && selectBookmark(target)}
        style={styles.stepButton}
      />
    );
  }

  return (
    <View style={[styles.pager, hasTwoColumns && styles.twoColumnPager]}>
      <View style={styles.artRow}>
        {hasMultipleDates && renderStepButton(-1)}
        <BookmarkArt season={season} moon={bookmark} height={artHeight} />
        {hasMultipleDates && renderStepButton(1)}
      </View>
      <View style={hasTwoColumns ? sharedStyles.fill : sharedStyles.actionColumn}>
        <BookmarkText season={season} bookmark={bookmark} dateLabel={dateLabel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { gap: 20, paddingTop: 10 },
  twoColumnPager: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingTop: 0 },
  artRow: { ...sharedStyles.row, justifyContent: 'space-evenly' },
  stepButton: { borderRadius: layout.minTouchSize / 2, backgroundColor: colors.surface },
});
