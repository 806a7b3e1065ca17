import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  selectIsConnected,
  selectIsPasswordRequired,
  selectSyncErrorCode,
} from '../Store/syncSlice';
import Banner from './Banner';

/** Shows the condition, if any, that stops every sync until the user or the administrator acts. */
const StatusBanner = () => {
  const navigation = useNavigation();
  const isConnected = useSelector(selectIsConnected);
  const isPasswordRequired = useSelector(selectIsPasswordRequired);
  const errorCode = useSelector(selectSyncErrorCode);

  if (!isConnected) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="You're offline. Your work is saved on this phone."
      />
    );
  }
  if (isPasswordRequired) {
    return (
      <Banner
        tone="warning"
        icon="key-outline"
        message="Enter your password to keep syncing."
        onPress={() => navigation.navigate('Reauthenticate')}
      />
    );
  }
  if (errorCode === 'subscription_ended') {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message="Sync is paused: the subscription has ended."
      />
    );
  }
  return null;
};

export default StatusBanner;
