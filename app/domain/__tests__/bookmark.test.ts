import { createBookmark } from 'app/domain/bookmark';

test('takes the local date and the moon of the press', () => {
  setTimeZone('America/Sao_Paulo');

  const bookmark = createBookmark({ id: 'night-1', goodNightAt: new Date('2027-02-10T22:00') });

  expect(bookmark).toEqual({
    date: '2027-02-10',
    seasonIndex: 2,
    moonPhase: expect.closeTo(0.138, 3),
    illumination: expect.closeTo(0.178, 3),
    nightId: 'night-1',
  });
});

test('takes a season that starts later on the date of the press', () => {
  setTimeZone('Asia/Tokyo');

  // Season 5 starts at 23:55:29.
  const bookmark = createBookmark({ id: 'night-1', goodNightAt: new Date('2026-02-23T22:00') });

  expect(bookmark.seasonIndex).toBe(5);
});
