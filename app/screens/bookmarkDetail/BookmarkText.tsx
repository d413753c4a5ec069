import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from 'app/components/Card';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { useMoonDescription } from 'app/components/moon/useMoonDescription';
import { LargeTypeArea, useLargeType } from 'app/components/season/LargeType';
import { Text } from 'app/components/Text';
import type { Bookmark } from 'app/domain/bookmark';
import type { Language } from 'app/domain/language';
import { getSolarTermTranslation, type Season } from 'app/domain/season';
import { useFormatters, useLocale } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';
import { textVariants } from 'app/theme/typography';

const MEANING_SIZE = 24;
const SMALL_MEANING_SIZE = 20;
const BODY_SIZE = textVariants.body.fontSize;

interface BookmarkTextProps {
  season: Season;
  /** undefined for a season that has not been collected. */
  bookmark: Bookmark | undefined;
  dateLabel: string;
}

/** Returns the reading in a script that readers of language know. */
function formatReading({ names, reading, romaji }: Season, language: Language): string {
  if (language === 'ja') return reading;
  return language === 'ko' || language === 'zh-Hant' ? `${names[language]} · ${romaji}` : romaji;
}

export function BookmarkText({ season, bookmark, dateLabel }: BookmarkTextProps): ReactElement {
  const { t } = useTranslation();
  const meaningSize = useIsShortWindow() ? SMALL_MEANING_SIZE : MEANING_SIZE;
  const { formatDate } = useFormatters();
  const language = useLocale((state) => state.language);
  const describeMoon = useMoonDescription();
  const { textScale } = useLargeType();
  const solarTermNames = [season.solarTerm.ja, getSolarTermTranslation(season.solarTerm, language)];

  return (
    <LargeTypeArea style={styles.container}>
      <View>
        <Text size={BODY_SIZE * textScale} color="textMuted" align="center">
          {formatReading(season, language)}
        </Text>
        <Text role="heading" variant="heading" size={meaningSize * textScale} align="center">
          {season.meaning[language]}
        </Text>
      </View>
      <RowCard>
        <ScalableRow
          label={t('bookmarkDetail.solarTerm')}
          value={solarTermNames.filter(Boolean).join(' ')}
        />
        <ScalableRow
          label={dateLabel}
          value={
            bookmark ? formatDate(bookmark.date, 'dayMonthYear') : t('bookmarkDetail.notBookmarked')
          }
        />
        {bookmark && (
          <ScalableRow label={t('bookmarkDetail.moon')} value={describeMoon(bookmark)} />
        )}
      </RowCard>
      {!bookmark && (
        <Text size={BODY_SIZE * textScale} color="textMuted" align="center">
          {t('bookmarkDetail.collectHint')}
        </Text>
      )}
    </LargeTypeArea>
  );
}

/** A label and its value: side by side, or stacked in large type. */
function ScalableRow({ label, value }: { label: string; value: string }): ReactElement {
  const { isLargeType, textScale } = useLargeType();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.row, !isLargeType && sharedStyles.splitRow]}
    >
      <Text size={BODY_SIZE * textScale} color="textMuted" style={sharedStyles.shrink}>
        {label}
      </Text>
      <Text size={BODY_SIZE * textScale} style={sharedStyles.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: layout.margin },
  row: { paddingVertical: 14 },
});
