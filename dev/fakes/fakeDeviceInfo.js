import packageJson from '../../package.json';

export const createFakeDeviceInfo = () => {
  let freeStorageBytes = 32e9;

  return {
    getAppVersion: () => packageJson.version,
    isDevelopmentBuild: () => true,
    getFreeStorageBytes: async () => freeStorageBytes,
    setFreeStorageBytes: byteCount => {
      freeStorageBytes = byteCount;
    },
  };
};
