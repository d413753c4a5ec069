import { insertMotionEvent } from 'app/db/motionEvents';
import {
  findNightDetail,
  listNightPage,
  listStatisticsNights,
  updateNightUpAt,
} from 'app/db/nightHistory';
import { findNight } from 'app/db/nights';
import { nights } from 'app/db/schema';
import { insertRows } from 'dev/seeds/insertRows';
import { createNightFixture } from 'dev/seeds/nightFixture';
import { createTestDevice } from 'dev/testing/TestDevice';

/** Stores one night per element of optionsList, on consecutive evenings from 1 January 2027. */
async function storeNights(optionsList) {
  const { database, sqlStorage } = await createTestDevice();
  const storedNights = optionsList.map((options, index) =>
    createNightFixture({ goodNightAt: new Date(2027, 0, 1 + index, 23), ...options }),
  );
  await insertRows(database, nights, storedNights);
  sqlStorage.statements = [];
  return { database, sqlStorage, storedNights };
}

test('pages through nights with equal goodNightAt without a gap or a repeat', async () => {
  const { database } = await storeNights(Array(45).fill({ goodNightAt: '2027-01-01T23:00' }));

  const firstPage = await listNightPage(database, null);
  const secondPage = await listNightPage(database, firstPage.at(-1).night);

  expect([firstPage.length, secondPage.length]).toEqual([30, 15]);
  expect(new Set([...firstPage, ...secondPage].map(({ night }) => night.id)).size).toBe(45);
});

test('lists closed nights latest first, without the open night', async () => {
  const { database } = await storeNights([
    { id: 'done' },
    { id: 'abandoned', state: 'abandoned' },
    { id: 'open', state: 'sleeping' },
  ]);

  const page = await listNightPage(database, null);

  expect(page.map(({ night }) => night.id)).toEqual(['abandoned', 'done']);
});

test('returns each night with its own motion times, ascending', async () => {
  const { database } = await storeNights([{ id: 'first' }, { id: 'second' }]);
  const expectedTimesMs = [Date.parse('2027-01-02T01:00:00.123'), Date.parse('2027-01-02T03:00')];
  for (const timeMs of [...expectedTimesMs].reverse()) {
    await insertMotionEvent(database, { nightId: 'first', at: new Date(timeMs), magnitude: 0.1 });
  }

  const page = await listNightPage(database, null);

  expect(page.map((entry) => entry.motionTimesMs)).toEqual([[], expectedTimesMs]);
});

test('skips naps and the open night when it finds adjacent nights', async () => {
  const { database } = await storeNights([
    { id: 'oldest' },
    { napMinutes: 15 },
    { id: 'current' },
    { napMinutes: 15 },
    { state: 'ringing' },
  ]);

  expect(await findNightDetail(database, 'current')).toMatchObject({
    previousNightId: 'oldest',
    nextNightId: null,
  });
});

test('does not set upAt of an open night', async () => {
  const { database } = await storeNights([{ id: 'open', state: 'sleeping', upAt: null }]);

  await updateNightUpAt(database, 'open', new Date('2027-01-02T06:00'));

  expect(await findNight(database, 'open')).toMatchObject({ state: 'sleeping', upAt: null });
});

test('returns no detail for an open night', async () => {
  const { database } = await storeNights([{ id: 'open', state: 'sleeping', upAt: null }]);

  expect(await findNightDetail(database, 'open')).toBeNull();
});

test('reads only the nights near the statistics range', async () => {
  const { database } = await storeNights(Array(60).fill({}));

  expect(await listStatisticsNights(database, '2027-02-01', '2027-02-07')).toHaveLength(10);
});

test.each([
  ['the first page', (database) => listNightPage(database, null)],
  ['a later page', (database, night) => listNightPage(database, night)],
  ['the detail', (database, night) => findNightDetail(database, night.id)],
  ['the statistics', (database) => listStatisticsNights(database, '2026-01-03', '2027-01-02')],
])('reads %s through indexes, without sorting the history', async (_, runQuery) => {
  const { database, sqlStorage, storedNights } = await storeNights([{}]);
  await runQuery(database, storedNights[0]);
  const connection = await sqlStorage.openConnection();

  const plans = await Promise.all(
    sqlStorage.statements.map((sql) =>
      connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, []),
    ),
  );

  const steps = plans.flat().map((row) => row.at(-1));
  const tableSteps = steps.filter((step) => /^(SCAN|SEARCH)/.test(step));
  expect(tableSteps).not.toEqual([]);
  expect(
    tableSteps.filter((step) => !/INDEX \w*(good_night_at|night_id|autoindex)/.test(step)),
  ).toEqual([]);
  expect(steps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});
