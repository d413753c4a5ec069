import {
  findBookmark,
  insertBookmark,
  listLatestBookmarks,
  listSeasonBookmarks,
} from 'app/db/bookmarks';
import { openDatabase } from 'app/db/database';
import { deleteNight, saveNight } from 'app/db/nights';
import { createBookmark } from 'app/domain/bookmark';
import { createNightFixture } from 'dev/seeds/nightFixture';
import { SqlJsStorage } from 'dev/testing/SqlJsStorage';

let database;

beforeEach(async () => {
  database = await openDatabase(new SqlJsStorage());
});

async function saveBookmarkedNight(goodNightAt) {
  const night = createNightFixture({ goodNightAt });
  await saveNight(database, night);
  await insertBookmark(database, createBookmark(night));
  return night;
}

test('insertBookmark keeps the first bookmark of a date', async () => {
  const firstNight = await saveBookmarkedNight('2027-02-11T00:30');

  await saveBookmarkedNight('2027-02-11T23:00');

  expect(await listSeasonBookmarks(database, 2)).toMatchObject([{ nightId: firstNight.id }]);
});

test('a bookmark remains after its night is deleted', async () => {
  const night = await saveBookmarkedNight('2027-02-11T23:00');

  await deleteNight(database, night.id);

  expect(await findBookmark(database, '2027-02-11')).toMatchObject({
    seasonIndex: 2,
    nightId: null,
  });
});

test('listLatestBookmarks returns the latest date of each season', async () => {
  for (const date of ['2027-02-11', '2026-02-10', '2027-01-01', '2027-02-10']) {
    await saveBookmarkedNight(`${date}T23:00`);
  }

  const latestBookmarks = await listLatestBookmarks(database);

  expect(latestBookmarks.map(({ date }) => date).sort()).toEqual(['2027-01-01', '2027-02-11']);
});
