import pLimit from 'p-limit';
import { fetchPhotoBytes } from '../API/photoApi';
import { getPhoto } from '../Repositories/photoRepository';
import {
  listUncachedAssignedPhotoIds,
  saveDownloadedPhoto,
} from '../Repositories/photoSyncRepository';
import { isStorageLow } from '../Domain/photoRules';
import { requireConnection } from './requireConnection';

/** Downloads other people's photos. It works outside sync runs, so it never delays an upload. */
export const createPhotoCache = ({ platform, database, client }) => {
  const { fileStorage, network, deviceInfo } = platform;
  const enqueue = pLimit(1);

  const downloadPhoto = async photoId => {
    const photo = await getPhoto(database, photoId);
    if (!photo || photo.fileName) {
      return photo;
    }
    await requireConnection(network);
    const bytes = await fetchPhotoBytes(client, photo.remoteUrl);
    return saveDownloadedPhoto({ database, fileStorage }, photoId, bytes);
  };

  const downloadAssignedPhotos = async onDownload => {
    for (const photoId of await listUncachedAssignedPhotoIds(database)) {
      // The remaining storage is for the user's own work.
      if (isStorageLow(await deviceInfo.getFreeStorageBytes())) {
        return;
      }
      try {
        await downloadPhoto(photoId);
        onDownload();
      } catch (error) {
        if (error.status !== 404) {
          throw error;
        }
      }
    }
  };

  return {
    downloadPhoto,

    /** Never rejects: the call after the next sync continues where a failed one stopped. */
    cacheAssignedPhotos: onDownload =>
      enqueue(downloadAssignedPhotos, onDownload).catch(() => {}),

    waitUntilIdle: () => enqueue(() => {}),
  };
};
