import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'walkdown.db';

export default {
  open: () => openDatabaseAsync(DATABASE_NAME),
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
