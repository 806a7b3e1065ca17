import { getCurrentResource } from '../Repositories/assigneeRepository';
import localApi, { createDatabaseQueryFn } from './localApi';

const profileApi = localApi.injectEndpoints({
  endpoints: build => ({
    getCurrentResource: build.query({
      queryFn: createDatabaseQueryFn(getCurrentResource),
      providesTags: ['Assignee'],
    }),
  }),
});

export const { useGetCurrentResourceQuery } = profileApi;
