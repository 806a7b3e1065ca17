import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeImageResizer } from './fakeImageResizer';
import { createFakeLinking } from './fakeLinking';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeStoreReview } from './fakeStoreReview';

/** Creates the adapters of one phone for Node, with its files in a temporary directory. */
export const createFakePlatform = () => {
  const parentDirectory = process.env.TEST_TEMP_DIRECTORY ?? tmpdir();
  const directory = mkdtempSync(path.join(parentDirectory, 'walkdown-phone-'));
  const cacheDirectory = path.join(directory, 'cache');
  mkdirSync(cacheDirectory);

  return {
    database: createFakeDatabase(path.join(directory, 'walkdown.db')),
    secureStorage: createFakeSecureStorage(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(cacheDirectory),
    imageResizer: createFakeImageResizer(),
    fileStorage: createFakeFileStorage(path.join(directory, 'documents')),
    permissions: createFakePermissions(),
    deviceInfo: createFakeDeviceInfo(),
    storeReview: createFakeStoreReview(),
    linking: createFakeLinking(),
    listCacheFileNames: () => readdirSync(cacheDirectory),
    clearCacheDirectory: () => {
      rmSync(cacheDirectory, { recursive: true });
      mkdirSync(cacheDirectory);
    },
    deleteDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
};
