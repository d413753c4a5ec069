import type { AudioMode, AudioOutput, PlayerOptions } from 'app/services/audioOutput';

import { FakeAudioPlayer } from './FakeAudioPlayer';
import type { FakeClock } from './FakeClock';

/** Silent players that advance with the fake clock. */
export class FakeAudioOutput implements AudioOutput {
  mode: AudioMode | null = null;
  /** The players that have not been released. */
  players: FakeAudioPlayer[] = [];
  /** Sound ids or URIs that fail to load. */
  failingSources: string[] = [];
  private readonly playLog: { sourceName: string; at: Date; volume: number }[] = [];
  private interruptedPlayers: FakeAudioPlayer[] | null = null;

  constructor(private readonly clock: FakeClock) {
    clock.subscribeToAdvances((elapsedMs) => {
      for (const player of this.players) player.advancePlayback(elapsedMs);
    });
  }

  async setMode(mode: AudioMode): Promise<void> {
    this.mode = mode;
  }

  createPlayer(options: PlayerOptions): FakeAudioPlayer {
    const player = new FakeAudioPlayer(options, {
      startPlayback: ({ sourceName, volume }) => {
        if (this.interruptedPlayers) throw new Error('The audio session cannot be activated');
        if (this.failingSources.includes(sourceName)) return `Cannot load ${sourceName}`;
        this.playLog.push({ sourceName, at: this.clock.getNow(), volume });
        return null;
      },
      removePlayer: (released) =>
        (this.players = this.players.filter((other) => other !== released)),
    });
    this.players = [...this.players, player];
    return player;
  }

  listActivePlayers(): FakeAudioPlayer[] {
    return this.players.filter((player) => player.isPlaying());
  }

  /** Returns the playing sound ids or URIs, without the keep-alive loop. */
  listAudibleSources(): string[] {
    return this.listActivePlayers()
      .map((player) => player.sourceName)
      .filter((sourceName) => sourceName !== 'keepAlive');
  }

  /** Returns 0 when the source is not playing. */
  getVolume(sourceName: string): number {
    return this.listActivePlayers().find((player) => player.sourceName === sourceName)?.volume ?? 0;
  }

  /** Returns the time and the initial volume of each start of the source. */
  listStarts(sourceName: string): { at: Date; volume: number }[] {
    return this.playLog
      .filter((entry) => entry.sourceName === sourceName)
      .map(({ at, volume }) => ({ at, volume }));
  }

  /** Pauses every player and makes play() throw, as a call does on iOS. */
  startInterruption(): void {
    this.interruptedPlayers ??= this.listActivePlayers();
    this.players.forEach((player) => player.pause());
  }

  endInterruption({ isPlaybackResumed }: { isPlaybackResumed: boolean }): void {
    const players = this.players.filter((player) => this.interruptedPlayers?.includes(player));
    this.interruptedPlayers = null;
    if (isPlaybackResumed) players.forEach((player) => player.play());
  }

  pressLockScreenPause(): void {
    this.players.find((player) => player.options.lockScreenText)?.pause();
  }

  handleProcessExit(): void {
    this.players.forEach((player) => player.release());
  }
}
