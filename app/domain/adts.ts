import { SECOND_MS } from './units';

/** One AAC frame with its ADTS header. Any run of whole frames is a playable file. */
export interface AdtsFrame {
  bytes: Uint8Array;
  sampleRateHz: number;
  durationMs: number;
}

interface AdtsHeader {
  frameByteCount: number;
  sampleRateHz: number;
}

const HEADER_BYTE_COUNT = 7;
const SAMPLES_PER_FRAME = 1024;
/** AAC allows 6144 bits per channel in a frame. The header can carry a 2-byte checksum. */
const MAX_FRAME_BYTE_COUNT = 6144 / 8 + HEADER_BYTE_COUNT + 2;
const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

/** Returns null unless the bytes at offset are the header of one mono frame (ISO/IEC 13818-7). */
function parseHeader(view: DataView, offset: number): AdtsHeader | null {
  const hasSyncWord = (view.getUint16(offset) & 0xfff6) === 0xfff0;
  if (!hasSyncWord) return null;
  const sampleRateHz = SAMPLE_RATES_HZ[(view.getUint8(offset + 2) >> 2) & 0xf];
  const channelCount = (view.getUint16(offset + 2) >> 6) & 0x7;
  const frameByteCount = (view.getUint32(offset + 2) >> 5) & 0x1fff;
  const blockCount = (view.getUint8(offset + 6) & 0x3) + 1;
  if (sampleRateHz === undefined || channelCount !== 1 || blockCount !== 1) return null;
  if (frameByteCount <= HEADER_BYTE_COUNT || frameByteCount > MAX_FRAME_BYTE_COUNT) return null;
  return { frameByteCount, sampleRateHz };
}

/**
 * Returns the whole frames in bytes, skipping anything that is not a frame. remainder is an
 * incomplete last frame: prepend it to the next bytes of the stream.
 */
export function parseAdtsFrames(bytes: Uint8Array): { frames: AdtsFrame[]; remainder: Uint8Array } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const frames: AdtsFrame[] = [];
  let offset = 0;
  while (offset + HEADER_BYTE_COUNT <= bytes.length) {
    const header = parseHeader(view, offset);
    if (header === null) {
      offset += 1;
      continue;
    }
    const endOffset = offset + header.frameByteCount;
    if (endOffset > bytes.length) break;
    frames.push({
      bytes: bytes.subarray(offset, endOffset),
      sampleRateHz: header.sampleRateHz,
      durationMs: (SAMPLES_PER_FRAME * SECOND_MS) / header.sampleRateHz,
    });
    offset = endOffset;
  }
  return { frames, remainder: bytes.subarray(offset) };
}

export function computeDurationSec(frames: AdtsFrame[]): number {
  return frames.reduce((totalMs, frame) => totalMs + frame.durationMs, 0) / SECOND_MS;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
