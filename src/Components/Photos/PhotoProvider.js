import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { PhotoActionsContext } from '../../Context/PhotoActionsContext';
import {
  getRemainingPhotoCount,
  PHOTO_LIMIT_BY_OWNER_TYPE,
} from '../../Domain/photoRules';
import usePhotoCapture from '../../Hooks/usePhotoCapture';
import { showInfoToast } from '../../Utils/toast';
import PhotoSourceSheet from './PhotoSourceSheet';

/** Gives a screen one source sheet for all of its photo strips. The context value never changes. */
const PhotoProvider = ({ children }) => {
  const navigation = useNavigation();
  const { startCapture, ...capture } = usePhotoCapture();

  const actions = useMemo(
    () => ({
      addPhotos: async owner => {
        if (getRemainingPhotoCount(owner.ownerType, owner.photoCount) > 0) {
          await startCapture(owner);
        } else {
          showInfoToast(
            `You can add up to ${PHOTO_LIMIT_BY_OWNER_TYPE[owner.ownerType]} photos here.`,
          );
        }
      },
      viewPhoto: ({ id, ownerType, ownerId }, options) =>
        navigation.navigate('PhotoViewer', {
          photoId: id,
          ownerType,
          ownerId,
          ...options,
        }),
    }),
    [navigation, startCapture],
  );

  return (
    <PhotoActionsContext value={actions}>
      {children}
      <PhotoSourceSheet capture={capture} />
    </PhotoActionsContext>
  );
};

export default PhotoProvider;
