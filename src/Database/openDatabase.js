import pLimit from 'p-limit';
import { openConnection, runInTransaction } from './connection';

const convertParameters = (parameters = []) =>
  parameters.map(value =>
    typeof value === 'boolean' ? Number(value) : (value ?? null),
  );

const createExecutor = connection => {
  const executor = {
    getAll: (sql, parameters) =>
      connection.getAllAsync(sql, convertParameters(parameters)),
    getFirst: (sql, parameters) =>
      connection.getFirstAsync(sql, convertParameters(parameters)),
    run: (sql, parameters) =>
      connection.runAsync(sql, convertParameters(parameters)),
    runTransaction: operation => operation(executor),
  };
  return executor;
};

/**
 * Opens and migrates the database. Statements and transactions share one connection and one
 * queue, so no statement can run inside another caller's transaction.
 *
 * `runTransaction(operation)` passes `operation` an executor with the same query methods, on
 * which a nested `runTransaction` joins the transaction. `operation` must use only that executor:
 * a call on the database itself would wait for the transaction to end.
 */
export const openDatabase = async databaseAdapter => {
  const enqueue = pLimit(1);
  let connection = await openConnection(databaseAdapter);
  let executor = createExecutor(connection);

  return {
    getAll: (sql, parameters) =>
      enqueue(() => executor.getAll(sql, parameters)),
    getFirst: (sql, parameters) =>
      enqueue(() => executor.getFirst(sql, parameters)),
    run: (sql, parameters) => enqueue(() => executor.run(sql, parameters)),
    runTransaction: operation =>
      enqueue(() => runInTransaction(connection, () => operation(executor))),

    /** Deletes the database file and continues on an empty one. */
    reset: () =>
      enqueue(async () => {
        await connection.closeAsync();
        try {
          await databaseAdapter.delete();
        } finally {
          connection = await openConnection(databaseAdapter);
          executor = createExecutor(connection);
        }
      }),
    close: () => enqueue(() => connection.closeAsync()),
  };
};
