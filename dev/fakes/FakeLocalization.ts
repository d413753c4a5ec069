import type { LocalePreferences, Localization } from 'app/services/localization';

/** The zone is the host's, so that it agrees with Date. */
export class FakeLocalization implements Localization {
  languageTags = ['en-GB'];
  is24HourClock = true;
  firstWeekday = 1;

  getPreferences(): LocalePreferences {
    const { languageTags, is24HourClock, firstWeekday } = this;
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return { languageTags, is24HourClock, firstWeekday, timeZone };
  }
}
