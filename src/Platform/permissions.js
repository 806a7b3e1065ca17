import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

/**
 * A status is 'granted', 'denied' (the system can still ask), 'blocked' or 'unavailable'.
 * On Android only `requestCamera` can return 'blocked'.
 */
export default {
  checkCamera: () => check(CAMERA_PERMISSION),
  requestCamera: () => request(CAMERA_PERMISSION),
  openSettings: () => Linking.openSettings(),
};
