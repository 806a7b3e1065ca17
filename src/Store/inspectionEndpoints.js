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
import localApi, { createDatabaseQueryFn, createQueryFn } from './localApi';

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
      queryFn: createDatabaseQueryFn(listInspections),
      providesTags: ['Inspection', 'Answer', 'Photo', 'Account'],
    }),
    getInspection: build.query({
      queryFn: createDatabaseQueryFn(getInspectionWithDetails),
      providesTags: [
        'Inspection',
        'Photo',
        'WorkOrder',
        'PreviousInspection',
        'Account',
      ],
    }),
    findDraft: build.query({
      queryFn: createDatabaseQueryFn(findDraft),
    }),
    startInspection: build.mutation({
      queryFn: createQueryFn(startInspection),
      invalidatesTags: ['Inspection'],
    }),
    completeInspection: build.mutation({
      queryFn: createDatabaseQueryFn(completeInspection),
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
