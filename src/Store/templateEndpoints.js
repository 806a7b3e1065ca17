import { listDueOccurrences } from '../Repositories/occurrenceRepository';
import { getPreviousScoresByAccountId } from '../Repositories/previousInspectionRepository';
import { listTemplates } from '../Repositories/templateRepository';
import localApi, { createQueryFn } from './localApi';

const templateApi = localApi.injectEndpoints({
  endpoints: build => ({
    listTemplates: build.query({
      queryFn: createQueryFn(({ database }) => listTemplates(database)),
      providesTags: ['Template', 'Inspection'],
    }),
    listDueOccurrences: build.query({
      queryFn: createQueryFn(({ database }, today) =>
        listDueOccurrences(database, today),
      ),
      providesTags: [
        'Occurrence',
        'Inspection',
        'Template',
        'Account',
        'Assignee',
      ],
    }),
    getPreviousScores: build.query({
      queryFn: createQueryFn(({ database }, templateId) =>
        getPreviousScoresByAccountId(database, templateId),
      ),
      providesTags: ['PreviousInspection', 'Inspection'],
    }),
  }),
});

export const {
  useListTemplatesQuery,
  useListDueOccurrencesQuery,
  useGetPreviousScoresQuery,
} = templateApi;
