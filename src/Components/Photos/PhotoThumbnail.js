import { makeStyles } from '@rneui/themed';
import { Image, StyleSheet } from 'react-native';
import usePhotoFile from '../../Hooks/usePhotoFile';
import { spacing } from '../../Theme/tokens';
import Icon from '../Icon';
import IconTile from '../IconTile';
import Spinner from '../Spinner';
import Text from '../Text';
import {
  PLACEHOLDER_BY_FILE_STATUS,
  UPLOAD_BADGE_BY_STATE,
} from './photoLabels';
import PhotoTile from './PhotoTile';

const PhotoThumbnail = ({ photo, label, isUploadStateVisible, onPress }) => {
  const styles = useStyles();
  const file = usePhotoFile(photo);
  const placeholder = PLACEHOLDER_BY_FILE_STATUS[file.status];
  const badge = isUploadStateVisible
    ? UPLOAD_BADGE_BY_STATE[photo.uploadState]
    : undefined;
  const description = [label, placeholder?.label, badge?.label]
    .filter(Boolean)
    .join(', ');

  return (
    <PhotoTile aria-label={description} onPress={onPress} style={styles.tile}>
      {file.status === 'ready' && (
        <Image
          source={{ uri: file.uri }}
          resizeMethod="resize"
          onError={file.markUnreadable}
          style={StyleSheet.absoluteFill}
        />
      )}
      {file.status === 'loading' && <Spinner color="textSecondary" />}
      {placeholder?.icon && (
        <>
          <Icon name={placeholder.icon} color="textSecondary" />
          <Text
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.placeholderLabel}
          >
            {placeholder.label}
          </Text>
        </>
      )}
      {badge && !placeholder && (
        <IconTile
          round
          icon={badge.icon}
          tone={badge.tone}
          size={24}
          style={styles.badge}
        />
      )}
    </PhotoTile>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: { backgroundColor: colors.neutralContainer },
  placeholderLabel: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

export default PhotoThumbnail;
