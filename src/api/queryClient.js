import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30000;

/** Spread into a query's options to keep its data on a patient's phone for offline use. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

// The default network mode pauses work while offline and replays it later. Writes must never be
// queued, and a read has to fail for its screen to show the offline state.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
