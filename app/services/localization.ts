export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  is24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The IANA name of the device zone. */
  timeZone: string | null;
}

export interface Localization {
  getPreferences: () => LocalePreferences;
}
