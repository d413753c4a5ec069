import fc from 'fast-check';

import { computeSunAltitudeDeg } from 'app/astronomy/sunPosition';
import { getNextSunEvents, getNightSunTimes, getSunTimes } from 'app/domain/sunSchedule';

const TOKYO = { latitude: 35.6581, longitude: 139.7414 };
const TROMSO = { latitude: 69.6492, longitude: 18.9553 };
const REYKJAVIK = { latitude: 64.1466, longitude: -21.9426 };

describe('getSunTimes', () => {
  test('rounds to the second', () => {
    setTimeZone('Asia/Tokyo');

    expect(getSunTimes('2026-06-21', TOKYO)).toEqual({
      sunriseAt: new Date('2026-06-21T04:25:30'),
      sunsetAt: new Date('2026-06-21T19:00:02'),
      polarState: null,
    });
  });

  test('returns the cached result for the same date and coordinates', () => {
    expect(getSunTimes('2027-02-11', { ...TOKYO })).toBe(getSunTimes('2027-02-11', { ...TOKYO }));
  });

  test('recomputes a date after the device zone changes', () => {
    setTimeZone('Asia/Tokyo');
    getSunTimes('2026-06-20', TOKYO);
    setTimeZone('Pacific/Honolulu');

    expect(getSunTimes('2026-06-20', TOKYO).sunriseAt).toEqual(new Date('2026-06-20T19:25:30Z'));
  });
});

describe('getNextSunEvents', () => {
  test("returns today's sunset and tomorrow's sunrise by day", () => {
    setTimeZone('Asia/Tokyo');

    expect(getNextSunEvents(new Date('2026-06-20T14:00'), TOKYO)).toEqual({
      nextSunriseAt: new Date('2026-06-21T04:25:30'),
      nextSunsetAt: getSunTimes('2026-06-20', TOKYO).sunsetAt,
      polarState: null,
      isSunUp: true,
    });
  });

  test("returns the previous date's sunset when it falls after midnight", () => {
    setTimeZone('Atlantic/Reykjavik');

    const { nextSunsetAt } = getNextSunEvents(new Date('2027-06-22T00:01'), REYKJAVIK);

    expect(nextSunsetAt.toISOString()).toMatch(/^2027-06-22T00:0[34]/);
  });

  test.each([
    ['2027-06-21T00:30', 'day', true],
    ['2027-12-21T12:00', 'night', false],
  ])('returns no events in Tromsø at %s', (now, polarState, isSunUp) => {
    setTimeZone('Europe/Oslo');

    expect(getNextSunEvents(new Date(now), TROMSO)).toEqual({
      nextSunriseAt: null,
      nextSunsetAt: null,
      polarState,
      isSunUp,
    });
  });

  test("isSunUp agrees with the sun's altitude at any location", () => {
    const property = fc.property(
      fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      fc.record({
        latitude: fc.integer({ min: -85, max: 85 }),
        longitude: fc.integer({ min: -180, max: 180 }),
      }),
      (now, coordinates) => {
        const isAboveHorizon = computeSunAltitudeDeg(now, coordinates) > -0.833;
        return getNextSunEvents(now, coordinates).isSunUp === isAboveHorizon;
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('getNightSunTimes', () => {
  test('returns the sunrise of the wake date', () => {
    setTimeZone('Asia/Tokyo');

    const { sunriseAt } = getNightSunTimes(new Date('2026-06-21T07:00'), TOKYO);

    expect(sunriseAt).toEqual(new Date('2026-06-21T04:25:30'));
  });

  test('returns the sunset of the date before the wake date', () => {
    setTimeZone('Asia/Tokyo');

    const { sunsetAt } = getNightSunTimes(new Date('2026-06-22T07:00'), TOKYO);

    expect(sunsetAt).toEqual(new Date('2026-06-21T19:00:02'));
  });

  test.each([
    ['in polar day', '2027-06-22T07:00', TROMSO, 'day'],
    ['in polar night', '2027-12-22T07:00', TROMSO, 'night'],
    ['without coordinates', '2027-03-22T07:00', null, null],
  ])('returns null times %s', (_, wakeAt, coordinates, expectedPolarState) => {
    setTimeZone('Europe/Oslo');

    expect(getNightSunTimes(new Date(wakeAt), coordinates)).toEqual({
      sunsetAt: null,
      sunriseAt: null,
      polarState: expectedPolarState,
    });
  });
});
