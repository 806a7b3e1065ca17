import ImageViewer from 'react-native-image-zoom-viewer';
import PhotoPage from './PhotoPage';

// With `width` and `height` given, ImageViewer loads nothing itself and passes `props` to `renderImage`.
const toViewerImage = photo => ({
  url: '',
  width: photo.width,
  height: photo.height,
  props: { photo },
});

const renderImage = ({ photo, style }) => (
  <PhotoPage photo={photo} style={style} />
);

const renderNoIndicator = () => null;

/** Swipes between `photos`, with pinch and double-tap zoom. */
const PhotoPager = ({ photos, index, onIndexChange, onSwipeDown }) => (
  <ImageViewer
    // ImageViewer reads the image sizes on mount only.
    key={photos.length}
    imageUrls={photos.map(toViewerImage)}
    index={index}
    onChange={onIndexChange}
    enableSwipeDown
    onSwipeDown={onSwipeDown}
    renderImage={renderImage}
    renderIndicator={renderNoIndicator}
    // Saving calls CameraRoll, which React Native no longer has.
    saveToLocalByLongPress={false}
  />
);

export default PhotoPager;
