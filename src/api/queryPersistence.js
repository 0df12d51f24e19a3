import { createIncrementalItem } from '../session/incrementalItem';

const STORAGE_KEY = 'queryCache';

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

/** The failure of a refetch must not show again at the next launch. */
const omitFetchError = query => ({
  ...query,
  state: { ...query.state, status: 'success', error: null },
});

const getRevision = queries =>
  queries.map(query => query.queryHash + query.state.dataUpdateCount).join();

export const discardPersistedQueries = storage =>
  storage.removeItem(STORAGE_KEY).catch(() => {});

/**
 * Writes as soon as persisted data changes. The library's persister delays a write by a second or
 * more, which loses a new barcode if the app is closed in that time.
 */
const createPersister = storage => {
  const item = createIncrementalItem(storage, STORAGE_KEY);
  let savedRevision = getRevision([]);

  return {
    persistClient: async ({ clientState, ...metadata }) => {
      const queries = clientState.queries.map(omitFetchError);
      const revision = getRevision(queries);
      if (revision === savedRevision) {
        return;
      }
      savedRevision = revision;
      try {
        await item.writeValue({ ...metadata, clientState: { queries } });
      } catch {
        // The next event of the query cache repeats the write.
        savedRevision = null;
      }
    },
    restoreClient: item.readValue,
    removeClient: () => item.writeValue(null).catch(() => {}),
  };
};

export const createPersistOptions = storage => ({
  persister: createPersister(storage),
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
