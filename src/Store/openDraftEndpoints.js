import {
  clearOpenDraftId,
  getOpenDraftId,
  setOpenDraftId,
} from '../Repositories/openDraftRepository';
import localApi, { createDatabaseQueryFn } from './localApi';

const openDraftApi = localApi.injectEndpoints({
  endpoints: build => ({
    // With no tags, this query is not repeated and keeps its value until the list unmounts.
    getInterruptedDraftId: build.query({
      queryFn: createDatabaseQueryFn(getOpenDraftId),
      keepUnusedDataFor: 0,
    }),
    markDraftOpen: build.mutation({
      queryFn: createDatabaseQueryFn(setOpenDraftId),
    }),
    // The list reloads its progress here, and not after every keystroke.
    markDraftClosed: build.mutation({
      queryFn: createDatabaseQueryFn(clearOpenDraftId),
      invalidatesTags: ['Answer'],
    }),
  }),
});

export const {
  useGetInterruptedDraftIdQuery,
  useMarkDraftOpenMutation,
  useMarkDraftClosedMutation,
} = openDraftApi;
