import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findBookmark, listLatestBookmarks, listSeasonBookmarks } from 'app/db/bookmarks';
import type { Bookmark } from 'app/domain/bookmark';
import type { LocalDate } from 'app/domain/localDate';

import { useRuntime } from './hooks';

/** Queries the latest bookmark of each collected season. */
export function useLatestBookmarks(): UseQueryResult<Bookmark[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['latestBookmarks'],
    queryFn: () => listLatestBookmarks(database),
    meta: { tables: ['bookmarks'] },
  });
}

export function useSeasonBookmarks(seasonIndex: number): UseQueryResult<Bookmark[]> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['seasonBookmarks', seasonIndex],
    queryFn: () => listSeasonBookmarks(database, seasonIndex),
    meta: { tables: ['bookmarks'] },
  });
}

export function useBookmark(date: LocalDate): UseQueryResult<Bookmark | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['bookmark', date],
    queryFn: () => findBookmark(database, date),
    meta: { tables: ['bookmarks'] },
  });
}
