import type { TranscriptionResult } from 'app/domain/clip';

export interface TranscriptionRequest {
  /** A mono audio file. */
  uri: string;
  sampleRateHz: number;
  /** The BCP 47 tag of the device language. */
  languageTag: string;
}

export interface Speech {
  /** Recognizes speech on the device, never on a server. Run one request at a time. */
  transcribeClip: (request: TranscriptionRequest) => Promise<TranscriptionResult>;
}
