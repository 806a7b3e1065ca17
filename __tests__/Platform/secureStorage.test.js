import { setGenericPassword } from 'react-native-keychain';
import secureStorage from '../../src/Platform/secureStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'NoAuth' },
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
  };
});

const SESSION = { accessToken: 'access', refreshToken: 'refresh' };

test('returns the stored session', async () => {
  await secureStorage.setSession(SESSION);

  expect(await secureStorage.getSession()).toEqual(SESSION);
});

test('returns null after the session is deleted', async () => {
  await secureStorage.setSession(SESSION);

  await secureStorage.deleteSession();

  expect(await secureStorage.getSession()).toBeNull();
});

test('keeps the session out of backups', async () => {
  await secureStorage.setSession(SESSION);

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('ThisDeviceOnly');
});

test('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setSession(SESSION)).rejects.toThrow('refused');
});
