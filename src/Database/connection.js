import { MIGRATIONS } from './migrations';

// `synchronous = FULL` makes a commit survive power loss, which "Saved" on screen relies on.
// Work orders are about 1 kB each, and fill 8 kB pages with fewer writes than the default 4 kB.
export const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

export const runInTransaction = async (connection, operation) => {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
};

const applyMigrations = async connection => {
  const { user_version: schemaVersion } = await connection.getFirstAsync(
    'PRAGMA user_version',
    [],
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than the latest migration, ${MIGRATIONS.length}`,
    );
  }
  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await runInTransaction(connection, async () => {
      await connection.execAsync(MIGRATIONS[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
};

export const openConnection = async databaseAdapter => {
  const connection = await databaseAdapter.open();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
};
