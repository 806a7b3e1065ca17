import { addPhoto } from '../../src/Repositories/photoRepository';
import { openServices } from '../../src/Sync/openServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { SAMPLE_PHOTO_SIZE } from '../fakes/fakePhotoPicker';

/** Resolves with the status at the end of the current run, or of the next one if sync is idle. */
export const waitForRunEnd = sync =>
  new Promise(resolve => {
    let wasSyncing = sync.getStatus().isSyncing;
    const unsubscribe = sync.subscribeToStatus(status => {
      if (wasSyncing && !status.isSyncing) {
        unsubscribe();
        resolve(status);
      }
      wasSyncing = status.isSyncing;
    });
  });

const startAndWaitForRun = sync =>
  Promise.all([waitForRunEnd(sync), sync.start()]);

/** Adds the fake camera's sample photo to an answer or a work order. */
export const addSamplePhoto = async (phone, { ownerType, ownerId }) => {
  const [uri] = await phone.platform.photoPicker.takePhoto();
  return addPhoto(phone, { ownerType, ownerId, uri, ...SAMPLE_PHOTO_SIZE });
};

/**
 * Opens the app's services without screens, signs in and waits for the first sync.
 * The phone starts in the background, so neither live updates nor backoff start a sync until
 * `phone.sync.setForeground(true)`.
 */
export const openHeadlessPhone = async ({
  login,
  platform = createFakePlatform(),
}) => {
  const phone = { platform, login };
  const launch = async () => {
    Object.assign(phone, await openServices(platform));
    phone.sync.setForeground(false);
    return phone.session.restore();
  };

  /** Ends the app as the system does: an open transaction is lost and nothing more is written. */
  phone.terminate = async () => {
    platform.database.terminateConnection();
    await phone.sync.stop();
  };

  /** Terminates and launches the app. Returns the restored profile, after the launch sync. */
  phone.restart = async () => {
    await phone.terminate();
    const profile = await launch();
    if (profile) {
      await startAndWaitForRun(phone.sync);
    }
    return profile;
  };

  phone.signIn = async (credentials = login) => {
    await phone.session.signIn(credentials);
    await startAndWaitForRun(phone.sync);
  };

  await launch();
  await phone.signIn();
  return phone;
};
