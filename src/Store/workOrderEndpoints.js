import { addComment, listComments } from '../Repositories/commentRepository';
import {
  dismissConflictNotice,
  listConflictNotices,
  reapplyConflictNotice,
} from '../Repositories/conflictNoticeRepository';
import {
  countWorkOrdersByFilter,
  getWorkOrder,
  listWorkOrders,
} from '../Repositories/workOrderListRepository';
import {
  closeWorkOrder,
  createWorkOrder,
  editWorkOrder,
  startWorkOrder,
} from '../Repositories/workOrderRepository';
import { createPagedQuery } from './createPagedQuery';
import localApi, { createDatabaseQueryFn, createQueryFn } from './localApi';

const defineQuery = repositoryFunction => ({
  queryFn: createDatabaseQueryFn(repositoryFunction),
  providesTags: ['WorkOrder'],
});

const defineMutation = repositoryFunction => ({
  queryFn: createDatabaseQueryFn(repositoryFunction),
  invalidatesTags: ['WorkOrder'],
});

const workOrderApi = localApi.injectEndpoints({
  endpoints: build => ({
    listWorkOrders: build.infiniteQuery(
      createPagedQuery(listWorkOrders, ['WorkOrder']),
    ),
    countWorkOrders: build.query(defineQuery(countWorkOrdersByFilter)),
    getWorkOrder: build.query(defineQuery(getWorkOrder)),
    listComments: build.query(defineQuery(listComments)),
    listConflictNotices: build.query(defineQuery(listConflictNotices)),
    createWorkOrder: build.mutation({
      queryFn: createQueryFn(createWorkOrder),
      invalidatesTags: ['WorkOrder'],
    }),
    editWorkOrder: build.mutation(defineMutation(editWorkOrder)),
    startWorkOrder: build.mutation(defineMutation(startWorkOrder)),
    closeWorkOrder: build.mutation(defineMutation(closeWorkOrder)),
    addComment: build.mutation(defineMutation(addComment)),
    dismissConflictNotice: build.mutation(
      defineMutation(dismissConflictNotice),
    ),
    reapplyConflictNotice: build.mutation(
      defineMutation(reapplyConflictNotice),
    ),
  }),
});

export const {
  useAddCommentMutation,
  useCloseWorkOrderMutation,
  useCountWorkOrdersQuery,
  useCreateWorkOrderMutation,
  useDismissConflictNoticeMutation,
  useEditWorkOrderMutation,
  useGetWorkOrderQuery,
  useListCommentsQuery,
  useListConflictNoticesQuery,
  useListWorkOrdersInfiniteQuery,
  useReapplyConflictNoticeMutation,
  useStartWorkOrderMutation,
} = workOrderApi;
