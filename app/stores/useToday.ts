import { getLocalDate, type LocalDate } from 'app/domain/localDate';
import { MINUTE_MS } from 'app/domain/units';

import { useNow } from './useNow';

/** Every UTC offset is a multiple of this interval, so every local midnight is too. */
const UPDATE_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the current date in the device zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(UPDATE_INTERVAL_MS));
}
