import { getAccount, searchAccounts } from '../Repositories/accountRepository';
import { createPagedQuery } from './createPagedQuery';
import localApi, { createQueryFn } from './localApi';

const accountApi = localApi.injectEndpoints({
  endpoints: build => ({
    searchAccounts: build.infiniteQuery(
      createPagedQuery(searchAccounts, ['Account']),
    ),
    getAccount: build.query({
      queryFn: createQueryFn(({ database }, accountId) =>
        getAccount(database, accountId),
      ),
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetAccountQuery, useSearchAccountsInfiniteQuery } =
  accountApi;
