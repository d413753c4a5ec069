import { and, asc, between, desc, eq, notInArray, sql, type SQL } from 'drizzle-orm';

import { addLocalDays, type LocalDate } from 'app/domain/localDate';
import { OPEN_NIGHT_STATES, type Night } from 'app/domain/night';
import type { NightDetail, NightEntry } from 'app/domain/nightHistory';
import type { StatisticsNight } from 'app/domain/wakeStatistics';

import type { Database } from './database';
import { clips, motionEvents, nights } from './schema';

export const NIGHT_PAGE_SIZE = 30;
/** Covers the length of a night plus any UTC offset. */
const DATE_MARGIN_DAYS = 2;

type Direction = 'earlier' | 'later';

// With IN, SQLite would choose the state index and then sort the whole history.
const IS_CLOSED = notInArray(nights.state, [...OPEN_NIGHT_STATES]);

/** Aggregates a night's instants into one JSON array, which avoids a row and a Date for each. */
function selectTimesMs(
  table: typeof motionEvents | typeof clips,
  column: typeof motionEvents.at | typeof clips.startedAt,
): SQL<number[]> {
  const timesMs = sql`json_group_array(cast(round(unixepoch(${column}, 'subsec') * 1000) as integer) order by ${column})`;
  return sql`(select ${timesMs} from ${table} where ${eq(table.nightId, nights.id)})`.mapWith(
    (json: string) => JSON.parse(json) as number[],
  );
}

const MOTION_TIMES_MS = selectTimesMs(motionEvents, motionEvents.at);

/** History is ordered by goodNightAt, and by id among equal instants. */
function createOrdering(direction: Direction): SQL[] {
  return [nights.goodNightAt, nights.id].map(direction === 'earlier' ? desc : asc);
}

function createCursorCondition(direction: Direction, night: Night): SQL {
  const operator = direction === 'earlier' ? sql`<` : sql`>`;
  const goodNightAt = sql.param(night.goodNightAt, nights.goodNightAt);
  return sql`(${nights.goodNightAt}, ${nights.id}) ${operator} (${goodNightAt}, ${night.id})`;
}

/** Returns up to NIGHT_PAGE_SIZE closed nights and naps that precede cursorNight, latest first. */
export async function listNightPage(
  database: Database,
  cursorNight: Night | null,
): Promise<NightEntry[]> {
  return database.runQuery((orm) =>
    orm
      .select({ night: nights, motionTimesMs: MOTION_TIMES_MS })
      .from(nights)
      .where(
        and(IS_CLOSED, cursorNight ? createCursorCondition('earlier', cursorNight) : undefined),
      )
      .orderBy(...createOrdering('earlier'))
      .limit(NIGHT_PAGE_SIZE),
  );
}

async function findAdjacentNightId(
  database: Database,
  night: Night,
  direction: Direction,
): Promise<string | null> {
  const [row] = await database.runQuery((orm) =>
    orm
      .select({ id: nights.id })
      .from(nights)
      .where(and(IS_CLOSED, eq(nights.isNap, false), createCursorCondition(direction, night)))
      .orderBy(...createOrdering(direction))
      .limit(1),
  );
  return row?.id ?? null;
}

/** Returns null if the night does not exist or is still open. */
export async function findNightDetail(
  database: Database,
  nightId: string,
): Promise<NightDetail | null> {
  const [row] = await database.runQuery((orm) =>
    orm
      .select({
        night: nights,
        motionTimesMs: MOTION_TIMES_MS,
        clipTimesMs: selectTimesMs(clips, clips.startedAt),
        starredClipCount: orm.$count(clips, and(eq(clips.nightId, nightId), sql`${clips.starred}`)),
      })
      .from(nights)
      .where(and(IS_CLOSED, eq(nights.id, nightId))),
  );
  if (!row) return null;
  return {
    ...row,
    previousNightId: await findAdjacentNightId(database, row.night, 'earlier'),
    nextNightId: await findAdjacentNightId(database, row.night, 'later'),
  };
}

/** Returns the nights that ended from startDate to endDate in any zone, and a few around them. */
export async function listStatisticsNights(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<StatisticsNight[]> {
  const startAt = new Date(addLocalDays(startDate, -DATE_MARGIN_DAYS));
  const endAt = new Date(addLocalDays(endDate, DATE_MARGIN_DAYS));
  return database.runQuery((orm) =>
    orm
      .select({
        isNap: nights.isNap,
        goodNightAt: nights.goodNightAt,
        wakeAt: nights.wakeAt,
        ringStartAt: nights.ringStartAt,
        upAt: nights.upAt,
        wakeSound: nights.wakeSound,
        rampStartMediaVolume: nights.rampStartMediaVolume,
        sunriseAt: nights.sunriseAt,
        polarState: nights.polarState,
        endUtcOffsetMinutes: nights.endUtcOffsetMinutes,
        motionSampledSec: nights.motionSampledSec,
        motionTimesMs: MOTION_TIMES_MS,
      })
      .from(nights)
      .where(between(nights.goodNightAt, startAt, endAt)),
  );
}

/** Sets upAt of a closed night. An abandoned night becomes 'done'. */
export async function updateNightUpAt(
  database: Database,
  nightId: string,
  upAt: Date,
): Promise<void> {
  await database.runTransaction(['nights'], (orm) =>
    orm
      .update(nights)
      .set({ state: 'done', upAt })
      .where(and(IS_CLOSED, eq(nights.id, nightId))),
  );
}
