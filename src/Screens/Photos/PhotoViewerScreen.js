import ErrorState from '../../Components/ErrorState';
import LoadingState from '../../Components/LoadingState';
import { useListPhotosQuery } from '../../Store/photoEndpoints';
import AppThemeProvider from '../../Theme/AppThemeProvider';
import PhotoViewer from './PhotoViewer';
import ViewerFrame from './ViewerFrame';

const PhotoViewerScreen = ({ route }) => {
  const { ownerType, ownerId, photoId, ...viewerOptions } = route.params;
  const {
    data: photos = [],
    isLoading,
    isError,
    refetch,
  } = useListPhotosQuery({ ownerType, ownerId });

  return (
    <AppThemeProvider appearance="dark">
      {photos.length > 0 ? (
        <PhotoViewer
          photos={photos}
          initialPhotoId={photoId}
          {...viewerOptions}
        />
      ) : (
        <ViewerFrame title="Photo">
          {isLoading && <LoadingState />}
          {isError && <ErrorState onRetry={refetch} />}
        </ViewerFrame>
      )}
    </AppThemeProvider>
  );
};

export default PhotoViewerScreen;
