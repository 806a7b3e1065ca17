import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.walkdown.app.session';

const getSession = async () => {
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? JSON.parse(credentials.password) : null;
};

const setSession = async session => {
  const result = await setGenericPassword('session', JSON.stringify(session), {
    service: SERVICE,
    // A sync can still be running when the phone locks. Backups must not hold the tokens.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain refused the write to service=${SERVICE}`);
  }
};

const deleteSession = async () => {
  await resetGenericPassword({ service: SERVICE });
};

export default { getSession, setSession, deleteSession };
