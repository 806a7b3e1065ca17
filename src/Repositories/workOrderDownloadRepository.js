import { applyChanges } from '../Domain/workOrderChanges';
import { storeSitePhotos } from './photoSyncRepository';
import {
  buildOutboxEntry,
  listOutboxEntries,
  saveOutboxEntry,
} from './workOrderOutboxRepository';
import { deleteWorkOrderRows, writeWorkOrderRows } from './workOrderRows';

const HAS_PENDING_UPLOADS = 'id IN (SELECT recordId FROM pendingUploads)';
const HAS_CONFLICT_NOTICE = 'id IN (SELECT workOrderId FROM conflictNotices)';

const buildSiteRow = siteOrder => ({
  siteComments: JSON.stringify(siteOrder.comments),
  ...siteOrder,
  status: siteOrder.status === 'completed' ? 'closedSynced' : siteOrder.status,
});

const restoreUnsentEdits = async (transaction, entry, siteCopy) => {
  const changes = { ...entry.mutation?.changes, ...entry.pendingChanges };
  await writeWorkOrderRows(transaction, [applyChanges(siteCopy, changes)]);
  await saveOutboxEntry(transaction, { ...entry, siteCopy });
};

/** Stores the site's orders. Unsent edits stay applied on top, with their base version. */
export const storeWorkOrders = (database, siteOrders) =>
  database.runTransaction(async transaction => {
    const rows = siteOrders.map(buildSiteRow);
    await writeWorkOrderRows(transaction, rows);
    await storeSitePhotos(transaction, siteOrders);

    const workOrderIds = rows.map(row => row.id);
    for (const entry of await listOutboxEntries(transaction, workOrderIds)) {
      const siteCopy = rows.find(row => row.id === entry.workOrderId);
      await restoreUnsentEdits(transaction, entry, siteCopy);
    }
  });

const deleteCleanWorkOrders = async (transaction, condition, parameters) => {
  const rows = await transaction.getAll(
    `SELECT id FROM workOrders
     WHERE ${condition} AND NOT ${HAS_PENDING_UPLOADS} AND NOT ${HAS_CONFLICT_NOTICE}`,
    parameters,
  );
  await deleteWorkOrderRows(
    transaction,
    rows.map(row => row.id),
  );
};

/** Handles the orders that a full download did not return. */
export const removeStaleWorkOrders = async transaction => {
  // The site either lacks such an order or closed it long ago. An empty mutation finds out
  // which, and leads to sending the order in full if the site lacks it.
  const rowsWithNewChildren = await transaction.getAll(
    `SELECT * FROM workOrders
     WHERE isStale AND (isAwaitingDownload OR ${HAS_PENDING_UPLOADS})
       AND id NOT IN (SELECT workOrderId FROM workOrderOutbox)`,
  );
  for (const row of rowsWithNewChildren) {
    await saveOutboxEntry(transaction, buildOutboxEntry(row));
  }
  await deleteCleanWorkOrders(transaction, 'isStale');
};

/**
 * Deletes orders closed before `cutoffTime`, and stale ones that a conflict notice had kept.
 * It compares `updatedAt`, which comes from the site's clock; `completedAt` comes from a phone's.
 */
export const pruneWorkOrders = (transaction, cutoffTime) =>
  deleteCleanWorkOrders(
    transaction,
    "(isStale OR (status = 'closedSynced' AND updatedAt < ?))",
    [cutoffTime],
  );
