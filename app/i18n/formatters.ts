import type { Coordinates } from 'app/astronomy/sunPosition';
import type { ResolvedLocale } from 'app/domain/language';
import { addLocalDays, type LocalDate } from 'app/domain/localDate';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import { MINUTE_MS, SECOND_MS } from 'app/domain/units';

import type { Translate } from './translator';

const DATE_FORMATS = {
  weekdayNarrow: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormat = keyof typeof DATE_FORMATS;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

export interface TimeParts {
  digits: string;
  /** AM or PM in the current language, or null on a 24-hour clock. */
  period: string | null;
}

export interface Formatters {
  getTimeParts: (minutesOfDay: number) => TimeParts;
  formatTimeOfDay: (minutesOfDay: number) => string;
  /** utcOffsetMinutes defaults to the device zone. */
  formatTime: (at: Date, utcOffsetMinutes?: number) => string;
  formatTimeWithSeconds: (at: Date) => string;
  /** Rounds to whole minutes: "7 h 42 min", "7 h" or "13 min". */
  formatDuration: (durationMs: number) => string;
  /** Returns the duration from now to at, rounded up to whole minutes. */
  formatTimeUntil: (at: Date, now: Date) => string;
  /** Rounds to whole seconds: "60 s". */
  formatSeconds: (durationSec: number) => string;
  /** Rounds down to whole seconds: "13 min 05 s" or "21 s". */
  formatDurationWithSeconds: (durationMs: number) => string;
  formatDate: (date: LocalDate, format: DateFormat) => string;
  /** weekday 0 is Sunday. */
  formatWeekday: (weekday: number, format: `weekday${'Narrow' | 'Short' | 'Long'}`) => string;
  formatPercent: (fraction: number) => string;
  formatCoordinates: (coordinates: Coordinates) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function createFormatters(
  { language, localeTag }: ResolvedLocale,
  is24HourClock: boolean,
  t: Translate,
): Formatters {
  // Constructing an Intl formatter is a slow native call in Hermes.
  const dateFormatters = new Map<DateFormat, Intl.DateTimeFormat>();

  function formatHour(hour: number): string {
    if (is24HourClock) return hour === 0 ? '00' : String(hour);
    // Japanese counts the hours of a 12-hour clock from 0 to 11.
    return String(hour % 12 === 0 && language !== 'ja' ? 12 : hour % 12);
  }

  function getTimeParts(minutesOfDay: number): TimeParts {
    const hour = Math.floor(minutesOfDay / 60);
    return {
      digits: `${formatHour(hour)}:${padNumber(minutesOfDay % 60)}`,
      period: is24HourClock ? null : t(hour < 12 ? 'format.am' : 'format.pm'),
    };
  }

  function joinTimeParts({ digits, period }: TimeParts): string {
    return period === null ? digits : t('format.timeWithPeriod', { digits, period });
  }

  function formatTimeOfDay(minutesOfDay: number): string {
    return joinTimeParts(getTimeParts(minutesOfDay));
  }

  function formatTimeWithSeconds(at: Date): string {
    const { digits, period } = getTimeParts(getMinutesOfDay(at));
    return joinTimeParts({ digits: `${digits}:${padNumber(at.getSeconds())}`, period });
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('format.minutes', { minutes });
    return minutes === 0
      ? t('format.hours', { hours })
      : t('format.hoursMinutes', { hours, minutes });
  }

  function formatSeconds(durationSec: number): string {
    return t('format.seconds', { seconds: Math.round(durationSec) });
  }

  function formatDurationWithSeconds(durationMs: number): string {
    const minutes = Math.floor(durationMs / MINUTE_MS);
    const seconds = Math.floor(durationMs / SECOND_MS) % 60;
    if (minutes === 0) return formatSeconds(seconds);
    return t('format.minutesSeconds', { minutes, seconds: padNumber(seconds) });
  }

  function formatDate(date: LocalDate, format: DateFormat): string {
    const formatter =
      dateFormatters.get(format) ??
      new Intl.DateTimeFormat(localeTag, { ...DATE_FORMATS[format], timeZone: 'UTC' });
    dateFormatters.set(format, formatter);
    return formatter.format(new Date(date));
  }

  function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
    return new Intl.NumberFormat(localeTag, options).format(value);
  }

  function formatCoordinates({ latitude, longitude }: Coordinates): string {
    const formatDegrees = (degrees: number): string =>
      formatNumber(Math.abs(degrees), { maximumFractionDigits: 2 });
    return t('sunPath.coordinates', {
      latitude: t(latitude < 0 ? 'sunPath.south' : 'sunPath.north', {
        degrees: formatDegrees(latitude),
      }),
      longitude: t(longitude < 0 ? 'sunPath.west' : 'sunPath.east', {
        degrees: formatDegrees(longitude),
      }),
    });
  }

  return {
    getTimeParts,
    formatTimeOfDay,
    formatTime: (at, utcOffsetMinutes) => formatTimeOfDay(getMinutesOfDay(at, utcOffsetMinutes)),
    formatTimeWithSeconds,
    formatDuration,
    formatTimeUntil: (at, now) =>
      formatDuration(Math.ceil((at.getTime() - now.getTime()) / MINUTE_MS) * MINUTE_MS),
    formatSeconds,
    formatDurationWithSeconds,
    formatDate,
    formatWeekday: (weekday, format) => formatDate(addLocalDays(REFERENCE_SUNDAY, weekday), format),
    formatPercent: (fraction) => t('format.percent', { percent: Math.round(fraction * 100) }),
    formatCoordinates,
    formatNumber,
  };
}
