import { resolveLocale } from 'app/domain/language';
import { HOUR_MS, MINUTE_MS } from 'app/domain/units';
import { createFormatters } from 'app/i18n/formatters';
import { createTranslator } from 'app/i18n/translator';

function createLocaleFormatters(languageTag, is24HourClock = true) {
  const locale = resolveLocale([languageTag]);
  return createFormatters(locale, is24HourClock, createTranslator(locale.language).t);
}

test.each([
  ['en-US', true, 390, '6:30'],
  ['en-US', false, 725, '12:05 PM'],
  ['ja-JP', false, 5, '午前0:05'],
  ['ko-KR', false, 1110, '오후 6:30'],
])(
  '%s with is24HourClock %s formats minute %d as %s',
  (languageTag, is24HourClock, minutesOfDay, expectedText) => {
    expect(createLocaleFormatters(languageTag, is24HourClock).formatTimeOfDay(minutesOfDay)).toBe(
      expectedText,
    );
  },
);

test.each([
  ['en-GB', 7 * HOUR_MS + 42 * MINUTE_MS, '7\u00a0h 42\u00a0min'],
  ['en-GB', HOUR_MS - 1000, '1\u00a0h'],
  ['en-GB', 0, '0\u00a0min'],
  ['ja-JP', 7 * HOUR_MS + 42 * MINUTE_MS, '7時間42分'],
])('%s formats %d ms as %s', (languageTag, durationMs, expectedText) => {
  expect(createLocaleFormatters(languageTag).formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['en-US', 'February 11, 2027'],
  ['de-DE', '11. Februar 2027'],
  ['zh-TW', '2027年2月11日'],
])('%s formats a date west of UTC as %s', (languageTag, expectedText) => {
  setTimeZone('America/Los_Angeles');

  expect(createLocaleFormatters(languageTag).formatDate('2027-02-11', 'dayMonthYear')).toBe(
    expectedText,
  );
});
