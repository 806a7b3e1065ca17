import { useLazyGetCaptureConditionsQuery } from '../Store/cameraEndpoints';
import useAppStateChange from './useAppStateChange';

const UNKNOWN_CONDITIONS = {
  cameraAccess: 'undetermined',
  isStorageLow: false,
};

/** The camera access and storage level. While `isWatching`, a return from Settings checks them again. */
const useCaptureConditions = isWatching => {
  const [checkConditions, { data: conditions = UNKNOWN_CONDITIONS }] =
    useLazyGetCaptureConditionsQuery();

  useAppStateChange(appState => {
    if (isWatching && appState === 'active') {
      checkConditions();
    }
  });

  return { conditions, checkConditions };
};

export default useCaptureConditions;
