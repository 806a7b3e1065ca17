// A file is always written inside the transaction that writes its row, and orphaned files are
// deleted inside a transaction too. The database queue therefore keeps the two from racing.
import { AppError } from '../Domain/AppError';
import { canRemovePhoto, getRemainingPhotoCount } from '../Domain/photoRules';
import { createId } from '../Utils/createId';
import { isUploadRejected } from './uploadRepository';
import { requireWorkOrderRow } from './workOrderRows';

export const buildPhotoFileName = photoId => `${photoId}.jpg`;

const selectPhotos = (database, condition, parameters) =>
  database.getAll(
    `SELECT photos.*, code AS syncError,
       CASE
         WHEN remoteUrl IS NOT NULL THEN 'uploaded'
         WHEN code IS NOT NULL THEN 'failed'
         ELSE 'pending'
       END AS uploadState
     FROM photos LEFT JOIN uploadErrors ON uploadId = id AND remoteUrl IS NULL
     WHERE ${condition} ORDER BY photos.rowid`,
    parameters,
  );

export const listPhotos = (database, { ownerType, ownerId }) =>
  selectPhotos(database, 'ownerType = ? AND ownerId = ?', [ownerType, ownerId]);

export const listInspectionPhotos = (database, inspectionId) =>
  selectPhotos(
    database,
    'ownerId IN (SELECT id FROM answers WHERE inspectionId = ?)',
    [inspectionId],
  );

export const listPhotosByIds = (database, photoIds) =>
  selectPhotos(database, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(photoIds),
  ]);

export const getPhoto = async (database, photoId) => {
  const [photo = null] = await selectPhotos(database, 'id = ?', [photoId]);
  return photo;
};

const insertPhoto = (database, photo) =>
  database.run(
    `INSERT INTO photos (id, ownerType, ownerId, fileName, width, height, takenAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      photo.id,
      photo.ownerType,
      photo.ownerId,
      photo.fileName,
      photo.width,
      photo.height,
      photo.takenAt,
    ],
  );

const requireEditableOwner = async (database, { ownerType, ownerId }) => {
  if (ownerType === 'workOrder') {
    await requireWorkOrderRow(database, ownerId);
    return;
  }
  const inspection = await database.getFirst(
    `SELECT status FROM answers JOIN inspections ON inspections.id = inspectionId
     WHERE answers.id = ?`,
    [ownerId],
  );
  if (inspection?.status !== 'draft') {
    throw new AppError(
      'inspection_locked',
      `Answer ${ownerId} does not belong to a draft`,
    );
  }
};

export const requirePhotoFile = async (fileStorage, fileName) => {
  if ((await fileStorage.getFileSize(fileName)) === 0) {
    throw new AppError('photo_unreadable', `${fileName} is missing or empty`);
  }
};

/** Moves the resized image at `uri` to durable storage and adds it to its owner. */
export const addPhoto = ({ database, fileStorage }, { uri, ...photo }) =>
  database.runTransaction(async transaction => {
    await requireEditableOwner(transaction, photo);
    const { length: photoCount } = await listPhotos(transaction, photo);
    if (getRemainingPhotoCount(photo.ownerType, photoCount) === 0) {
      throw new AppError(
        'photo_limit_reached',
        `${photo.ownerType} ${photo.ownerId} already has ${photoCount} photos`,
      );
    }

    const id = createId();
    const fileName = buildPhotoFileName(id);
    await fileStorage.importFile(uri, fileName);
    await requirePhotoFile(fileStorage, fileName);
    const takenAt = new Date().toISOString();
    await insertPhoto(transaction, { ...photo, id, fileName, takenAt });
    return getPhoto(transaction, id);
  });

export const copyPhotosToWorkOrder = (
  { database, fileStorage },
  { photoIds, workOrderId },
) =>
  database.runTransaction(async transaction => {
    for (const photo of await listPhotosByIds(transaction, photoIds)) {
      const id = createId();
      const fileName = buildPhotoFileName(id);
      await fileStorage.copyFile(photo.fileName, fileName);
      await insertPhoto(transaction, {
        ...photo,
        id,
        fileName,
        ownerType: 'workOrder',
        ownerId: workOrderId,
      });
    }
  });

export const deleteOrphanedPhotoFiles = ({ database, fileStorage }) =>
  database.runTransaction(async transaction => {
    const orphans = await transaction.getAll(
      `SELECT value AS fileName FROM json_each(?)
       EXCEPT SELECT fileName FROM photos`,
      [JSON.stringify(await fileStorage.listFileNames())],
    );
    for (const { fileName } of orphans) {
      await fileStorage.deleteFile(fileName);
    }
  });

const deleteUnsentPhotoRow = async (transaction, photoId) => {
  const photo = await getPhoto(transaction, photoId);
  if (!photo) {
    return;
  }
  if (!canRemovePhoto(photo)) {
    throw new AppError(
      'photo_already_uploaded',
      `Photo ${photoId} is on the site`,
    );
  }
  // A rejected photo would otherwise keep its completed inspection pending indefinitely.
  if (!(await isUploadRejected(transaction, photoId))) {
    await requireEditableOwner(transaction, photo);
  }
  await transaction.run('DELETE FROM photos WHERE id = ?', [photoId]);
};

export const removePhoto = async (storage, photoId) => {
  await storage.database.runTransaction(transaction =>
    deleteUnsentPhotoRow(transaction, photoId),
  );
  await deleteOrphanedPhotoFiles(storage);
};
