import fc from 'fast-check';

import {
  getCoordinates,
  parseCoordinateTexts,
  parseLatitude,
  parseLongitude,
  splitCoordinatePair,
} from 'app/domain/coordinates';

describe('parseLatitude', () => {
  test.each([
    ['a decimal point', '35.6581', 35.6581],
    ['a decimal comma', '-23,55', -23.55],
    ['no leading zero', '.5', 0.5],
    ['a trailing point', '35.', 35],
    ['a plus sign', '+35', 35],
    ['a minus sign', '−23.55', -23.55],
    ['an en dash', '–23.55', -23.55],
    ['an em dash', '—23.55', -23.55],
    ['a space after the sign', '- 23.55', -23.55],
    ['full-width characters', '－２３．５５', -23.55],
    ['Japanese IME punctuation', 'ー２３。５５', -23.55],
    ['surrounding spaces', ' \u00A035.5\u3000\n', 35.5],
    ['a text direction mark', '\u200E35.5', 35.5],
    ['a degree sign', '35.5°', 35.5],
    ['an ordinal indicator as the degree sign', '35,5º', 35.5],
    ['the suffix N', '35.5° N', 35.5],
    ['the suffix s', '23.55s', -23.55],
    ['a full-width suffix', '２３ｓ', -23],
    ['zero', '0', 0],
    ['negative zero', '-0', 0],
    ['the limit', '-90', -90],
  ])('accepts %s', (_, text, expectedDegrees) => {
    expect(parseLatitude(text)).toEqual({ degrees: expectedDegrees });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['91', 'range'],
    ['90.0001 S', 'range'],
    ['Tokyo', 'format'],
    ['-', 'format'],
    ['35.6.5', 'format'],
    ['35 65', 'format'],
    ['1e1', 'format'],
    ['0x10', 'format'],
    ['Infinity', 'format'],
    ['35 E', 'format'],
    ['-23 S', 'format'],
    ['35°39′29″N', 'format'],
  ])('rejects %j with the error %s', (text, expectedError) => {
    expect(parseLatitude(text)).toEqual({ error: expectedError });
  });

  test('returns an error or a value in range for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ °NSE'), maxLength: 6 });
    const property = fc.property(text, (value) => {
      const result = parseLatitude(value);
      return 'error' in result || Math.abs(result.degrees) <= 90;
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('parseLongitude', () => {
  test.each([
    ['139.74 e', { degrees: 139.74 }],
    ['46,63°W', { degrees: -46.63 }],
    ['180', { degrees: 180 }],
    ['-180.1', { error: 'range' }],
    ['46 S', { error: 'format' }],
  ])('parses %j as %j', (text, expectedResult) => {
    expect(parseLongitude(text)).toEqual(expectedResult);
  });
});

describe('splitCoordinatePair', () => {
  test.each([
    ['35.6581, 139.7414', '35.6581', '139.7414'],
    ['35.6581,139.7414', '35.6581', '139.7414'],
    ['35.6581\t139.7414\n', '35.6581', '139.7414'],
    ['(-23,55, -46,63)', '-23,55', '-46,63'],
    ['-23,55 -46,63', '-23,55', '-46,63'],
    ['52,52; 13,40', '52,52', '13,40'],
    ['52.52/13.40', '52.52', '13.40'],
    ['23.55° S, 46.63° W', '23.55° S', '46.63° W'],
    ['23.55°S 46.63°W', '23.55°S', '46.63°W'],
    ['３５．６、１３９．７', '35.6', '139.7'],
    ['139.74, 35.65', '139.74', '35.65'],
  ])('splits %j', (text, latitude, longitude) => {
    expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
  });

  test.each(['', '35,65', '35.65', '35.65° N', '35.65,', '1, 2, 3', 'Tokyo, Japan'])(
    'returns null for %j',
    (text) => {
      expect(splitCoordinatePair(text)).toBeNull();
    },
  );
});

describe('parseCoordinateTexts', () => {
  test('reports the error of each field', () => {
    expect(parseCoordinateTexts({ latitude: '91', longitude: '' })).toEqual({
      errors: { latitude: 'range', longitude: 'empty' },
    });
  });

  test('accepts a pair in one field when the other is empty', () => {
    expect(parseCoordinateTexts({ latitude: '35.66, 139.74', longitude: '' })).toEqual({
      coordinates: { latitude: 35.66, longitude: 139.74 },
    });
  });

  test('does not let a pair override a filled field', () => {
    expect(parseCoordinateTexts({ latitude: '-23, 55', longitude: '-46,63' })).toEqual({
      errors: { latitude: 'format' },
    });
  });
});

describe('getCoordinates', () => {
  test('treats 0, 0 as a location', () => {
    expect(getCoordinates({ lat: 0, lon: 0 })).toEqual({ latitude: 0, longitude: 0 });
  });

  test('returns null when one coordinate is missing', () => {
    expect(getCoordinates({ lat: 35, lon: null })).toBeNull();
  });
});
