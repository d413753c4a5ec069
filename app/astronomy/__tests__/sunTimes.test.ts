import fc from 'fast-check';

import { computeSunAltitudeDeg } from 'app/astronomy/sunPosition';
import { computeSolarNoon, computeSunTimes } from 'app/astronomy/sunTimes';

import sunTimeFixtures from './fixtures/sun-times.json';

const instantArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2050-01-01'),
  noInvalidDate: true,
});
const coordinatesArbitrary = fc.record({
  latitude: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  longitude: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
});

function expectInstantNear(actualAt, expectedIsoText, toleranceMs) {
  if (expectedIsoText === null) expect(actualAt).toBeNull();
  else expect(Math.abs(actualAt - Date.parse(expectedIsoText))).toBeLessThanOrEqual(toleranceMs);
}

test.each(sunTimeFixtures)('matches the reference for $name on $date', (fixture) => {
  setTimeZone(fixture.timeZone);
  const toleranceMs = Math.abs(fixture.latitude) <= 60 ? 1000 : 5000;

  const sunTimes = computeSunTimes(new Date(`${fixture.date}T12:00`), fixture);

  expectInstantNear(sunTimes.sunriseAt, fixture.sunriseAt, toleranceMs);
  expectInstantNear(sunTimes.sunsetAt, fixture.sunsetAt, toleranceMs);
  expect(sunTimes.polarState).toBe(fixture.polarState);
});

test('the altitude is -0.833° at every sunrise and sunset', () => {
  const property = fc.property(instantArbitrary, coordinatesArbitrary, (at, coordinates) => {
    const { sunriseAt, sunsetAt } = computeSunTimes(at, coordinates);
    for (const eventAt of [sunriseAt, sunsetAt].filter(Boolean)) {
      expect(computeSunAltitudeDeg(eventAt, coordinates)).toBeCloseTo(-0.833, 3);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the sun is at the zenith at solar noon on the Tropic of Cancer at the June solstice', () => {
  const coordinates = { latitude: 23.44, longitude: -32 };

  const solarNoonAt = computeSolarNoon(new Date('2027-06-21T14:00Z'), coordinates);

  expect(computeSunAltitudeDeg(solarNoonAt, coordinates)).toBeCloseTo(90, 1);
});

test.each([
  [90, 'day'],
  [-90, 'night'],
])('latitude %d has polar %s in June', (latitude, expectedPolarState) => {
  expect(computeSunTimes(new Date('2027-06-21T12:00Z'), { latitude, longitude: 0 })).toEqual({
    sunriseAt: null,
    sunsetAt: null,
    polarState: expectedPolarState,
  });
});
