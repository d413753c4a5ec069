import fs from 'node:fs';
import { join } from 'node:path';

import { AudioModule, getRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createMicrophone } from 'app/native/microphone';
import { allowErrorLog } from 'dev/testing/consoleLog';

import { Paths, setUpFileSystem } from './fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./fileSystemMock'));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { MEDIUM: 0x40 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: jest.fn(),
}));

let microphone;
let recorder;
let recordingPath;

setUpFileSystem();

beforeEach(() => {
  const directory = join(Paths.cache, Platform.select({ ios: 'ExpoAudio', android: 'Audio' }));
  fs.mkdirSync(directory);
  recordingPath = join(directory, 'recording.aac');
  recorder = {
    uri: `file://${recordingPath}`,
    prepareToRecordAsync: jest.fn(async () => fs.writeFileSync(recordingPath, '')),
    record: jest.fn(),
    getStatus: jest.fn(),
    stop: jest.fn(async () => fs.appendFileSync(recordingPath, Uint8Array.of(9))),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  AudioModule.AudioRecorder.mockReset().mockImplementation(() => recorder);
  microphone = createMicrophone();
});

test('reports a permanent refusal as blocked', async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await microphone.getPermission()).toBe('blocked');
});

test('records metered mono ADTS to the cache directory', async () => {
  await microphone.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith({
    extension: '.aac',
    directory: 'cache',
    numberOfChannels: 1,
    isMeteringEnabled: true,
    sampleRate: 16_000,
    bitRate: 32_000,
    ...Platform.select({
      ios: { outputFormat: 'aac ', audioQuality: 0x40 },
      android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
    }),
  });
  expect(recorder.record).toHaveBeenCalledTimes(1);
});

describe('when a recorder fails to prepare', () => {
  const expectedRatesHz = Platform.select({ ios: [16_000, 44_100], android: [16_000] });

  beforeEach(async () => {
    allowErrorLog();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));
    await expect(microphone.startRecording()).rejects.toThrow('Failed to prepare recorder');
  });

  test('only iOS tries again at 44.1 kHz', () => {
    const ratesHz = AudioModule.AudioRecorder.mock.calls.map(([options]) => options.sampleRate);

    expect(ratesHz).toEqual(expectedRatesHz);
  });

  test('each recorder is released', () => {
    expect(recorder.release).toHaveBeenCalledTimes(expectedRatesHz.length);
  });
});

test.each([
  [{ isRecording: true, canRecord: true, metering: -42 }, 'recording', -42],
  [{ isRecording: true, canRecord: true, metering: -160 }, 'recording', null],
  [{ isRecording: false, canRecord: true, metering: -120 }, 'paused', null],
  [{ isRecording: false, canRecord: false }, 'stopped', null],
])('maps the status %j to %s at %s dB', async (status, state, levelDb) => {
  const recording = await microphone.startRecording();
  recorder.getStatus.mockReturnValue(status);

  expect(recording.getStatus()).toEqual({ state, levelDb });
});

test.each([{ hasError: true }, { mediaServicesDidReset: true }])(
  'reports failed after the event %j',
  async (event) => {
    const recording = await microphone.startRecording();
    const [[, listener]] = recorder.addListener.mock.calls;

    listener(event);

    expect(recording.getStatus().state).toBe('failed');
  },
);

test('returns each appended byte once', async () => {
  const recording = await microphone.startRecording();
  fs.appendFileSync(recordingPath, Uint8Array.of(1, 2));
  recording.consumeBytes();
  fs.appendFileSync(recordingPath, Uint8Array.of(3));

  expect(recording.consumeBytes()).toEqual(Uint8Array.of(3));
  expect(recording.consumeBytes()).toHaveLength(0);
});

test('overwrites the consumed bytes with zeros', async () => {
  const recording = await microphone.startRecording();
  fs.appendFileSync(recordingPath, Uint8Array.of(1, 2));
  recording.consumeBytes();
  fs.appendFileSync(recordingPath, Uint8Array.of(3));

  expect([...fs.readFileSync(recordingPath)]).toEqual([0, 0, 3]);
});

test('stopRecording returns the flushed bytes', async () => {
  const recording = await microphone.startRecording();

  expect(await recording.stopRecording()).toEqual(Uint8Array.of(9));
});

test('stopRecording deletes the file', async () => {
  const recording = await microphone.startRecording();

  await recording.stopRecording();

  expect(fs.existsSync(recordingPath)).toBe(false);
});

test('stopRecording frees its resources when the native stop rejects', async () => {
  allowErrorLog();
  const recording = await microphone.startRecording();
  recorder.stop.mockRejectedValue(new Error('The current activity is no longer available'));

  await recording.stopRecording();

  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(fs.existsSync(recordingPath)).toBe(false);
});

test('deletes the recording of an earlier process', () => {
  fs.writeFileSync(recordingPath, 'leftover');

  microphone.deleteStaleRecordings();

  expect(fs.existsSync(recordingPath)).toBe(false);
});

test('does not delete the file of a recording that is starting', async () => {
  const recordingStarted = microphone.startRecording();

  microphone.deleteStaleRecordings();
  await recordingStarted;

  expect(fs.existsSync(recordingPath)).toBe(true);
});
