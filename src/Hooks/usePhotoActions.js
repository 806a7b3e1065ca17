import { useContext } from 'react';
import { PhotoActionsContext } from '../Context/PhotoActionsContext';

/** Returns `addPhotos` and `viewPhoto` of the nearest PhotoProvider. */
const usePhotoActions = () => useContext(PhotoActionsContext);

export default usePhotoActions;
