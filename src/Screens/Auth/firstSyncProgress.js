export const FIRST_SYNC_ENTITIES = [
  { name: 'templates', title: 'Templates', icon: 'document-text-outline' },
  { name: 'workOrders', title: 'Work orders', icon: 'build-outline' },
  { name: 'groups', title: 'Groups', icon: 'people-outline' },
  { name: 'resources', title: 'Resources', icon: 'person-outline' },
  { name: 'accounts', title: 'Accounts', icon: 'business-outline' },
];

/** Returns a fraction from 0 to 1. `download` is undefined until the entity's first page is stored. */
export const getDownloadProgress = download => {
  if (download?.isDone) {
    return 1;
  }
  return download?.totalCount
    ? Math.min(1, download.receivedCount / download.totalCount)
    : 0;
};

/** Entities have equal weight, so the result never decreases when another total becomes known. */
export const getFirstSyncProgress = downloads =>
  FIRST_SYNC_ENTITIES.reduce(
    (sum, entity) => sum + getDownloadProgress(downloads[entity.name]),
    0,
  ) / FIRST_SYNC_ENTITIES.length;
