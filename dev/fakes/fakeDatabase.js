import Sqlite from 'better-sqlite3';
import { rm } from 'node:fs/promises';

/** A real SQLite file behind the part of expo-sqlite's interface that the app uses. */
export const createFakeDatabase = filePath => {
  let sqlite = null;
  let isDiskFull = false;
  let writesResumed = Promise.resolve();

  const createConnection = handle => {
    const execute = async (method, sql, parameters = []) => {
      const statement = handle.prepare(sql);
      if (isDiskFull && !statement.readonly) {
        throw new Error('database or disk is full');
      }
      return statement[method](parameters);
    };

    return {
      execAsync: async sql => {
        handle.exec(sql);
      },
      runAsync: async (sql, parameters) => {
        await writesResumed;
        return execute('run', sql, parameters);
      },
      getAllAsync: (sql, parameters) => execute('all', sql, parameters),
      getFirstAsync: async (sql, parameters) =>
        (await execute('get', sql, parameters)) ?? null,
      closeAsync: async () => {
        handle.close();
      },
    };
  };

  return {
    open: async () => {
      sqlite = new Sqlite(filePath);
      return createConnection(sqlite);
    },
    delete: () => rm(filePath, { force: true }),
    setDiskFull: value => {
      isDiskFull = value;
    },
    /** Blocks writes until the returned function is called. */
    pauseWrites: () => {
      let resumeWrites;
      writesResumed = new Promise(resolve => {
        resumeWrites = resolve;
      });
      return resumeWrites;
    },
    /** Drops the connection and any open transaction, as the end of the process does. */
    terminateConnection: () => {
      sqlite?.close();
    },
  };
};
