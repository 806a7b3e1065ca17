import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import database from '../../src/Platform/database';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

test('opens the file that earlier installations wrote', async () => {
  await database.open();

  expect(openDatabaseAsync).toHaveBeenCalledWith('walkdown.db');
});

test('deletes the file that it opens', async () => {
  await database.delete();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('walkdown.db');
});
