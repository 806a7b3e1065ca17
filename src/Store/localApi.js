import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

const TAG_TYPES = [
  'Template',
  'Account',
  'Assignee',
  'Occurrence',
  'PreviousInspection',
  'Inspection',
  'Answer',
  'WorkOrder',
  'Photo',
  'SyncSummary',
];

/** Turns `operation(services, argument, profile)`, which returns data or throws, into an RTK Query `queryFn`. */
export const createQueryFn =
  operation =>
  async (argument, { extra: services, getState }) => {
    try {
      const data = await operation(
        services,
        argument,
        getState().session.profile,
      );
      return { data: data ?? null };
    } catch (error) {
      return {
        error: { name: error.name, message: error.message, code: error.code },
      };
    }
  };

/** A `queryFn` that calls `repositoryFunction(database, argument)`. */
export const createDatabaseQueryFn = repositoryFunction =>
  createQueryFn(({ database }, argument) =>
    repositoryFunction(database, argument),
  );

/** The cache over the local database. Each feature injects its endpoints from its own module. */
const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});

export default localApi;
