import path from 'node:path';

import { readWav } from 'dev/testing/readWav';

const PCM_FORMAT_CODE = 1;

function readBundledWav(fileName) {
  return readWav(path.join(__dirname, '../sounds', fileName));
}

function computeRms(samples) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function computeLevelDb(samples) {
  return 20 * Math.log10(computeRms(samples) / 32_768);
}

function computeMaxSampleStep(samples) {
  return Math.max(
    ...Array.from(samples.slice(1), (sample, index) => Math.abs(sample - samples[index])),
  );
}

function computeBlockLevelsDb(samples, blockLength) {
  return Array.from({ length: samples.length / blockLength }, (_, index) =>
    computeLevelDb(samples.slice(index * blockLength, (index + 1) * blockLength)),
  );
}

describe.each(['midnight_forest.wav', 'rainy_night.wav', 'bell_crickets.wav'])('%s', (fileName) => {
  const { format, samples, sampleRateHz, durationSec } = readBundledWav(fileName);
  const beforeSeam = samples.slice(-2 * sampleRateHz);
  const afterSeam = samples.slice(0, 2 * sampleRateHz);
  const acrossSeam = [...beforeSeam, ...afterSeam];
  const blockLength = 0.005 * sampleRateHz;

  test('is 16-bit mono PCM at 24 kHz', () => {
    expect(format).toMatchObject({
      audioFormat: PCM_FORMAT_CODE,
      bitsPerSample: 16,
      numChannels: 1,
      sampleRate: 24_000,
    });
  });

  test('lasts 60 to 90 s', () => {
    expect(durationSec).toBeGreaterThanOrEqual(60);
    expect(durationSec).toBeLessThanOrEqual(90);
  });

  test('differs by at most 1.5 dB between the 2 s on each side of the loop seam', () => {
    const differenceDb = computeLevelDb(afterSeam) - computeLevelDb(beforeSeam);

    expect(Math.abs(differenceDb)).toBeLessThanOrEqual(1.5);
  });

  test('has no gap: no 5 ms block near the loop seam is 15 dB below the level there', () => {
    const blockLevelsDb = computeBlockLevelsDb(acrossSeam, blockLength);

    expect(Math.min(...blockLevelsDb)).toBeGreaterThan(computeLevelDb(acrossSeam) - 15);
  });

  test('has no click: the sample step at the loop seam is not the largest within 5 ms', () => {
    const seamStep = Math.abs(samples.at(0) - samples.at(-1));
    const adjacentBlocks = [samples.slice(-blockLength), samples.slice(0, blockLength)];

    expect(seamStep).toBeLessThanOrEqual(Math.max(...adjacentBlocks.map(computeMaxSampleStep)));
  });
});

describe('backup_alarm_ios.wav', () => {
  const { format, samples, sampleRateHz, durationSec } = readBundledWav('backup_alarm_ios.wav');

  test('is 16-bit mono PCM', () => {
    expect(format).toMatchObject({
      audioFormat: PCM_FORMAT_CODE,
      bitsPerSample: 16,
      numChannels: 1,
    });
  });

  test('is under the 30 s that iOS allows a notification sound', () => {
    expect(durationSec).toBeLessThan(30);
  });

  test('is above −20 dBFS in every second, the first included', () => {
    expect(Math.min(...computeBlockLevelsDb(samples, sampleRateHz))).toBeGreaterThan(-20);
  });
});

describe('keep_alive.wav', () => {
  const { samples } = readBundledWav('keep_alive.wav');

  test('is below −80 dBFS', () => {
    expect(computeLevelDb(samples)).toBeLessThan(-80);
  });

  test('is not digital silence', () => {
    expect(computeRms(samples)).toBeGreaterThan(0);
  });
});
