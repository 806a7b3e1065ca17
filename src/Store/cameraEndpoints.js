import {
  getCameraAccess,
  isCameraRefused,
  isStorageLow,
} from '../Domain/photoRules';
import {
  deleteSetting,
  getSetting,
  setSetting,
} from '../Repositories/settingsRepository';
import localApi, { createQueryFn } from './localApi';

const LAST_REFUSAL_KEY = 'lastCameraRefusal';

const getCaptureConditions = async ({ database, platform }) => {
  const [permissionStatus, lastRefusal, freeStorageBytes] = await Promise.all([
    platform.permissions.checkCamera(),
    getSetting(database, LAST_REFUSAL_KEY),
    platform.deviceInfo.getFreeStorageBytes(),
  ]);
  return {
    cameraAccess: getCameraAccess(permissionStatus, lastRefusal),
    isStorageLow: isStorageLow(freeStorageBytes),
  };
};

const requestCameraAccess = async ({ database, platform }) => {
  const cameraAccess = await platform.permissions.requestCamera();
  if (isCameraRefused(cameraAccess)) {
    await setSetting(database, LAST_REFUSAL_KEY, cameraAccess);
  } else {
    await deleteSetting(database, LAST_REFUSAL_KEY);
  }
  return cameraAccess;
};

const openCameraSettings = async ({ database, platform }) => {
  await platform.permissions.openSettings();
  // Android's "Ask every time" is reported as 'denied', so the app must be able to ask again.
  await setSetting(database, LAST_REFUSAL_KEY, 'denied');
};

const cameraApi = localApi.injectEndpoints({
  endpoints: build => ({
    getCaptureConditions: build.query({
      queryFn: createQueryFn(getCaptureConditions),
    }),
    requestCameraAccess: build.mutation({
      queryFn: createQueryFn(requestCameraAccess),
    }),
    openCameraSettings: build.mutation({
      queryFn: createQueryFn(openCameraSettings),
    }),
  }),
});

export const {
  useLazyGetCaptureConditionsQuery,
  useOpenCameraSettingsMutation,
  useRequestCameraAccessMutation,
} = cameraApi;
