import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` with each new AppState value. */
const useAppStateChange = listener => {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  }, [listener]);
};

export default useAppStateChange;
