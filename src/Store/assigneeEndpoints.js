import { searchAssignees } from '../Repositories/assigneeRepository';
import { createPagedQuery } from './createPagedQuery';
import localApi from './localApi';

const assigneeApi = localApi.injectEndpoints({
  endpoints: build => ({
    searchAssignees: build.infiniteQuery(
      createPagedQuery(searchAssignees, ['Assignee']),
    ),
  }),
});

export const { useSearchAssigneesInfiniteQuery } = assigneeApi;
