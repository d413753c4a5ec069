import { useNavigation } from '@react-navigation/native';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from 'app/components/Card';
import { Icon } from 'app/components/Icon';
import { YearRing } from 'app/components/season/YearRing';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import type { Bookmark } from 'app/domain/bookmark';
import type { LocalDate } from 'app/domain/localDate';
import {
  getSeason,
  getSeasonIndexOnDate,
  getSeasonLastDate,
  SEASON_COUNT,
} from 'app/domain/season';
import { useFormatters, useLocale } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

/** Maps the window width to the diameter of the ring. */
const getRingSize = scaleLinear([320, 390], [86, 114]).clamp(true);
/** At font scale 1. With less space, the text wraps below the ring. */
const MIN_TEXT_WIDTH = 136;

interface CollectionCardProps {
  today: LocalDate;
  latestBookmarks: Bookmark[];
}

/** The number of collected seasons, and today's season. */
export const CollectionCard = memo(function CollectionCard({
  today,
  latestBookmarks,
}: CollectionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const language = useLocale((state) => state.language);
  const { width, fontScale } = useWindowDimensions();
  const { index, names, meaning } = getSeason(getSeasonIndexOnDate(today));
  const lastDate = getSeasonLastDate(today);
  const period =
    lastDate === today
      ? t('bookmarks.currentLastDay')
      : t('bookmarks.currentUntil', { date: formatDate(lastDate, 'dayMonth') });

  return (
    <Card style={styles.card}>
      <YearRing
        size={getRingSize(width)}
        currentIndex={index}
        highlightedIndexes={latestBookmarks.map((bookmark) => bookmark.seasonIndex)}
        centerText={`${latestBookmarks.length}/${SEASON_COUNT}`}
        label={t('bookmarks.ringLabel', { collected: latestBookmarks.length })}
      />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View accessible aria-label={[period, names[language], meaning[language]].join(', ')}>
          <Text variant="caption" color="textMuted">
            {period}
          </Text>
          <Text variant="seasonName" size={24}>
            {names.ja}
          </Text>
          <Text variant="caption" color="textMuted">
            {meaning[language]}
          </Text>
        </View>
        <Touchable
          aria-label={t('aboutSeasons.title')}
          onPress={() => navigation.navigate('AboutSeasons')}
          style={styles.link}
        >
          <Text variant="captionStrong" color="accent" style={sharedStyles.shrink}>
            {t('aboutSeasons.title')}
          </Text>
          <Icon name="chevron-right" size={14} color="accent" />
        </Touchable>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { ...sharedStyles.center, flexDirection: 'row', flexWrap: 'wrap', gap: layout.margin },
  texts: { flexGrow: 1, flexShrink: 1 },
  link: {
    ...sharedStyles.row,
    gap: 1,
    minHeight: layout.minTouchSize,
    paddingVertical: 12,
    marginTop: -4,
    marginBottom: -12,
  },
});
