import { listConflictNotices } from '../Repositories/conflictNoticeRepository';
import {
  countDrafts,
  countPendingRecords,
  listPendingRecords,
} from '../Repositories/pendingRecordRepository';
import { listSyncLogs } from '../Repositories/syncLogRepository';
import localApi, { createDatabaseQueryFn, createQueryFn } from './localApi';

const syncApi = localApi.injectEndpoints({
  endpoints: build => ({
    getUnsyncedCounts: build.query({
      queryFn: createQueryFn(async ({ database }) => ({
        pendingCount: await countPendingRecords(database),
        draftCount: await countDrafts(database),
      })),
      providesTags: ['SyncSummary'],
    }),
    getSyncOverview: build.query({
      queryFn: createQueryFn(async ({ database }) => ({
        pendingRecords: await listPendingRecords(database),
        conflictNotices: await listConflictNotices(database),
      })),
      providesTags: ['SyncSummary'],
    }),
    listSyncLogs: build.query({
      queryFn: createDatabaseQueryFn(listSyncLogs),
      providesTags: ['SyncSummary'],
    }),
    discardRecord: build.mutation({
      queryFn: createQueryFn(({ sync }, { recordType, recordId }) =>
        sync.discardRecord({ recordType, recordId }),
      ),
      invalidatesTags: ['Inspection', 'Occurrence', 'WorkOrder', 'Photo'],
    }),
  }),
});

export const {
  useGetUnsyncedCountsQuery,
  useGetSyncOverviewQuery,
  useListSyncLogsQuery,
  useDiscardRecordMutation,
} = syncApi;
