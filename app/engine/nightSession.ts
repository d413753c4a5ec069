import type { Night } from 'app/domain/night';
import { computePlaybackTarget } from 'app/domain/nightTimeline';
import { advanceNight, isBackupCancellable } from 'app/domain/nightTransitions';
import { SECOND_MS } from 'app/domain/units';
import { createLogger } from 'app/logger';

import { startClipRecorder } from './clipRecorder';
import { readMediaVolume } from './deviceConditions';
import type { EngineContext } from './engineContext';
import { startIsolatedRecorder } from './isolatedRecorder';
import { startMotionRecorder } from './motionRecorder';
import { createNightAudio } from './nightAudio';

const logger = createLogger('nightSession');

const CAPTURE_TICK_INTERVAL_MS = 100;
/** Recording mutes notifications on iOS, so capture ends this long before the ramp. */
const CAPTURE_STOP_LEAD_MS = 2 * SECOND_MS;

export interface AudioState {
  isSleepSoundMuted: boolean;
  hasAudioFailure: boolean;
}

interface NightSessionOptions {
  getNight: () => Night;
  updateNight: (changes: Partial<Night>) => void;
  onAudioStateChange: (audioState: AudioState) => void;
  /** Called once a second, before the audio is updated. It may stop the session. */
  onSecond: (now: Date, sincePlayerEventMs: number) => void;
}

/** The audio and the recorders of one open night in one process. */
export interface NightSession {
  /** Applies a change of the night or the settings without waiting for the next second. */
  applyChanges: () => void;
  setSleepSoundMuted: (isMuted: boolean) => void;
  stopSession: () => void;
}

/** The session is silent until the first applyChanges or tick. */
export function createNightSession(
  context: EngineContext,
  options: NightSessionOptions,
): NightSession {
  const { services, database, t, getSettings } = context;
  const { clock, audioOutput } = services;
  const { getNight } = options;
  let isStopped = false;
  let audioState: AudioState = { isSleepSoundMuted: false, hasAudioFailure: false };
  let lastSecondIndex: number | null = null;
  let lastPlayerEventMs = clock.getNow().getTime();

  function updateNight(changes: Partial<Night>): void {
    if (!isStopped) options.updateNight(changes);
  }

  function updateAudioState(changes: Partial<AudioState>): void {
    audioState = { ...audioState, ...changes };
    options.onAudioStateChange(audioState);
  }

  function isCaptureTime(now: Date): boolean {
    return now.getTime() < getNight().wakeAt.getTime() - CAPTURE_STOP_LEAD_MS;
  }

  function setPlaybackMode(): void {
    logger.logRejection("setMode('playback') failed", audioOutput.setMode('playback'));
  }

  async function recordRampStartVolume(): Promise<void> {
    updateNight({ rampStartMediaVolume: await readMediaVolume(services) });
  }

  function handleSecond(now: Date): void {
    options.onSecond(now, now.getTime() - lastPlayerEventMs);
    if (isStopped) return;
    if (!isCaptureTime(now)) clipRecorder?.stopRecorder();

    const previousNight = getNight();
    const night = advanceNight(previousNight, now);
    if (night !== previousNight) updateNight(night);
    if (night.state !== previousNight.state) {
      setPlaybackMode();
      logger.logRejection('recordRampStartVolume failed', recordRampStartVolume());
    }

    const nightVolume = audioState.isSleepSoundMuted ? 0 : getSettings().nightVolume;
    audio.applyTarget(computePlaybackTarget(night, now, nightVolume));
    const hasAudioFailure = audio.hasFailure();
    if (hasAudioFailure !== audioState.hasAudioFailure) updateAudioState({ hasAudioFailure });
  }

  function handleTick(now: Date): void {
    if (isStopped) return;
    // Seconds count from wakeAt, so that the first tick at or after wakeAt starts the ramp.
    const secondIndex = Math.floor((now.getTime() - getNight().wakeAt.getTime()) / SECOND_MS);
    if (secondIndex !== lastSecondIndex) {
      lastSecondIndex = secondIndex;
      handleSecond(now);
      motionRecorder.handleTick(now.getTime());
    }
    clipRecorder?.handleTick(now.getTime());
  }

  function handlePlayerEvent(): void {
    const now = clock.getNow();
    lastPlayerEventMs = now.getTime();
    handleTick(now);
  }

  function applyChanges(): void {
    lastSecondIndex = null;
    handleTick(clock.getNow());
  }

  function setSleepSoundMuted(isSleepSoundMuted: boolean): void {
    updateAudioState({ isSleepSoundMuted });
    applyChanges();
  }

  const hasCapture =
    getSettings().captureEnabled && !getNight().isNap && isCaptureTime(clock.getNow());
  setPlaybackMode();
  const audio = createNightAudio(services, {
    night: getNight(),
    tickIntervalMs: hasCapture ? CAPTURE_TICK_INTERVAL_MS : SECOND_MS,
    lockScreenText: { title: t('notifications.lockScreenTitle'), artist: t('common.appName') },
    onTick: handlePlayerEvent,
    onLockScreenPause: () => setSleepSoundMuted(true),
    onWarblerStart: () => {
      if (!getNight().warblerAt) updateNight({ warblerAt: clock.getNow() });
    },
    onWarblerConfirmed: () => {
      if (!isStopped && isBackupCancellable(getNight(), clock.getNow())) {
        updateNight({ backupState: 'cancelled' });
      }
    },
  });
  const recorderOptions = { night: getNight(), services, database, updateNight };
  const motionRecorder = startIsolatedRecorder(startMotionRecorder, recorderOptions);
  const clipRecorder = hasCapture
    ? startIsolatedRecorder(startClipRecorder, recorderOptions)
    : null;
  const unsubscribeFromClock = clock.subscribeToSeconds(() => handleTick(clock.getNow()));

  return {
    applyChanges,
    setSleepSoundMuted,
    stopSession: () => {
      audio.release();
      unsubscribeFromClock();
      clipRecorder?.stopRecorder();
      motionRecorder.stopRecorder();
      isStopped = true;
    },
  };
}
