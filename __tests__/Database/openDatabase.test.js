import { openDatabase } from '../../src/Database/openDatabase';
import { replaceRows } from '../../src/Database/replaceRows';
import {
  getSetting,
  setSetting,
} from '../../src/Repositories/settingsRepository';
import { closeAfterTest } from '../support/closeAfterTest';
import { openTestStorage } from '../support/storageFixtures';

let database;
let platform;

beforeEach(async () => {
  ({ database, platform } = await openTestStorage());
});

const writeAndFail = key =>
  database.runTransaction(async transaction => {
    await transaction.runTransaction(nested => setSetting(nested, key, true));
    throw new Error('Expected failure');
  });

test('a failed transaction rolls back its nested transaction', async () => {
  await expect(writeAndFail('first')).rejects.toThrow('Expected failure');

  expect(await getSetting(database, 'first')).toBeNull();
});

test('a write that overlaps a failing transaction is not rolled back with it', async () => {
  await Promise.allSettled([
    writeAndFail('first'),
    setSetting(database, 'second', true),
  ]);

  expect(await getSetting(database, 'second')).toBe(true);
});

test('opening the database again keeps its data', async () => {
  await setSetting(database, 'appearance', 'dark');

  const reopenedDatabase = closeAfterTest(
    await openDatabase(platform.database),
  );

  expect(await getSetting(reopenedDatabase, 'appearance')).toBe('dark');
});

test('a schema from a newer app version is refused', async () => {
  await database.run('PRAGMA user_version = 99');

  await expect(openDatabase(platform.database)).rejects.toThrow(
    'Schema version 99',
  );
});

test('replaceRows stores more values than one statement can bind', async () => {
  const rows = Array.from({ length: 20000 }, (_item, index) => ({
    key: `key${index}`,
    value: String(index),
  }));

  await replaceRows(database, 'settings', ['key', 'value'], rows);

  expect(await getSetting(database, 'key19999')).toBe(19999);
});
