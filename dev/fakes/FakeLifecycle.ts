import { createEmitter } from 'app/emitter';
import type { Lifecycle } from 'app/services/lifecycle';

export class FakeLifecycle implements Lifecycle {
  private readonly emitter = createEmitter<boolean>();
  readonly subscribe = this.emitter.subscribe;
  private isInForeground = true;

  readonly isForeground = (): boolean => this.isInForeground;

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.emitter.emit(isForeground);
  }
}
