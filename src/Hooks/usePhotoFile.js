import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { usePlatform } from '../Context/PlatformContext';
import { downloadPhoto } from '../Store/photoEndpoints';
import { selectIsConnected } from '../Store/syncSlice';

/**
 * Locates the file of `photo`, and downloads it if only the site has it.
 * `status` is 'ready', 'loading', 'offline', 'failed' or 'unreadable'.
 */
const usePhotoFile = ({ id: photoId, fileName }) => {
  const dispatch = useDispatch();
  const { fileStorage } = usePlatform();
  const isConnected = useSelector(selectIsConnected);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [hasDownloadFailed, setHasDownloadFailed] = useState(false);

  const startDownload = useCallback(() => {
    setHasDownloadFailed(false);
    dispatch(downloadPhoto(photoId)).catch(() => setHasDownloadFailed(true));
  }, [dispatch, photoId]);

  useEffect(() => {
    if (!fileName && isConnected) {
      startDownload();
    }
  }, [fileName, isConnected, startDownload]);

  if (fileName) {
    return {
      status: isUnreadable ? 'unreadable' : 'ready',
      uri: fileStorage.getFileUri(fileName),
      markUnreadable: () => setIsUnreadable(true),
    };
  }
  if (!isConnected) {
    return { status: 'offline' };
  }
  return hasDownloadFailed
    ? { status: 'failed', retryDownload: startDownload }
    : { status: 'loading' };
};

export default usePhotoFile;
