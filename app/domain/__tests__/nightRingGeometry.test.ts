import { computeBedArc, computeEventMinutes, computeNightArc } from 'app/domain/nightRingGeometry';
import { createNightFixture } from 'dev/seeds/nightFixture';

const TROMSO = { lat: 69.6492, lon: 18.9553 };
/** 23:00 to 07:10 on the next day. */
const EXPECTED_BED_ARC = { startMinutes: 1380, endMinutes: 1870 };

function createTokyoNight(overrides = {}) {
  setTimeZone('Asia/Tokyo');
  return createNightFixture({
    goodNightAt: '2027-02-08T23:00',
    sunsetAt: new Date('2027-02-08T17:15'),
    sunriseAt: new Date('2027-02-09T06:35'),
    ...overrides,
  });
}

describe('computeBedArc', () => {
  test('uses the stored offsets in another device zone', () => {
    const night = createTokyoNight();
    setTimeZone('America/Los_Angeles');

    expect(computeBedArc(night)).toEqual(EXPECTED_BED_ARC);
  });

  test.each([
    ['Europe/Berlin', '2027-03-27T23:00'],
    ['America/New_York', '2027-11-06T23:00'],
  ])('ends at the clock time after the daylight saving change in %s', (timeZone, goodNightAt) => {
    setTimeZone(timeZone);

    expect(computeBedArc(createNightFixture({ goodNightAt }))).toEqual(EXPECTED_BED_ARC);
  });

  test('ends at wakeAt without upAt', () => {
    expect(computeBedArc(createTokyoNight({ upAt: null })).endMinutes).toBe(1860);
  });

  test('covers at most one turn', () => {
    const night = createTokyoNight({ upAt: new Date('2027-02-10T03:00+09:00') });

    expect(computeBedArc(night).endMinutes).toBe(1380 + 1440);
  });
});

describe('computeNightArc', () => {
  test('runs from sunset to sunrise in the stored offsets', () => {
    const night = createTokyoNight();
    setTimeZone('America/Los_Angeles');

    expect(computeNightArc(night)).toEqual({ startMinutes: 1035, endMinutes: 1835 });
  });

  test.each([
    ['absent in polar day', '2027-06-21T23:00', null],
    ['a full circle in polar night', '2027-12-21T23:00', { startMinutes: 0, endMinutes: 1440 }],
  ])('is %s', (_, goodNightAt, expectedArc) => {
    setTimeZone('Europe/Oslo');

    expect(computeNightArc(createNightFixture({ goodNightAt, settings: TROMSO }))).toEqual(
      expectedArc,
    );
  });

  test('is absent without a location', () => {
    expect(computeNightArc(createNightFixture({ goodNightAt: '2027-02-08T23:00' }))).toBeNull();
  });

  test('starts at midnight when the previous date had no sunset', () => {
    expect(computeNightArc(createTokyoNight({ sunsetAt: null }))).toEqual({
      startMinutes: 0,
      endMinutes: 395,
    });
  });
});

describe('computeEventMinutes', () => {
  test('positions a marker at its clock time', () => {
    expect(computeEventMinutes(createTokyoNight(), [Date.parse('2027-02-09T02:00+09:00')])).toEqual(
      [expect.closeTo(1560)],
    );
  });

  test('omits a marker after upAt', () => {
    expect(computeEventMinutes(createTokyoNight(), [Date.parse('2027-02-09T07:11+09:00')])).toEqual(
      [],
    );
  });

  test('keeps a marker at upAt on the bed arc when the clocks go back', () => {
    setTimeZone('America/New_York');
    const night = createNightFixture({ goodNightAt: '2027-11-06T23:00' });

    expect(computeEventMinutes(night, [night.upAt.getTime()])).toEqual([1870]);
  });
});
