import { computeSeasonIndex } from 'app/astronomy/season';

import boundaryFixtures from './fixtures/season-boundaries.json';

const TOLERANCE_MS = 45_000;

test.each(boundaryFixtures)(
  'season $seasonIndex starts within 45 s of $startsAt',
  ({ seasonIndex, startsAt }) => {
    const startMs = Date.parse(startsAt);
    const previousIndex = seasonIndex === 1 ? 72 : seasonIndex - 1;

    expect(computeSeasonIndex(new Date(startMs - TOLERANCE_MS))).toBe(previousIndex);
    expect(computeSeasonIndex(new Date(startMs + TOLERANCE_MS))).toBe(seasonIndex);
  },
);
