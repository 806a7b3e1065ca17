import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  selectIsConnected,
  selectIsPasswordRequired,
  selectSyncErrorCode,
} from '../Store/syncSlice';

/** Returns the Banner props of the condition that stops every sync, or null if there is none. */
const useStatusBanner = () => {
  const navigation = useNavigation();
  const isConnected = useSelector(selectIsConnected);
  const isPasswordRequired = useSelector(selectIsPasswordRequired);
  const errorCode = useSelector(selectSyncErrorCode);

  if (!isConnected) {
    return {
      tone: 'warning',
      icon: 'cloud-offline-outline',
      message: "You're offline. Your work is saved on this phone.",
    };
  }
  if (isPasswordRequired) {
    return {
      tone: 'warning',
      icon: 'key-outline',
      message: 'Enter your password to keep syncing.',
      onPress: () => navigation.navigate('Reauthenticate'),
    };
  }
  if (errorCode === 'subscription_ended') {
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      message: 'Sync is paused: the subscription has ended.',
    };
  }
  return null;
};

export default useStatusBanner;
