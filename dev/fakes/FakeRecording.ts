import { concatenateBytes } from 'app/domain/adts';
import { clampValue } from 'app/domain/range';
import { SECOND_MS } from 'app/domain/units';
import type { Recording, RecordingStatus } from 'app/services/microphone';
import { loadSampleFrames, type MeteredFrame } from 'dev/samples/audioSamples';

import type { FakeClipStorage, FakeRecordingFile } from './FakeClipStorage';

/** A longer step of the clock is a jump, for which a device records no audio. */
const MAX_CLOCK_STEP_MS = 5 * SECOND_MS;
const ROOM_FRAMES = loadSampleFrames('room');

/** Records the queued frames, and room tone when there are none, as the clock advances. */
export class FakeRecording implements Recording {
  state: RecordingStatus['state'] = 'recording';
  /** Frames reach the file in batches of this size, so later than their levels. */
  writeBatchFrameCount = 4;

  private readonly file: FakeRecordingFile = { frames: [] };
  private readonly bufferedFrames: Uint8Array[] = [];
  /** In reverse order, so that the next frame is removed from the end. */
  private queuedFrames: MeteredFrame[] = [];
  private frameCount = 0;
  private levelDb: number | null = null;
  private previousNowMs: number;
  private unrecordedMs = 0;

  constructor(
    private readonly getNowMs: () => number,
    private readonly clipStorage: FakeClipStorage,
  ) {
    this.previousNowMs = getNowMs();
    clipStorage.recordingFiles.add(this.file);
  }

  enqueueFrames(frames: MeteredFrame[]): void {
    this.recordUntilNow();
    this.queuedFrames = [...frames].reverse().concat(this.queuedFrames);
  }

  getStatus(): RecordingStatus {
    this.recordUntilNow();
    return { state: this.state, levelDb: this.state === 'recording' ? this.levelDb : null };
  }

  consumeBytes(): Uint8Array {
    this.recordUntilNow();
    return concatenateBytes(this.file.frames.splice(0));
  }

  async stopRecording(): Promise<Uint8Array> {
    const bytes = concatenateBytes([this.consumeBytes(), ...this.bufferedFrames.splice(0)]);
    this.state = 'stopped';
    this.clipStorage.recordingFiles.delete(this.file);
    return bytes;
  }

  private recordUntilNow(): void {
    const nowMs = this.getNowMs();
    const elapsedMs = clampValue(nowMs - this.previousNowMs, 0, MAX_CLOCK_STEP_MS);
    this.previousNowMs = nowMs;
    if (this.state !== 'recording') return;

    this.unrecordedMs += elapsedMs;
    let peakDb = -Infinity;
    while (this.unrecordedMs > 0) {
      const frame = this.queuedFrames.pop() ?? ROOM_FRAMES[this.frameCount % ROOM_FRAMES.length];
      if (!frame) throw new Error('The room sample has no frames');
      this.frameCount += 1;
      this.unrecordedMs -= frame.durationMs;
      this.bufferedFrames.push(frame.bytes);
      peakDb = Math.max(peakDb, frame.levelDb);
      this.levelDb = peakDb;
    }
    if (this.bufferedFrames.length >= this.writeBatchFrameCount) {
      this.file.frames.push(...this.bufferedFrames.splice(0));
    }
  }
}
