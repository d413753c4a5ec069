import type { PermissionState } from 'app/domain/permission';

export interface RecordingStatus {
  /** iOS pauses a recording during a call. Android's recording notification can stop it. */
  state: 'recording' | 'paused' | 'stopped' | 'failed';
  /** The input level in dBFS, or null when the device reports no signal. */
  levelDb: number | null;
}

/** A recording to a temporary file, as AAC in ADTS framing. */
export interface Recording {
  /** Must have one caller: Android reports the peak level since the previous call. */
  getStatus: () => RecordingStatus;
  /** Returns the bytes appended since the previous call, and overwrites them on disk with zeros. */
  consumeBytes: () => Uint8Array;
  /** Releases the microphone, deletes the file and returns the bytes that were not consumed. */
  stopRecording: () => Promise<Uint8Array>;
}

export interface Microphone {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Needs the foreground and the 'recording' audio mode. On Android it may never settle. */
  startRecording: () => Promise<Recording>;
  /** Deletes the files that a killed process left. Does nothing after a startRecording call. */
  deleteStaleRecordings: () => void;
}
