import { listClipPage } from 'app/db/clipPages';
import { saveRecordedClip, updateClipTranscript } from 'app/db/clips';
import { openDatabase } from 'app/db/database';
import { saveNight } from 'app/db/nights';
import { createClip } from 'app/domain/clip';
import { MINUTE_MS } from 'app/domain/units';
import { createNightFixture } from 'dev/seeds/nightFixture';
import { SqlJsStorage } from 'dev/testing/SqlJsStorage';

let database;

beforeEach(async () => {
  database = await openDatabase(new SqlJsStorage());
});

/** Stores a night with one clip for each transcript, a minute apart. */
async function insertNight(date, transcripts) {
  const night = createNightFixture({ id: date, goodNightAt: `${date}T23:00` });
  await saveNight(database, night);
  for (const [index, transcript] of transcripts.entries()) {
    const id = `${date}/${index}`;
    const startedAt = new Date(night.goodNightAt.getTime() + index * MINUTE_MS);
    const audioValues = { durationSec: 5, peakDb: -20, levels: [], filePath: id };
    await saveRecordedClip(database, createClip({ ...audioValues, id, nightId: date, startedAt }));
    await updateClipTranscript(database, id, { state: 'done', transcript });
  }
}

function listTranscripts(entries) {
  return entries.map(({ clip }) => clip.transcript);
}

test('lists the latest night first, and its clips in time order', async () => {
  await insertNight('2027-02-07', ['a', 'b']);
  await insertNight('2027-02-08', ['c', 'd']);

  expect(listTranscripts(await listClipPage(database, {}, null))).toEqual(['c', 'd', 'a', 'b']);
});

test('the second page continues inside a night and then with the previous night', async () => {
  await insertNight('2027-02-07', ['older']);
  await insertNight('2027-02-08', [...Array(42).keys()].map(String));

  const firstPage = await listClipPage(database, {}, null);
  const secondPage = await listClipPage(database, {}, firstPage.at(-1));

  expect(listTranscripts(secondPage)).toEqual(['40', '41', 'older']);
});

test.each([
  ['%', ['Up 5% today']],
  ['_', []],
  ['.*', []],
  ["' or 1=1 --", []],
  ['  ＰＬＵＭ   tea ', ['Buy plum tea']],
  ['übung', ['ÜBUNG']],
  ['  ', ['Up 5% today', 'Buy plum tea', 'ÜBUNG']],
])('the query %j matches %j', async (query, expectedTranscripts) => {
  await insertNight('2027-02-08', ['Up 5% today', 'Buy plum tea', 'ÜBUNG']);

  const entries = await listClipPage(database, { query }, null);

  expect(listTranscripts(entries)).toEqual(expectedTranscripts);
});
