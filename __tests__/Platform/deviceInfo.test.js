import { Platform } from 'react-native';
import {
  getFreeDiskStorage,
  getFreeDiskStorageOld,
  getVersion,
} from 'react-native-device-info';
import deviceInfo from '../../src/Platform/deviceInfo';

jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);

test('returns the version of the installed binary', () => {
  getVersion.mockReturnValue('2.3.1');

  expect(deviceInfo.getAppVersion()).toBe('2.3.1');
});

test('free storage includes purgeable caches on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getFreeDiskStorage.mockImplementation(async storageType =>
    storageType === 'important' ? 900e6 : 50e6,
  );

  expect(await deviceInfo.getFreeStorageBytes()).toBe(900e6);
});

test('free storage excludes the system partition on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getFreeDiskStorage.mockResolvedValue(450e6);
  getFreeDiskStorageOld.mockResolvedValue(50e6);

  expect(await deviceInfo.getFreeStorageBytes()).toBe(50e6);
});
