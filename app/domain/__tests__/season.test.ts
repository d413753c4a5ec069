import seasonDayFixtures from 'app/astronomy/__tests__/fixtures/season-days.json';
import { LANGUAGES } from 'app/domain/language';
import { addLocalDays } from 'app/domain/localDate';
import {
  getQuarter,
  getSeason,
  getSeasonIndexOnDate,
  getSeasonLastDate,
  listSolarTerms,
} from 'app/domain/season';

const ALL_SEASONS = Array.from({ length: 72 }, (_, offset) => getSeason(offset + 1));

test.each(seasonDayFixtures)(
  'season $seasonIndex starts on $startDate in $timeZone',
  ({ timeZone, startDate, seasonIndex }) => {
    setTimeZone(timeZone);

    expect(getSeasonIndexOnDate(startDate)).toBe(seasonIndex);
    expect(getSeasonIndexOnDate(addLocalDays(startDate, -1))).not.toBe(seasonIndex);
  },
);

test.each(['2027-02-09', '2027-02-13'])('the season of %s ends on 2027-02-13 in Tokyo', (date) => {
  setTimeZone('Asia/Tokyo');

  expect(getSeasonLastDate(date)).toBe('2027-02-13');
});

test('the seasons start every 5° from 315°', () => {
  ALL_SEASONS.forEach((season, offset) => {
    expect(season).toMatchObject({ index: offset + 1, startLongitude: (315 + 5 * offset) % 360 });
  });
});

test.each(LANGUAGES)('%s has 72 names, 72 meanings and 24 solar terms', (language) => {
  const distinctCounts = ['names', 'meaning', 'solarTerm'].map(
    (field) => new Set(ALL_SEASONS.map((season) => season[field][language]).filter(Boolean)).size,
  );

  expect(distinctCounts).toEqual([72, 72, 24]);
});

test.each([0, 73, 1.5])('getSeason rejects the index %d', (seasonIndex) => {
  expect(() => getSeason(seasonIndex)).toThrow(RangeError);
});

test.each([
  [18, 'spring'],
  [19, 'summer'],
  [54, 'autumn'],
  [55, 'winter'],
])('season %d is in %s', (seasonIndex, expectedQuarter) => {
  expect(getQuarter(seasonIndex)).toBe(expectedQuarter);
});

test('a quarter has six solar terms of three seasons', () => {
  const solarTerms = listSolarTerms('winter').map(({ name, seasons }) => [
    name.ja,
    ...seasons.map((season) => season.index),
  ]);

  expect(solarTerms).toEqual([
    ['立冬', 55, 56, 57],
    ['小雪', 58, 59, 60],
    ['大雪', 61, 62, 63],
    ['冬至', 64, 65, 66],
    ['小寒', 67, 68, 69],
    ['大寒', 70, 71, 72],
  ]);
});
