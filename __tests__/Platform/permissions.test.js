import { Linking, Platform } from 'react-native';
import { check, request, RESULTS } from 'react-native-permissions';
import permissions from '../../src/Platform/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test("checks this platform's camera permission", async () => {
  await permissions.checkCamera();

  expect(check).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test.each([
  ['GRANTED', 'granted'],
  ['DENIED', 'denied'],
  ['BLOCKED', 'blocked'],
  ['UNAVAILABLE', 'unavailable'],
])('the result %s is the status %s', async (resultName, expectedStatus) => {
  request.mockResolvedValue(RESULTS[resultName]);

  expect(await permissions.requestCamera()).toBe(expectedStatus);
});

test("opens the app's page in Settings", async () => {
  await permissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
