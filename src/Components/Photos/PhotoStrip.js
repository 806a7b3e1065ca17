import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { getRemainingPhotoCount } from '../../Domain/photoRules';
import usePhotoActions from '../../Hooks/usePhotoActions';
import { spacing } from '../../Theme/tokens';
import Icon from '../Icon';
import PhotoCount from './PhotoCount';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoTile from './PhotoTile';

/** The thumbnails of one owner. With `onAddPress` it is editable: photos can be added and removed. */
const PhotoStrip = ({
  ownerType,
  photos,
  onAddPress,
  isAddTileVisible = true,
  isCountVisible = false,
  isUploadStateVisible = false,
  style,
}) => {
  const styles = useStyles();
  const { viewPhoto } = usePhotoActions();
  const isEditable = Boolean(onAddPress);
  const hasAddTile =
    isEditable &&
    isAddTileVisible &&
    getRemainingPhotoCount(ownerType, photos.length) > 0;

  if (photos.length === 0 && !hasAddTile) {
    return null;
  }

  return (
    <View style={[styles.strip, style]}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1} of ${photos.length}`}
          isUploadStateVisible={isUploadStateVisible}
          onPress={() => viewPhoto(photo, { isEditable, isUploadStateVisible })}
        />
      ))}
      {hasAddTile && (
        <PhotoTile
          aria-label="Add photo"
          onPress={() => onAddPress()}
          style={styles.addTile}
        >
          <Icon name="camera-outline" size={24} color="primary" />
        </PhotoTile>
      )}
      {isCountVisible && (
        <PhotoCount
          ownerType={ownerType}
          photoCount={photos.length}
          style={styles.count}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  count: { marginLeft: 'auto' },
}));

export default PhotoStrip;
