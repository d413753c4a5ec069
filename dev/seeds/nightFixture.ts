import { addMinutes } from 'date-fns/addMinutes';

import type { NapMinutes, Night } from 'app/domain/night';
import { closeNight, createNight } from 'app/domain/nightTransitions';
import { DEFAULT_SETTINGS, type Settings } from 'app/domain/settings';
import { SECOND_MS } from 'app/domain/units';

interface NightFixtureOptions extends Partial<Omit<Night, 'goodNightAt' | 'napMinutes'>> {
  /** A Date, or a local time in the current zone. */
  goodNightAt: Date | string;
  /** The settings at goodNightAt, which give the wake time, the sounds and the sun times. */
  settings?: Partial<Settings>;
  napMinutes?: NapMinutes;
  /** From the ramp start to upAt. A negative value gets up before the ramp. */
  minutesToUp?: number;
}

/** Returns a completed night with full motion coverage. Any Night field overrides the result. */
export function createNightFixture(options: NightFixtureOptions): Night {
  const { goodNightAt, settings, napMinutes = null, minutesToUp = 10, ...overrides } = options;
  const startAt = new Date(goodNightAt);
  const night = createNight(
    crypto.randomUUID(),
    { ...DEFAULT_SETTINGS, ...settings },
    napMinutes,
    startAt,
  );
  const upAt = addMinutes(night.wakeAt, minutesToUp);
  return {
    ...closeNight(night, upAt, upAt),
    ringStartAt: minutesToUp < 0 ? null : night.wakeAt,
    rampStartMediaVolume: minutesToUp < 0 ? null : 0.75,
    motionSampledSec: Math.round((upAt.getTime() - startAt.getTime()) / SECOND_MS),
    ...overrides,
  };
}
