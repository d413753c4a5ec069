import { wrapValue } from './range';
import { MINUTES_PER_DAY } from './units';

const MINUTES_PER_HOUR = 60;
/** The minimum distance from the start of the axis to the earliest value. */
const START_MARGIN_MINUTES = 10;

/** An interval of clock time whose ends and midpoint are whole hours. It can cross midnight. */
interface TimeAxis {
  startMinutes: number;
  endMinutes: number;
  /** Returns the position in [startMinutes, endMinutes] of one of the axis's values. */
  getPosition: (minutesOfDay: number) => number;
}

/** Returns the value that follows the largest gap between the values on the 24-hour circle. */
function findEarliestTime(minutesOfDay: number[]): number {
  const times = [...minutesOfDay].sort((first, second) => first - second);
  const gaps = times.map((time, index) =>
    wrapValue(time - (times.at(index - 1) ?? time), MINUTES_PER_DAY),
  );
  return times[gaps.indexOf(Math.max(...gaps))] ?? 0;
}

/** Returns the shortest axis that contains minutesOfDay, so that 23:50 lies just below 00:10. */
export function createTimeAxis(minutesOfDay: number[]): TimeAxis {
  const earliest = findEarliestTime(minutesOfDay);
  const getPosition = (time: number): number =>
    earliest + wrapValue(time - earliest, MINUTES_PER_DAY);
  const latest = Math.max(earliest, ...minutesOfDay.map(getPosition));
  const startHour = Math.floor((earliest - START_MARGIN_MINUTES) / MINUTES_PER_HOUR);
  const evenHourCount = 2 * Math.ceil((latest / MINUTES_PER_HOUR - startHour) / 2);
  return {
    startMinutes: startHour * MINUTES_PER_HOUR,
    endMinutes: (startHour + evenHourCount) * MINUTES_PER_HOUR,
    getPosition,
  };
}
