import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
};

const getPhotoUris = ({ assets = [], errorCode, errorMessage }) => {
  if (errorCode) {
    const error = new Error(
      `Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
    error.code = ERROR_CODES[errorCode] ?? 'picker_failed';
    throw error;
  }
  return assets.map(asset => asset.uri);
};

/** Both functions resolve to an empty array when the user cancels. */
export default {
  takePhoto: async () =>
    getPhotoUris(
      await launchCamera({
        mediaType: 'photo',
        presentationStyle: 'fullScreen',
      }),
    ),
  choosePhotos: async maxCount =>
    getPhotoUris(
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
      }),
    ),
};
