import fc from 'fast-check';

import { computeDurationSec, concatenateBytes, parseAdtsFrames } from 'app/domain/adts';
import { createFrameBuffer } from 'app/domain/frameBuffer';
import { loadSampleFrames } from 'dev/samples/audioSamples';

const FRAMES = loadSampleFrames('noise').map((frame) => frame.bytes);
const STREAM = concatenateBytes(FRAMES);

const splitOffsetsArbitrary = fc.array(fc.nat(2 * STREAM.length), { maxLength: 60, size: 'max' });

/** Feeds stream to a frame buffer in chunks, and returns its frames as hexadecimal text. */
function readFramesInChunks(stream, splitOffsets) {
  const frameBuffer = createFrameBuffer();
  const offsets = [0, ...splitOffsets].sort((first, second) => first - second);
  offsets.forEach((offset, index) =>
    frameBuffer.appendBytes(stream.subarray(offset, offsets[index + 1])),
  );
  return frameBuffer.getFrames(0, Infinity).map((frame) => formatHex(frame.bytes));
}

function formatHex(bytes) {
  return Buffer.from(bytes).toString('hex');
}

test('reads the sample rate and duration of an ffmpeg stream', () => {
  const { frames } = parseAdtsFrames(STREAM);

  expect(frames[0].sampleRateHz).toBe(16_000);
  expect(computeDurationSec(frames)).toBe(0.96);
});

test('returns an incomplete last frame as the remainder', () => {
  const { frames, remainder } = parseAdtsFrames(STREAM.subarray(0, FRAMES[0].length + 20));

  expect(frames).toHaveLength(1);
  expect(remainder).toEqual(FRAMES[1].subarray(0, 20));
});

test('recovers every frame from any chunks with garbage between the frames', () => {
  const garbageArbitrary = fc.array(fc.uint8Array({ maxLength: 100, size: 'max' }), {
    minLength: FRAMES.length,
    maxLength: FRAMES.length,
  });
  const property = fc.property(garbageArbitrary, splitOffsetsArbitrary, (garbage, offsets) => {
    const stream = concatenateBytes(FRAMES.flatMap((frame, index) => [garbage[index], frame]));

    expect(readFramesInChunks(stream, offsets)).toEqual(FRAMES.map(formatHex));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('resynchronizes within four frames of a truncated frame', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: FRAMES[0].length - 1 });
  const property = fc.property(lengthArbitrary, splitOffsetsArbitrary, (length, offsets) => {
    const stream = concatenateBytes([FRAMES[0].subarray(0, length), STREAM]);
    const expectedFrames = FRAMES.slice(4).map(formatHex);

    expect(readFramesInChunks(stream, offsets).slice(-expectedFrames.length)).toEqual(
      expectedFrames,
    );
  });

  fc.assert(property, { seed: 1 });
});

test('keeps less than one maximal frame of bytes that resemble headers', () => {
  const headerArbitrary = fc
    .uint8Array({ minLength: 3, maxLength: 12 })
    .map((bytes) => concatenateBytes([STREAM.subarray(0, 4), bytes]));
  const property = fc.property(fc.array(headerArbitrary, { minLength: 100 }), (chunks) => {
    expect(parseAdtsFrames(concatenateBytes(chunks)).remainder.length).toBeLessThan(777);
  });

  fc.assert(property, { seed: 1 });
});
