import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLazyGetCaptureConditionsQuery } from '../Store/cameraEndpoints';

const UNKNOWN_CONDITIONS = {
  cameraAccess: 'undetermined',
  isStorageLow: false,
};

/** The camera access and storage level. While `isWatching`, a return from Settings checks them again. */
const useCaptureConditions = isWatching => {
  const [checkConditions, { data: conditions = UNKNOWN_CONDITIONS }] =
    useLazyGetCaptureConditionsQuery();

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkConditions();
      }
    });
    return () => subscription.remove();
  }, [isWatching, checkConditions]);

  return { conditions, checkConditions };
};

export default useCaptureConditions;
