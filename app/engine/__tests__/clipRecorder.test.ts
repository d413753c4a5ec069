import { HOUR_MS } from 'app/domain/units';

import { createCaptureHarness } from './captureHarness';

let harness;
let device;

beforeEach(async () => {
  harness = await createCaptureHarness();
  device = harness.device;
  await harness.startListening();
});

async function recordLongNoises(count) {
  for (let index = 0; index < count; index += 1) {
    device.microphone.playNoise(70);
    await harness.advanceSeconds(100);
  }
}

test('records in the recording audio mode', () => {
  expect(harness.night.captureState).toBe('recording');
  expect(device.audioOutput.mode).toBe('recording');
});

test('stopRecorder reports finished synchronously', () => {
  void harness.stopRecorder();

  expect(harness.night.captureState).toBe('finished');
});

test('stopRecorder returns from recording to playback', async () => {
  await harness.stopRecorder();

  expect(device.audioOutput.mode).toBe('playback');
  expect(device.microphone.isRecording()).toBe(false);
});

test('a note gives one clip that holds all of it after the pre-roll', async () => {
  await harness.recordNote();

  const clips = await harness.listClips();
  expect(clips).toMatchObject([{ startedAt: new Date('2027-02-08T23:00:18.300'), peakDb: -15 }]);
  expect(await harness.findNoteOffsetSec(clips[0])).toBeCloseTo(1.7, 1);
});

test('70 s of noise gives one clip of 60 s, in whole frames', async () => {
  await recordLongNoises(1);

  const clips = await harness.listClips();
  expect(clips).toHaveLength(1);
  expect(clips[0].durationSec).toBeGreaterThan(59.85);
  expect(clips[0].durationSec).toBeLessThanOrEqual(60);
});

test('capture ends when the clips total 90 minutes', async () => {
  await recordLongNoises(92);

  expect(await harness.listClips()).toHaveLength(90);
  expect(harness.night.captureState).toBe('capReached');
  expect(device.audioOutput.mode).toBe('playback');
});

test('clips from before a relaunch count against the cap', async () => {
  await recordLongNoises(89);
  device.microphone.handleProcessExit();
  await harness.startListening();

  await recordLongNoises(5);

  const totalSec = (await harness.listClips()).reduce((sum, clip) => sum + clip.durationSec, 0);
  expect(Math.ceil(totalSec)).toBe(5400);
});

test('a note is whole when frames reach the file 8 s late', async () => {
  device.microphone.recording.writeBatchFrameCount = 125;
  await harness.advanceSeconds(21);

  await harness.recordNote();

  const [clip] = await harness.listClips();
  expect(await harness.findNoteOffsetSec(clip)).toBeGreaterThan(1.5);
});

test.each([3, -3])('a note is whole when the clock moves by %d h during it', async (hourCount) => {
  device.microphone.speakSample('talkNote');
  await harness.advanceSeconds(2);

  device.clock.nowMs += hourCount * HOUR_MS;
  await harness.advanceSeconds(20);

  const [clip] = await harness.listClips();
  expect(await harness.findNoteOffsetSec(clip)).toBeCloseTo(1.7, 1);
});

test.each([1.01, 0.99])('a note is whole after 10 min at a clock rate of %d', async (clockRate) => {
  await harness.advanceSeconds(600, clockRate);

  await harness.recordNote();

  const [clip] = await harness.listClips();
  expect(await harness.findNoteOffsetSec(clip)).toBeGreaterThan(0.5);
});

test('stopRecorder keeps the clip in progress, with the frames that were still buffered', async () => {
  device.microphone.recording.writeBatchFrameCount = 125;
  device.microphone.speakSample('talkNote');
  await harness.advanceSeconds(5);

  await harness.stopRecorder();

  const clips = await harness.listClips();
  expect(clips).toMatchObject([{ durationSec: expect.closeTo(6.7, 0) }]);
  expect(await harness.findNoteOffsetSec(clips[0])).toBeCloseTo(1.7, 1);
});

test('a note after a 5-minute call has the right time and audio', async () => {
  device.microphone.recording.state = 'paused';
  await harness.advanceSeconds(300);
  device.microphone.recording.state = 'recording';
  await harness.advanceSeconds(10);

  await harness.recordNote();

  const [clip] = await harness.listClips();
  expect(clip.startedAt).toEqual(new Date('2027-02-08T23:05:28.300'));
  expect(await harness.findNoteOffsetSec(clip)).toBeGreaterThan(1.5);
});

test('a quiet minute executes no SQL', async () => {
  device.sqlStorage.statements = [];

  await harness.advanceSeconds(60);

  expect(device.sqlStorage.statements).toEqual([]);
});

test('only the clips remain on disk after the night', async () => {
  await harness.recordNote();
  await harness.advanceSeconds(600);

  await harness.stopRecorder();

  const [clip] = await harness.listClips();
  expect(device.clipStorage.listFiles()).toEqual([clip.filePath]);
  expect(device.clipStorage.recordingFiles.size).toBe(0);
});

test('a kill leaves less than 2 s of audio in the temporary recording', async () => {
  await harness.advanceSeconds(600.9);

  device.microphone.handleProcessExit();

  const [{ frames }] = device.clipStorage.recordingFiles;
  expect(frames.length * 0.064).toBeLessThan(2);
});
