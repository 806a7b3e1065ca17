import { getCurrentResource } from '../Repositories/assigneeRepository';
import localApi, { createQueryFn } from './localApi';

const profileEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    getCurrentResource: build.query({
      queryFn: createQueryFn(({ database }) => getCurrentResource(database)),
      providesTags: ['Assignee'],
    }),
  }),
});

export const { useGetCurrentResourceQuery } = profileEndpoints;
