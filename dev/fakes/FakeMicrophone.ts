import type { PermissionState } from 'app/domain/permission';
import { SECOND_MS } from 'app/domain/units';
import type { Microphone, Recording } from 'app/services/microphone';
import { loadSampleFrames, loopSampleFrames, type SampleId } from 'dev/samples/audioSamples';

import type { FakeClipStorage } from './FakeClipStorage';
import { FakeRecording } from './FakeRecording';
import { resolvePermissionPrompt } from './permissionPrompt';

/** A microphone in a quiet room. A sound made while it does not record is lost. */
export class FakeMicrophone implements Microphone {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the permission prompt. */
  permissionResponse: PermissionState = 'granted';
  /** The latest recording of the running process. */
  recording: FakeRecording | null = null;

  constructor(
    private readonly getNowMs: () => number,
    private readonly clipStorage: FakeClipStorage,
  ) {}

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    this.permission = resolvePermissionPrompt(this.permission, this.permissionResponse);
    return this.permission;
  }

  async startRecording(): Promise<Recording> {
    if (this.permission !== 'granted') {
      throw new Error(`Cannot record with permission '${this.permission}'`);
    }
    this.recording = new FakeRecording(this.getNowMs, this.clipStorage);
    return this.recording;
  }

  deleteStaleRecordings(): void {
    if (!this.recording) this.clipStorage.recordingFiles.clear();
  }

  /** Returns true from the start of a recording until its stop, also while it is paused. */
  isRecording(): boolean {
    return this.recording !== null && this.recording.state !== 'stopped';
  }

  /** Plays the sample in the room, after any sound that is still playing. */
  speakSample(sampleId: SampleId = 'talkNote'): void {
    this.recording?.enqueueFrames(loadSampleFrames(sampleId));
  }

  /** Plays steady noise 30 dB above the room tone, after any sound that is still playing. */
  playNoise(durationSec: number): void {
    this.recording?.enqueueFrames(loopSampleFrames('noise', durationSec * SECOND_MS));
  }

  /** Ends the recording as a force-quit does: its file stays on disk. */
  handleProcessExit(): void {
    if (this.recording) this.recording.state = 'stopped';
    this.recording = null;
  }
}
