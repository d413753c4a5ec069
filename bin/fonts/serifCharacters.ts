import path from 'node:path';

import { hasSerifGlyphs, LANGUAGES, type Language } from 'app/domain/language';
import type { Season } from 'app/domain/season';

import { ASSET_DIRECTORY, LOCALE_DIRECTORY } from '../paths';
import { readJson } from '../readJson';

/** Inclusive code point ranges that the subset keeps whether or not any text uses them. */
const BASE_RANGES = {
  basicLatin: [0x20, 0x7e],
  latin1Supplement: [0xa0, 0xff],
  latinExtendedA: [0x100, 0x17f],
  generalPunctuation: [0x2000, 0x203a],
  minusSign: [0x2212, 0x2212],
  cjkPunctuation: [0x3000, 0x301f],
  kana: [0x3041, 0x30ff],
  fullwidthPunctuation: [0xff01, 0xff20],
} as const;

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(collectStrings) : [];
}

function listTranslations(language: Language): string[] {
  return collectStrings(readJson(path.join(LOCALE_DIRECTORY, `${language}.json`)));
}

function listSeasonTexts(language: Language): string[] {
  const seasons = readJson(path.join(ASSET_DIRECTORY, 'seasons.json')) as Season[];
  return seasons.flatMap(({ names, reading, romaji, meaning, solarTerm }) =>
    collectStrings([names[language], reading, romaji, meaning[language], solarTerm[language]]),
  );
}

function listDateTexts(language: Language): string[] {
  // In every year, the first days of the 12 months include all 7 weekdays.
  const dates = Array.from({ length: 12 }, (_, monthIndex) => new Date(2000, monthIndex, 1));
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'full' });
  return dates.map((date) => dateFormat.format(date));
}

/** Returns every character of BASE_RANGES. The source font lacks a few of them. */
function listBaseCharacters(): string[] {
  return Object.values(BASE_RANGES).flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  );
}

/** Returns the distinct characters of the translations, seasons and dates that use the serif. */
function listTextCharacters(): string[] {
  const texts = LANGUAGES.filter(hasSerifGlyphs).flatMap((language) => [
    ...listTranslations(language),
    ...listSeasonTexts(language),
    ...listDateTexts(language),
  ]);
  return [...new Set(texts.join(''))];
}

/** Returns the distinct characters to which the serif font is subset. */
export function listSerifCharacters(): string[] {
  return [...new Set([...listBaseCharacters(), ...listTextCharacters()])];
}
