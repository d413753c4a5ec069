import { computeMeanTimeOfDay, getMinutesOfDay } from 'app/domain/timeOfDay';

describe('computeMeanTimeOfDay', () => {
  test.each([
    ['a single time', [425], 425],
    ['23:50 and 00:10', [1430, 10], 0],
    ['11:40 and 12:20', [700, 740], 720],
    ['23:00 and 00:20', [1380, 20], 1420],
    ['two times exactly 8 hours apart', [120, 600], 360],
  ])('averages %s', (_, minutesOfDay, expectedMinutes) => {
    expect(computeMeanTimeOfDay(minutesOfDay)).toBe(expectedMinutes);
  });

  test.each([
    ['no times', []],
    ['opposite times', [360, 1080]],
    ['two times more than 8 hours apart', [120, 601]],
  ])('returns null for %s', (_, minutesOfDay) => {
    expect(computeMeanTimeOfDay(minutesOfDay)).toBeNull();
  });
});

test('getMinutesOfDay wraps to the previous day at a negative offset', () => {
  expect(getMinutesOfDay(new Date('2027-02-09T01:30:59Z'), -480)).toBe(17 * 60 + 30);
});
