import { getAccount, searchAccounts } from '../Repositories/accountRepository';
import { createPagedQuery } from './createPagedQuery';
import localApi, { createDatabaseQueryFn } from './localApi';

const accountApi = localApi.injectEndpoints({
  endpoints: build => ({
    searchAccounts: build.infiniteQuery(
      createPagedQuery(searchAccounts, ['Account']),
    ),
    getAccount: build.query({
      queryFn: createDatabaseQueryFn(getAccount),
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetAccountQuery, useSearchAccountsInfiniteQuery } =
  accountApi;
