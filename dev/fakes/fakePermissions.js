export const createFakePermissions = onOpenSettings => {
  let cameraStatus = 'granted';
  let statusAfterRequest = 'granted';
  let settingsOpenCount = 0;

  return {
    checkCamera: async () => cameraStatus,
    requestCamera: async () => {
      // The system shows its prompt only while the status is 'denied'.
      if (cameraStatus === 'denied') {
        cameraStatus = statusAfterRequest;
      }
      return cameraStatus;
    },
    openSettings: async () => {
      settingsOpenCount += 1;
      onOpenSettings?.();
    },
    setCameraStatus: (status, { afterRequest = 'granted' } = {}) => {
      cameraStatus = status;
      statusAfterRequest = afterRequest;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
