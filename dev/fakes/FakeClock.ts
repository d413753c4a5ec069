import { SECOND_MS } from 'app/domain/units';
import { createEmitter } from 'app/emitter';
import type { Clock } from 'app/services/clock';

export class FakeClock implements Clock {
  private readonly secondEmitter = createEmitter<void>();
  private readonly advanceEmitter = createEmitter<number>();
  readonly subscribeToSeconds = this.secondEmitter.subscribe;
  /** Reports the elapsed milliseconds to the other fakes, also while JS timers are suspended. */
  readonly subscribeToAdvances = this.advanceEmitter.subscribe;
  hasRunningTimers = (): boolean => true;

  constructor(public nowMs: number) {}

  readonly getNow = (): Date => new Date(this.nowMs);

  /** Moves to timeMs in one step. A negative step is a change of the system clock. */
  setTime(timeMs: number): void {
    const previousMs = this.nowMs;
    this.nowMs = timeMs;
    this.advanceEmitter.emit(Math.max(0, timeMs - previousMs));
    const hasSecondChanged = Math.floor(timeMs / SECOND_MS) !== Math.floor(previousMs / SECOND_MS);
    if (hasSecondChanged && this.hasRunningTimers()) this.secondEmitter.emit();
  }
}
