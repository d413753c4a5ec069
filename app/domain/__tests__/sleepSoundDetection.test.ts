import { createClipDetector } from 'app/domain/clipDetector';
import { SLEEP_SOUND_IDS } from 'app/domain/sound';
import { HOUR_MS } from 'app/domain/units';
import { getSleepSoundPath } from 'dev/samples/sleepSoundPath';
import { readWav } from 'dev/testing/readWav';

const BLOCK_MS = 10;
const TICK_MS = 100;

/** Returns the mean and the peak power of each 10 ms of a bundled 16-bit PCM WAV file. */
function measureBlocks(soundId) {
  const { samples, sampleRateHz } = readWav(getSleepSoundPath(soundId));
  const blockLength = Math.round(sampleRateHz * (BLOCK_MS / 1000));
  return Array.from({ length: Math.floor(samples.length / blockLength) }, (_, index) => {
    let mean = 0;
    let peak = 0;
    for (const sample of samples.subarray(index * blockLength, (index + 1) * blockLength)) {
      const power = (sample * sample) / 2 ** 30;
      mean += power / blockLength;
      if (power > peak) peak = power;
    }
    return { mean, peak };
  });
}

/** Returns the level of a tick that starts at each block. iOS meters the mean, Android the peak. */
function measureTickLevels(blocks, platform) {
  const loopedBlocks = blocks.concat(blocks);
  return blocks.map((_, index) => {
    const tickBlocks = loopedBlocks.slice(index, index + TICK_MS / BLOCK_MS);
    const power =
      platform === 'ios'
        ? tickBlocks.reduce((sum, block) => sum + block.mean / tickBlocks.length, 0)
        : Math.max(...tickBlocks.map((block) => block.peak));
    return 10 * Math.log10(power);
  });
}

describe.each(SLEEP_SOUND_IDS)('%s', (soundId) => {
  const blocks = measureBlocks(soundId);

  test.each(['ios', 'android'])('gives no clip in eight hours of %s metering', (platform) => {
    const levelsDb = measureTickLevels(blocks, platform);
    const detector = createClipDetector(0);
    const clips = [];

    // Ticks that are 1 ms late meet the loop at every alignment.
    for (let positionMs = 0; positionMs < 8 * HOUR_MS; positionMs += TICK_MS + 1) {
      const levelDb = levelsDb[Math.floor(positionMs / BLOCK_MS) % levelsDb.length];
      const clip = detector.addSample(positionMs, levelDb);
      if (clip) clips.push(clip);
    }

    expect(clips).toHaveLength(0);
  });
});
