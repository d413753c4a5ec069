import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from 'app/components/Card';
import { NightRing } from 'app/components/ring/NightRing';
import { useNightTexts } from 'app/components/ring/useNightTexts';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import type { Night } from 'app/domain/night';
import { getWakeOutcome, type NightEntry } from 'app/domain/nightHistory';
import { useFormatters, useNightStore } from 'app/stores/hooks';
import { useNightDetail } from 'app/stores/nightHistoryQueries';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

const MAX_RING_SIZE = 116;
const RING_WINDOW_FRACTION = 0.3;
const MIN_FIGURES_WIDTH = 130;

interface Figure {
  label: string;
  value: string;
  /** True when value is a phrase instead of a time or a duration. */
  isPhrase?: boolean;
}

interface NightSummaryCardProps {
  nightId: string;
  onPress: () => void;
}

/** The ring and the main figures of the night that has just ended. */
export function NightSummaryCard({ nightId, onPress }: NightSummaryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: detail, isPending } = useNightDetail(nightId);
  const morningNight = useNightStore((state) => state.morning?.night);
  if (isPending) {
    return (
      <Card
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.placeholder}
      />
    );
  }
  if (detail)
    return <SummaryContent entry={detail} clipTimesMs={detail.clipTimesMs} onPress={onPress} />;
  if (morningNight?.id !== nightId) return null;
  // The row could not be written or read. Without motion events, only the time in bed is known.
  const entry = { night: { ...morningNight, motionSampledSec: 0 }, motionTimesMs: [] };
  return <SummaryContent entry={entry} onPress={onPress} />;
}

function useWakeFigures(night: Night): Figure[] {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const outcome = getWakeOutcome(night);

  function createTimeFigure(label: string, at: Date): Figure {
    return { label, value: formatTime(at, night.endUtcOffsetMinutes) };
  }

  switch (outcome.kind) {
    case 'upAfterRamp':
      return [
        createTimeFigure(t('nightFigures.birdsBegan'), outcome.ringStartAt),
        { label: t('nightFigures.upAfter'), value: formatDuration(outcome.timeToUpMs) },
      ];
    case 'upBeforeRamp':
      return [createTimeFigure(t('nightFigures.outcome.upBeforeRamp'), outcome.upAt)];
    case 'noRamp':
      return [
        ...(night.backupFired
          ? [createTimeFigure(t('nightFigures.backupRang'), night.backupAt)]
          : []),
        createTimeFigure(t('nightFigures.gotUp'), outcome.upAt),
      ];
    case 'abandoned':
      return [];
  }
}

interface SummaryContentProps {
  entry: NightEntry;
  clipTimesMs?: number[];
  onPress: () => void;
}

function SummaryContent({ entry, clipTimesMs, onPress }: SummaryContentProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { sleep, ringDescription } = useNightTexts(entry);
  const wakeFigures = useWakeFigures(entry.night);
  const figureTexts = [...wakeFigures, sleep].map(({ label, value }) =>
    t('nightFigures.labelledValue', { label, value }),
  );
  const ringSize = Math.min(MAX_RING_SIZE, width * RING_WINDOW_FRACTION);
  return (
    <Touchable
      aria-label={[...figureTexts, ringDescription].join('. ')}
      accessibilityHint={t('nightRing.open')}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        <NightRing entry={entry} clipTimesMs={clipTimesMs} size={ringSize} />
        <View style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}>
          <View style={styles.wakeFigures}>
            {wakeFigures.map((figure) => (
              <LabelledFigure key={figure.label} {...figure} />
            ))}
          </View>
          <LabelledFigure
            label={sleep.label}
            value={sleep.value}
            isPhrase={sleep.kind === 'unknown'}
          />
        </View>
      </Card>
    </Touchable>
  );
}

function LabelledFigure({ label, value, isPhrase }: Figure): ReactElement {
  return (
    <View style={sharedStyles.shrink}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={isPhrase ? 'body' : 'figureLarge'}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: MAX_RING_SIZE + 2 * layout.margin },
  card: { ...sharedStyles.center, flexDirection: 'row', flexWrap: 'wrap', gap: 18 },
  figures: { flexGrow: 1, flexShrink: 1, gap: 8 },
  wakeFigures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, rowGap: 8 },
});
