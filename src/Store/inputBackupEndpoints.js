import {
  popInputBackup,
  saveInputBackup,
} from '../Repositories/inputBackupRepository';
import localApi, { createDatabaseQueryFn } from './localApi';

const inputBackupApi = localApi.injectEndpoints({
  endpoints: build => ({
    saveInputBackup: build.mutation({
      queryFn: createDatabaseQueryFn(saveInputBackup),
    }),
    popInputBackup: build.mutation({
      queryFn: createDatabaseQueryFn(popInputBackup),
    }),
  }),
});

export const { usePopInputBackupMutation, useSaveInputBackupMutation } =
  inputBackupApi;
