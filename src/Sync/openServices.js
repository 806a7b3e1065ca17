import { openDatabase } from '../Database/openDatabase';
import { createEventChannel } from './createEventChannel';
import { Session } from './Session';
import { SyncService } from './SyncService';

/** Opens everything below the store. The result stays valid across sign-out and sign-in. */
export const openServices = async platform => {
  const database = await openDatabase(platform.database);
  const dataChanges = createEventChannel();
  const session = new Session(platform, database, {
    stopSync: () => sync.stop(),
    onSignOut: () => sync.resetStatus(),
    onProfileChange: () => dataChanges.emit(['profile']),
  });
  const sync = new SyncService({ platform, database, session, dataChanges });

  return {
    database,
    fileStorage: platform.fileStorage,
    session,
    sync,
    close: async () => {
      await sync.stop();
      await database.close();
    },
  };
};
