import { getWakeOutcome } from 'app/domain/nightHistory';
import { MINUTE_MS } from 'app/domain/units';

/** Returns the outcome of a night with wakeAt 07:00. */
function getOutcome(ringStartTime, upTime) {
  const parseTime = (time) => time && new Date(`2027-02-09T${time}Z`);
  return getWakeOutcome({
    wakeAt: parseTime('07:00'),
    ringStartAt: parseTime(ringStartTime),
    upAt: parseTime(upTime),
  });
}

test('measures the time to get up between the displayed minutes', () => {
  expect(getOutcome('07:00:01', '07:13:50')).toMatchObject({ timeToUpMs: 13 * MINUTE_MS });
});

test('treats upAt in the minute of the ramp start as 0 minutes', () => {
  expect(getOutcome('07:00:01', '07:00')).toMatchObject({ kind: 'upAfterRamp', timeToUpMs: 0 });
});

test.each([
  [null, '06:30', 'upBeforeRamp'],
  ['07:00', '06:30', 'upBeforeRamp'],
  [null, '07:00', 'noRamp'],
  [null, '07:25', 'noRamp'],
  ['07:00', null, 'abandoned'],
])('ringStartAt %s with upAt %s is %s', (ringStartTime, upTime, expectedKind) => {
  expect(getOutcome(ringStartTime, upTime).kind).toBe(expectedKind);
});
