import { getWeekday, listWeekdays, type LocalDate } from './localDate';
import type { Night } from './night';
import { getMorningDate, getWakeOutcome } from './nightHistory';
import { estimateSleepDuration, type SleepEstimate } from './sleepEstimate';
import { WAKE_SOUND_IDS, type WakeSoundId } from './sound';
import { computeMeanTimeOfDay, getMinutesOfDay } from './timeOfDay';
import {
  computeAverage,
  computeTrend,
  getRangeStartDate,
  type Average,
  type StatisticsRange,
  type Trend,
  type TrendSample,
} from './trend';

/** The part of a Night that the statistics read. */
export interface StatisticsNight extends Pick<
  Night,
  | 'isNap'
  | 'goodNightAt'
  | 'wakeAt'
  | 'ringStartAt'
  | 'upAt'
  | 'wakeSound'
  | 'rampStartMediaVolume'
  | 'sunriseAt'
  | 'polarState'
  | 'endUtcOffsetMinutes'
  | 'motionSampledSec'
> {
  motionTimesMs: number[];
}

export interface WeekdayWakeTime {
  /** 0 is Sunday. */
  weekday: number;
  morningCount: number;
  /** The mean as the only element, or each distinct time when the times have no mean. */
  minutesOfDay: number[];
}

export interface WakeSoundAverage extends Average {
  soundId: WakeSoundId;
}

export interface WakeStatistics {
  morningCount: number;
  /** Sunday first. */
  weekdayWakeTimes: WeekdayWakeTime[];
  /** upAt minus sunriseAt. */
  sunriseTrend: Trend | null;
  hasPolarMorning: boolean;
  sleepTrend: Trend | null;
  /** Covers only the nights whose motion coverage is too low for an estimate. */
  timeInBedTrend: Trend | null;
  /** The time from ringStartAt to upAt, shortest first. */
  wakeSoundAverages: WakeSoundAverage[];
}

interface Morning {
  night: StatisticsNight;
  upAt: Date;
  date: LocalDate;
  weekday: number;
  sleep: SleepEstimate;
}

function listMornings(nights: StatisticsNight[]): Morning[] {
  return nights.flatMap((night) => {
    if (night.isNap || !night.upAt) return [];
    const date = getMorningDate(night);
    const sleep = estimateSleepDuration(night, night.motionTimesMs);
    return { night, upAt: night.upAt, date, weekday: getWeekday(date), sleep };
  });
}

function computeWeekdayWakeTime(mornings: Morning[], weekday: number): WeekdayWakeTime {
  const times = mornings
    .filter((morning) => morning.weekday === weekday)
    .map(({ upAt, night }) => getMinutesOfDay(upAt, night.endUtcOffsetMinutes));
  const mean = computeMeanTimeOfDay(times);
  const minutesOfDay =
    mean === null ? [...new Set(times)].sort((first, second) => first - second) : [mean];
  return { weekday, morningCount: times.length, minutesOfDay };
}

function listSunriseSamples(mornings: Morning[]): TrendSample[] {
  return mornings.flatMap(({ date, upAt, night }) =>
    night.sunriseAt ? { date, valueMs: upAt.getTime() - night.sunriseAt.getTime() } : [],
  );
}

function listSleepSamples(mornings: Morning[], kind: 'sleep' | 'timeInBed'): TrendSample[] {
  return mornings.flatMap(({ date, sleep }) =>
    sleep.kind === kind ? { date, valueMs: sleep.durationMs } : [],
  );
}

function rankWakeSounds(mornings: Morning[]): WakeSoundAverage[] {
  const audibleNights = mornings
    .map(({ night }) => night)
    .filter((night) => night.rampStartMediaVolume !== 0);
  return WAKE_SOUND_IDS.flatMap((soundId) => {
    const timesToUpMs = audibleNights
      .filter((night) => night.wakeSound === soundId)
      .map(getWakeOutcome)
      .flatMap((outcome) => (outcome.kind === 'upAfterRamp' ? outcome.timeToUpMs : []));
    const average = computeAverage(timesToUpMs);
    return average ? { soundId, ...average } : [];
  }).sort(
    (first, second) => first.meanMs - second.meanMs || second.morningCount - first.morningCount,
  );
}

/** Returns the statistics of the mornings in range. Naps and nights without upAt are excluded. */
export function computeWakeStatistics(
  nights: StatisticsNight[],
  range: StatisticsRange,
  today: LocalDate,
): WakeStatistics {
  const allMornings = listMornings(nights);
  // After westward travel, the date of the latest morning can be after today.
  const endDate = allMornings.reduce((latest, { date }) => (date > latest ? date : latest), today);
  const startDate = getRangeStartDate(range, endDate);
  const mornings = allMornings.filter(({ date }) => date >= startDate);
  return {
    morningCount: mornings.length,
    weekdayWakeTimes: listWeekdays(0).map((weekday) => computeWeekdayWakeTime(mornings, weekday)),
    sunriseTrend: computeTrend(listSunriseSamples(mornings), range, endDate),
    hasPolarMorning: mornings.some(({ night }) => night.polarState !== null),
    sleepTrend: computeTrend(listSleepSamples(mornings, 'sleep'), range, endDate),
    timeInBedTrend: computeTrend(listSleepSamples(mornings, 'timeInBed'), range, endDate),
    wakeSoundAverages: rankWakeSounds(mornings),
  };
}
