import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendRequest } from './client';

const mergePages = ({ pages }) => ({
  ...pages[0],
  items: pages.flatMap(page => page.items),
});

/**
 * Loads the paged list at `url`. `data` has the first page's fields, with the `items` of every
 * loaded page. `queryKey` must include `params`.
 */
const usePagedQuery = ({ url, params, ...queryOptions }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) =>
      sendRequest({ url, params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    ...queryOptions,
  });

/** Loads the remaining pages of `query` one after another, and returns `query`. */
export const useAllPages = query => {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  return query;
};

/** Returns the item with `id` from the loaded pages of `queryKey`, or undefined. */
export const findCachedItem = (queryClient, queryKey, id) =>
  queryClient
    .getQueryData(queryKey)
    ?.pages.flatMap(page => page.items)
    .find(item => item.id === id);

export default usePagedQuery;
