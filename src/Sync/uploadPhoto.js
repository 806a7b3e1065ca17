import { postPhoto } from '../API/photoApi';
import { getPhoto, requirePhotoFile } from '../Repositories/photoRepository';
import { markPhotoSent } from '../Repositories/photoSyncRepository';
import { markAwaitingDownload } from '../Repositories/workOrderRows';

export const uploadPhoto = async (
  { database, fileStorage, client },
  photoId,
) => {
  const photo = await getPhoto(database, photoId);
  // The user can remove a photo while it waits for its turn.
  if (!photo) {
    return;
  }
  // React Native reports a missing file as a network error, which would stop every run.
  await requirePhotoFile(fileStorage, photo.fileName);
  const filePart = await fileStorage.createUploadPart(photo.fileName);
  const { remoteUrl } = await postPhoto(client, photo, filePart);
  await database.runTransaction(async transaction => {
    await markPhotoSent(transaction, photoId, remoteUrl);
    if (photo.ownerType === 'workOrder') {
      await markAwaitingDownload(transaction, photo.ownerId);
    }
  });
};
