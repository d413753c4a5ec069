import { addMinutes } from 'date-fns/addMinutes';

import type { Database } from 'app/db/database';
import { bookmarks, motionEvents, nights } from 'app/db/schema';
import { createBookmark } from 'app/domain/bookmark';
import { addLocalDays, getInstantOnDate, getWeekday, type LocalDate } from 'app/domain/localDate';
import type { MotionEvent } from 'app/domain/motion';
import type { Night } from 'app/domain/night';
import type { Settings } from 'app/domain/settings';
import { MINUTE_MS } from 'app/domain/units';
import type { ClipStorage } from 'app/services/clipStorage';

import { insertRows } from './insertRows';
import { createNightFixture } from './nightFixture';
import { seedClips } from './seedClips';

const DEFAULT_MOTION_EVENT_COUNT = 19;

interface HistoryOptions {
  database: Database;
  clipStorage: ClipStorage;
  now: Date;
  settings: Partial<Settings>;
  lastWakeDate: LocalDate;
  nightCount: number;
  motionEventCount?: number;
}

/** Returns a repeatable pseudo-random integer in [0, limit). */
function hashToInteger(seed: number, limit: number): number {
  return (Math.imul(seed ^ (seed << 13) ^ 0x5bd1e995, 0x9e3779b1) >>> 9) % limit;
}

/** ageDays 5 of every 29 is a night when the backup rang, and ageDays 9 of every 41 is abandoned. */
function createSeedNight(options: HistoryOptions, ageDays: number): Night {
  const wakeDate = addLocalDays(options.lastWakeDate, -ageDays);
  const isWeekend = [0, 6].includes(getWeekday(wakeDate));
  const backupFired = ageDays % 29 === 5;
  const night = createNightFixture({
    goodNightAt: getInstantOnDate(wakeDate, -85 + hashToInteger(ageDays, isWeekend ? 120 : 60)),
    settings: { ...options.settings, wakeTime: isWeekend ? '07:30' : '06:30' },
    minutesToUp: backupFired ? 23 : 4 + hashToInteger(ageDays + 7, 14),
    backupFired,
    captureState: 'finished',
  });
  return ageDays % 41 === 9
    ? { ...night, state: 'abandoned', ringStartAt: null, upAt: null }
    : night;
}

function createSeedNap(options: HistoryOptions): Night {
  const goodNightAt = getInstantOnDate(addLocalDays(options.lastWakeDate, -4), 14 * 60 + 10);
  return createNightFixture({ goodNightAt, settings: options.settings, napMinutes: 15 });
}

/** A quarter of the events follow bedtime; the others become denser towards the morning. */
export function createSeedMotion(
  night: Night,
  eventCount: number = DEFAULT_MOTION_EVENT_COUNT,
): MotionEvent[] {
  const durationMinutes = (night.wakeAt.getTime() - night.goodNightAt.getTime()) / MINUTE_MS;
  const seed = night.goodNightAt.getTime() / MINUTE_MS;
  return Array.from({ length: eventCount }, (_, index) => {
    const nightFraction = 1 - 0.85 * (hashToInteger(seed + 31 * index, 1000) / 1000) ** 2;
    const offsetMinutes = index < eventCount / 4 ? 1 + 3 * index : nightFraction * durationMinutes;
    return { nightId: night.id, at: addMinutes(night.goodNightAt, offsetMinutes), magnitude: 0.12 };
  });
}

/** Stores nightCount consecutive nights with motion, bookmarks and clips. Returns them latest first. */
export async function seedHistory(options: HistoryOptions): Promise<Night[]> {
  const { database, clipStorage, now, nightCount, motionEventCount } = options;
  const seedNights = Array.from({ length: nightCount }, (_, ageDays) =>
    createSeedNight(options, ageDays),
  );
  const chronologicalNights = [...seedNights].reverse();
  const naps = nightCount > 7 ? [createSeedNap(options)] : [];
  await insertRows(database, nights, [...naps, ...chronologicalNights]);
  await insertRows(database, bookmarks, chronologicalNights.map(createBookmark));
  await insertRows(
    database,
    motionEvents,
    chronologicalNights.flatMap((night) => createSeedMotion(night, motionEventCount)),
  );
  await seedClips({ database, clipStorage, nights: seedNights, now });
  return seedNights;
}
