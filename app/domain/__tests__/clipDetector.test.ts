import { createClipDetector } from 'app/domain/clipDetector';
import { MINUTE_MS } from 'app/domain/units';

const ROOM_DB = -60;
const LOUD_DB = -30;

/** Feeds [durationSec, levelDb] segments at 10 Hz, and returns each clip as [startSec, endSec]. */
function detectClips(segments, detector = createClipDetector(0)) {
  return segments
    .flatMap(([durationSec, levelDb]) => Array(Math.round(durationSec * 10)).fill(levelDb))
    .flatMap((levelDb, index) => detector.addSample((index + 1) * 100, levelDb) ?? [])
    .map(({ startMs, endMs }) => [startMs / 1000, endMs / 1000]);
}

function createQuietSegment(durationSec) {
  return [durationSec, ROOM_DB];
}

function createSoundSegment(durationSec, levelDb = LOUD_DB) {
  return [durationSec, levelDb];
}

test('a clip runs from 2 s before its trigger to 3 s after the sound', () => {
  expect(
    detectClips([createQuietSegment(20), createSoundSegment(5), createQuietSegment(10)]),
  ).toEqual([[18.3, 28]]);
});

test.each([
  [12, 0.3, 1],
  [11.9, 5, 0],
  [30, 0.2, 0],
])('a sound %d dB above the baseline for %d s gives %d clips', (marginDb, durationSec, count) => {
  const sound = createSoundSegment(durationSec, ROOM_DB + marginDb);

  expect(detectClips([createQuietSegment(20), sound, createQuietSegment(10)])).toHaveLength(count);
});

test('syllables with gaps of 0.2 s trigger, with the pre-roll before the first one', () => {
  const syllables = Array(3)
    .fill([createSoundSegment(0.1), createQuietSegment(0.2)])
    .flat();

  expect(detectClips([createQuietSegment(20), ...syllables, createQuietSegment(10)])).toEqual([
    [18.3, 23.7],
  ]);
});

test('clicks at 2 Hz do not trigger', () => {
  const clicks = Array(100)
    .fill([createSoundSegment(0.1), createQuietSegment(0.4)])
    .flat();

  expect(detectClips([createQuietSegment(20), ...clicks, createQuietSegment(10)])).toEqual([]);
});

test('nothing triggers before the baseline has 10 s of samples', () => {
  expect(
    detectClips([createQuietSegment(8), createSoundSegment(1.5), createQuietSegment(10)]),
  ).toEqual([]);
});

test('samples without a signal stay out of the baseline', () => {
  expect(detectClips([createSoundSegment(60, null), createQuietSegment(30)])).toEqual([]);
});

test('a pause under 3 s does not end the clip', () => {
  const sounds = [createSoundSegment(1), createQuietSegment(2.9), createSoundSegment(1)];

  expect(detectClips([createQuietSegment(20), ...sounds, createQuietSegment(10)])).toEqual([
    [18.3, 27.9],
  ]);
});

test.each([
  [9, 34],
  [8.9, 24],
])('a clip followed by a level %d dB above the baseline ends at %d s', (marginDb, endSec) => {
  const sounds = [createSoundSegment(1), createSoundSegment(10, ROOM_DB + marginDb)];

  expect(detectClips([createQuietSegment(20), ...sounds, createQuietSegment(10)])).toEqual([
    [18.3, endSec],
  ]);
});

test('the pre-roll does not overlap the previous clip', () => {
  const sounds = [createSoundSegment(1), createQuietSegment(3.5), createSoundSegment(1)];

  expect(detectClips([createQuietSegment(20), ...sounds, createQuietSegment(10)])).toEqual([
    [18.3, 24],
    [24, 28.5],
  ]);
});

test('the baseline is frozen during a clip', () => {
  expect(
    detectClips([createQuietSegment(12), createSoundSegment(50), createQuietSegment(10)]),
  ).toEqual([[10.3, 65]]);
});

test('70 s of noise gives one 60 s clip', () => {
  expect(
    detectClips([createQuietSegment(20), createSoundSegment(70), createQuietSegment(10)]),
  ).toEqual([[18.3, 78.3]]);
});

test('a lasting noise becomes the baseline within half of the 5-minute window', () => {
  const sounds = [
    createSoundSegment(220, -40),
    createSoundSegment(1, -20),
    createSoundSegment(10, -40),
  ];

  expect(detectClips([createQuietSegment(600), ...sounds])).toEqual([
    [598.3, 658.3],
    [818.3, 824],
  ]);
});

test('clips stop when they total 90 minutes', () => {
  const segments = Array(95)
    .fill([createQuietSegment(20), createSoundSegment(60)])
    .flat();

  expect(detectClips(segments)).toHaveLength(90);
});

test('the last clip is shortened to meet the cap', () => {
  const detector = createClipDetector(89.5 * MINUTE_MS);

  expect(detectClips([createQuietSegment(20), createSoundSegment(70)], detector)).toEqual([
    [18.3, 48.3],
  ]);
  expect(detector.isCapReached()).toBe(true);
});
