import { DEFAULT_SETTINGS, parseSettings } from 'app/domain/settings';

test('the defaults are a gentle 07:00 without backup days, capture or location', () => {
  expect(DEFAULT_SETTINGS).toEqual({
    wakeTime: '07:00',
    style: 'gentle',
    wakeSound: 'rotation',
    sleepSound: 'midnightForest',
    nightVolume: 0.3,
    sleepTimerMinutes: null,
    backupDays: [],
    captureEnabled: false,
    lat: null,
    lon: null,
    tz: null,
    knobLocked: false,
  });
});

test.each([
  { wakeTime: '7 am' },
  { nightVolume: 0 },
  { backupDays: [1, 7] },
  { backupDays: [NaN] },
  { sleepSound: 'ocean' },
  { sleepTimerMinutes: 45 },
  { lat: 91 },
])('the invalid value %j resets only its own field', (invalidValue) => {
  expect(parseSettings({ style: 'quicker', ...invalidValue })).toEqual({
    ...DEFAULT_SETTINGS,
    style: 'quicker',
  });
});
