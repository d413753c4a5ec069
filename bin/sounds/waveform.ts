import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import type { SoundId } from 'app/domain/sound';

import { computeRms, getDurationSec, type Signal, splitSignal } from './signal';
import { SOUND_DIRECTORY } from '../paths';
import { readJson } from '../readJson';

const WAVEFORMS_PATH = path.join(SOUND_DIRECTORY, 'waveforms.json');

const LEVEL_COUNT = 96;
const MIN_LEVEL = 0.08;
/** The loudest blocks all reach level 1, so that one outlier does not flatten the others. */
const FULL_SCALE_BLOCK_COUNT = 4;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns the RMS of LEVEL_COUNT equal blocks, scaled to fill [MIN_LEVEL, 1]. */
function computeWaveformLevels(signal: Signal): number[] {
  const rmsValues = splitSignal(signal, LEVEL_COUNT).map(computeRms);
  const minRms = Math.min(...rmsValues);
  const maxRms = Math.min(...rmsValues.toSorted((a, b) => b - a).slice(0, FULL_SCALE_BLOCK_COUNT));
  return rmsValues.map((rms) => {
    const fraction = rms >= maxRms ? 1 : (rms - minRms) / (maxRms - minRms);
    return roundToHundredths(MIN_LEVEL + (1 - MIN_LEVEL) * fraction);
  });
}

/** Replaces the duration and the levels of soundId in waveforms.json. */
export async function writeWaveform(soundId: SoundId, signal: Signal): Promise<void> {
  const waveforms = readJson(WAVEFORMS_PATH) as Record<SoundId, unknown>;
  waveforms[soundId] = {
    durationSec: roundToHundredths(getDurationSec(signal)),
    levels: computeWaveformLevels(signal),
  };
  const formatOptions = { ...(await resolveConfig(WAVEFORMS_PATH)), filepath: WAVEFORMS_PATH };
  writeFileSync(WAVEFORMS_PATH, await format(JSON.stringify(waveforms), formatOptions));
}
