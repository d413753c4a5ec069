import path from 'node:path';

import type { SoundId } from 'app/domain/sound';

import { compressSignal } from './dynamics';
import { decodeFile } from './ffmpeg';
import {
  computeLevelDb,
  createSignal,
  fadeSignal,
  getDurationSec,
  type Signal,
  splitSignal,
} from './signal';
import { PCM_CODEC, VORBIS_CODEC, writeSoundFile } from './soundFile';
import { SOUND_PROFILES } from './soundProfiles';
import { SOUND_DIRECTORY } from '../paths';

const FOREGROUND_SOUND_ID = 'bushWarbler';
const BACKGROUND_SOUND_ID = 'dawnChorus';
export const BACKUP_INPUT_SOUND_IDS: SoundId[] = [FOREGROUND_SOUND_ID, BACKGROUND_SOUND_ID];

const BACKUP_ALARMS = [
  // iOS plays its default sound in place of one that lasts 30 s or more.
  { fileName: 'backup_alarm_ios.wav', durationSec: 29, codecArguments: PCM_CODEC },
  { fileName: 'backup_alarm_android.ogg', durationSec: 180, codecArguments: VORBIS_CODEC },
];

const SAMPLE_RATE_HZ = 32_000;
const LOUDNESS_LUFS = -11;
const BACKGROUND_GAIN = 0.25;
const COMPRESSION_RATIO = 2.5;
const FADE_IN_SEC = 0.02;
const FADE_OUT_SEC = 0.3;

const BLOCK_SEC = 0.05;
/** A block belongs to a song when its level is within this range of the loudest block. */
const SONG_RANGE_DB = 24;
/** The blocks kept after a song hold its decay and separate it from the next one. */
const TRAILING_BLOCK_COUNT = 7;

function decodeBundledSound(soundId: SoundId): Signal {
  return decodeFile(path.join(SOUND_DIRECTORY, SOUND_PROFILES[soundId].fileName), SAMPLE_RATE_HZ);
}

function shortenPauses(signal: Signal): Signal {
  const blocks = splitSignal(signal, Math.round(getDurationSec(signal) / BLOCK_SEC));
  const levelsDb = blocks.map(computeLevelDb);
  const thresholdDb = Math.max(...levelsDb) - SONG_RANGE_DB;
  const isKept = levelsDb.map((_, index) =>
    levelsDb
      .slice(Math.max(0, index - TRAILING_BLOCK_COUNT), index + 1)
      .some((levelDb) => levelDb >= thresholdDb),
  );
  const samples = blocks.flatMap((block, index) => {
    if (!isKept[index]) return [];
    const fadeInSec = isKept[index - 1] ? 0 : BLOCK_SEC;
    const fadeOutSec = isKept[index + 1] ? 0 : BLOCK_SEC;
    return [...fadeSignal(block, fadeInSec, fadeOutSec).samples];
  });
  return { ...signal, samples: Float32Array.from(samples) };
}

function getLoopedSample({ samples }: Signal, index: number): number {
  return samples[index % samples.length] ?? 0;
}

/** Writes both notification sounds: the bundled warbler's songs, close together, over the chorus. */
export function buildBackupAlarms(): void {
  const foreground = shortenPauses(decodeBundledSound(FOREGROUND_SOUND_ID));
  const background = decodeBundledSound(BACKGROUND_SOUND_ID);
  const getMixedSample = (index: number): number =>
    getLoopedSample(foreground, index) + BACKGROUND_GAIN * getLoopedSample(background, index);

  for (const { fileName, durationSec, codecArguments } of BACKUP_ALARMS) {
    const mix = createSignal(durationSec, SAMPLE_RATE_HZ, getMixedSample);
    const alarm = fadeSignal(compressSignal(mix, COMPRESSION_RATIO), FADE_IN_SEC, FADE_OUT_SEC);
    writeSoundFile(fileName, alarm, { codecArguments, loudnessLufs: LOUDNESS_LUFS });
  }
}
