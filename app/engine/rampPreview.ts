import {
  computeDuckedVolume,
  computeRampVolume,
  MAX_VOLUME,
  MIN_VOLUME,
  RAMP_PREVIEW_DURATION_SEC,
  RAMP_PROFILES,
  type WakeStyle,
} from 'app/domain/ramp';
import type { WakeSoundId } from 'app/domain/sound';
import type { AudioOutput, AudioPlayer, PlayerStatus } from 'app/services/audioOutput';

const STATUS_INTERVAL_MS = 100;

/**
 * Returns a player that compresses the ramp into RAMP_PREVIEW_DURATION_SEC and finishes after one
 * warbler play. Every wake sound is longer than the preview, so its position is the elapsed time.
 */
export function createRampPreviewPlayer(
  audioOutput: AudioOutput,
  style: WakeStyle,
  soundId: WakeSoundId,
  onStatus: (status: PlayerStatus) => void,
): AudioPlayer {
  let warblerPlayer: AudioPlayer | null = null;

  function handleWakeStatus(status: PlayerStatus): void {
    if (warblerPlayer) return;
    const progress = status.positionSec / RAMP_PREVIEW_DURATION_SEC;
    const rampVolume = computeRampVolume(style, progress * RAMP_PROFILES[style].durationMs);
    wakePlayer.setVolume(computeDuckedVolume(rampVolume, progress >= 1));
    if (progress >= 1) playWarbler();
    onStatus(status);
  }

  function playWarbler(): void {
    warblerPlayer = audioOutput.createPlayer({
      source: { soundId: 'bushWarbler' },
      volume: MAX_VOLUME,
      isLooping: false,
      statusIntervalMs: STATUS_INTERVAL_MS,
      onStatus: (status) => onStatus({ ...status, positionSec: RAMP_PREVIEW_DURATION_SEC }),
    });
    warblerPlayer.play();
  }

  const wakePlayer = audioOutput.createPlayer({
    source: { soundId },
    volume: MIN_VOLUME,
    isLooping: true,
    statusIntervalMs: STATUS_INTERVAL_MS,
    onStatus: handleWakeStatus,
  });

  return {
    ...wakePlayer,
    release: () => {
      warblerPlayer?.release();
      wakePlayer.release();
    },
  };
}
