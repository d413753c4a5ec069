import { computeDurationSec, concatenateBytes } from 'app/domain/adts';
import { SILENCE_DB } from 'app/domain/baseline';
import type { Clip } from 'app/domain/clip';
import { createClipDetector, type ClipRange } from 'app/domain/clipDetector';
import { createFrameBuffer } from 'app/domain/frameBuffer';
import { clampValue } from 'app/domain/range';
import { MINUTE_MS, SECOND_MS } from 'app/domain/units';
import { computeClipLevels } from 'app/domain/waveformLevels';

/** The age of the newest frame when it is read is at most about one read interval. */
const MAX_FRAME_AGE_MS = SECOND_MS;
const STALL_TIMEOUT_MS = MINUTE_MS;

export type ClipAudio = Pick<Clip, 'startedAt' | 'durationSec' | 'peakDb' | 'levels'> & {
  bytes: Uint8Array;
};

/** Joins a recording's two streams: levels, which are current, and frames, which arrive later. */
export interface ClipExtractor {
  /** Takes the level of the elapsedMs of audio that end at the clock time nowMs. */
  addLevel: (levelDb: number | null, elapsedMs: number, nowMs: number) => void;
  appendBytes: (bytes: Uint8Array) => void;
  /** Removes and returns the clips whose frames have all arrived, and discards unneeded audio. */
  takeCompleteClips: () => ClipAudio[];
  /** Returns every other clip, the one in progress included, with the frames that have arrived. */
  getIncompleteClips: () => ClipAudio[];
  isCapReached: () => boolean;
  /** Returns true when levels have arrived for a minute without a frame. */
  isStalled: () => boolean;
}

/** capturedMs is the length of the night's earlier clips. */
export function createClipExtractor(capturedMs: number): ClipExtractor {
  const detector = createClipDetector(capturedMs);
  const frameBuffer = createFrameBuffer();
  let samples: { positionMs: number; levelDb: number }[] = [];
  let ranges: ClipRange[] = [];
  let positionMs = 0;
  /** Follows the ticks and is corrected by the frames, because the two clocks drift apart. */
  let estimatedPositionMs = 0;
  /** The clock time of position 0, which moves after a pause or a clock change. */
  let originMs = 0;

  function addLevel(levelDb: number | null, elapsedMs: number, nowMs: number): void {
    estimatedPositionMs += elapsedMs;
    positionMs = Math.max(positionMs, estimatedPositionMs);
    originMs = nowMs - positionMs;
    samples.push({ positionMs, levelDb: levelDb ?? SILENCE_DB });
    const range = detector.addSample(positionMs, levelDb);
    if (range) ranges.push(range);
  }

  function appendBytes(bytes: Uint8Array): void {
    const previousEndMs = frameBuffer.getEndMs();
    frameBuffer.appendBytes(bytes);
    const endMs = frameBuffer.getEndMs();
    if (endMs === previousEndMs) return;
    estimatedPositionMs = clampValue(estimatedPositionMs, endMs, endMs + MAX_FRAME_AGE_MS);
  }

  function extractAudio({ startMs, endMs, baselineDb }: ClipRange): ClipAudio {
    const frames = frameBuffer.getFrames(startMs, endMs);
    const levelsDb = samples
      .filter((sample) => sample.positionMs > startMs && sample.positionMs <= endMs)
      .map((sample) => sample.levelDb);
    return {
      startedAt: new Date(originMs + startMs),
      durationSec: computeDurationSec(frames),
      peakDb: Math.max(SILENCE_DB, ...levelsDb),
      levels: computeClipLevels(levelsDb, baselineDb),
      bytes: concatenateBytes(frames.map((frame) => frame.bytes)),
    };
  }

  function takeCompleteClips(): ClipAudio[] {
    const endMs = frameBuffer.getEndMs();
    const clips = ranges.filter((range) => range.endMs <= endMs).map(extractAudio);
    ranges = ranges.filter((range) => range.endMs > endMs);
    const earliestStartMs = ranges[0]?.startMs ?? detector.getEarliestStartMs();
    frameBuffer.discardFramesBefore(earliestStartMs);
    samples = samples.filter((sample) => sample.positionMs > earliestStartMs);
    return clips;
  }

  function getIncompleteClips(): ClipAudio[] {
    return ranges
      .concat(detector.getUnfinishedClip() ?? [])
      .map(extractAudio)
      .filter((clip) => clip.bytes.length > 0);
  }

  return {
    addLevel,
    appendBytes,
    takeCompleteClips,
    getIncompleteClips,
    isCapReached: detector.isCapReached,
    isStalled: () => positionMs - frameBuffer.getEndMs() > STALL_TIMEOUT_MS,
  };
}
