import { SOUND_CATALOG } from 'app/assets/sounds/soundCatalog';
import { SOUND_IDS } from 'app/domain/sound';

const RECORDED_SOUND_IDS = SOUND_IDS.filter((soundId) => !SOUND_CATALOG[soundId].isSynthesized);
const CREDITS = SOUND_IDS.flatMap((soundId) => SOUND_CATALOG[soundId].credits);

test.each(RECORDED_SOUND_IDS)('credits the recording %s', (soundId) => {
  expect(SOUND_CATALOG[soundId].credits).not.toHaveLength(0);
});

test.each(CREDITS)('gives the source and licence in the credit of $recordist', (credit) => {
  const nonBlankText = expect.stringMatching(/\S/);

  expect(credit).toEqual({ recordist: nonBlankText, source: nonBlankText, licence: nonBlankText });
});

test.each(SOUND_IDS)('has 96 waveform levels that span 0.08 to 1 for %s', (soundId) => {
  const { levels } = SOUND_CATALOG[soundId];

  expect(levels).toHaveLength(96);
  expect([Math.min(...levels), Math.max(...levels)]).toEqual([0.08, 1]);
});
