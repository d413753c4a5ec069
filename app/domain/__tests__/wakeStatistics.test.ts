import { MINUTE_MS } from 'app/domain/units';
import { computeWakeStatistics } from 'app/domain/wakeStatistics';
import { createNightFixture } from 'dev/seeds/nightFixture';

const TODAY = '2027-02-12';
const [MONDAY, TUESDAY, WEDNESDAY] = [1, 2, 3];

/** Without options, the ramp starts at 07:00 and upAt is 07:10. */
function createNight(goodNightAt, options = {}) {
  return { ...createNightFixture({ goodNightAt, ...options }), motionTimesMs: [] };
}

function createNightEndingAt(upTime) {
  const upAt = new Date(upTime);
  return createNight(new Date(upAt.getTime() - 420 * MINUTE_MS), { upAt });
}

function computeMonthStatistics(nights) {
  return computeWakeStatistics(nights, 'month', TODAY);
}

describe('wake time by weekday', () => {
  test.each([
    [TUESDAY, ['2027-02-02T23:50', '2027-02-09T00:10'], 0],
    [WEDNESDAY, ['2027-02-03T11:40', '2027-02-10T12:20'], 720],
  ])('averages weekday %i on the circle', (weekday, upTimes, expectedMinutes) => {
    const { weekdayWakeTimes } = computeMonthStatistics(upTimes.map(createNightEndingAt));

    expect(weekdayWakeTimes[weekday]).toEqual({
      weekday,
      morningCount: 2,
      minutesOfDay: [expectedMinutes],
    });
  });

  test('leaves a weekday without mornings empty', () => {
    const { weekdayWakeTimes } = computeMonthStatistics([createNight('2027-02-08T23:00')]);

    expect(weekdayWakeTimes[MONDAY].minutesOfDay).toEqual([]);
  });

  test('returns the single times when they have no mean', () => {
    const { weekdayWakeTimes } = computeMonthStatistics(
      ['2027-02-02T18:00', '2027-02-09T06:00'].map(createNightEndingAt),
    );

    expect(weekdayWakeTimes[TUESDAY].minutesOfDay).toEqual([360, 1080]);
  });
});

describe('included mornings', () => {
  test('excludes naps and abandoned nights', () => {
    const nights = [
      createNight('2027-02-10T14:00', { napMinutes: 15 }),
      createNight('2027-02-10T23:00', { state: 'abandoned', upAt: null }),
    ];

    expect(computeMonthStatistics(nights)).toMatchObject({
      morningCount: 0,
      sleepTrend: null,
      wakeSoundAverages: [],
    });
  });

  test.each([
    ['week', '2027-02-06T07:00', '2027-02-05T07:00'],
    ['month', '2027-01-14T07:00', '2027-01-13T07:00'],
    ['year', '2026-02-13T07:00', '2026-02-12T07:00'],
  ])('the %s range starts with the morning of %s', (range, firstUpTime, excludedUpTime) => {
    const nights = [firstUpTime, excludedUpTime].map(createNightEndingAt);

    expect(computeWakeStatistics(nights, range, TODAY).morningCount).toBe(1);
  });

  test('gives the same statistics after travel to a zone where it is still the previous day', () => {
    setTimeZone('Asia/Tokyo');
    const nights = [createNight('2027-02-08T23:00', { settings: { lat: 35.66, lon: 139.74 } })];
    const expectedStatistics = computeWakeStatistics(nights, 'week', '2027-02-09');
    setTimeZone('America/Los_Angeles');

    const statistics = computeWakeStatistics(nights, 'week', '2027-02-08');

    expect(statistics).toEqual(expectedStatistics);
    expect(statistics.weekdayWakeTimes[TUESDAY].minutesOfDay).toEqual([430]);
  });
});

describe('trends', () => {
  test('averages the signed difference from sunrise', () => {
    const { sunriseTrend } = computeMonthStatistics([
      createNight('2027-02-10T23:00', { sunriseAt: new Date('2027-02-11T07:40') }),
      createNight('2027-02-11T23:00', { sunriseAt: new Date('2027-02-12T07:00') }),
    ]);

    expect(sunriseTrend.average).toEqual({ meanMs: -10 * MINUTE_MS, morningCount: 2 });
  });

  test('omits polar day and polar night from the sunrise trend', () => {
    setTimeZone('Europe/Oslo');
    const settings = { lat: 69.6492, lon: 18.9553 };
    const nights = [
      createNight('2027-06-21T23:00', { settings }),
      createNight('2027-12-21T23:00', { settings }),
    ];

    expect(computeWakeStatistics(nights, 'year', '2027-12-22')).toMatchObject({
      morningCount: 2,
      sunriseTrend: null,
      hasPolarMorning: true,
    });
  });

  test('keeps time in bed separate from estimated sleep', () => {
    const { sleepTrend, timeInBedTrend } = computeMonthStatistics([
      createNight('2027-02-10T23:00'),
      createNight('2027-02-11T21:00', { motionSampledSec: 0 }),
    ]);

    expect(sleepTrend.average.meanMs).toBe(490 * MINUTE_MS);
    expect(timeInBedTrend.average.meanMs).toBe(610 * MINUTE_MS);
  });

  test('pads a single morning to seven daily buckets', () => {
    const { sleepTrend } = computeMonthStatistics([createNight('2027-02-10T23:00')]);

    expect(sleepTrend.buckets.map(({ average }) => average?.morningCount ?? 0)).toEqual([
      0, 0, 0, 0, 0, 1, 0,
    ]);
  });

  test('groups the year range by month', () => {
    const nights = [createNight('2026-03-01T23:00'), createNight('2026-03-30T22:00')];

    const { buckets } = computeWakeStatistics(nights, 'year', TODAY).sleepTrend;

    expect(buckets).toHaveLength(12);
    expect(buckets[0]).toEqual({
      date: '2026-03-01',
      average: { meanMs: 520 * MINUTE_MS, morningCount: 2 },
    });
  });
});

describe('wake sounds', () => {
  test('sorts the sounds by mean time to get up', () => {
    const { wakeSoundAverages } = computeMonthStatistics([
      createNight('2027-02-08T23:00', { wakeSound: 'dawnChorus', minutesToUp: 9 }),
      createNight('2027-02-09T23:00', { wakeSound: 'quietGrove', minutesToUp: 4 }),
      createNight('2027-02-10T23:00', { wakeSound: 'quietGrove', minutesToUp: 12 }),
    ]);

    expect(wakeSoundAverages).toEqual([
      { soundId: 'quietGrove', meanMs: 8 * MINUTE_MS, morningCount: 2 },
      { soundId: 'dawnChorus', meanMs: 9 * MINUTE_MS, morningCount: 1 },
    ]);
  });

  test.each([
    ['upAt precedes the ramp', { minutesToUp: -20 }],
    ['the ramp never started', { ringStartAt: null }],
    ['media volume was 0', { rampStartMediaVolume: 0 }],
  ])('excludes a morning on which %s', (_, options) => {
    expect(computeMonthStatistics([createNight('2027-02-10T23:00', options)])).toMatchObject({
      morningCount: 1,
      wakeSoundAverages: [],
    });
  });
});
