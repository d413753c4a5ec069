import { MAX_VOLUME } from 'app/domain/ramp';
import { SECOND_MS } from 'app/domain/units';
import { createLogger } from 'app/logger';
import type { PlayerStatus } from 'app/services/audioOutput';
import type { Services } from 'app/services/services';

import { readMediaVolume } from './deviceConditions';
import { createManagedPlayer } from './managedPlayer';

const logger = createLogger('warblerPlayer');

interface WarblerPlayerOptions {
  onStart: () => void;
  /** Called when a play has finished with a media volume above 0 throughout. */
  onAudibleFinish: () => void;
}

export interface WarblerPlayer {
  /** Plays once for each new warblerIndex. null stops the warbler. Call it once a second. */
  applyIndex: (warblerIndex: number | null) => void;
  isPlaying: () => boolean;
  hasFailure: () => boolean;
}

export function createWarblerPlayer(
  services: Services,
  { onStart, onAudibleFinish }: WarblerPlayerOptions,
): WarblerPlayer {
  let currentIndex: number | null = null;
  /** One media volume reading for each second of the unfinished play, or null between plays. */
  let volumeReadings: Promise<number | null>[] | null = null;
  let isPlaying = false;
  const player = createManagedPlayer(services.audioOutput, {
    getSource: () => ({ soundId: 'bushWarbler' }),
    isLooping: false,
    statusIntervalMs: SECOND_MS,
    onStatus: handleStatus,
  });

  function endPlay(): void {
    volumeReadings = null;
    isPlaying = false;
    player.applyVolume(0);
  }

  async function confirmPlay(readings: Promise<number | null>[]): Promise<void> {
    const volumes = await Promise.all([...readings, readMediaVolume(services)]);
    if (volumes.every((volume) => volume !== null && volume > 0)) onAudibleFinish();
  }

  function handleStatus(status: PlayerStatus): void {
    if (!volumeReadings) return;
    const hasStarted = status.isPlaying && !isPlaying;
    isPlaying = status.isPlaying;
    if (status.hasJustFinished) {
      logger.logRejection('confirmPlay failed', confirmPlay(volumeReadings));
      endPlay();
    } else if (hasStarted) {
      onStart();
    }
  }

  function applyIndex(warblerIndex: number | null): void {
    if (warblerIndex !== currentIndex) {
      currentIndex = warblerIndex;
      endPlay();
      if (warblerIndex !== null) volumeReadings = [];
    }
    if (!volumeReadings) return;
    volumeReadings.push(readMediaVolume(services));
    player.applyVolume(MAX_VOLUME);
  }

  return { applyIndex, isPlaying: () => isPlaying, hasFailure: player.hasFailure };
}
