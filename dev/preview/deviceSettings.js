const STORAGE_KEY = 'deviceSettings';
const LOW_STORAGE_BYTES = 120e6;
const AMPLE_STORAGE_BYTES = 32e9;

const DEFAULT_SETTINGS = {
  connectionType: 'wifi',
  cameraStatus: 'granted',
  storageLevel: 'ample',
};

export const loadDeviceSettings = () => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

export const saveDeviceSettings = changes => {
  const settings = { ...loadDeviceSettings(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  return settings;
};

export const applyDeviceSettings = (platform, settings) => {
  platform.network.setConnectionType(settings.connectionType);
  platform.permissions.setCameraStatus(settings.cameraStatus);
  platform.deviceInfo.setFreeStorageBytes(
    settings.storageLevel === 'low' ? LOW_STORAGE_BYTES : AMPLE_STORAGE_BYTES,
  );
};
