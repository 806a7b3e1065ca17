import database from '../../src/Platform/database';
import { createBrowserFileStorage } from '../fakes/browserFileStorage';
import browserImageResizer from '../fakes/browserImageResizer';
import browserPhotoPicker from '../fakes/browserPhotoPicker';
import browserSecureStorage from '../fakes/browserSecureStorage';
import { createFakeDeviceInfo } from '../fakes/fakeDeviceInfo';
import { createFakeLinking } from '../fakes/fakeLinking';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePermissions } from '../fakes/fakePermissions';
import { createFakeStoreReview } from '../fakes/fakeStoreReview';

const reportSystemAction = message =>
  window.parent.dispatchEvent(
    new CustomEvent('systemaction', { detail: message }),
  );

export const createPreviewPlatform = async () => ({
  // expo-sqlite runs in a browser, so the preview needs no fake for it.
  database,
  secureStorage: browserSecureStorage,
  network: createFakeNetwork(),
  photoPicker: browserPhotoPicker,
  imageResizer: browserImageResizer,
  fileStorage: await createBrowserFileStorage(),
  permissions: createFakePermissions(() =>
    reportSystemAction('The app opened Settings.'),
  ),
  deviceInfo: createFakeDeviceInfo(),
  storeReview: createFakeStoreReview(() =>
    reportSystemAction('The app opened the store review prompt.'),
  ),
  linking: createFakeLinking(url =>
    reportSystemAction(`The app opened ${url}`),
  ),
});
