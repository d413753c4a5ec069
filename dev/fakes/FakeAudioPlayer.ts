import { SOUND_CATALOG } from 'app/assets/sounds/soundCatalog';
import { SECOND_MS } from 'app/domain/units';
import type {
  AudioPlayer,
  AudioSource,
  PlayerOptions,
  PlayerStatus,
} from 'app/services/audioOutput';

/** The length of the keep-alive loop and of every file that is played by URI. */
const DEFAULT_DURATION_SEC = 60;

function getDurationSec(source: AudioSource): number {
  if ('uri' in source || source.soundId === 'keepAlive') return DEFAULT_DURATION_SEC;
  return SOUND_CATALOG[source.soundId].durationSec;
}

interface PlayerHost {
  /** Throws when playback cannot start, and returns the load error, if any. */
  startPlayback: (player: FakeAudioPlayer) => string | null;
  removePlayer: (player: FakeAudioPlayer) => void;
}

export class FakeAudioPlayer implements AudioPlayer {
  /** The sound id or the URI. */
  readonly sourceName: string;
  volume: number;
  positionSec = 0;
  private readonly durationSec: number;
  private state: 'paused' | 'playing' | 'failed' | 'released' = 'paused';
  private sinceStatusMs = 0;

  constructor(
    readonly options: PlayerOptions,
    private readonly host: PlayerHost,
  ) {
    this.sourceName = 'uri' in options.source ? options.source.uri : options.source.soundId;
    this.volume = options.volume;
    this.durationSec = getDurationSec(options.source);
  }

  readonly play = (): void => {
    if (this.state === 'released') throw new Error(`The player of ${this.sourceName} is released`);
    if (this.state !== 'paused') return;
    const error = this.host.startPlayback(this);
    this.state = error === null ? 'playing' : 'failed';
    queueMicrotask(() => this.emitStatus({ error }));
  };

  readonly pause = (): void => {
    if (this.state !== 'playing') return;
    this.state = 'paused';
    queueMicrotask(() => this.emitStatus());
  };

  readonly isPlaying = (): boolean => this.state === 'playing';

  readonly setVolume = (volume: number): void => {
    this.volume = volume;
  };

  readonly seekTo = async (positionSec: number): Promise<void> => {
    this.positionSec = positionSec;
  };

  readonly release = (): void => {
    this.state = 'released';
    this.host.removePlayer(this);
  };

  failPlayback(error: string): void {
    this.state = 'failed';
    this.emitStatus({ error });
  }

  advancePlayback(elapsedMs: number): void {
    if (this.state !== 'playing') return;
    this.positionSec += elapsedMs / SECOND_MS;
    this.sinceStatusMs += elapsedMs;
    if (this.positionSec >= this.durationSec && !this.options.isLooping) {
      this.state = 'paused';
      this.emitStatus({ hasJustFinished: true });
    } else if (this.sinceStatusMs >= this.options.statusIntervalMs) {
      this.positionSec %= this.durationSec;
      this.sinceStatusMs = 0;
      this.emitStatus();
    }
  }

  private emitStatus({ hasJustFinished = false, error = null }: Partial<PlayerStatus> = {}): void {
    if (this.state === 'released') return;
    this.options.onStatus({
      isPlaying: this.isPlaying(),
      positionSec: this.positionSec,
      hasJustFinished,
      error,
    });
  }
}
