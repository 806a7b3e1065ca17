import { getFreeDiskStorage, getVersion } from 'react-native-device-info';

export default {
  getAppVersion: () => getVersion(),
  isDevelopmentBuild: () => __DEV__,
  // 'important' includes the caches that iOS purges on demand, as its Settings app does.
  getFreeStorageBytes: () => getFreeDiskStorage('important'),
};
