import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Database, TableName } from 'app/db/database';
import { createLogger } from 'app/logger';

const logger = createLogger('queryClient');

declare module '@tanstack/react-query' {
  interface Register {
    /** A write to one of these tables refetches the query. */
    queryMeta: { tables: TableName[] };
  }
}

/** Returns the cache of the screens' database reads. */
export function createQueryClient(database: Database, onMutationFailure: () => void): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        logger.logError(`Query ${String(queryKey[0])} failed`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error) => {
        logger.logError('Mutation failed', error);
        onMutationFailure();
      },
    }),
  });
  database.subscribe((changedTables) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => changedTables.some((table) => meta?.tables.includes(table)),
    });
  });
  return queryClient;
}
