import { computeNextWakeAt, parseWakeTime, serializeWakeTime } from 'app/domain/wakeTime';

test.each([
  ['07:00', '2027-02-08T23:00:00', '2027-02-09T07:00'],
  ['07:00', '2027-02-09T06:59:00', '2027-02-09T07:00'],
  ['07:00', '2027-02-09T06:59:01', '2027-02-10T07:00'],
  ['00:00', '2027-12-31T23:59:30', '2028-01-02T00:00'],
])('the next %s after %s is %s', (wakeTime, now, expectedWakeAt) => {
  expect(computeNextWakeAt(wakeTime, new Date(now))).toEqual(new Date(expectedWakeAt));
});

test.each([
  ['Europe/Berlin', '02:30', '2027-03-27T22:00Z', '2027-03-28T01:30Z'],
  ['Australia/Lord_Howe', '02:15', '2027-10-02T12:00Z', '2027-10-02T15:45Z'],
])('in %s a skipped %s moves forward by the gap', (timeZone, wakeTime, now, expectedWakeAt) => {
  setTimeZone(timeZone);

  expect(computeNextWakeAt(wakeTime, new Date(now))).toEqual(new Date(expectedWakeAt));
});

test('a repeated time does not ring at its second occurrence', () => {
  setTimeZone('America/New_York');

  const wakeAt = computeNextWakeAt('01:30', new Date('2027-11-07T05:45Z'));

  expect(wakeAt).toEqual(new Date('2027-11-08T06:30Z'));
});

test('serializeWakeTime pads the hour and the minute', () => {
  expect(serializeWakeTime(65)).toBe('01:05');
});

test('parseWakeTime names a value that is not HH:mm', () => {
  expect(() => parseWakeTime('24:05')).toThrow('wakeTime must be HH:mm, received "24:05"');
});
