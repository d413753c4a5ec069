import { updateClipStarred, updateClipTranscript } from 'app/db/clips';
import { deleteNight } from 'app/db/nights';
import { formatClipFilePath } from 'app/domain/clip';
import { DAY_MS } from 'app/domain/units';
import { cleanUpClips, deleteNightClips, recoverClipsAtLaunch } from 'app/engine/clipCleanup';
import { allowErrorLog } from 'dev/testing/consoleLog';

import { createCaptureHarness } from './captureHarness';

let harness;
let device;
let clips;

beforeEach(async () => {
  harness = await createCaptureHarness();
  device = harness.device;
  await harness.startListening();
  await harness.recordNote();
  await harness.recordNote();
  clips = await harness.listClips();
});

async function expectStoredClips(expectedClips) {
  const expectedPaths = expectedClips.map((clip) => clip.filePath);
  expect((await harness.listClips()).map((clip) => clip.filePath)).toEqual(expectedPaths);
  expect(device.clipStorage.listFiles()).toEqual(expectedPaths);
}

async function recordNoteWithoutRow() {
  allowErrorLog();
  device.sqlStorage.writeMode = 'failing';
  await harness.recordNote();
  device.sqlStorage.writeMode = 'normal';
}

test('deletes the row and file of a clip exactly 14 days after its start', async () => {
  device.clock.nowMs = clips[0].startedAt.getTime() + 14 * DAY_MS;

  await cleanUpClips(harness.context);

  await expectStoredClips([clips[1]]);
});

test('keeps an expired clip whose star is still being written', async () => {
  device.clock.nowMs += 15 * DAY_MS;

  await Promise.all([
    updateClipStarred(device.database, clips[0].id, true),
    cleanUpClips(harness.context),
  ]);

  await expectStoredClips([clips[0]]);
});

test('deletes no file when the rows cannot be read', async () => {
  await updateClipStarred(device.database, clips[0].id, true);
  device.clock.nowMs += 15 * DAY_MS;
  device.sqlStorage.isReadFailing = true;

  await expect(cleanUpClips(harness.context)).rejects.toThrow('Query failed');

  expect(device.clipStorage.listFiles()).toHaveLength(2);
});

test('restores the row of a clip whose write failed', async () => {
  await recordNoteWithoutRow();

  await cleanUpClips(harness.context);

  expect((await harness.listClips())[2]).toMatchObject({
    startedAt: new Date('2027-02-08T23:00:58.300'),
    durationSec: expect.closeTo(9, 0),
  });
});

test('the retried write adds the waveform to a restored row and keeps its star', async () => {
  await recordNoteWithoutRow();
  await cleanUpClips(harness.context);
  await updateClipStarred(device.database, (await harness.listClips())[2].id, true);

  await harness.advanceSeconds(30);

  expect((await harness.listClips()).slice(2)).toMatchObject([
    { starred: true, levels: expect.arrayContaining([1]) },
  ]);
});

test('keeps the row of a missing file', async () => {
  device.clipStorage.deleteFile(clips[0].filePath);

  await cleanUpClips(harness.context);

  expect(await harness.listClips()).toHaveLength(2);
});

test('deletes a file without audio instead of restoring an empty row', async () => {
  const filePath = formatClipFilePath(harness.night.id, device.clock.getNow());
  device.clipStorage.writeFile(filePath, new Uint8Array(1000));

  await cleanUpClips(harness.context);

  await expectStoredClips(clips);
});

test.each([
  [0, 2],
  [1, 0],
])('after %d days without a Night row, %d files remain', async (dayCount, expectedFileCount) => {
  await deleteNight(device.database, harness.night.id);
  device.clock.nowMs += dayCount * DAY_MS;

  await cleanUpClips(harness.context);

  expect(device.clipStorage.listFiles()).toHaveLength(expectedFileCount);
});

test('a power failure 20 s into a third clip leaves exactly the two finished clips', async () => {
  device.microphone.playNoise(40);
  await harness.advanceSeconds(20);
  device.clipStorage.writeFile(`${clips[1].filePath}.tmp`, Uint8Array.of(0xff));
  device.microphone.handleProcessExit();

  await Promise.all([recoverClipsAtLaunch(harness.context), cleanUpClips(harness.context)]);

  await expectStoredClips(clips);
  expect(await Promise.all(clips.map(harness.findNoteOffsetSec))).not.toContain(null);
  expect(device.clipStorage.recordingFiles.size).toBe(0);
});

test('recovery after a resumed recording has started keeps only that recording', async () => {
  const [staleFile] = device.clipStorage.recordingFiles;
  device.microphone.handleProcessExit();
  await harness.startRecorder();

  await recoverClipsAtLaunch(harness.context);

  expect(device.clipStorage.recordingFiles.size).toBe(1);
  expect(device.clipStorage.recordingFiles.has(staleFile)).toBe(false);
});

test('recovery resets only pending transcripts', async () => {
  await updateClipTranscript(device.database, clips[0].id, { state: 'pending' });
  await updateClipTranscript(device.database, clips[1].id, { state: 'noSpeech' });

  await recoverClipsAtLaunch(harness.context);

  const states = (await harness.listClips()).map((clip) => clip.transcriptState);
  expect(states).toEqual(['none', 'noSpeech']);
});

test('deleteNightClips deletes only the files of that night, with or without a row', async () => {
  await recordNoteWithoutRow();
  device.clipStorage.writeFile('clips/other-night_1000.aac', Uint8Array.of(1));

  await deleteNightClips(harness.context, harness.night.id);

  expect(await harness.listClips()).toEqual([]);
  expect(device.clipStorage.listFiles()).toEqual(['clips/other-night_1000.aac']);
});
