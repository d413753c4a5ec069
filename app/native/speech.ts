import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { TranscriptionResult } from 'app/domain/clip';
import { selectSpeechLocale } from 'app/domain/speechLocale';
import { SECOND_MS } from 'app/domain/units';
import type { Speech, TranscriptionRequest } from 'app/services/speech';

/** Allows a 60 s clip to be recognized in real time. One iOS error path never sends 'end'. */
const RECOGNITION_TIMEOUT_MS = 90 * SECOND_MS;

type RecognitionError = ExpoSpeechRecognitionErrorCode | 'timeout';

function convertError(error: RecognitionError): TranscriptionResult {
  switch (error) {
    case 'no-speech':
    case 'speech-timeout':
      return { state: 'noSpeech' };
    case 'not-allowed':
      return { state: 'failed', failure: 'permission' };
    case 'language-not-supported':
      return { state: 'failed', failure: 'language' };
    case 'service-not-allowed':
      // On iOS the locale has no on-device model, or Dictation is off.
      return { state: 'failed', failure: Platform.OS === 'ios' ? 'language' : 'permission' };
    case 'timeout':
      return { state: 'failed', failure: 'timeout' };
    default:
      return { state: 'failed', failure: 'unknown' };
  }
}

async function runRecognizer(options: ExpoSpeechRecognitionOptions): Promise<TranscriptionResult> {
  const segments: string[] = [];
  const errors: RecognitionError[] = [];
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
      const segment = results[0]?.transcript.trim();
      if (isFinal && segment) segments.push(segment);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => errors.push(error)),
  ];
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const hasTimedOut = await new Promise<boolean>((resolve) => {
      subscriptions.push(ExpoSpeechRecognitionModule.addListener('end', () => resolve(false)));
      timer = setTimeout(() => resolve(true), RECOGNITION_TIMEOUT_MS);
      ExpoSpeechRecognitionModule.start(options);
    });
    const [error] = errors;
    if (hasTimedOut) {
      ExpoSpeechRecognitionModule.abort();
      return convertError(error ?? 'timeout');
    }
    if (segments.length === 0) return convertError(error ?? 'no-speech');
    return { state: 'done', transcript: segments.join(' ') };
  } finally {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function transcribeClip(request: TranscriptionRequest): Promise<TranscriptionResult> {
  // Android lists no locale below version 13 or without an on-device recognizer.
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  if (locales.length === 0) return { state: 'failed', failure: 'unavailable' };
  const locale = selectSpeechLocale(request.languageTag, installedLocales);
  if (locale === null) return { state: 'failed', failure: 'language' };

  return runRecognizer({
    lang: locale,
    // Android then uses its on-device recognizer. iOS honours it through the patch in patches/.
    requiresOnDeviceRecognition: true,
    continuous: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    audioSource: { uri: request.uri, sampleRate: request.sampleRateHz, audioChannels: 1 },
  });
}

export function createSpeech(): Speech {
  return { transcribeClip };
}
