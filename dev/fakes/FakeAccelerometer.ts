import type { Acceleration } from 'app/domain/motion';
import { SECOND_MS } from 'app/domain/units';
import type { Accelerometer } from 'app/services/accelerometer';
import type { Unsubscribe } from 'app/services/subscription';

import type { FakeClock } from './FakeClock';

export class FakeAccelerometer implements Accelerometer {
  /** false models a phone that delivers no samples, also to a new listener. */
  isAvailable = true;
  private readonly listeners = new Set<(sample: Acceleration) => void>();
  private sample: Acceleration = { x: 0, y: 0, z: -1 };
  private sinceSampleMs = 0;

  constructor(clock: FakeClock) {
    clock.subscribeToAdvances((elapsedMs) => {
      this.sinceSampleMs += elapsedMs;
      if (this.sinceSampleMs < SECOND_MS || !this.isAvailable) return;
      this.sinceSampleMs = 0;
      this.listeners.forEach((listener) => listener(this.sample));
    });
  }

  subscribe(listener: (sample: Acceleration) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Changes the following samples by magnitudeG. */
  tiltPhone(magnitudeG: number): void {
    this.sample = { ...this.sample, x: this.sample.x + magnitudeG };
  }

  /** Drops the listeners, as Android does when the activity pauses. */
  unregisterListeners(): void {
    this.listeners.clear();
  }
}
