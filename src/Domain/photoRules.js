export const PHOTO_LIMIT_BY_OWNER_TYPE = { answer: 5, workOrder: 10 };
export const PHOTO_RESIZE_OPTIONS = { maxEdge: 1600, quality: 0.8 };

const LOW_STORAGE_THRESHOLD_BYTES = 200 * 1000 * 1000;

// Photos from several phones are appended, so `photoCount` can exceed the limit.
export const getRemainingPhotoCount = (ownerType, photoCount) =>
  Math.max(PHOTO_LIMIT_BY_OWNER_TYPE[ownerType] - photoCount, 0);

export const isStorageLow = freeStorageBytes =>
  freeStorageBytes < LOW_STORAGE_THRESHOLD_BYTES;

export const canRemovePhoto = photo => photo.uploadState !== 'uploaded';

/**
 * Both platforms report 'denied' before the first request, and Android keeps reporting it after a
 * refusal, so `lastRefusal` (the result of the last refused request, or null) distinguishes the two.
 *
 * @returns {'granted' | 'undetermined' | 'denied' | 'blocked' | 'unavailable'}
 */
export const getCameraAccess = (permissionStatus, lastRefusal) =>
  permissionStatus === 'denied'
    ? (lastRefusal ?? 'undetermined')
    : permissionStatus;

export const isCameraRefused = cameraAccess =>
  cameraAccess === 'denied' || cameraAccess === 'blocked';

export const canRequestCamera = cameraAccess =>
  cameraAccess !== 'blocked' && cameraAccess !== 'unavailable';
