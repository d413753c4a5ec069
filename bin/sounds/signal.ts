/** Mono audio with full scale at ±1. */
export interface Signal {
  samples: Float32Array;
  sampleRateHz: number;
}

export function getDurationSec({ samples, sampleRateHz }: Signal): number {
  return samples.length / sampleRateHz;
}

export function computeRms({ samples }: Signal): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

export function computeLevelDb(signal: Signal): number {
  return 20 * Math.log10(computeRms(signal));
}

export function createSignal(
  durationSec: number,
  sampleRateHz: number,
  getSample: (index: number) => number,
): Signal {
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz));
  return { samples: samples.map((_, index) => getSample(index)), sampleRateHz };
}

/** Returns durationSec of signal from startSec, padded with silence past its end. */
export function sliceSignal(signal: Signal, startSec: number, durationSec: number): Signal {
  const { samples, sampleRateHz } = signal;
  const startIndex = Math.round(startSec * sampleRateHz);
  return createSignal(durationSec, sampleRateHz, (index) => samples[startIndex + index] ?? 0);
}

export function splitSignal(signal: Signal, blockCount: number): Signal[] {
  const getBoundary = (index: number): number =>
    Math.round((index * signal.samples.length) / blockCount);
  return Array.from({ length: blockCount }, (_, index) => ({
    ...signal,
    samples: signal.samples.subarray(getBoundary(index), getBoundary(index + 1)),
  }));
}

/** Applies a linear fade to each end, so that playback starts and stops without a click. */
export function fadeSignal(signal: Signal, fadeInSec: number, fadeOutSec: number): Signal {
  const durationSec = getDurationSec(signal);
  const samples = signal.samples.map((sample, index) => {
    const elapsedSec = index / signal.sampleRateHz;
    const remainingSec = durationSec - elapsedSec;
    const fadeInGain = elapsedSec < fadeInSec ? elapsedSec / fadeInSec : 1;
    const fadeOutGain = remainingSec < fadeOutSec ? remainingSec / fadeOutSec : 1;
    return sample * fadeInGain * fadeOutGain;
  });
  return { ...signal, samples };
}
