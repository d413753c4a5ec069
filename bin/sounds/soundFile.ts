import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { normalizeLoudness } from './dynamics';
import { encodeSignal, type Loudness, measureLoudness } from './ffmpeg';
import { getDurationSec, type Signal } from './signal';
import { SOUND_DIRECTORY } from '../paths';
import { createTemporaryDirectory } from '../temporaryDirectory';

export interface EncodingTarget {
  codecArguments: string[];
  loudnessLufs: number;
  maxRangeLu?: number;
}

export const PCM_CODEC = ['-c:a', 'pcm_s16le'];
// Perceptual noise substitution is off: on chirps it can produce clicks above full scale.
export const AAC_CODEC = ['-c:a', 'aac', '-b:a', '96k', '-aac_pns', '0', '-movflags', '+faststart'];
// Below quality 6, Vorbis overshoots full scale on the warbler's loud sweeps.
export const VORBIS_CODEC = ['-c:a', 'libvorbis', '-q:a', '8'];

const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_TRUE_PEAK_DB = -1;

function assertLoudness(loudness: Loudness, target: EncodingTarget): void {
  const { integratedLufs, rangeLu, truePeakDb } = loudness;
  const { loudnessLufs, maxRangeLu = Infinity } = target;
  if (Math.abs(integratedLufs - loudnessLufs) > LOUDNESS_TOLERANCE_LU) {
    throw new RangeError(
      `integratedLufs must be ${loudnessLufs} ± ${LOUDNESS_TOLERANCE_LU}, received ${integratedLufs}`,
    );
  }
  if (rangeLu >= maxRangeLu) {
    throw new RangeError(`rangeLu must be below ${maxRangeLu}, received ${rangeLu}`);
  }
  if (truePeakDb >= MAX_TRUE_PEAK_DB) {
    throw new RangeError(`truePeakDb must be below ${MAX_TRUE_PEAK_DB}, received ${truePeakDb}`);
  }
}

/** Normalizes and encodes signal. fileName is replaced only if the encoded audio meets target. */
export function writeSoundFile(fileName: string, signal: Signal, target: EncodingTarget): void {
  const encodedPath = path.join(createTemporaryDirectory(), fileName);
  encodeSignal(normalizeLoudness(signal, target.loudnessLufs), target.codecArguments, encodedPath);
  const loudness = measureLoudness(encodedPath);
  assertLoudness(loudness, target);
  copyFileSync(encodedPath, path.join(SOUND_DIRECTORY, fileName));

  const figures = [
    `${getDurationSec(signal).toFixed(1)} s`,
    `${loudness.integratedLufs} LUFS`,
    `range ${loudness.rangeLu} LU`,
    `true peak ${loudness.truePeakDb} dBFS`,
    `${statSync(encodedPath).size} bytes`,
  ];
  console.log(`${fileName}: ${figures.join(', ')}`);
}
