import type { SoundId } from 'app/domain/sound';

/** A bundled sound, the near-silent keep-alive loop, or an audio file. */
export type AudioSource = { soundId: SoundId | 'keepAlive' } | { uri: string };

export type AudioMode = 'playback' | 'recording';

export interface PlayerStatus {
  isPlaying: boolean;
  positionSec: number;
  /** True in the one event that reports the end of a sound that does not loop. */
  hasJustFinished: boolean;
  /** Set when the source failed to load or play. The player cannot recover from it. */
  error: string | null;
}

export interface PlayerOptions {
  source: AudioSource;
  /** Linear amplitude in [0, 1], applied before the first play. */
  volume: number;
  isLooping: boolean;
  /** The period of status events during playback. They also arrive while the phone is locked. */
  statusIntervalMs: number;
  /**
   * Shows lock-screen controls until the player is released. On Android this holds the foreground
   * service. Set it on one player at a time, and only in the foreground.
   */
  lockScreenText?: { title: string; artist: string };
  onStatus: (status: PlayerStatus) => void;
}

export interface AudioPlayer {
  /** Throws on iOS while another app or a call holds the audio session. */
  play: () => void;
  pause: () => void;
  isPlaying: () => boolean;
  setVolume: (volume: number) => void;
  seekTo: (positionSec: number) => Promise<void>;
  /** Stops playback and status events. The player must not be used afterwards. */
  release: () => void;
}

export interface AudioOutput {
  /** Configures background playback that ignores silent mode, with or without recording. */
  setMode: (mode: AudioMode) => Promise<void>;
  /** Returns a paused player. */
  createPlayer: (options: PlayerOptions) => AudioPlayer;
}
