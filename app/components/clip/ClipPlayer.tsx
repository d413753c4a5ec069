import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from 'app/components/sound/PlayButton';
import { Waveform } from 'app/components/sound/Waveform';
import { Text } from 'app/components/Text';
import type { ListedClip } from 'app/domain/clipList';
import { useClipPlayback } from 'app/stores/useClipPlayback';
import { sharedStyles } from 'app/theme/sharedStyles';

import { useClipTime } from './useClipTime';

const MIN_WAVEFORM_WIDTH = 72;

interface ClipPlayerProps {
  entry: ListedClip;
  waveformHeight: number;
  /** Shown before the waveform, or above it when the row is too narrow. */
  leading?: ReactNode;
  trailing: ReactNode;
}

/** A row with a clip's play button and its waveform. */
export function ClipPlayer({
  entry,
  waveformHeight,
  leading,
  trailing,
}: ClipPlayerProps): ReactElement {
  const { t } = useTranslation();
  const time = useClipTime(entry);
  const { isPlaying, progress, togglePlayback, playFromProgress } = useClipPlayback(entry.clip);
  return (
    <View style={sharedStyles.row}>
      <PlayButton
        soundName={t('clips.soundName', { time })}
        isPlaying={isPlaying}
        isDisabled={!entry.hasFile}
        onPress={togglePlayback}
      />
      <View style={styles.content}>
        {leading}
        <View style={styles.waveform}>
          {entry.hasFile ? (
            <Waveform
              levels={entry.clip.levels}
              height={waveformHeight}
              progress={progress}
              label={t('clips.position', { time })}
              onSeek={playFromProgress}
            />
          ) : (
            <Text variant="caption" color="textMuted">
              {t('clips.fileMissing')}
            </Text>
          )}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...sharedStyles.row, flex: 1, flexWrap: 'wrap', rowGap: 0 },
  waveform: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_WAVEFORM_WIDTH },
});
