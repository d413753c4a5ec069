import { estimateSleepDuration } from 'app/domain/sleepEstimate';
import { MINUTE_MS } from 'app/domain/units';

const EIGHT_HOUR_NIGHT = {
  goodNightAt: new Date('2027-02-08T23:00Z'),
  upAt: new Date('2027-02-09T07:00Z'),
  isNap: false,
  motionSampledSec: 8 * 3600,
};

/** motionMinutes are minutes after goodNightAt. */
function estimateNightSleep(motionMinutes, overrides = {}) {
  const night = { ...EIGHT_HOUR_NIGHT, ...overrides };
  return estimateSleepDuration(
    night,
    motionMinutes.map((minutes) => night.goodNightAt.getTime() + minutes * MINUTE_MS),
  );
}

function listMinutes(intervalMinutes, lastMinute) {
  return Array.from(
    { length: lastMinute / intervalMinutes },
    (_, index) => (index + 1) * intervalMinutes,
  );
}

test('counts the whole night when there is no motion', () => {
  expect(estimateNightSleep([])).toEqual({ kind: 'sleep', durationMs: 480 * MINUTE_MS });
});

test('subtracts a restless start', () => {
  expect(estimateNightSleep([5, 24, 40])).toEqual({ kind: 'sleep', durationMs: 440 * MINUTE_MS });
});

test('ignores motion after a window of exactly 20 minutes', () => {
  expect(estimateNightSleep([5, 25, 30, 200])).toEqual({
    kind: 'sleep',
    durationMs: 475 * MINUTE_MS,
  });
});

test('gives no estimate without a motion-free window', () => {
  expect(estimateNightSleep(listMinutes(15, 465))).toEqual({ kind: 'unknown' });
});

test('accepts a motion-free window that ends at upAt', () => {
  expect(estimateNightSleep(listMinutes(10, 460))).toEqual({
    kind: 'sleep',
    durationMs: 20 * MINUTE_MS,
  });
});

test('rejects a motion-free window that extends past upAt', () => {
  expect(estimateNightSleep([...listMinutes(10, 470), 500])).toEqual({ kind: 'unknown' });
});

test('ignores motion before goodNightAt', () => {
  expect(estimateNightSleep([-30])).toEqual({ kind: 'sleep', durationMs: 480 * MINUTE_MS });
});

test.each([
  [0, 'timeInBed'],
  [4 * 3600 - 1, 'timeInBed'],
  [4 * 3600, 'sleep'],
])('with %i s of 8 h sampled, returns %s', (motionSampledSec, expectedKind) => {
  expect(estimateNightSleep([], { motionSampledSec })).toEqual({
    kind: expectedKind,
    durationMs: 480 * MINUTE_MS,
  });
});

test('returns the whole length of a nap', () => {
  const nap = { isNap: true, upAt: new Date('2027-02-08T23:12Z') };

  expect(estimateNightSleep([3], nap)).toEqual({ kind: 'nap', durationMs: 12 * MINUTE_MS });
});

test('gives no estimate without upAt', () => {
  expect(estimateNightSleep([], { upAt: null })).toEqual({ kind: 'unknown' });
});

test('measures elapsed time across a daylight saving change', () => {
  const night = {
    goodNightAt: new Date('2027-03-27T23:00+01:00'),
    upAt: new Date('2027-03-28T07:00+02:00'),
  };

  expect(estimateNightSleep([], night)).toEqual({ kind: 'sleep', durationMs: 420 * MINUTE_MS });
});
