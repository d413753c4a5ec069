import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WakeStyle } from 'app/domain/ramp';
import type { WakeSoundId } from 'app/domain/sound';
import { createRampPreviewPlayer } from 'app/engine/rampPreview';
import { createLogger } from 'app/logger';
import type {
  AudioOutput,
  AudioPlayer,
  PlayerOptions,
  PlayerStatus,
} from 'app/services/audioOutput';

const logger = createLogger('playbackStore');

export const RAMP_PREVIEW_KEY = 'rampPreview';
const LOOP_STATUS_INTERVAL_MS = 1000;
const CLIP_STATUS_INTERVAL_MS = 100;

interface PlaybackRequest extends Omit<PlayerOptions, 'statusIntervalMs' | 'onStatus'> {
  /** Identifies the playback to the control that started it. */
  key: string;
  startSec?: number;
}

/** The one sound that plays outside a night: a preview, a clip or the Player's loop. */
export interface PlaybackState {
  /** null when nothing is loaded. */
  key: string | null;
  isPlaying: boolean;
  positionSec: number;
  /** Replaces the current playback. */
  playSound: (request: PlaybackRequest) => void;
  previewRamp: (style: WakeStyle, soundId: WakeSoundId) => void;
  pausePlayback: () => void;
  /** Continues from positionSec, or from the paused position. */
  resumePlayback: (positionSec?: number) => void;
  setPlaybackVolume: (volume: number) => void;
  stopPlayback: () => void;
}

export function createPlaybackStore(
  audioOutput: AudioOutput,
  onFailure: () => void,
): StoreApi<PlaybackState> {
  return createStore<PlaybackState>((set) => {
    let player: AudioPlayer | null = null;
    /** A player reports "not playing" while it loads, which must not read as a pause. */
    let isStarting = false;

    function stopPlayback(): void {
      player?.release();
      player = null;
      set({ key: null, isPlaying: false, positionSec: 0 });
    }

    function handleFailure(error: unknown): void {
      logger.logError('Playback failed', error);
      stopPlayback();
      onFailure();
    }

    function handleStatus({ isPlaying, positionSec, hasJustFinished, error }: PlayerStatus): void {
      if (isPlaying) isStarting = false;
      if (error !== null) handleFailure(error);
      else if (hasJustFinished) stopPlayback();
      else if (!isStarting) set({ isPlaying, positionSec });
    }

    function resumePlayback(positionSec?: number): void {
      if (!player) return;
      try {
        if (positionSec !== undefined) {
          player.seekTo(positionSec).catch(handleFailure);
          set({ positionSec });
        }
        isStarting = true;
        player.play();
        set({ isPlaying: true });
      } catch (error) {
        handleFailure(error);
      }
    }

    function startPlayback(key: string, createPlayer: () => AudioPlayer, startSec?: number): void {
      stopPlayback();
      try {
        player = createPlayer();
        set({ key });
        resumePlayback(startSec);
      } catch (error) {
        handleFailure(error);
      }
    }

    return {
      key: null,
      isPlaying: false,
      positionSec: 0,
      playSound: ({ key, startSec, ...options }) => {
        const statusIntervalMs = options.isLooping
          ? LOOP_STATUS_INTERVAL_MS
          : CLIP_STATUS_INTERVAL_MS;
        const playerOptions = { ...options, statusIntervalMs, onStatus: handleStatus };
        startPlayback(key, () => audioOutput.createPlayer(playerOptions), startSec);
      },
      previewRamp: (style, soundId) =>
        startPlayback(RAMP_PREVIEW_KEY, () =>
          createRampPreviewPlayer(audioOutput, style, soundId, handleStatus),
        ),
      pausePlayback: () => {
        player?.pause();
        set({ isPlaying: false });
      },
      resumePlayback,
      setPlaybackVolume: (volume) => player?.setVolume(volume),
      stopPlayback,
    };
  });
}
