import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocalePreferences, Localization } from 'app/services/localization';

/** Reads the device on every call, because these settings can change while the app runs. */
function getPreferences(): LocalePreferences {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    is24HourClock: calendar.uses24hourClock ?? false,
    // The library numbers Sunday 1.
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    timeZone: calendar.timeZone,
  };
}

export function createLocalization(): Localization {
  return { getPreferences };
}
