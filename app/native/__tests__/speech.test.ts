import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createSpeech } from 'app/native/speech';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const REQUEST = { uri: 'file:///clips/night_1.aac', sampleRateHz: 44_100, languageTag: 'ja' };
const listeners = new Map();

beforeEach(() => {
  Object.assign(recognizer, {
    getSupportedLocales: jest.fn(async () => ({
      locales: ['en-US', 'ja-JP', 'ko-KR'],
      installedLocales: ['en-US', 'ja-JP'],
    })),
    addListener: (eventName, listener) => {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    start: jest.fn(),
    abort: jest.fn(),
  });
});

function transcribeClipWithEvents(events) {
  recognizer.start.mockImplementation(() =>
    events.forEach(([eventName, event]) => listeners.get(eventName)?.(event)),
  );
  return createSpeech().transcribeClip(REQUEST);
}

function createResultEvent(transcript, isFinal = true) {
  return ['result', { isFinal, results: [{ transcript }] }];
}

function readLibrarySource(path) {
  return readFileSync(
    join(__dirname, '../../../node_modules/expo-speech-recognition', path),
    'utf8',
  );
}

test('requests on-device recognition of the file, with an exact locale', async () => {
  await transcribeClipWithEvents([['end']]);

  expect(recognizer.start.mock.calls[0][0]).toMatchObject({
    lang: 'ja-JP',
    requiresOnDeviceRecognition: true,
    audioSource: { uri: 'file:///clips/night_1.aac', sampleRate: 44_100, audioChannels: 1 },
  });
});

test('joins the final results, also when an error follows them', async () => {
  const result = await transcribeClipWithEvents([
    createResultEvent('Buy', false),
    createResultEvent('Buy tea.'),
    createResultEvent(' Call Hana.'),
    ['error', { error: 'no-speech' }],
    ['end'],
  ]);

  expect(result).toEqual({ state: 'done', transcript: 'Buy tea. Call Hana.' });
});

test.each([
  ['nomatch', null],
  ['error', { error: 'no-speech' }],
  ['error', { error: 'speech-timeout' }],
])('reports noSpeech after %s %j', async (eventName, event) => {
  expect(await transcribeClipWithEvents([[eventName, event], ['end']])).toEqual({
    state: 'noSpeech',
  });
});

test.each([
  ['not-allowed', 'permission'],
  ['service-not-allowed', Platform.select({ ios: 'language', android: 'permission' })],
  ['language-not-supported', 'language'],
  ['busy', 'unknown'],
])('maps the error %s to the failure %s', async (error, failure) => {
  const result = await transcribeClipWithEvents([['error', { error }], ['end']]);

  expect(result).toEqual({ state: 'failed', failure });
});

test('aborts and removes its listeners after 90 s without an end event', async () => {
  const result = transcribeClipWithEvents([]);

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await result).toEqual({ state: 'failed', failure: 'timeout' });
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
  expect(listeners.size).toBe(0);
});

test.each([
  [{ locales: [], installedLocales: [] }, 'unavailable'],
  [{ locales: ['ja-JP'], installedLocales: [] }, 'language'],
])('with %j it fails as %s and starts no recognizer', async (supportedLocales, failure) => {
  recognizer.getSupportedLocales.mockResolvedValue(supportedLocales);

  expect(await transcribeClipWithEvents([])).toEqual({ state: 'failed', failure });
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('the patched iOS source refuses a locale without an on-device model', () => {
  expect(readLibrarySource('ios/ExpoSpeechRecognizer.swift')).toContain(
    'guard let recognizer, recognizer.isAvailable, recognizer.supportsOnDeviceRecognition else {',
  );
});

describe('the Android source', () => {
  const source = readLibrarySource(
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  );

  test('creates the on-device recognizer when it is required', () => {
    expect(source).toMatch(
      /requiresOnDeviceRecognition == true -> \{\s+SpeechRecognizer\.createOnDeviceSpeechRecognizer/,
    );
  });

  test('is patched to keep transcripts out of the device log', () => {
    expect(source).not.toMatch(/log\(.*\$(resultsList|nonEmptyStrings)/);
  });
});
