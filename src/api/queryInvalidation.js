const COALESCING_DELAY_MS = 150;

const scheduledQueries = new WeakSet();

const invalidateAfterFetch = async (queryClient, query) => {
  // A running fetch may have read the old data, and react-query does not restart a first fetch.
  await Promise.allSettled([query.promise]);
  scheduledQueries.delete(query);
  queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
};

/**
 * Invalidates each query under `rootKeys` once for a burst of calls, after its running fetch.
 * With `predicate`, only the queries that satisfy it are invalidated.
 */
export const scheduleInvalidation = (queryClient, rootKeys, predicate) =>
  rootKeys
    .flatMap(queryKey =>
      queryClient.getQueryCache().findAll({ queryKey, predicate }),
    )
    .filter(query => !scheduledQueries.has(query))
    .forEach(query => {
      scheduledQueries.add(query);
      setTimeout(
        () => invalidateAfterFetch(queryClient, query),
        COALESCING_DELAY_MS,
      );
    });
