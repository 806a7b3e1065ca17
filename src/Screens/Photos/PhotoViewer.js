import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../Components/IconButton';
import SyncStateTag from '../../Components/SyncStateTag';
import { canRemovePhoto } from '../../Domain/photoRules';
import { BAR_MAX_FONT_SCALE } from '../../Theme/tokens';
import { formatDateTime } from '../../Utils/formatDate';
import PhotoPager from './PhotoPager';
import RemovePhotoButton from './RemovePhotoButton';
import ViewerFrame from './ViewerFrame';

const SYNC_TAG_BY_UPLOAD_STATE = {
  pending: { state: 'pending' },
  failed: { state: 'failed' },
  uploaded: { state: 'synced', label: 'Saved on the site' },
};

const PhotoViewer = ({
  photos,
  initialPhotoId,
  isEditable,
  isUploadStateVisible,
}) => {
  const navigation = useNavigation();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const index = photos.indexOf(photo);

  const showPhotoAt = newIndex => setPhotoId(photos[newIndex].id);
  const closeViewer = () => navigation.goBack();

  return (
    <ViewerFrame
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={formatDateTime(photo.takenAt)}
      action={
        isEditable &&
        canRemovePhoto(photo) && (
          <RemovePhotoButton photoId={photo.id} onRemoved={closeViewer} />
        )
      }
      footer={
        <>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color="text"
            disabled={index === 0}
            onPress={() => showPhotoAt(index - 1)}
          />
          {isUploadStateVisible && (
            <SyncStateTag
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              plain
              {...SYNC_TAG_BY_UPLOAD_STATE[photo.uploadState]}
            />
          )}
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color="text"
            disabled={index === photos.length - 1}
            onPress={() => showPhotoAt(index + 1)}
          />
        </>
      }
    >
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={showPhotoAt}
        onSwipeDown={closeViewer}
      />
    </ViewerFrame>
  );
};

export default PhotoViewer;
