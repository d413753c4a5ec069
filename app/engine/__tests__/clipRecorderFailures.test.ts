import { saveNight } from 'app/db/nights';
import { allowErrorLog } from 'dev/testing/consoleLog';
import { flushPromises } from 'dev/testing/TestDevice';

import { createCaptureHarness } from './captureHarness';

let harness;
let device;

beforeEach(async () => {
  harness = await createCaptureHarness();
  device = harness.device;
});

/** Makes the next startRecording call hang. The result settles that call with a given promise. */
function deferRecordingStart() {
  let resolveStart;
  const start = new Promise((resolve) => (resolveStart = resolve));
  jest.spyOn(device.microphone, 'startRecording').mockReturnValueOnce(start);
  return (outcome) => {
    resolveStart(outcome);
    return flushPromises();
  };
}

test('does not record without permission', async () => {
  device.microphone.permission = 'blocked';

  await harness.startRecorder();

  expect(harness.night.captureState).toBe('denied');
  expect(device.audioOutput.mode).not.toBe('recording');
});

test('does not record with less than 500 MB free', async () => {
  device.clipStorage.freeBytes = 499_000_000;

  await harness.startRecorder();

  expect(harness.night.captureState).toBe('lowStorage');
  expect(device.microphone.isRecording()).toBe(false);
});

test('does not record again after a relaunch once the cap was reached', async () => {
  harness.night.captureState = 'capReached';

  await harness.startRecorder();

  expect(device.microphone.isRecording()).toBe(false);
});

test('returns to playback when the start rejects', async () => {
  allowErrorLog();
  jest.spyOn(device.microphone, 'startRecording').mockRejectedValue(new Error('Input is busy'));

  await harness.startRecorder();

  expect(harness.night.captureState).toBe('failed');
  expect(device.audioOutput.mode).toBe('playback');
});

test('returns to playback when the start hangs for 15 s of ticks', async () => {
  allowErrorLog();
  deferRecordingStart();
  await harness.startRecorder();

  await harness.advanceSeconds(15);

  expect(harness.night.captureState).toBe('failed');
  expect(device.audioOutput.mode).toBe('playback');
});

describe('a start that settles after stop', () => {
  let settleStart;

  beforeEach(async () => {
    settleStart = deferRecordingStart();
    await harness.startRecorder();
    await harness.stopRecorder();
  });

  test('is stopped when it resolves', async () => {
    await settleStart(device.microphone.startRecording());

    expect(device.microphone.isRecording()).toBe(false);
    expect(harness.night.captureState).toBe('finished');
  });

  test('has its change of the audio mode undone when it rejects', async () => {
    allowErrorLog();
    device.audioOutput.mode = 'recording';

    await settleStart(Promise.reject(new Error('Recording is not allowed')));

    expect(device.audioOutput.mode).toBe('playback');
  });

  test('does not change the audio mode of the next recorder', async () => {
    allowErrorLog();
    await harness.startRecorder();

    await settleStart(Promise.reject(new Error('Recording is not allowed')));

    expect(device.audioOutput.mode).toBe('recording');
  });
});

describe('when stopRecording hangs', () => {
  beforeEach(async () => {
    await harness.startListening();
    jest.spyOn(device.microphone.recording, 'stopRecording').mockReturnValue(new Promise(() => {}));
    device.microphone.playNoise(30);
    await harness.advanceSeconds(10);
    void harness.stopRecorder();
  });

  test('the clip in progress is stored', async () => {
    expect(await harness.listClips()).toHaveLength(1);
  });

  test('the audio mode returns to playback', () => {
    expect(device.audioOutput.mode).toBe('playback');
  });
});

test.each([
  [{ state: 'stopped' }, 'finished'],
  [{ state: 'failed' }, 'failed'],
  [{ writeBatchFrameCount: Infinity }, 'failed'],
])('a recording with %p ends capture as %s', async (changes, expectedState) => {
  allowErrorLog();
  await harness.startListening();

  Object.assign(device.microphone.recording, changes);
  await harness.advanceSeconds(62);

  expect(harness.night.captureState).toBe(expectedState);
  expect(device.audioOutput.mode).toBe('playback');
});

test('a recording that is still paused at stop counts as failed', async () => {
  await harness.startListening();
  device.microphone.recording.state = 'paused';
  await harness.advanceSeconds(120);

  await harness.stopRecorder();

  expect(harness.night.captureState).toBe('failed');
});

describe('a full disk', () => {
  beforeEach(async () => {
    allowErrorLog();
    await harness.startListening();
    device.clipStorage.freeBytes = 0;
    await harness.recordNote();
  });

  test('ends capture as lowStorage', () => {
    expect(harness.night.captureState).toBe('lowStorage');
  });

  test('leaves no row without a file', async () => {
    expect(await harness.listClips()).toEqual([]);
  });
});

test('writes the clip row once the Night row exists', async () => {
  allowErrorLog();
  harness = await createCaptureHarness({ hasNightRow: false });
  await harness.startListening();
  await harness.recordNote();

  await saveNight(harness.device.database, harness.night);
  await harness.advanceSeconds(30);

  expect(await harness.listClips()).toHaveLength(1);
});
