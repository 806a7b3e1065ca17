import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'walkdown.db';
const BUSY_TIMEOUT_MS = 5000;

const openConnection = async () => {
  // When Android recreates the activity, the app opens the file before the previous connection has
  // closed. expo-sqlite would share that connection, and free it when the old handle is collected.
  const connection = await openDatabaseAsync(DATABASE_NAME, {
    useNewConnection: true,
  });
  await connection.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return connection;
};

export default {
  open: openConnection,
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
