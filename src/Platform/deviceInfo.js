import { Platform } from 'react-native';
import {
  getFreeDiskStorage,
  getFreeDiskStorageOld,
  getVersion,
} from 'react-native-device-info';

const getFreeStorageBytes = () => {
  if (Platform.OS === 'android') {
    // `getFreeDiskStorage` adds the free space of the system partition, which no app can write to.
    return getFreeDiskStorageOld();
  }
  // 'important' includes the caches that iOS purges on demand, as its Settings app does.
  return getFreeDiskStorage('important');
};

export default {
  getAppVersion: () => getVersion(),
  isDevelopmentBuild: () => __DEV__,
  getFreeStorageBytes,
};
