import { subHours } from 'date-fns/subHours';

import { insertBookmark } from 'app/db/bookmarks';
import type { Database } from 'app/db/database';
import { saveNight } from 'app/db/nights';
import { motionEvents } from 'app/db/schema';
import { saveSettings } from 'app/db/settings';
import { createBookmark } from 'app/domain/bookmark';
import { getLocalDate } from 'app/domain/localDate';
import type { Night } from 'app/domain/night';
import { DEFAULT_SETTINGS } from 'app/domain/settings';
import type { FakeDevice } from 'dev/fakes/FakeDevice';

import { insertRows } from './insertRows';
import { createNightFixture } from './nightFixture';
import type { Scenario } from './scenarios';
import { seedClips } from './seedClips';
import { createSeedMotion, seedHistory } from './seedHistory';

/** A seeded weekday morning is over by this hour. */
const SEEDED_UP_HOUR = 7;

async function seedOpenNight(
  database: Database,
  device: FakeDevice,
  fixture: Night,
): Promise<void> {
  const now = device.clock.getNow();
  const isRinging = now >= fixture.wakeAt;
  await saveNight(database, {
    ...fixture,
    state: isRinging ? 'ringing' : 'sleeping',
    ringStartAt: isRinging ? fixture.wakeAt : null,
    upAt: null,
    backupState: 'scheduled',
    captureState: isRinging ? 'finished' : 'recording',
  });
  await insertBookmark(database, createBookmark(fixture));
  if (!isRinging) return;
  await insertRows(database, motionEvents, createSeedMotion(fixture));
  await seedClips({ database, clipStorage: device.clipStorage, nights: [fixture], now });
}

/** Fills an empty database with the scenario's data, and configures device for it. */
export async function seedScenario(
  scenario: Scenario,
  database: Database,
  device: FakeDevice,
): Promise<void> {
  const { settings, nightCount = 0, motionEventCount, goodNightAt } = scenario;
  if (settings) {
    const now = device.clock.getNow();
    const lastWakeDate = getLocalDate(subHours(goodNightAt ?? now, SEEDED_UP_HOUR));
    device.alarmScheduler.permission = 'granted';
    device.microphone.permission = 'granted';
    await saveSettings(database, { ...DEFAULT_SETTINGS, ...settings });
    await seedHistory({
      database,
      clipStorage: device.clipStorage,
      now,
      settings,
      lastWakeDate,
      nightCount,
      motionEventCount,
    });
  }
  if (goodNightAt)
    await seedOpenNight(database, device, createNightFixture({ goodNightAt, settings }));
  scenario.configureDevice?.(device);
}
