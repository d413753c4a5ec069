import { addLocalDays, getMonthStartDate, type LocalDate } from './localDate';

export const STATISTICS_RANGES = ['week', 'month', 'year'] as const;
export type StatisticsRange = (typeof STATISTICS_RANGES)[number];

const RANGE_DAY_COUNTS: Record<StatisticsRange, number> = { week: 7, month: 30, year: 365 };
/** Leading empty buckets are dropped down to this count, so that a short history has wide bars. */
const MIN_BUCKET_COUNT = 7;

export interface TrendSample {
  date: LocalDate;
  valueMs: number;
}

export interface Average {
  meanMs: number;
  morningCount: number;
}

/** One date, or in the 'year' range one month, identified by its first date. */
export interface TrendBucket {
  date: LocalDate;
  average: Average | null;
}

export interface Trend {
  range: StatisticsRange;
  average: Average;
  /** Consecutive, oldest first. */
  buckets: TrendBucket[];
}

export function getRangeStartDate(range: StatisticsRange, endDate: LocalDate): LocalDate {
  return addLocalDays(endDate, 1 - RANGE_DAY_COUNTS[range]);
}

export function computeAverage(valuesMs: number[]): Average | null {
  if (valuesMs.length === 0) return null;
  const totalMs = valuesMs.reduce((sumMs, valueMs) => sumMs + valueMs, 0);
  return { meanMs: totalMs / valuesMs.length, morningCount: valuesMs.length };
}

function getBucketDate(range: StatisticsRange, date: LocalDate): LocalDate {
  return range === 'year' ? getMonthStartDate(date) : date;
}

function listBucketDates(range: StatisticsRange, endDate: LocalDate): LocalDate[] {
  const firstDate = getBucketDate(range, getRangeStartDate(range, endDate));
  const dates: LocalDate[] = [];
  let date = getBucketDate(range, endDate);
  while (date >= firstDate) {
    dates.unshift(date);
    date = getBucketDate(range, addLocalDays(date, -1));
  }
  return dates;
}

/** samples must lie in the range that ends on endDate. Returns null when there are none. */
export function computeTrend(
  samples: TrendSample[],
  range: StatisticsRange,
  endDate: LocalDate,
): Trend | null {
  const average = computeAverage(samples.map((sample) => sample.valueMs));
  if (!average) return null;
  const valuesByDate = new Map<LocalDate, number[]>(
    listBucketDates(range, endDate).map((date) => [date, []]),
  );
  for (const { date, valueMs } of samples)
    valuesByDate.get(getBucketDate(range, date))?.push(valueMs);
  const buckets = [...valuesByDate].map(([date, valuesMs]) => ({
    date,
    average: computeAverage(valuesMs),
  }));
  const firstFilledIndex = buckets.findIndex((bucket) => bucket.average);
  const startIndex = Math.min(firstFilledIndex, buckets.length - MIN_BUCKET_COUNT);
  return { range, average, buckets: buckets.slice(startIndex) };
}
