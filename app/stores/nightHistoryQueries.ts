import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  findNightDetail,
  listNightPage,
  listStatisticsNights,
  NIGHT_PAGE_SIZE,
  updateNightUpAt,
} from 'app/db/nightHistory';
import { deleteNight } from 'app/db/nights';
import type { LocalDate } from 'app/domain/localDate';
import type { Night } from 'app/domain/night';
import type { NightDetail, NightEntry } from 'app/domain/nightHistory';
import { getRangeStartDate, type StatisticsRange } from 'app/domain/trend';
import { computeWakeStatistics, type WakeStatistics } from 'app/domain/wakeStatistics';
import { deleteNightClips } from 'app/engine/clipCleanup';

import { useRuntime } from './hooks';
import { flattenPages } from './pagination';

/** Returns the loaded pages of the history as one list, latest first. */
export function useNightEntries(): UseInfiniteQueryResult<NightEntry[]> {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['nightEntries'],
    queryFn: ({ pageParam }) => listNightPage(database, pageParam),
    initialPageParam: null as Night | null,
    getNextPageParam: (page) => page[NIGHT_PAGE_SIZE - 1]?.night,
    select: flattenPages,
    // A cached list would refetch every page that was ever scrolled to when it is next opened.
    gcTime: 0,
    meta: { tables: ['nights', 'motionEvents'] },
  });
}

export function useWakeStatistics(
  range: StatisticsRange,
  today: LocalDate,
): UseQueryResult<WakeStatistics> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['wakeStatistics', range, today],
    queryFn: async () => {
      const nights = await listStatisticsNights(database, getRangeStartDate(range, today), today);
      return computeWakeStatistics(nights, range, today);
    },
    placeholderData: keepPreviousData,
    meta: { tables: ['nights', 'motionEvents'] },
  });
}

/** When nightId changes, the previous night remains the data until the new one has loaded. */
export function useNightDetail(nightId: string): UseQueryResult<NightDetail | null> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: ['nightDetail', nightId],
    queryFn: () => findNightDetail(database, nightId),
    placeholderData: keepPreviousData,
    meta: { tables: ['nights', 'motionEvents', 'clips'] },
  });
}

export function useUpdateUpAt(nightId: string): UseMutationResult<void, Error, Date> {
  const { database } = useRuntime();
  return useMutation({ mutationFn: (upAt) => updateNightUpAt(database, nightId, upAt) });
}

export function useDeleteNight(
  nightId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await deleteNightClips(runtime, nightId);
      await deleteNight(runtime.database, nightId);
    },
    onSuccess: onDeleted,
  });
}
