import { execFileSync } from 'node:child_process';

import { concatenateBytes, parseAdtsFrames } from 'app/domain/adts';

/** The recorder's format: mono at 16 kHz, 1024 samples in a frame. */
export const SAMPLE_RATE_HZ = 16_000;
const SAMPLES_PER_FRAME = 1024;
const PCM_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)];
const MAX_OUTPUT_BYTES = 2 ** 28;

function runFfmpeg(parameters: string[], input?: Uint8Array): Uint8Array<ArrayBuffer> {
  const output = execFileSync('ffmpeg', ['-v', 'error', ...parameters, '-'], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return new Uint8Array(output);
}

/** Throws when ffmpeg meets any error, a damaged frame included. */
export function decodeAudio(bytes: Uint8Array): Float32Array {
  const parameters = ['-xerror', '-err_detect', 'explode', '-i', '-', ...PCM_FORMAT];
  return new Float32Array(runFfmpeg(parameters, bytes).buffer);
}

export function renderFilterGraph(filterGraph: string): Float32Array {
  return new Float32Array(runFfmpeg(['-f', 'lavfi', '-i', filterGraph, ...PCM_FORMAT]).buffer);
}

export function synthesizeSpeech(text: string): Float32Array {
  const wav = execFileSync('espeak-ng', ['-v', 'en-gb', '-s', '150', '--stdout', text]);
  // A streamed WAV header has no valid length.
  return new Float32Array(runFfmpeg(['-ignore_length', '1', '-i', '-', ...PCM_FORMAT], wav).buffer);
}

/** Returns the average power in dBFS. */
function measureLevelDb(pcm: Float32Array): number {
  return 10 * Math.log10(pcm.reduce((sum, value) => sum + value * value, 0) / pcm.length);
}

export function scaleToLevel(pcm: Float32Array, levelDb: number): Float32Array {
  const gain = 10 ** ((levelDb - measureLevelDb(pcm)) / 20);
  return pcm.map((value) => value * gain);
}

/** Returns pcm as ADTS, without the encoder's priming frame, and the level of each frame. */
export function encodeAdts(pcm: Float32Array): { bytes: Uint8Array; levelsDb: number[] } {
  const bytes = runFfmpeg(
    [...PCM_FORMAT, '-i', '-', '-c:a', 'aac', '-b:a', '32k', '-bitexact', '-f', 'adts'],
    new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength),
  );
  const levelsDb = Array.from({ length: Math.floor(pcm.length / SAMPLES_PER_FRAME) }, (_, index) =>
    measureLevelDb(pcm.subarray(index * SAMPLES_PER_FRAME, (index + 1) * SAMPLES_PER_FRAME)),
  );
  const frames = parseAdtsFrames(bytes).frames.slice(1, levelsDb.length + 1);
  return { bytes: concatenateBytes(frames.map((frame) => frame.bytes)), levelsDb };
}
