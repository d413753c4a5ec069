import type { LocalDate } from 'app/domain/localDate';
import { seedHistory } from 'dev/seeds/seedHistory';

import type { TestDevice } from './TestDevice';

/** Stores nightCount nights with the default settings. The latest ends on lastWakeDate. */
export async function seedTestHistory(
  { database, clipStorage, clock }: TestDevice,
  lastWakeDate: LocalDate,
  nightCount: number,
): Promise<void> {
  const now = clock.getNow();
  await seedHistory({ database, clipStorage, now, settings: {}, lastWakeDate, nightCount });
}
