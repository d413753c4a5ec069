import { computeMoonPhase } from 'app/astronomy/moon';

import moonFixtures from './fixtures/moon-phases.json';

test.each(moonFixtures)('matches the reference at $at', (fixture) => {
  const { moonPhase, illumination } = computeMoonPhase(new Date(fixture.at));

  const phaseDifference = Math.abs(moonPhase - fixture.moonPhase);
  expect(Math.min(phaseDifference, 1 - phaseDifference)).toBeLessThanOrEqual(0.0005);
  expect(Math.abs(illumination - fixture.illumination)).toBeLessThanOrEqual(0.001);
});
