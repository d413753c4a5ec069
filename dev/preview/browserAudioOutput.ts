import type { AudioOutput, AudioPlayer, PlayerOptions } from 'app/services/audioOutput';

/** Makes the real audio output behave in a browser as it does on a phone. */
export function adaptAudioToBrowser(audioOutput: AudioOutput): AudioOutput {
  function createPlayer(options: PlayerOptions): AudioPlayer {
    const player = audioOutput.createPlayer({
      ...options,
      // A browser reports "playing", then "not playing" until the position has advanced.
      onStatus: (status) =>
        options.onStatus({ ...status, isPlaying: player.isPlaying() && !status.hasJustFinished }),
    });
    return {
      ...player,
      // A browser refuses playback before the first click. The engine retries each second.
      play: () => {
        if (navigator.userActivation.hasBeenActive) player.play();
      },
    };
  }

  return { ...audioOutput, createPlayer };
}
