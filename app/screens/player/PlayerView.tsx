import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SOUND_CATALOG } from 'app/assets/sounds/soundCatalog';
import { IconButton } from 'app/components/IconButton';
import { SceneScreen } from 'app/components/scene/SceneScreen';
import { PlayButton } from 'app/components/sound/PlayButton';
import { useSoundCredit } from 'app/components/sound/useSoundCredit';
import { VolumeSlider } from 'app/components/sound/VolumeSlider';
import { Waveform } from 'app/components/sound/Waveform';
import { Text } from 'app/components/Text';
import { TitleBar } from 'app/components/TitleBar';
import type { WakeSoundId } from 'app/domain/sound';
import { usePlaybackStore, useUpdateFlags } from 'app/stores/hooks';
import { skies } from 'app/theme/skies';

interface PlayerViewProps {
  soundId: WakeSoundId;
  initialVolume: number;
  onClose: () => void;
}

/** Loops the sound from mount to unmount, also while the phone is locked. */
export function PlayerView({ soundId, initialVolume, onClose }: PlayerViewProps): ReactElement {
  const { t } = useTranslation();
  const playback = usePlaybackStore((state) => state);
  const updateFlags = useUpdateFlags();
  const credit = useSoundCredit(soundId);
  const [volume, setVolume] = useState(initialVolume);
  const { levels, durationSec } = SOUND_CATALOG[soundId];
  const soundName = t(`sounds.${soundId}`);

  function startPlayback(startSec?: number): void {
    const lockScreenText = { title: soundName, artist: t('common.appName') };
    playback.playSound({
      key: soundId,
      source: { soundId },
      volume,
      isLooping: true,
      lockScreenText,
      startSec,
    });
  }

  /** A playback error unloads the sound, so it may need to be started again. */
  function continuePlayback(startSec?: number): void {
    if (playback.key === soundId) playback.resumePlayback(startSec);
    else startPlayback(startSec);
  }

  function commitVolume(playerVolume: number): void {
    setVolume(playerVolume);
    updateFlags({ playerVolume });
  }

  const handleMount = useEffectEvent(() => {
    startPlayback();
    return playback.stopPlayback;
  });
  useEffect(() => handleMount(), []);

  const closeButton = (
    <IconButton
      icon="chevron-down"
      iconSize={26}
      color="text"
      label={t('common.close')}
      onPress={onClose}
    />
  );
  return (
    <SceneScreen
      sky={skies.morning}
      daylightFraction={1}
      hasWarbler
      header={<TitleBar title={t('home.morningBirds')} leadingButton={closeButton} />}
    >
      <View>
        <Text role="heading" variant="heading" size={28}>
          {soundName}
        </Text>
        <Text variant="caption" color="textMuted">
          {credit}
        </Text>
      </View>
      <Waveform
        levels={levels}
        height={54}
        label={t('player.position')}
        progress={Math.min(1, playback.positionSec / durationSec)}
        onSeek={(progress) => continuePlayback(progress * durationSec)}
      />
      <View style={styles.transport}>
        <PlayButton
          soundName={soundName}
          size={76}
          isHighlighted
          isPlaying={playback.isPlaying}
          onPress={playback.isPlaying ? playback.pausePlayback : continuePlayback}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t('player.loopHint')}
        </Text>
      </View>
      <VolumeSlider
        label={t('player.volume')}
        volume={volume}
        onChange={playback.setPlaybackVolume}
        onCommit={commitVolume}
      />
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  transport: { alignItems: 'center', gap: 8 },
});
