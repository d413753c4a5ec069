import { resolveUpAt } from 'app/domain/upTime';

const NIGHT = {
  goodNightAt: new Date('2027-02-08T23:00+09:00'),
  wakeAt: new Date('2027-02-09T07:00+09:00'),
  endUtcOffsetMinutes: 540,
};
const SAME_MORNING = new Date('2027-02-09T08:00+09:00');
const NEXT_MONTH = new Date('2027-03-09T08:00+09:00');

test('resolves a morning time on the wake date, in the stored offset', () => {
  expect(resolveUpAt(NIGHT, 7 * 60 + 30, NEXT_MONTH)).toEqual({
    upAt: new Date('2027-02-09T07:30+09:00'),
  });
});

test('resolves a time between bedtime and midnight on the evening date', () => {
  expect(resolveUpAt(NIGHT, 23 * 60 + 50, NEXT_MONTH)).toEqual({
    upAt: new Date('2027-02-08T23:50+09:00'),
  });
});

test('accepts the current minute', () => {
  expect(resolveUpAt(NIGHT, 8 * 60, SAME_MORNING)).toEqual({ upAt: SAME_MORNING });
});

test('rejects a time after now', () => {
  expect(resolveUpAt(NIGHT, 8 * 60 + 1, SAME_MORNING)).toEqual({ error: 'future' });
});

test.each([22 * 60, 23 * 60])(
  'rejects minute %i, which does not follow bedtime',
  (minutesOfDay) => {
    expect(resolveUpAt(NIGHT, minutesOfDay, NEXT_MONTH)).toEqual({ error: 'beforeBedtime' });
  },
);

test('uses the previous day in a long night when the nearest occurrence is after now', () => {
  const longNight = { ...NIGHT, goodNightAt: new Date('2027-02-08T14:00+09:00') };

  expect(resolveUpAt(longNight, 16 * 60, SAME_MORNING)).toEqual({
    upAt: new Date('2027-02-08T16:00+09:00'),
  });
});
