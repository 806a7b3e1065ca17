import { useCallback, useState } from 'react';
import { usePlatform } from '../Context/PlatformContext';
import { getRemainingPhotoCount } from '../Domain/photoRules';
import {
  useOpenCameraSettingsMutation,
  useRequestCameraAccessMutation,
} from '../Store/cameraEndpoints';
import { useAddPhotoMutation } from '../Store/photoEndpoints';
import useCaptureConditions from './useCaptureConditions';
import useSingleFlight from './useSingleFlight';

/**
 * The state of adding photos to one owner, `{ownerType, ownerId, photoCount}`. A capture lasts from
 * `startCapture` until every picked photo is saved or the user cancels.
 */
const usePhotoCapture = () => {
  const { photoPicker } = usePlatform();
  const [owner, setOwner] = useState(null);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const { conditions, checkConditions } = useCaptureConditions(owner !== null);
  const [addPhoto] = useAddPhotoMutation();
  const [requestCameraAccess] = useRequestCameraAccessMutation();
  const [openCameraSettings] = useOpenCameraSettingsMutation();

  const startCapture = useCallback(
    async newOwner => {
      await checkConditions();
      setFailure(null);
      setOwner(newOwner);
    },
    [checkConditions],
  );

  const savePhotos = async uris => {
    const { ownerType, ownerId, photoCount } = owner;
    const errors = [];
    // One at a time, because decoding several full-size images at once can exhaust memory.
    for (const [index, uri] of uris.entries()) {
      setProgress({ photoNumber: index + 1, totalCount: uris.length });
      const { error } = await addPhoto({ ownerType, ownerId, uri });
      if (error) {
        errors.push(error);
      }
    }
    setProgress(null);

    if (errors.length === 0) {
      setOwner(null);
      return;
    }
    const addedCount = uris.length - errors.length;
    setFailure({ code: errors[0].code, addedCount, totalCount: uris.length });
    setOwner({ ownerType, ownerId, photoCount: photoCount + addedCount });
  };

  const capturePhotos = useSingleFlight(async pickUris => {
    setFailure(null);
    try {
      const uris = await pickUris();
      if (uris.length > 0) {
        await savePhotos(uris);
      }
    } catch (error) {
      setFailure({ code: error.code });
    }
  });

  const pickFromCamera = async () => {
    const cameraAccess = await requestCameraAccess().unwrap();
    await checkConditions();
    return cameraAccess === 'granted' ? photoPicker.takePhoto() : [];
  };

  const pickFromGallery = () =>
    photoPicker.choosePhotos(
      getRemainingPhotoCount(owner.ownerType, owner.photoCount),
    );

  return {
    isActive: owner !== null,
    conditions,
    progress,
    failure,
    startCapture,
    cancelCapture: () => setOwner(null),
    takePhoto: () => capturePhotos(pickFromCamera),
    choosePhotos: () => capturePhotos(pickFromGallery),
    openSettings: () => openCameraSettings(),
  };
};

export default usePhotoCapture;
