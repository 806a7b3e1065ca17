const CAMERA_REFUSED_MESSAGE =
  'Camera access is turned off for Walkdown. You can still pick a photo.';

export const CAMERA_ACCESS_MESSAGES = {
  denied: CAMERA_REFUSED_MESSAGE,
  blocked: CAMERA_REFUSED_MESSAGE,
  unavailable:
    "The camera isn't available on this phone. You can still pick a photo.",
};

const CAPTURE_ERROR_MESSAGES = {
  permission_denied:
    "Walkdown isn't allowed to use your photos or camera. Turn on access in Settings.",
  camera_unavailable:
    "The camera couldn't be opened. Try again, or pick a photo.",
  picker_failed: "The photo couldn't be opened. Try again.",
  photo_unreadable:
    'The photo is empty or damaged. Take it again, or pick another.',
  photo_limit_reached: "There's no room for more photos here.",
  inspection_locked: "This inspection is complete, so photos can't be added.",
};

export const describeCaptureFailure = ({
  code,
  addedCount,
  totalCount = 1,
}) => ({
  title:
    totalCount > 1
      ? `${addedCount} of ${totalCount} photos added`
      : 'Photo not added',
  message:
    CAPTURE_ERROR_MESSAGES[code] ??
    "The photo couldn't be saved. Check this phone's free storage, or try another photo.",
});

export const PLACEHOLDER_BY_FILE_STATUS = {
  loading: { label: 'Loading' },
  offline: {
    icon: 'cloud-offline-outline',
    label: 'Offline',
    title: "This photo isn't on your phone",
    message: "It will load when you're back online.",
  },
  failed: {
    icon: 'refresh',
    label: 'Not loaded',
    title: "Couldn't load this photo",
    message: 'Check your connection and try again.',
  },
  unreadable: {
    icon: 'image-outline',
    label: 'Damaged',
    title: "This photo can't be shown",
    message: 'Its file on this phone is missing or damaged.',
  },
};

export const UPLOAD_BADGE_BY_STATE = {
  pending: {
    icon: 'cloud-upload-outline',
    tone: 'warning',
    label: 'Waiting to upload',
  },
  failed: { icon: 'alert', tone: 'error', label: 'Upload failed' },
};
