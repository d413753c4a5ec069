import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudioOutput } from 'app/native/audioOutput';
import { allowErrorLog } from 'dev/testing/consoleLog';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
// Jest gives every asset the same id.
jest.mock('app/assets/sounds/soundFiles', () => ({ SOUND_FILES: { keepAlive: 7, rainyNight: 8 } }));

const LOCK_SCREEN_TEXT = { title: 'Rainy night', artist: 'Asatori' };
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};
const RELEASE_METHODS = ['setActiveForLockScreen', 'pause', 'remove', 'release'];

/** Returns an expo-audio player that records its method calls, and throws from failingMethod. */
function mockExpoPlayer(failingMethod) {
  const listeners = new Set();
  const expoPlayer = {
    playing: false,
    calledMethods: [],
    emitStatus: (status) => listeners.forEach((listener) => listener(status)),
    addListener: (eventName, listener) => {
      if (eventName === 'playbackStatusUpdate') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  for (const method of ['play', 'seekTo', ...RELEASE_METHODS]) {
    expoPlayer[method] = jest.fn(() => {
      expoPlayer.calledMethods.push(method);
      if (method === failingMethod) throw new Error(`${method} failed`);
    });
  }
  createAudioPlayer.mockReturnValue(expoPlayer);
  return expoPlayer;
}

function createPlayer(options) {
  return createAudioOutput().createPlayer({
    source: { soundId: 'rainyNight' },
    volume: 0.3,
    isLooping: true,
    statusIntervalMs: 1000,
    onStatus: jest.fn(),
    ...options,
  });
}

describe('setMode', () => {
  test('passes every field of the playback mode', async () => {
    await createAudioOutput().setMode('playback');

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
  });

  test('adds background recording in the recording mode', async () => {
    await createAudioOutput().setMode('recording');

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      ...PLAYBACK_MODE,
      allowsRecording: true,
      allowsBackgroundRecording: true,
    });
  });
});

describe('createPlayer', () => {
  test.each([
    [{ soundId: 'rainyNight' }, 8],
    [{ soundId: 'keepAlive' }, 7],
    [{ uri: 'file:///clip.aac' }, { uri: 'file:///clip.aac' }],
  ])('opens %j and keeps the audio session active', (source, expectedSource) => {
    mockExpoPlayer();

    createPlayer({ source, statusIntervalMs: 100 });

    expect(createAudioPlayer).toHaveBeenLastCalledWith(expectedSource, {
      updateInterval: 100,
      keepAudioSessionActive: true,
    });
  });

  test('sets volume and loop without starting playback', () => {
    const expoPlayer = mockExpoPlayer();

    createPlayer({ volume: 0.01, isLooping: true });

    expect(expoPlayer).toMatchObject({ volume: 0.01, loop: true, calledMethods: [] });
  });

  test('activates the lock screen once, however often it plays', () => {
    const expoPlayer = mockExpoPlayer();
    const player = createPlayer({ lockScreenText: LOCK_SCREEN_TEXT });

    player.play();
    player.pause();
    player.play();

    expect(expoPlayer.calledMethods).toEqual(['setActiveForLockScreen', 'play', 'pause', 'play']);
    expect(expoPlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, LOCK_SCREEN_TEXT, {
      isLiveStream: true,
    });
  });

  test('returns a usable player when lock-screen activation throws', () => {
    const messages = allowErrorLog();
    const expoPlayer = mockExpoPlayer('setActiveForLockScreen');

    createPlayer({ lockScreenText: LOCK_SCREEN_TEXT }).play();

    expect(expoPlayer.play).toHaveBeenCalled();
    expect(messages).toEqual([expect.stringContaining('Failed to activate the lock screen')]);
  });
});

describe('player', () => {
  test('converts a status event', () => {
    const expoPlayer = mockExpoPlayer();
    const onStatus = jest.fn();
    createPlayer({ onStatus });

    expoPlayer.emitStatus({ playing: false, currentTime: 9.5, didJustFinish: true, error: null });

    expect(onStatus.mock.calls).toEqual([
      [{ isPlaying: false, positionSec: 9.5, hasJustFinished: true, error: null }],
    ]);
  });

  test('reports a playback error', () => {
    const expoPlayer = mockExpoPlayer();
    const onStatus = jest.fn();
    createPlayer({ onStatus });

    expoPlayer.emitStatus({ playing: false, error: 'Source error' });

    expect(onStatus).toHaveBeenCalledWith(expect.objectContaining({ error: 'Source error' }));
  });

  test('reads isPlaying from the native player, which can stop without an event', () => {
    const expoPlayer = mockExpoPlayer();
    const player = createPlayer();

    expoPlayer.playing = true;
    expect(player.isPlaying()).toBe(true);
    expoPlayer.playing = false;
    expect(player.isPlaying()).toBe(false);
  });

  test('writes an unchanged volume again after the OS has reset it', () => {
    const expoPlayer = mockExpoPlayer();
    const player = createPlayer({ volume: 0.3 });
    expoPlayer.volume = 1;

    player.setVolume(0.3);

    expect(expoPlayer.volume).toBe(0.3);
  });

  test('lets an error from play reach the caller', () => {
    mockExpoPlayer('play');

    expect(createPlayer().play).toThrow('play failed');
  });

  test('seeks with zero tolerance', async () => {
    const expoPlayer = mockExpoPlayer();

    await createPlayer().seekTo(12.5);

    expect(expoPlayer.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
  });
});

describe('release', () => {
  test('deactivates the lock screen, pauses, unregisters and releases, in that order', () => {
    const expoPlayer = mockExpoPlayer();
    const player = createPlayer({ lockScreenText: LOCK_SCREEN_TEXT });
    expoPlayer.calledMethods = [];

    player.release();

    expect(expoPlayer.calledMethods).toEqual(RELEASE_METHODS);
    expect(expoPlayer.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
  });

  test.each(RELEASE_METHODS)('runs every step when %s throws', (failingMethod) => {
    const messages = allowErrorLog();
    const expoPlayer = mockExpoPlayer(failingMethod);
    const player = createPlayer({ lockScreenText: LOCK_SCREEN_TEXT });
    expoPlayer.calledMethods = [];

    player.release();

    expect(expoPlayer.calledMethods).toEqual(RELEASE_METHODS);
    expect(messages.at(-1)).toContain(`${failingMethod} failed`);
  });

  test('does not deactivate the lock screen when the player does not hold it', () => {
    const expoPlayer = mockExpoPlayer();

    createPlayer().release();

    expect(expoPlayer.calledMethods).toEqual(['pause', 'remove', 'release']);
  });

  test('does not report its own pause', () => {
    const expoPlayer = mockExpoPlayer();
    expoPlayer.pause.mockImplementation(() => expoPlayer.emitStatus({ playing: false }));
    const onStatus = jest.fn();

    createPlayer({ onStatus }).release();

    expect(onStatus).not.toHaveBeenCalled();
  });
});
