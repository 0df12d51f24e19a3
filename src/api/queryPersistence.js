import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

/** A cache that was written with another value is discarded and refetched. */
const CACHE_FORMAT_VERSION = '1';

/** Bounds the time that encrypting the cache takes on the JavaScript thread. */
const MAX_PERSISTED_PAGE_COUNT = 4;

const limitPageCount = data =>
  data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;

export const createPersistOptions = storage => ({
  persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
  buster: CACHE_FORMAT_VERSION,
  // A barcode can be issued days before the visit, so nothing expires by age.
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    // The default would drop a query whose latest refetch failed, as it does when offline.
    shouldDehydrateQuery: query =>
      Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
    serializeData: limitPageCount,
  },
});
