import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { createLocalization } from 'app/native/localization';

jest.mock('expo-localization', () => ({
  Weekday: jest.requireActual('expo-localization').Weekday,
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const CALENDAR = { uses24hourClock: true, firstWeekday: Weekday.MONDAY, timeZone: 'Europe/Berlin' };

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE' }, { languageTag: 'zh-Hant-TW' }]);
  getCalendars.mockReturnValue([CALENDAR]);
});

test('returns the device preferences, with Monday numbered 1', () => {
  expect(createLocalization().getPreferences()).toEqual({
    languageTags: ['de-DE', 'zh-Hant-TW'],
    is24HourClock: true,
    firstWeekday: 1,
    timeZone: 'Europe/Berlin',
  });
});

test('defaults to a 12-hour clock and Sunday when the device reports neither', () => {
  getCalendars.mockReturnValue([{ ...CALENDAR, uses24hourClock: null, firstWeekday: null }]);

  expect(createLocalization().getPreferences()).toMatchObject({
    is24HourClock: false,
    firstWeekday: 0,
  });
});

test('reflects a zone change between two calls', () => {
  const localization = createLocalization();
  localization.getPreferences();

  getCalendars.mockReturnValue([{ ...CALENDAR, timeZone: 'Asia/Tokyo' }]);

  expect(localization.getPreferences().timeZone).toBe('Asia/Tokyo');
});
