import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NightRing } from 'app/components/ring/NightRing';
import { useNightTexts } from 'app/components/ring/useNightTexts';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { getMorningDate, getWakeOutcome, type NightEntry } from 'app/domain/nightHistory';
import { estimateSleepDuration } from 'app/domain/sleepEstimate';
import { useFormatters } from 'app/stores/hooks';
import { colors, type ColorName } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

const RING_SIZE = 48;
/** Below this window width at a font scale of 1, the time to get up moves into the details. */
const MIN_TWO_COLUMN_WIDTH = 300;

interface RowTexts {
  tags: { label: string; color: ColorName }[];
  details: string[];
  timeToUp: string | null;
}

function useRowTexts({ night, motionTimesMs }: NightEntry): RowTexts {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const outcome = getWakeOutcome(night);
  const tags: RowTexts['tags'] = [];
  if (night.isNap) tags.push({ label: t('log.row.nap'), color: 'secondaryText' });
  if (night.backupFired) tags.push({ label: t('nightFigures.backupRang'), color: 'accent' });
  if (outcome.kind === 'abandoned') {
    tags.push({ label: t('nightFigures.outcome.abandoned'), color: 'textMuted' });
    const time = formatTime(night.goodNightAt, night.startUtcOffsetMinutes);
    return { tags, details: [t('log.row.bedtime', { time })], timeToUp: null };
  }

  const sleep = estimateSleepDuration(night, motionTimesMs);
  const sleepText =
    sleep.kind === 'unknown'
      ? t('log.row.sleep.unknown')
      : t(`log.row.sleep.${sleep.kind}`, { duration: formatDuration(sleep.durationMs) });
  if (outcome.kind !== 'upAfterRamp') {
    return {
      tags,
      details: [t(`nightFigures.outcome.${outcome.kind}`), sleepText],
      timeToUp: null,
    };
  }
  const time = formatTime(outcome.ringStartAt, night.endUtcOffsetMinutes);
  return {
    tags,
    details: [t('log.row.birdsBegan', { time }), sleepText],
    timeToUp: formatDuration(outcome.timeToUpMs),
  };
}

export const NightRow = memo(function NightRow({ entry }: { entry: NightEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { tags, details, timeToUp } = useRowTexts(entry);
  const { ringDescription } = useNightTexts(entry);
  const date = getMorningDate(entry.night);
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * fontScale;
  const allDetails =
    timeToUp === null ? details : [...details, t('log.row.timeToGetUp', { duration: timeToUp })];
  const accessibilityLabel = [
    formatDate(date, 'weekdayDayMonth'),
    ...tags.map((tag) => tag.label),
    ...allDetails,
  ].join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={ringDescription}
      onPress={() => navigation.navigate('NightRing', { nightId: entry.night.id })}
      style={styles.row}
    >
      <NightRing entry={entry} size={RING_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong">{formatDate(date, 'weekdayDayMonthShort')}</Text>
          {tags.map(({ label, color }) => (
            <View key={label} style={styles.tag}>
              <Text variant="captionStrong" size={12} color={color}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.line}>
          {(hasTwoColumns ? details : allDetails).map((detail, index) => (
            <Text key={index} variant="caption" color="textMuted" style={sharedStyles.shrink}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {hasTwoColumns && timeToUp !== null && (
        <View style={styles.timeToUp}>
          <Text variant="figure">{timeToUp}</Text>
          <Text variant="caption" color="textMuted" align="right">
            {t('log.row.toGetUp')}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { ...sharedStyles.row, paddingVertical: 9, paddingHorizontal: 4 },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  tag: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  timeToUp: { maxWidth: '28%', alignItems: 'flex-end', gap: 1 },
});
