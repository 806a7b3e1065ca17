import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import database from '../../src/Platform/database';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
  deleteDatabaseAsync: jest.fn(),
}));

test('opens the file that earlier installations wrote', async () => {
  await database.open();

  const [databaseName] = openDatabaseAsync.mock.lastCall;
  expect(databaseName).toBe('walkdown.db');
});

test('never shares a connection that is still closing', async () => {
  await database.open();

  const [, options] = openDatabaseAsync.mock.lastCall;
  expect(options).toEqual({ useNewConnection: true });
});

test("waits for another connection's lock", async () => {
  const connection = await database.open();

  expect(connection.execAsync).toHaveBeenCalledWith(
    'PRAGMA busy_timeout = 5000',
  );
});

test('deletes the file that it opens', async () => {
  await database.delete();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('walkdown.db');
});
