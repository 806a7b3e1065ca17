import {
  clearOpenDraftId,
  getOpenDraftId,
  setOpenDraftId,
} from '../Repositories/openDraftRepository';
import localApi, { createQueryFn } from './localApi';

const openDraftApi = localApi.injectEndpoints({
  endpoints: build => ({
    // With no tags, this query is not repeated and keeps its value until the list unmounts.
    getInterruptedDraftId: build.query({
      queryFn: createQueryFn(({ database }) => getOpenDraftId(database)),
      keepUnusedDataFor: 0,
    }),
    markDraftOpen: build.mutation({
      queryFn: createQueryFn(({ database }, id) =>
        setOpenDraftId(database, id),
      ),
    }),
    // The list reloads its progress here, and not after every keystroke.
    markDraftClosed: build.mutation({
      queryFn: createQueryFn(({ database }) => clearOpenDraftId(database)),
      invalidatesTags: ['Answer'],
    }),
  }),
});

export const {
  useGetInterruptedDraftIdQuery,
  useMarkDraftOpenMutation,
  useMarkDraftClosedMutation,
} = openDraftApi;
