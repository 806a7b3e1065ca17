import { Image, StyleSheet, View } from 'react-native';
import EmptyState from '../../Components/EmptyState';
import LoadingState from '../../Components/LoadingState';
import { PLACEHOLDER_BY_FILE_STATUS } from '../../Components/Photos/photoLabels';
import usePhotoFile from '../../Hooks/usePhotoFile';

const PhotoPage = ({ photo, style }) => {
  const file = usePhotoFile(photo);

  if (file.status === 'ready') {
    // Android would otherwise decode the file at screen size, which blurs it when zoomed.
    return (
      <Image
        accessible
        aria-label="Full-size photo"
        source={{ uri: file.uri }}
        resizeMethod="scale"
        onError={file.markUnreadable}
        style={style}
      />
    );
  }

  const { icon, title, message } = PLACEHOLDER_BY_FILE_STATUS[file.status];
  const action = file.retryDownload && {
    title: 'Try again',
    onPress: file.retryDownload,
  };

  return (
    <View style={[styles.placeholder, style]}>
      {file.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={icon}
          title={title}
          message={message}
          action={action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center' },
});

export default PhotoPage;
