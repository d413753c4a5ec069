import type { Clip } from 'app/domain/clip';

import { usePlaybackStore, useRuntime } from './hooks';

interface ClipPlayback {
  isPlaying: boolean;
  /** The played fraction in [0, 1], or null when the clip is not loaded. */
  progress: number | null;
  togglePlayback: () => void;
  playFromProgress: (progress: number) => void;
}

/** Renders the caller only while its own clip plays. */
export function useClipPlayback({ id, filePath, durationSec }: Clip): ClipPlayback {
  const { playbackStore, services } = useRuntime();
  const { playSound, pausePlayback, resumePlayback } = playbackStore.getState();
  const isPlaying = usePlaybackStore((state) => state.key === id && state.isPlaying);
  const progress = usePlaybackStore((state) =>
    state.key === id ? Math.min(1, state.positionSec / durationSec) : null,
  );

  function playClip(startSec?: number): void {
    if (progress !== null) return resumePlayback(startSec);
    const source = { uri: services.clipStorage.getFileUri(filePath) };
    playSound({ key: id, source, volume: 1, isLooping: false, startSec });
  }

  return {
    isPlaying,
    progress,
    togglePlayback: () => (isPlaying ? pausePlayback() : playClip()),
    playFromProgress: (startProgress) => playClip(startProgress * durationSec),
  };
}
