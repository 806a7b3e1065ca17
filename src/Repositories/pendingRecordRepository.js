import { deleteOrphanedPhotoFiles } from './photoRepository';
import { deleteOrphanedUploadErrors } from './uploadRepository';
import { deleteOutboxEntry, getOutboxEntry } from './workOrderOutboxRepository';
import { deleteWorkOrderRows, writeWorkOrderRows } from './workOrderRows';

export const countPendingRecords = async database => {
  const { recordCount } = await database.getFirst(
    'SELECT count(*) AS recordCount FROM pendingRecords',
  );
  return recordCount;
};

export const countDrafts = async database => {
  const { draftCount } = await database.getFirst(
    "SELECT count(*) AS draftCount FROM inspections WHERE status = 'draft'",
  );
  return draftCount;
};

/** Lists the completed inspections and work orders that have anything unsent, newest first. */
export const listPendingRecords = async database => {
  const rows = await database.getAll(
    `SELECT pendingRecords.*, workOrders.number, accounts.name AS accountName,
       coalesce(workOrders.title, templateVersions.name) AS title
     FROM pendingRecords
     LEFT JOIN workOrders ON workOrders.id = recordId
     LEFT JOIN inspections ON inspections.id = recordId
     LEFT JOIN templateVersions ON templateVersions.templateId = inspections.templateId
       AND templateVersions.version = inspections.templateVersion
     LEFT JOIN accounts ON accounts.id = coalesce(workOrders.accountId, inspections.accountId)
     ORDER BY coalesce(workOrders.updatedAt, inspections.completedAt) DESC`,
  );
  const rejectedPhotos = await database.getAll(
    `SELECT uploadId, recordId FROM pendingUploads JOIN uploadErrors USING (uploadId)
     WHERE uploadType = 'photo' AND isRejected`,
  );
  return rows.map(({ isRejected, ...record }) => ({
    ...record,
    canDiscard: Boolean(isRejected),
    rejectedPhotoIds: rejectedPhotos
      .filter(photo => photo.recordId === record.recordId)
      .map(photo => photo.uploadId),
  }));
};

const discardWorkOrderEdits = async (transaction, workOrderId) => {
  const entry = await getOutboxEntry(transaction, workOrderId);
  if (entry?.siteCopy) {
    await writeWorkOrderRows(transaction, [entry.siteCopy]);
    await deleteOutboxEntry(transaction, workOrderId);
  } else if (entry) {
    await deleteWorkOrderRows(transaction, [workOrderId]);
  }
};

/** Deletes everything of a record that the site does not hold, and keeps the rest. */
export const discardPendingRecord = async (
  storage,
  { recordType, recordId },
) => {
  await storage.database.runTransaction(async transaction => {
    for (const table of ['photos', 'comments', 'inspections']) {
      await transaction.run(
        `DELETE FROM ${table}
         WHERE id IN (SELECT uploadId FROM pendingUploads WHERE recordId = ?)`,
        [recordId],
      );
    }
    if (recordType === 'workOrder') {
      await discardWorkOrderEdits(transaction, recordId);
    }
    await deleteOrphanedUploadErrors(transaction);
  });
  await deleteOrphanedPhotoFiles(storage);
};
