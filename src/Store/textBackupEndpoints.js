import {
  popTextBackup,
  saveTextBackup,
} from '../Repositories/textBackupRepository';
import localApi, { createDatabaseQueryFn } from './localApi';

const textBackupApi = localApi.injectEndpoints({
  endpoints: build => ({
    saveTextBackup: build.mutation({
      queryFn: createDatabaseQueryFn(saveTextBackup),
    }),
    popTextBackup: build.mutation({
      queryFn: createDatabaseQueryFn(popTextBackup),
    }),
  }),
});

export const { usePopTextBackupMutation, useSaveTextBackupMutation } =
  textBackupApi;
