import { filterSignal, measureLoudness } from './ffmpeg';
import { createSignal, getDurationSec, type Signal, sliceSignal } from './signal';

/** The compressor's input is scaled to this loudness, so its threshold suits any source. */
const COMPRESSOR_INPUT_LUFS = -20;
const COMPRESSOR_OPTIONS = 'threshold=-38dB:knee=6:attack=5:release=400';
const COMPRESSION_RATIOS = [1, 1.25, 1.5, 1.75, 2, 2.5, 3];

/** The ceiling leaves headroom for inter-sample peaks and for the overshoot of a lossy codec. */
const LIMITER_FILTER = 'alimiter=limit=-2dB:level=false:latency=true';
const LIMITER_PADDING_SEC = 1;

const NORMALIZATION_TOLERANCE_LU = 0.15;
const MAX_NORMALIZATION_PASS_COUNT = 10;

export function compressSignal(signal: Signal, ratio: number): Signal {
  const gainDb = COMPRESSOR_INPUT_LUFS - measureLoudness(signal).integratedLufs;
  return filterSignal(
    signal,
    `volume=${gainDb}dB,acompressor=${COMPRESSOR_OPTIONS}:ratio=${ratio}`,
  );
}

/** Compresses signal at the lowest ratio that gives a loudness range of at most maxRangeLu. */
export function reduceLoudnessRange(signal: Signal, maxRangeLu: number): Signal {
  for (const ratio of COMPRESSION_RATIOS) {
    const compressed = compressSignal(signal, ratio);
    if (measureLoudness(compressed).rangeLu <= maxRangeLu) return compressed;
  }
  throw new RangeError(
    `loudness range exceeds ${maxRangeLu} LU at compression ratio ${COMPRESSION_RATIOS.at(-1)}`,
  );
}

/** Each end is padded with the opposite end, so the limiter's gain is continuous in a loop. */
function applyLimitedGain(signal: Signal, gainDb: number): Signal {
  const { samples, sampleRateHz } = signal;
  const durationSec = getDurationSec(signal);
  const padded = createSignal(
    durationSec + 2 * LIMITER_PADDING_SEC,
    sampleRateHz,
    (index) => samples.at((index - LIMITER_PADDING_SEC * sampleRateHz) % samples.length) ?? 0,
  );
  const limited = filterSignal(padded, `volume=${gainDb}dB,${LIMITER_FILTER}`);
  return sliceSignal(limited, LIMITER_PADDING_SEC, durationSec);
}

/** Returns signal at targetLufs. Limiting lowers the loudness, so the gain is found iteratively. */
export function normalizeLoudness(signal: Signal, targetLufs: number): Signal {
  let gainDb = targetLufs - measureLoudness(signal).integratedLufs;
  for (let passIndex = 0; passIndex < MAX_NORMALIZATION_PASS_COUNT; passIndex += 1) {
    const normalized = applyLimitedGain(signal, gainDb);
    const errorLu = targetLufs - measureLoudness(normalized).integratedLufs;
    if (Math.abs(errorLu) <= NORMALIZATION_TOLERANCE_LU) return normalized;
    gainDb += errorLu;
  }
  throw new RangeError(
    `loudness did not reach ${targetLufs} LUFS in ${MAX_NORMALIZATION_PASS_COUNT} passes`,
  );
}
