import { computeDaysUntilExpiry, formatClipFilePath, parseClipFilePath } from 'app/domain/clip';
import { normalizeSearchText } from 'app/domain/clipSearch';
import { computeClipLevels } from 'app/domain/waveformLevels';

test.each([
  ['2027-02-01T02:00:00Z', 14],
  ['2027-02-01T07:00:00Z', 14],
  ['2027-02-02T02:00:00Z', 13],
  ['2027-02-15T01:59:59Z', 1],
  ['2027-02-15T02:00:00Z', 0],
  ['2028-01-01T00:00:00Z', 0],
])('a clip from 02:00 on 1 February has, at %s, %d days until expiry', (now, expectedDays) => {
  expect(computeDaysUntilExpiry(new Date('2027-02-01T02:00Z'), new Date(now))).toBe(expectedDays);
});

test('a file path parses to its night and start time', () => {
  const startedAt = new Date('2027-02-09T02:14:05.250Z');

  expect(parseClipFilePath(formatClipFilePath('night_1', startedAt))).toEqual({
    nightId: 'night_1',
    startedAt,
  });
});

test.each(['clips/night_1000.aac.tmp', 'clips/night.aac', 'other/night_1000.aac'])(
  '%s is not a clip file path',
  (filePath) => {
    expect(parseClipFilePath(filePath)).toBeNull();
  },
);

test('waveform levels run from 0 at the baseline to 1 at the peak', () => {
  const levelsDb = [...Array(300).fill(-60), ...Array(300).fill(-20)];

  expect(computeClipLevels(levelsDb, -60)).toEqual([...Array(48).fill(0), ...Array(48).fill(1)]);
});

test('a sample that ends exactly at a bar boundary belongs to the earlier bar', () => {
  // The first 54 of 96 bars hold exactly 117 of 208 samples.
  const levelsDb = [...Array(116).fill(-60), -20, ...Array(91).fill(-60)];

  expect(computeClipLevels(levelsDb, -60).indexOf(1)).toBe(53);
});

test('waveform levels are flat without samples', () => {
  expect(computeClipLevels([], -60)).toEqual(Array(96).fill(0));
});

test.each([
  ['Plum Tea', '  plum   tea '],
  ['ＡＢＣ１２３', 'abc123'],
  ['ｶﾞｲﾄﾞ', 'ガイド'],
  ['梅\u3000茶', '梅茶'],
  ['Café', 'CAFE'],
  ['Straße', 'STRASSE'],
  ["l'idée", 'l’idée'],
])('search treats %j and %j as equal', (transcript, query) => {
  expect(normalizeSearchText(transcript)).toBe(normalizeSearchText(query));
});

test.each([
  ['がき', 'か'],
  ['한', '하'],
])('search finds no part of a character: %j does not contain %j', (transcript, query) => {
  expect(normalizeSearchText(transcript)).not.toContain(normalizeSearchText(query));
});
