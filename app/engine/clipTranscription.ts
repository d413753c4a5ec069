import { updateClipTranscript } from 'app/db/clips';
import { parseAdtsFrames } from 'app/domain/adts';
import type { Clip, TranscriptionResult } from 'app/domain/clip';
import { createLogger } from 'app/logger';
import type { Services } from 'app/services/services';

import type { ClipContext } from './clipCleanup';

const logger = createLogger('clipTranscription');

async function recognizeSpeech(services: Services, filePath: string): Promise<TranscriptionResult> {
  const { clipStorage, localization, microphone, speech } = services;
  // Both platforms' recognizers require microphone permission, also for a file.
  if ((await microphone.requestPermission()) !== 'granted') {
    return { state: 'failed', failure: 'permission' };
  }
  const [firstFrame] = parseAdtsFrames(await clipStorage.readFile(filePath)).frames;
  if (!firstFrame) throw new Error(`${filePath} contains no ADTS frame`);
  const [languageTag = 'en'] = localization.getPreferences().languageTags;
  const uri = clipStorage.getFileUri(filePath);
  return speech.transcribeClip({ uri, sampleRateHz: firstFrame.sampleRateHz, languageTag });
}

/** Stores the clip's transcript in the device language. Rejects only when a write fails. */
export async function transcribeClip(
  { database, services }: ClipContext,
  clip: Clip,
): Promise<void> {
  await updateClipTranscript(database, clip.id, { state: 'pending' });
  const result = await recognizeSpeech(services, clip.filePath).catch(
    (error: unknown): TranscriptionResult => {
      logger.logError(`Failed to transcribe ${clip.filePath}`, error);
      return { state: 'failed', failure: 'unknown' };
    },
  );
  await updateClipTranscript(database, clip.id, result);
}
