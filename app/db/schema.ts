import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { TranscriptFailure, TranscriptState } from 'app/domain/clip';
import type { BackupState, CaptureState, NapMinutes, NightState } from 'app/domain/night';
import type { WakeStyle } from 'app/domain/ramp';
import type { SleepSoundId, WakeSoundId } from 'app/domain/sound';

import { instant, numberList } from './columns';

/** One row. parseSettings validates its values. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  wakeTime: text().notNull(),
  style: text().notNull(),
  wakeSound: text().notNull(),
  sleepSound: text().notNull(),
  nightVolume: real().notNull(),
  sleepTimerMinutes: integer(),
  backupDays: numberList().notNull(),
  captureEnabled: integer({ mode: 'boolean' }).notNull(),
  lat: real(),
  lon: real(),
  tz: text(),
  knobLocked: integer({ mode: 'boolean' }).notNull(),
});

export const nights = sqliteTable(
  'nights',
  {
    id: text().primaryKey(),
    state: text().$type<NightState>().notNull(),
    isNap: integer({ mode: 'boolean' }).notNull(),
    napMinutes: integer().$type<NapMinutes>(),
    goodNightAt: instant().notNull(),
    wakeAt: instant().notNull(),
    style: text().$type<WakeStyle>().notNull(),
    sleepSound: text().$type<SleepSoundId>().notNull(),
    wakeSound: text().$type<WakeSoundId>().notNull(),
    sleepSoundEndAt: instant(),
    snoozeEndAt: instant(),
    ringStartAt: instant(),
    warblerAt: instant(),
    upAt: instant(),
    backupAt: instant().notNull(),
    backupState: text().$type<BackupState>().notNull(),
    backupFired: integer({ mode: 'boolean' }).notNull(),
    rampStartMediaVolume: real(),
    sunsetAt: instant(),
    sunriseAt: instant(),
    polarState: text().$type<'day' | 'night'>(),
    startUtcOffsetMinutes: integer().notNull(),
    endUtcOffsetMinutes: integer().notNull(),
    captureState: text().$type<CaptureState>().notNull(),
    motionSampledSec: integer().notNull(),
  },
  (table) => [
    index('nights_good_night_at').on(table.goodNightAt),
    index('nights_state').on(table.state),
    // Every open row has the same key, so at most one Night is open.
    uniqueIndex('nights_single_open')
      .on(sql`("state" is not null)`)
      .where(sql`"state" = 'sleeping' or "state" = 'ringing'`),
  ],
);

export const motionEvents = sqliteTable(
  'motion_events',
  {
    id: integer().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    magnitude: real().notNull(),
  },
  (table) => [index('motion_events_night_id_at').on(table.nightId, table.at)],
);

export const clips = sqliteTable(
  'clips',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, { onDelete: 'cascade' }),
    startedAt: instant().notNull(),
    durationSec: real().notNull(),
    /** Relative to the document directory, which moves when iOS updates the app. */
    filePath: text().notNull().unique(),
    peakDb: real().notNull(),
    /** Waveform bar levels in [0, 1]. */
    levels: numberList().notNull(),
    starred: integer({ mode: 'boolean' }).notNull(),
    transcript: text(),
    /** The transcript, normalized for search: SQLite folds the case of ASCII letters only. */
    searchText: text(),
    transcriptState: text().$type<TranscriptState>().notNull(),
    transcriptFailure: text().$type<TranscriptFailure>(),
  },
  (table) => [
    index('clips_night_id_started_at').on(table.nightId, table.startedAt),
    index('clips_started_at').on(table.startedAt),
    index('clips_starred_started_at').on(table.starred, table.startedAt),
  ],
);

export const bookmarks = sqliteTable(
  'bookmarks',
  {
    id: integer().primaryKey(),
    date: text().notNull().unique(),
    seasonIndex: integer().notNull(),
    moonPhase: real().notNull(),
    illumination: real().notNull(),
    nightId: text().references(() => nights.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('bookmarks_season_index_date').on(table.seasonIndex, table.date),
    index('bookmarks_night_id').on(table.nightId),
  ],
);

export const dismissals = sqliteTable('dismissals', {
  date: text().primaryKey(),
  expiresAt: instant().notNull(),
});
