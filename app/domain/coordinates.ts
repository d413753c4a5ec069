import type { Coordinates } from 'app/astronomy/sunPosition';

import type { Settings } from './settings';

type CoordinateError = 'empty' | 'format' | 'range';
type CoordinateResult = { degrees: number } | { error: CoordinateError };

/** The text of the latitude and longitude fields. */
export type CoordinateTexts = Record<keyof Coordinates, string>;
export type CoordinateErrors = Partial<Record<keyof Coordinates, CoordinateError>>;

interface Axis {
  maxDegrees: number;
  positiveSuffix: string;
  negativeSuffix: string;
}

const LATITUDE_AXIS: Axis = { maxDegrees: 90, positiveSuffix: 'N', negativeSuffix: 'S' };
const LONGITUDE_AXIS: Axis = { maxDegrees: 180, positiveSuffix: 'E', negativeSuffix: 'W' };

/** The ordinal indicator and the ring above, which some keyboards offer as a degree sign. */
const DEGREE_SIGN_VARIANTS = /[º˚]/g;
/** Hyphens, dashes, the minus sign, and the long vowel mark on the minus key of a Japanese IME. */
const MINUS_SIGN_VARIANTS = /[\u2010-\u2015\u2212\u02D7\u2796\u30FC]/g;
/** Zero-width and text direction characters, which copied text can contain. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Captures the sign, the unsigned number and the hemisphere suffix. */
const COORDINATE_PATTERN = /^([+-]?) ?(\d+(?:[.,]\d*)?|[.,]\d+) ?°? ?([NSEW]?)$/;
/** In order of precedence. A bare comma is last because it is also a decimal separator. */
const PAIR_SEPARATORS = [/ ?[;/、] ?/, / ?, /, / (?=[+\-\d])/, /,/];

function normalizeText(text: string): string {
  return text
    .replace(DEGREE_SIGN_VARIANTS, '°')
    .normalize('NFKC')
    .replace(MINUS_SIGN_VARIANTS, '-')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'empty' };
  const [, sign, digits, suffix] = COORDINATE_PATTERN.exec(normalizedText) ?? [];
  if (!digits) return { error: 'format' };

  const isAxisSuffix = suffix === axis.positiveSuffix || suffix === axis.negativeSuffix;
  // A minus sign together with a suffix, as in "-23 S", could mean either hemisphere.
  if (suffix && (!isAxisSuffix || sign === '-')) return { error: 'format' };

  const magnitude = Number(digits.replace(',', '.'));
  if (magnitude > axis.maxDegrees) return { error: 'range' };
  const isNegative = sign === '-' || suffix === axis.negativeSuffix;
  // Subtraction avoids -0.
  return { degrees: isNegative ? 0 - magnitude : magnitude };
}

export function parseLatitude(text: string): CoordinateResult {
  return parseCoordinate(text, LATITUDE_AXIS);
}

export function parseLongitude(text: string): CoordinateResult {
  return parseCoordinate(text, LONGITUDE_AXIS);
}

/**
 * Splits text copied from a map, such as "35.66, 139.74", without checking the ranges. Returns
 * null unless text holds exactly two coordinates: "35,66" is one, with a decimal comma.
 */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const normalizedText = normalizeText(text).replace(/^\( ?(.*?) ?\)$/, '$1');
  if (COORDINATE_PATTERN.test(normalizedText)) return null;
  for (const separator of PAIR_SEPARATORS) {
    const parts = normalizedText.split(separator);
    const [latitude = '', longitude = ''] = parts;
    if (parts.length === 2 && parts.every((part) => COORDINATE_PATTERN.test(part))) {
      return { latitude, longitude };
    }
  }
  return null;
}

/** Parses both fields. One field may hold a pair if the other is empty. */
export function parseCoordinateTexts(
  texts: CoordinateTexts,
): { coordinates: Coordinates } | { errors: CoordinateErrors } {
  const hasEmptyField = texts.latitude.trim() === '' || texts.longitude.trim() === '';
  const pair = hasEmptyField ? splitCoordinatePair(texts.latitude + texts.longitude) : null;
  const latitude = parseLatitude((pair ?? texts).latitude);
  const longitude = parseLongitude((pair ?? texts).longitude);
  if ('degrees' in latitude && 'degrees' in longitude) {
    return { coordinates: { latitude: latitude.degrees, longitude: longitude.degrees } };
  }
  return {
    errors: {
      latitude: 'error' in latitude ? latitude.error : undefined,
      longitude: 'error' in longitude ? longitude.error : undefined,
    },
  };
}

export function getCoordinates({ lat, lon }: Pick<Settings, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { latitude: lat, longitude: lon };
}
