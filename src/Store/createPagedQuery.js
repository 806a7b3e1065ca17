import { createQueryFn } from './localApi';

const PAGE_SIZE = 100;

/** Defines an infinite query over `listRows(database, {...queryArg, limit, offset})`. */
export const createPagedQuery = (listRows, providesTags) => ({
  infiniteQueryOptions: {
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : undefined,
  },
  queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
    listRows(database, { ...queryArg, limit: PAGE_SIZE, offset: pageParam }),
  ),
  providesTags,
});
