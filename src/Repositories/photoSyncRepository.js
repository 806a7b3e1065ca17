import { buildPhotoFileName, getPhoto } from './photoRepository';
import { CONDITION_BY_FILTER } from './workOrderListRepository';

/** Adds rows for the photos of downloaded orders. A photo that this phone holds keeps its file. */
export const storeSitePhotos = (database, siteOrders) => {
  const photos = siteOrders.flatMap(siteOrder =>
    siteOrder.photos.map(photo => ({ ...photo, ownerId: siteOrder.id })),
  );
  // SQLite needs a WHERE clause between SELECT and ON CONFLICT to parse the statement.
  return database.run(
    `INSERT INTO photos (id, ownerType, ownerId, remoteUrl, width, height, takenAt)
     SELECT value ->> 'id', 'workOrder', value ->> 'ownerId', value ->> 'remoteUrl',
       value ->> 'width', value ->> 'height', value ->> 'takenAt'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET remoteUrl = excluded.remoteUrl`,
    [JSON.stringify(photos)],
  );
};

export const markPhotoSent = (database, photoId, remoteUrl) =>
  database.run('UPDATE photos SET remoteUrl = ? WHERE id = ?', [
    remoteUrl,
    photoId,
  ]);

/** Queues an order's photos again, and deletes those whose file this phone does not hold. */
export const markPhotosUnsent = async (transaction, workOrderId) => {
  await transaction.run(
    'DELETE FROM photos WHERE ownerId = ? AND fileName IS NULL',
    [workOrderId],
  );
  await transaction.run(
    'UPDATE photos SET remoteUrl = NULL WHERE ownerId = ?',
    [workOrderId],
  );
};

export const listUncachedAssignedPhotoIds = async database => {
  const rows = await database.getAll(
    `SELECT photos.id FROM photos JOIN workOrders ON workOrders.id = ownerId
     WHERE fileName IS NULL AND ${CONDITION_BY_FILTER.assignedToMe}`,
  );
  return rows.map(row => row.id);
};

/** Returns the updated photo, or null if its row was deleted during the download. */
export const saveDownloadedPhoto = (
  { database, fileStorage },
  photoId,
  bytes,
) =>
  database.runTransaction(async transaction => {
    const fileName = buildPhotoFileName(photoId);
    const { changes: rowCount } = await transaction.run(
      'UPDATE photos SET fileName = ? WHERE id = ? AND fileName IS NULL',
      [fileName, photoId],
    );
    if (rowCount > 0) {
      await fileStorage.writeBytes(fileName, bytes);
    }
    return getPhoto(transaction, photoId);
  });
