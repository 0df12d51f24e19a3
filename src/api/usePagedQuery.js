import { useInfiniteQuery } from '@tanstack/react-query';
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

export default usePagedQuery;
