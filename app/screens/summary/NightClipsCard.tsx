import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { CaptureOutcomeCallout } from 'app/components/clip/CaptureOutcomeCallout';
import { ClipPlayer } from 'app/components/clip/ClipPlayer';
import { useClipTime } from 'app/components/clip/useClipTime';
import { Row } from 'app/components/Row';
import { SectionTitle } from 'app/components/SectionTitle';
import { usePlaybackCleanup } from 'app/components/sound/usePlaybackCleanup';
import { Text } from 'app/components/Text';
import { getCaptureOutcome, type ListedClip } from 'app/domain/clipList';
import type { Night } from 'app/domain/night';
import { useNightClipSummary } from 'app/stores/clipQueries';
import { useFormatters } from 'app/stores/hooks';

const MAX_ROW_COUNT = 3;

interface NightClipsCardProps {
  night: Night;
  onOpenClips: () => void;
}

/** A night's first clips and the outcome of its capture. It is empty when capture was off. */
export function NightClipsCard({ night, onOpenClips }: NightClipsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { data, isError, refetch } = useNightClipSummary(night.id);
  usePlaybackCleanup();
  const { entries = [], clipCount = 0 } = data ?? {};
  const outcome = data && getCaptureOutcome(night.captureState, clipCount);
  const hasLoadFailed = isError && night.captureState !== 'off';
  if (!outcome && clipCount === 0 && !hasLoadFailed) return null;

  const linkLabel =
    clipCount > MAX_ROW_COUNT ? t('clips.seeAll', { count: clipCount }) : t('clips.open');
  return (
    <View style={styles.section}>
      <SectionTitle title={t('clips.title')} />
      <RowCard>
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <ClipRow key={entry.clip.id} entry={entry} />
        ))}
        {clipCount > 0 && <Row label={linkLabel} onPress={onOpenClips} />}
        {outcome && <CaptureOutcomeCallout outcome={outcome} />}
        {hasLoadFailed && (
          <Callout
            icon="alert-circle"
            title={t('errors.loadFailed.title')}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        )}
      </RowCard>
    </View>
  );
}

function ClipRow({ entry }: { entry: ListedClip }): ReactElement {
  const { formatSeconds } = useFormatters();
  const time = useClipTime(entry);
  return (
    <View style={styles.row}>
      <ClipPlayer
        entry={entry}
        waveformHeight={26}
        leading={<Text variant="figure">{time}</Text>}
        trailing={
          <Text variant="caption" color="textMuted" align="right" style={styles.duration}>
            {formatSeconds(entry.clip.durationSec)}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  row: { paddingVertical: 8 },
  duration: { minWidth: 28 },
});
