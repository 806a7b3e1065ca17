import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { retryRecord, syncNow } from '../Store/syncSlice';
import { describeConnectionError } from '../Utils/describeError';
import { showErrorToast } from '../Utils/toast';

/**
 * Returns a function that runs a manual sync, or retries only `recordId`, and asks for the password
 * if the session has expired. A screen that shows the run's error itself passes `showsErrorToast: false`.
 */
const useSyncNow = ({ recordId, showsErrorToast = true } = {}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async () => {
    const outcome = await dispatch(
      recordId ? retryRecord(recordId) : syncNow(),
    );
    const { errorCode } = outcome;
    if (errorCode === 'password_required') {
      navigation.navigate('Reauthenticate');
    } else if (errorCode && errorCode !== 'cancelled' && showsErrorToast) {
      showErrorToast(describeConnectionError(errorCode));
    }
    return outcome;
  };
};

export default useSyncNow;
