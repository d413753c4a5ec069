import { saveRecordedClip, sumNightClipDurationSec } from 'app/db/clips';
import { createClip, formatClipFilePath, MIN_FREE_BYTES } from 'app/domain/clip';
import type { CaptureState } from 'app/domain/night';
import { SECOND_MS } from 'app/domain/units';
import { createLogger } from 'app/logger';
import type { Recording } from 'app/services/microphone';

import { createClipExtractor, type ClipAudio, type ClipExtractor } from './clipExtractor';
import type { NightRecorder, NightRecorderOptions } from './nightRecorder';
import { createRetryingWriter } from './retryingWriter';

const logger = createLogger('clipRecorder');

const TICK_INTERVAL_MS = 100;
/** A longer or a negative interval between ticks is treated as a change of the clock. */
const MAX_TICK_INTERVAL_MS = 2 * SECOND_MS;
const READ_INTERVAL_MS = SECOND_MS;
const START_TIMEOUT_MS = 15 * SECOND_MS;
const ROW_RETRY_INTERVAL_MS = 30 * SECOND_MS;

interface Capture {
  recording: Recording;
  extractor: ClipExtractor;
}

/** The audio mode is global, so a recorder that has been superseded must not change it. */
let latestRecorderId = 0;

/** Captures the night's clips. Call it in the foreground, where a recording can start. */
export function startClipRecorder(options: NightRecorderOptions): NightRecorder {
  const { night, database, updateNight } = options;
  const { audioOutput, clipStorage, clock, microphone, system } = options.services;
  const recorderId = ++latestRecorderId;
  // A row that is never written is restored from its file by cleanUpClips.
  const rowWriter = createRetryingWriter();

  let capture: Capture | null = null;
  /** Set once capture has ended. It resolves when the resources are released. */
  let shutdown: Promise<void> | null = null;
  let hasSetRecordingMode = false;
  let isPaused = false;
  let previousTickMs = clock.getNow().getTime();
  /** The sum of the tick intervals. Unlike the clock, it never jumps. */
  let uptimeMs = 0;
  let nextReadMs = READ_INTERVAL_MS;
  let nextRowRetryMs = ROW_RETRY_INTERVAL_MS;

  async function restorePlaybackMode(): Promise<void> {
    if (hasSetRecordingMode && recorderId === latestRecorderId) {
      await audioOutput.setMode('playback');
    }
  }

  /** Writing a clip again replaces its audio. Throws when the file cannot be written. */
  function writeClip({ bytes, ...values }: ClipAudio): void {
    const filePath = formatClipFilePath(night.id, values.startedAt);
    clipStorage.writeFile(filePath, bytes);
    const clip = createClip({ ...values, id: system.createUuid(), nightId: night.id, filePath });
    rowWriter.startWrite(filePath, () => saveRecordedClip(database, clip));
  }

  function writeIncompleteClips(extractor: ClipExtractor): void {
    try {
      extractor.getIncompleteClips().forEach(writeClip);
    } catch (error) {
      logger.logError('Failed to write the last clip', error);
    }
  }

  async function flushCapture({ recording, extractor }: Capture): Promise<void> {
    rowWriter.retryFailedWrites();
    // stopRecording can hang, so the clips are written before it and again with its last frames.
    writeIncompleteClips(extractor);
    extractor.appendBytes(await recording.stopRecording());
    writeIncompleteClips(extractor);
  }

  async function releaseResources(): Promise<void> {
    // The mode does not wait for the recording: in recording mode, iOS can mute the backup alarm.
    const tasks = [capture ? flushCapture(capture) : Promise.resolve(), restorePlaybackMode()];
    for (const result of await Promise.allSettled(tasks)) {
      if (result.status === 'rejected') logger.logError('Failed to end capture', result.reason);
    }
  }

  function endCapture(captureState: CaptureState): void {
    if (shutdown) return;
    shutdown = releaseResources();
    updateNight({ captureState });
  }

  function handleFailure(error: unknown): void {
    logger.logError('Capture failed', error);
    endCapture(isStorageLow() ? 'lowStorage' : 'failed');
  }

  function isStorageLow(): boolean {
    try {
      return clipStorage.getFreeBytes() < MIN_FREE_BYTES;
    } catch (error) {
      logger.logError('Failed to read the free storage', error);
      return false;
    }
  }

  async function startRecording(extractor: ClipExtractor): Promise<void> {
    try {
      hasSetRecordingMode = true;
      await audioOutput.setMode('recording');
      if (!shutdown) capture = { recording: await microphone.startRecording(), extractor };
    } finally {
      // Capture ended during the start. On iOS even a failed start changes the audio category.
      if (shutdown) await releaseResources();
    }
  }

  async function startCapture(): Promise<void> {
    const permission = await microphone.getPermission();
    if (night.captureState === 'capReached') return endCapture('capReached');
    if (permission !== 'granted') return endCapture('denied');
    microphone.deleteStaleRecordings();
    if (isStorageLow()) return endCapture('lowStorage');
    const capturedSec = await sumNightClipDurationSec(database, night.id);
    const extractor = createClipExtractor(capturedSec * SECOND_MS);
    if (extractor.isCapReached()) return endCapture('capReached');

    if (!shutdown) await startRecording(extractor);
    if (!shutdown) updateNight({ captureState: 'recording' });
  }

  function processAudio({ recording, extractor }: Capture, elapsedMs: number, nowMs: number): void {
    const { state, levelDb } = recording.getStatus();
    isPaused = state === 'paused';
    if (state === 'stopped') return endCapture('finished');
    if (state === 'failed') throw new Error('The recorder reported an error');
    if (!isPaused) extractor.addLevel(levelDb, elapsedMs, nowMs);
    if (uptimeMs < nextReadMs) return;

    nextReadMs = uptimeMs + READ_INTERVAL_MS;
    extractor.appendBytes(recording.consumeBytes());
    extractor.takeCompleteClips().forEach(writeClip);
    if (extractor.isStalled()) throw new Error('The recorder has stopped writing frames');
    if (extractor.isCapReached()) endCapture('capReached');
  }

  function handleTick(nowMs: number): void {
    const intervalMs = nowMs - previousTickMs;
    const isClockChange = intervalMs < 0 || intervalMs > MAX_TICK_INTERVAL_MS;
    const elapsedMs = isClockChange ? TICK_INTERVAL_MS : intervalMs;
    previousTickMs = nowMs;
    uptimeMs += elapsedMs;
    // After a clock change, only the frames give the elapsed time.
    if (isClockChange) nextReadMs = uptimeMs;

    if (uptimeMs >= nextRowRetryMs) {
      nextRowRetryMs = uptimeMs + ROW_RETRY_INTERVAL_MS;
      rowWriter.retryFailedWrites();
    }
    if (shutdown) return;
    try {
      if (capture) processAudio(capture, elapsedMs, nowMs);
      else if (uptimeMs >= START_TIMEOUT_MS) {
        throw new Error(`The recording did not start within ${START_TIMEOUT_MS} ms`);
      }
    } catch (error) {
      handleFailure(error);
    }
  }

  async function stopRecorder(): Promise<void> {
    // A recording that an interruption paused for good has missed the rest of the night.
    endCapture(isPaused ? 'failed' : 'finished');
    await shutdown;
  }

  startCapture().catch(handleFailure);
  return { handleTick, stopRecorder };
}
