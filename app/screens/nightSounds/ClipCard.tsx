import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'app/components/Card';
import { ClipPlayer } from 'app/components/clip/ClipPlayer';
import { useClipTime } from 'app/components/clip/useClipTime';
import { IconButton } from 'app/components/IconButton';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { computeDaysUntilExpiry, type Clip } from 'app/domain/clip';
import type { ListedClip } from 'app/domain/clipList';
import { useFormatters } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';

import { ClipTranscript } from './ClipTranscript';
import { StarToggle } from './StarToggle';

const EXPIRY_WARNING_DAYS = 3;
/** Aligns an icon, not its larger touch target, with the card's padding. */
const ICON_OUTSET = -10;

interface ClipCardProps {
  entry: ListedClip;
  now: Date;
  transcribingClipId: string | null;
  onToggleStar: (clip: Clip) => void;
  onTranscribe: (clip: Clip) => void;
  onDelete: (clip: Clip) => void;
}

export function ClipCard({
  entry,
  now,
  transcribingClipId,
  onToggleStar,
  onTranscribe,
  onDelete,
}: ClipCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const time = useClipTime(entry);
  const { clip, hasFile } = entry;
  const isPending = transcribingClipId === clip.id;
  const isTranscribable = hasFile && !isPending && clip.transcriptState !== 'done';
  const isRetry = clip.transcriptState === 'failed' || clip.transcriptState === 'noSpeech';

  return (
    <Card style={styles.card}>
      <ClipPlayer
        entry={entry}
        waveformHeight={34}
        trailing={
          <StarToggle
            label={t('clips.star', { time })}
            isChecked={clip.starred}
            iconSize={22}
            onPress={() => onToggleStar(clip)}
            style={styles.star}
          />
        }
      />
      <ClipTranscript clip={clip} isPending={isPending} />
      <View style={[styles.footer, isTranscribable && styles.wrappingFooter]}>
        <Text variant="caption" color="textMuted" style={styles.details}>
          <Text variant="caption">{time}</Text>
          {` · ${formatSeconds(clip.durationSec)} · `}
          <ExpiryText clip={clip} now={now} />
        </Text>
        <View style={styles.actions}>
          {isTranscribable && (
            <Touchable
              aria-label={t(isRetry ? 'clips.text.retryLabel' : 'clips.text.makeLabel', { time })}
              disabled={transcribingClipId !== null}
              onPress={() => onTranscribe(clip)}
              style={styles.transcribeButton}
            >
              <Text variant="captionStrong" color="accent">
                {t(isRetry ? 'clips.text.retry' : 'clips.text.make')}
              </Text>
            </Touchable>
          )}
          <IconButton
            icon="trash-2"
            iconSize={17}
            label={t('clips.delete.label', { time })}
            onPress={() => onDelete(clip)}
          />
        </View>
      </View>
    </Card>
  );
}

function ExpiryText({ clip, now }: { clip: Clip; now: Date }): ReactElement | string {
  const { t } = useTranslation();
  if (clip.starred) return t('clips.kept');
  const count = computeDaysUntilExpiry(clip.startedAt, now);
  return (
    <Text variant="caption" color={count <= EXPIRY_WARNING_DAYS ? 'danger' : 'textMuted'}>
      {count === 0 ? t('clips.expired') : t('clips.expiresIn', { count })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: layout.gap, paddingBottom: 2 },
  star: { marginHorizontal: ICON_OUTSET },
  footer: { flexDirection: 'row', columnGap: 8, marginRight: ICON_OUTSET },
  wrappingFooter: { flexWrap: 'wrap' },
  details: { flexShrink: 1, alignSelf: 'center', paddingVertical: 6 },
  actions: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  transcribeButton: {
    minWidth: layout.minTouchSize,
    flexShrink: 1,
    minHeight: layout.minTouchSize,
    justifyContent: 'center',
  },
});
