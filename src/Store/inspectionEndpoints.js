import { getInspectionWithDetails } from '../Repositories/inspectionDetailRepository';
import {
  findDraft,
  listInspections,
} from '../Repositories/inspectionListRepository';
import {
  completeInspection,
  createDraft,
  discardDraft,
  linkDraftToOccurrence,
} from '../Repositories/inspectionRepository';
import { findDueOccurrenceId } from '../Repositories/occurrenceRepository';
import { getCalendarDate } from '../Utils/formatDate';
import localApi, { createQueryFn } from './localApi';

/** Resumes `draftId`, or creates a draft without it, and returns the draft's id. */
const startInspection = async (
  { database },
  { draftId, ...selection },
  profile,
) => {
  // An inspection chosen in the pickers also counts for the occurrence that is due.
  const occurrenceId =
    selection.occurrenceId ??
    (await findDueOccurrenceId(database, {
      ...selection,
      today: getCalendarDate(),
    }));
  if (!draftId) {
    return createDraft(database, {
      ...selection,
      occurrenceId,
      inspectorId: profile.userId,
    });
  }
  await linkDraftToOccurrence(database, { id: draftId, occurrenceId });
  return draftId;
};

export const inspectionApi = localApi.injectEndpoints({
  endpoints: build => ({
    listInspections: build.query({
      queryFn: createQueryFn(({ database }) => listInspections(database)),
      providesTags: ['Inspection', 'Answer', 'Photo', 'Account'],
    }),
    getInspection: build.query({
      queryFn: createQueryFn(({ database }, id) =>
        getInspectionWithDetails(database, id),
      ),
      providesTags: [
        'Inspection',
        'Photo',
        'WorkOrder',
        'PreviousInspection',
        'Account',
      ],
    }),
    findDraft: build.query({
      queryFn: createQueryFn(({ database }, selection) =>
        findDraft(database, selection),
      ),
    }),
    startInspection: build.mutation({
      queryFn: createQueryFn(startInspection),
      invalidatesTags: ['Inspection'],
    }),
    completeInspection: build.mutation({
      queryFn: createQueryFn(({ database }, id) =>
        completeInspection(database, id),
      ),
      invalidatesTags: ['Inspection'],
    }),
    discardDraft: build.mutation({
      queryFn: createQueryFn(discardDraft),
      invalidatesTags: ['Inspection', 'WorkOrder'],
    }),
  }),
});

export const {
  useListInspectionsQuery,
  useGetInspectionQuery,
  useLazyFindDraftQuery,
  useStartInspectionMutation,
  useCompleteInspectionMutation,
  useDiscardDraftMutation,
} = inspectionApi;
