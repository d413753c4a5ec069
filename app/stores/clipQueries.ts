import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CLIP_PAGE_SIZE, listClipPage } from 'app/db/clipPages';
import { countNightClips } from 'app/db/clips';
import type { ClipEntry, ClipFilter, ListedClip } from 'app/domain/clipList';

import type { AppRuntime } from './appRuntime';
import { useRuntime } from './hooks';
import { flattenPages } from './pagination';

async function loadClipPage(
  { database, services }: AppRuntime,
  filter: ClipFilter,
  previousEntry: ClipEntry | null,
): Promise<ListedClip[]> {
  const entries = await listClipPage(database, filter, previousEntry);
  return entries.map((entry) => ({
    ...entry,
    hasFile: services.clipStorage.hasFile(entry.clip.filePath),
  }));
}

/** When filter changes, the previous list remains the data until the new one has loaded. */
export function useClipList(filter: ClipFilter): UseInfiniteQueryResult<ListedClip[]> {
  const runtime = useRuntime();
  return useInfiniteQuery({
    queryKey: ['clipList', filter],
    queryFn: ({ pageParam }) => loadClipPage(runtime, filter, pageParam),
    initialPageParam: null as ClipEntry | null,
    getNextPageParam: (page) => page[CLIP_PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { tables: ['clips', 'nights'] },
  });
}

/** Returns the first page of the night's clips, and the number of all of them. */
export function useNightClipSummary(
  nightId: string,
): UseQueryResult<{ entries: ListedClip[]; clipCount: number }> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['nightClipSummary', nightId],
    queryFn: async () => ({
      entries: await loadClipPage(runtime, { nightId }, null),
      clipCount: await countNightClips(runtime.database, nightId),
    }),
    meta: { tables: ['clips'] },
  });
}

export function useClipStorageBytes(): UseQueryResult<number> {
  const { clipStorage } = useRuntime().services;
  return useQuery({
    queryKey: ['clipStorageBytes'],
    queryFn: () => clipStorage.getUsedBytes(),
    meta: { tables: ['clips'] },
  });
}
