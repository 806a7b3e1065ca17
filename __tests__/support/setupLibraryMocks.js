import { NativeModules, ReactNativeVersion } from 'react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's Jest preset reports version 1000.0.0, for which @react-navigation/stack uses a
// deprecated API that it avoids on the installed version.
const { major, minor, patch } = ReactNativeVersion;
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});
