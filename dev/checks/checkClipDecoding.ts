// Mixes speech 15 dB above each sleep sound, cuts the clip as the app does, and checks that ffmpeg
// decodes it with the speech onset inside. Needs espeak-ng and ffmpeg.
// Run: npx tsx dev/checks/checkClipDecoding.ts
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { SLEEP_SOUND_IDS, type SleepSoundId } from 'app/domain/sound';
import { SECOND_MS } from 'app/domain/units';
import { createClipExtractor, type ClipAudio } from 'app/engine/clipExtractor';
import { FakeClipStorage } from 'dev/fakes/FakeClipStorage';
import { FakeRecording } from 'dev/fakes/FakeRecording';
import { createMeteredFrames } from 'dev/samples/audioSamples';
import {
  decodeAudio,
  encodeAdts,
  SAMPLE_RATE_HZ,
  scaleToLevel,
  synthesizeSpeech,
} from 'dev/samples/pcm';
import { getSleepSoundPath } from 'dev/samples/sleepSoundPath';

const BACKGROUND_LEVEL_DB = -45;
const SPEECH_MARGIN_DB = 15;
const ONSET_SEC = 20;
const RECORDING_SEC = 35;
const TICK_MS = 100;
const ONSET_WINDOW_SEC = 0.25;
const MIN_ONSET_CORRELATION = 0.9;

function recordClips(pcm: Float32Array): ClipAudio[] {
  const { bytes, levelsDb } = encodeAdts(pcm);
  let nowMs = 0;
  const recording = new FakeRecording(() => nowMs, new FakeClipStorage());
  recording.enqueueFrames(createMeteredFrames(bytes, levelsDb));
  const extractor = createClipExtractor(0);
  const clips: ClipAudio[] = [];
  for (nowMs = TICK_MS; nowMs < RECORDING_SEC * SECOND_MS; nowMs += TICK_MS) {
    extractor.addLevel(recording.getStatus().levelDb, TICK_MS, nowMs);
    if (nowMs % SECOND_MS !== 0) continue;
    extractor.appendBytes(recording.consumeBytes());
    clips.push(...extractor.takeCompleteClips());
  }
  return clips;
}

/** Returns where pattern best matches pcm, by normalized cross-correlation. */
function findPattern(
  pcm: Float32Array,
  pattern: Float32Array,
): { offsetSec: number; correlation: number } {
  const patternEnergy = pattern.reduce((sum, value) => sum + value * value, 0);
  let bestMatch = { offsetSec: 0, correlation: 0 };
  for (let offset = 0; offset + pattern.length <= pcm.length; offset += 1) {
    let product = 0;
    let energy = 0;
    for (let index = 0; index < pattern.length; index += 1) {
      const value = pcm[offset + index] ?? 0;
      product += value * (pattern[index] ?? 0);
      energy += value * value;
    }
    const correlation = product / Math.sqrt(energy * patternEnergy);
    if (correlation > bestMatch.correlation) {
      bestMatch = { offsetSec: offset / SAMPLE_RATE_HZ, correlation };
    }
  }
  return bestMatch;
}

function checkSleepSound(soundId: SleepSoundId, speech: Float32Array): void {
  const sleepSound = decodeAudio(readFileSync(getSleepSoundPath(soundId)));
  const background = scaleToLevel(sleepSound, BACKGROUND_LEVEL_DB);
  const mix = Float32Array.from(
    { length: RECORDING_SEC * SAMPLE_RATE_HZ },
    (_, index) =>
      (background[index % background.length] ?? 0) +
      (speech[index - ONSET_SEC * SAMPLE_RATE_HZ] ?? 0),
  );

  const [clip, ...otherClips] = recordClips(mix);
  assert(clip && otherClips.length === 0, `${soundId}: expected exactly one clip`);
  const decodedClip = decodeAudio(clip.bytes);
  const decodedSec = decodedClip.length / SAMPLE_RATE_HZ;
  assert.equal(decodedSec, clip.durationSec, `${soundId}: ffmpeg decoded ${decodedSec} s`);

  const onset = findPattern(decodedClip, speech.subarray(0, ONSET_WINDOW_SEC * SAMPLE_RATE_HZ));
  const summary =
    `${soundId}: ${decodedSec} s clip, onset at ${onset.offsetSec.toFixed(2)} s, ` +
    `correlation ${onset.correlation.toFixed(3)}`;
  assert(onset.correlation >= MIN_ONSET_CORRELATION, summary);
  console.log(summary);
}

const speech = scaleToLevel(
  synthesizeSpeech('Open the talk with the map, not the numbers.'),
  BACKGROUND_LEVEL_DB + SPEECH_MARGIN_DB,
);
SLEEP_SOUND_IDS.forEach((soundId) => checkSleepSound(soundId, speech));
