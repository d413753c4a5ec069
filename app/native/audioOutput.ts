import {
  type AudioPlayer as ExpoAudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import { SOUND_FILES } from 'app/assets/sounds/soundFiles';
import { createLogger } from 'app/logger';
import type {
  AudioMode,
  AudioOutput,
  AudioPlayer,
  PlayerOptions,
  PlayerStatus,
} from 'app/services/audioOutput';

const logger = createLogger('audioOutput');

/** Without a tolerance, iOS may seek to any position. */
const SEEK_TOLERANCE_MS = 0;

async function setMode(mode: AudioMode): Promise<void> {
  // The call replaces the whole mode, so every field is passed.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // In the other modes, an app that takes audio focus pauses every player and its status events.
    interruptionMode: 'mixWithOthers',
    shouldRouteThroughEarpiece: false,
    allowsRecording: mode === 'recording',
    allowsBackgroundRecording: mode === 'recording',
  });
}

function convertStatus(status: AudioStatus): PlayerStatus {
  return {
    isPlaying: status.playing,
    positionSec: status.currentTime,
    hasJustFinished: status.didJustFinish,
    error: status.error,
  };
}

/** Runs a native call whose failure must not prevent the calls after it. */
function runAndLogError(message: string, operation: () => void): void {
  try {
    operation();
  } catch (error) {
    logger.logError(message, error);
  }
}

function releasePlayer(player: ExpoAudioPlayer, hasLockScreenControls: boolean): void {
  // On iOS deactivation clears the controls of whichever player holds them.
  if (hasLockScreenControls) {
    runAndLogError('Failed to deactivate the lock screen', () =>
      player.setActiveForLockScreen(false),
    );
  }
  runAndLogError('Failed to pause the player', () => player.pause());
  // On Android release() alone leaves the player in the module's registry.
  runAndLogError('Failed to unregister the player', () => player.remove());
  runAndLogError('Failed to release the player', () => player.release());
}

function createPlayer(options: PlayerOptions): AudioPlayer {
  const { source, isLooping, lockScreenText } = options;
  const player = createAudioPlayer('uri' in source ? source : SOUND_FILES[source.soundId], {
    updateInterval: options.statusIntervalMs,
    keepAudioSessionActive: true,
  });
  player.volume = options.volume;
  player.loop = isLooping;
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    options.onStatus(convertStatus(status)),
  );

  if (lockScreenText) {
    // Android can refuse to start the service, and the player is usable without it.
    // isLiveStream hides the seek bar, which has no meaning for a loop.
    runAndLogError('Failed to activate the lock screen', () =>
      player.setActiveForLockScreen(true, lockScreenText, { isLiveStream: isLooping }),
    );
  }

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    isPlaying: () => player.playing,
    setVolume: (volume) => {
      player.volume = volume;
    },
    seekTo: (positionSec) => player.seekTo(positionSec, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS),
    release: () => {
      subscription.remove();
      releasePlayer(player, lockScreenText !== undefined);
    },
  };
}

export function createAudioOutput(): AudioOutput {
  return { setMode, createPlayer };
}
