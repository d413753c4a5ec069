import type { Night } from 'app/domain/night';
import type { PlaybackTarget } from 'app/domain/nightTimeline';
import { computeDuckedVolume, MAX_VOLUME } from 'app/domain/ramp';
import { getFallbackSound, SLEEP_SOUND_IDS, WAKE_SOUND_IDS } from 'app/domain/sound';
import { SECOND_MS } from 'app/domain/units';
import type { PlayerOptions, PlayerStatus } from 'app/services/audioOutput';
import type { Services } from 'app/services/services';

import { createManagedPlayer } from './managedPlayer';
import { createWarblerPlayer } from './warblerPlayer';

interface NightAudioOptions {
  night: Pick<Night, 'sleepSound' | 'wakeSound'>;
  tickIntervalMs: number;
  lockScreenText: PlayerOptions['lockScreenText'];
  onTick: () => void;
  onLockScreenPause: () => void;
  onWarblerStart: () => void;
  onWarblerConfirmed: () => void;
}

/** The four players of a night: keep-alive, sleep sound, wake sound and warbler. */
export interface NightAudio {
  /** Sets every volume and restarts any required player that has stopped. Call it once a second. */
  applyTarget: (target: PlaybackTarget) => void;
  hasFailure: () => boolean;
  release: () => void;
}

export function createNightAudio(services: Services, options: NightAudioOptions): NightAudio {
  const { audioOutput, system } = services;
  const { night, onTick } = options;
  const isAndroid = system.platform === 'android';
  let isKeepAlivePlaying = false;

  // Android suspends JS timers while the phone is locked, so ticks come from player status events.
  const keepAlivePlayer = createManagedPlayer(audioOutput, {
    getSource: () => ({ soundId: 'keepAlive' }),
    isLooping: true,
    statusIntervalMs: options.tickIntervalMs,
    // Android needs the controls for its foreground service. On iOS, Pause would suspend the app.
    lockScreenText: isAndroid ? options.lockScreenText : undefined,
    onStatus: handleKeepAliveStatus,
  });
  const loopOptions = { isLooping: true, statusIntervalMs: SECOND_MS, onStatus: onTick };
  const sleepPlayer = createManagedPlayer(audioOutput, {
    ...loopOptions,
    getSource: (failureCount) => ({
      soundId: getFallbackSound(SLEEP_SOUND_IDS, night.sleepSound, failureCount),
    }),
  });
  const wakePlayer = createManagedPlayer(audioOutput, {
    ...loopOptions,
    getSource: (failureCount) => ({
      soundId: getFallbackSound(WAKE_SOUND_IDS, night.wakeSound, failureCount),
    }),
  });
  const warblerPlayer = createWarblerPlayer(services, {
    onStart: options.onWarblerStart,
    onAudibleFinish: options.onWarblerConfirmed,
  });
  const loopPlayers = [sleepPlayer, wakePlayer, keepAlivePlayer];

  function handleKeepAliveStatus(status: PlayerStatus): void {
    const hasJustPaused = isKeepAlivePlaying && !status.isPlaying && status.error === null;
    isKeepAlivePlaying = status.isPlaying;
    // No later tick may arrive, so a stopped player is restarted within its own event.
    if (hasJustPaused || status.error !== null) keepAlivePlayer.applyVolume(MAX_VOLUME);
    if (hasJustPaused && isAndroid) options.onLockScreenPause();
    onTick();
  }

  return {
    applyTarget: ({ sleepVolume, wakeVolume, warblerIndex }) => {
      keepAlivePlayer.applyVolume(MAX_VOLUME);
      warblerPlayer.applyIndex(warblerIndex);
      wakePlayer.applyVolume(computeDuckedVolume(wakeVolume, warblerPlayer.isPlaying()));
      sleepPlayer.applyVolume(sleepVolume);
    },
    hasFailure: () =>
      warblerPlayer.hasFailure() || loopPlayers.some((player) => player.hasFailure()),
    release: () => {
      warblerPlayer.applyIndex(null);
      loopPlayers.forEach((player) => player.release());
    },
  };
}
