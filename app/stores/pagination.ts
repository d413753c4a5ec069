import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

/** Does nothing after the last page, or while a page is loading. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}
