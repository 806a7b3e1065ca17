import moment from 'moment';
import { pruneOccurrences } from '../Repositories/occurrenceRepository';
import { deleteOrphanedPhotoFiles } from '../Repositories/photoRepository';
import { getSetting, setSetting } from '../Repositories/settingsRepository';
import { pruneSyncedInspections } from '../Repositories/syncedInspectionRepository';
import { deleteUnusedTemplateVersions } from '../Repositories/templateRepository';
import { deleteOrphanedUploadErrors } from '../Repositories/uploadRepository';
import { pruneWorkOrders } from '../Repositories/workOrderDownloadRepository';

const RETENTION_DAY_COUNT = 30;
const LAST_PRUNED_DATE_KEY = 'lastPrunedDate';

/** Deletes old synced records and orphaned files, once a day by the site's clock. */
export const pruneOldData = async (context, serverTime) => {
  const serverDate = moment.utc(serverTime).format('YYYY-MM-DD');
  if (
    (await getSetting(context.database, LAST_PRUNED_DATE_KEY)) === serverDate
  ) {
    return;
  }
  const cutoff = moment.utc(serverTime).subtract(RETENTION_DAY_COUNT, 'days');
  const cutoffTime = cutoff.toISOString();

  await context.database.runTransaction(async transaction => {
    await pruneWorkOrders(transaction, cutoffTime);
    await pruneSyncedInspections(transaction, { serverTime, cutoffTime });
    await pruneOccurrences(transaction, cutoff.format('YYYY-MM-DD'));
    await deleteUnusedTemplateVersions(transaction);
    await deleteOrphanedUploadErrors(transaction);
    await setSetting(transaction, LAST_PRUNED_DATE_KEY, serverDate);
  });
  await deleteOrphanedPhotoFiles(context);
  context.onDataChange(['workOrders', 'inspections', 'occurrences']);
};
