import { computeMoonPhase, type MoonState } from 'app/astronomy/moon';

import { getLocalDate, type LocalDate } from './localDate';
import type { Night } from './night';
import { getSeasonIndexOnDate } from './season';

/** The season and the moon of the first "Good night" of a date. */
export interface Bookmark extends MoonState {
  id: number;
  date: LocalDate;
  seasonIndex: number;
  /** null after the night has been deleted. */
  nightId: string | null;
}

/** A bookmark before the database assigns its id. */
export type NewBookmark = Omit<Bookmark, 'id'>;

export function createBookmark(night: Pick<Night, 'id' | 'goodNightAt'>): NewBookmark {
  const date = getLocalDate(night.goodNightAt);
  return {
    date,
    seasonIndex: getSeasonIndexOnDate(date),
    ...computeMoonPhase(night.goodNightAt),
    nightId: night.id,
  };
}
