import { createLogger } from 'app/logger';
import type {
  AudioOutput,
  AudioPlayer,
  PlayerOptions,
  PlayerStatus,
} from 'app/services/audioOutput';

const logger = createLogger('managedPlayer');

const MAX_BACKOFF_CALL_COUNT = 30;

interface ManagedPlayerOptions extends Omit<PlayerOptions, 'source' | 'volume'> {
  /** Returns the source to load after loadFailureCount failed attempts. */
  getSource: (loadFailureCount: number) => PlayerOptions['source'];
}

/** A player that recovers from pauses and load failures. Its methods never throw. */
export interface ManagedPlayer {
  /** Makes the sound play at volume, or releases it when volume is 0. Call it once a second. */
  applyVolume: (volume: number) => void;
  release: () => void;
  hasFailure: () => boolean;
}

export function createManagedPlayer(
  audioOutput: AudioOutput,
  { getSource, onStatus, ...playerOptions }: ManagedPlayerOptions,
): ManagedPlayer {
  let player: AudioPlayer | null = null;
  let hasFailure = false;
  let loadFailureCount = 0;
  let backoffCallCount = 0;

  function reportFailure(error: unknown): void {
    const source = JSON.stringify(getSource(loadFailureCount));
    if (!hasFailure) logger.logError(`Playback of ${source} failed`, error);
    hasFailure = true;
  }

  function release(): void {
    const releasedPlayer = player;
    player = null;
    try {
      releasedPlayer?.release();
    } catch (error) {
      logger.logError('release failed', error);
    }
  }

  function handleStatus(status: PlayerStatus): void {
    if (status.error !== null) {
      // A player that was working is replaced at the next call.
      backoffCallCount = hasFailure ? Math.min(loadFailureCount, MAX_BACKOFF_CALL_COUNT) : 0;
      reportFailure(status.error);
      release();
      loadFailureCount += 1;
    } else if (status.isPlaying) {
      hasFailure = false;
    }
    onStatus(status);
  }

  function playSoundAtVolume(volume: number): void {
    player ??= audioOutput.createPlayer({
      ...playerOptions,
      source: getSource(loadFailureCount),
      volume,
      onStatus: handleStatus,
    });
    // An iOS media services reset rebuilds the player at full volume, so the volume is always set.
    player.setVolume(volume);
    if (!player.isPlaying()) player.play();
  }

  function applyVolume(volume: number): void {
    if (volume === 0) {
      hasFailure = false;
      release();
    } else if (backoffCallCount > 0) {
      backoffCallCount -= 1;
    } else {
      try {
        playSoundAtVolume(volume);
      } catch (error) {
        reportFailure(error);
      }
    }
  }

  return { applyVolume, release, hasFailure: () => hasFailure };
}
