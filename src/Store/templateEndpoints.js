import { listDueOccurrences } from '../Repositories/occurrenceRepository';
import { getPreviousScoresByAccountId } from '../Repositories/previousInspectionRepository';
import { listTemplates } from '../Repositories/templateRepository';
import localApi, { createDatabaseQueryFn } from './localApi';

const templateApi = localApi.injectEndpoints({
  endpoints: build => ({
    listTemplates: build.query({
      queryFn: createDatabaseQueryFn(listTemplates),
      providesTags: ['Template', 'Inspection'],
    }),
    listDueOccurrences: build.query({
      queryFn: createDatabaseQueryFn(listDueOccurrences),
      providesTags: [
        'Occurrence',
        'Inspection',
        'Template',
        'Account',
        'Assignee',
      ],
    }),
    getPreviousScores: build.query({
      queryFn: createDatabaseQueryFn(getPreviousScoresByAccountId),
      providesTags: ['PreviousInspection', 'Inspection'],
    }),
  }),
});

export const {
  useListTemplatesQuery,
  useListDueOccurrencesQuery,
  useGetPreviousScoresQuery,
} = templateApi;
