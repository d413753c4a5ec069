import { parseAdtsFrames } from 'app/domain/adts';
import type { TranscriptFailure, TranscriptionResult } from 'app/domain/clip';
import type { Speech, TranscriptionRequest } from 'app/services/speech';
import { getSampleTranscript, loadSampleFrames, SAMPLE_IDS } from 'dev/samples/audioSamples';
import { decodeBase64, encodeBase64 } from 'dev/samples/base64';

import { CLIP_URI_PREFIX } from './FakeClipStorage';

/** Returns the transcript of each speech sample whose first frame is in bytes, in order. */
function recognizeSamples(bytes: Uint8Array): string[] {
  const transcriptsByFrame = new Map<string, string | null>();
  for (const sampleId of SAMPLE_IDS) {
    const [firstFrame] = loadSampleFrames(sampleId);
    if (!firstFrame) continue;
    transcriptsByFrame.set(encodeBase64(firstFrame.bytes), getSampleTranscript(sampleId));
  }
  return parseAdtsFrames(bytes).frames.flatMap(
    (frame) => transcriptsByFrame.get(encodeBase64(frame.bytes)) ?? [],
  );
}

/** Returns the canned text of the samples that a clip from FakeClipStorage contains. */
export class FakeSpeech implements Speech {
  /** When set, every request fails with this cause. */
  failure: TranscriptFailure | null = null;
  /** Each request waits for the result of this function, which keeps its clip pending. */
  waitForRecognizer: () => Promise<void> = () => Promise.resolve();
  readonly requests: TranscriptionRequest[] = [];

  async transcribeClip(request: TranscriptionRequest): Promise<TranscriptionResult> {
    this.requests.push(request);
    await this.waitForRecognizer();
    if (this.failure) return { state: 'failed', failure: this.failure };
    const transcripts = recognizeSamples(decodeBase64(request.uri.slice(CLIP_URI_PREFIX.length)));
    if (transcripts.length === 0) return { state: 'noSpeech' };
    return { state: 'done', transcript: transcripts.join(' ') };
  }
}
