import { concatenateBytes, parseAdtsFrames, type AdtsFrame } from './adts';

/** The recent frames of an ADTS stream, addressed by their position in the stream. */
export interface FrameBuffer {
  /** Takes the next bytes of the stream, which may begin or end inside a frame. */
  appendBytes: (bytes: Uint8Array) => void;
  /** Returns the position at which the latest whole frame ends. */
  getEndMs: () => number;
  /** Returns the frames that lie entirely between startMs and endMs. */
  getFrames: (startMs: number, endMs: number) => AdtsFrame[];
  discardFramesBefore: (positionMs: number) => void;
}

export function createFrameBuffer(): FrameBuffer {
  let entries: { startMs: number; frame: AdtsFrame }[] = [];
  let remainder: Uint8Array = new Uint8Array();
  let bufferEndMs = 0;

  return {
    appendBytes: (bytes) => {
      const parsed = parseAdtsFrames(concatenateBytes([remainder, bytes]));
      remainder = parsed.remainder;
      for (const frame of parsed.frames) {
        entries.push({ startMs: bufferEndMs, frame });
        bufferEndMs += frame.durationMs;
      }
    },
    getEndMs: () => bufferEndMs,
    getFrames: (startMs, endMs) =>
      entries
        .filter((entry) => entry.startMs >= startMs)
        .filter((entry) => entry.startMs + entry.frame.durationMs <= endMs)
        .map((entry) => entry.frame),
    discardFramesBefore: (positionMs) => {
      entries = entries.filter((entry) => entry.startMs >= positionMs);
    },
  };
}
