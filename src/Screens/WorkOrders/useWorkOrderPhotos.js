import usePhotoActions from '../../Hooks/usePhotoActions';
import { useListPhotosQuery } from '../../Store/photoEndpoints';

const useWorkOrderPhotos = workOrderId => {
  const owner = { ownerType: 'workOrder', ownerId: workOrderId };
  const { data: photos = [] } = useListPhotosQuery(owner);
  const { addPhotos } = usePhotoActions();

  return {
    photos,
    addPhotos: () => addPhotos({ ...owner, photoCount: photos.length }),
  };
};

export default useWorkOrderPhotos;
