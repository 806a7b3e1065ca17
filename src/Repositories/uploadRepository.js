/** Lists the unsent photos, comments, work orders or inspections, oldest first. */
export const listPendingUploads = (database, uploadType) =>
  database.getAll(
    `SELECT uploadId, recordId, isRejected
     FROM pendingUploads LEFT JOIN uploadErrors USING (uploadId)
     WHERE uploadType = ? ORDER BY position`,
    [uploadType],
  );

/** Whether an automatic sync would send anything. */
export const hasSendableUploads = async database =>
  Boolean(
    await database.getFirst(
      `SELECT 1 FROM pendingUploads LEFT JOIN uploadErrors USING (uploadId)
       WHERE isRejected IS NOT TRUE LIMIT 1`,
    ),
  );

export const isUploadRejected = async (database, uploadId) =>
  Boolean(
    await database.getFirst(
      'SELECT 1 FROM uploadErrors WHERE uploadId = ? AND isRejected',
      [uploadId],
    ),
  );

export const saveUploadError = (
  database,
  { uploadId, code, message, isRejected },
) =>
  database.run(
    `INSERT OR REPLACE INTO uploadErrors (uploadId, code, message, isRejected)
     VALUES (?, ?, ?, ?)`,
    [uploadId, code, message, isRejected],
  );

export const deleteUploadErrors = (database, uploadIds) =>
  database.run(
    'DELETE FROM uploadErrors WHERE uploadId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(uploadIds)],
  );

export const deleteOrphanedUploadErrors = database =>
  database.run(
    'DELETE FROM uploadErrors WHERE uploadId NOT IN (SELECT uploadId FROM pendingUploads)',
  );
