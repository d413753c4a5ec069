import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SoundId } from 'app/domain/sound';
import { usePlaybackStore } from 'app/stores/hooks';

import { PlayButton } from './PlayButton';

const DEFAULT_PREVIEW_VOLUME = 0.7;

export function SoundPreviewButton({
  soundId,
  volume = DEFAULT_PREVIEW_VOLUME,
}: {
  soundId: SoundId;
  volume?: number;
}): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlaybackStore((state) => state.key === soundId && state.isPlaying);
  const playSound = usePlaybackStore((state) => state.playSound);
  const stopPlayback = usePlaybackStore((state) => state.stopPlayback);

  function togglePreview(): void {
    if (isPlaying) stopPlayback();
    else playSound({ key: soundId, source: { soundId }, volume, isLooping: true });
  }

  return (
    <PlayButton soundName={t(`sounds.${soundId}`)} isPlaying={isPlaying} onPress={togglePreview} />
  );
}
