import { replaceRows } from '../Database/replaceRows';
import { createId } from '../Utils/createId';

const MAX_LOG_COUNT = 50;
const COLUMNS = [
  'id',
  'startedAt',
  'finishedAt',
  'result',
  'errorCode',
  'uploadedCount',
  'failedCount',
  'downloadedCount',
];

// Ordered by rowid, because the phone's clock can move backwards.
export const listSyncLogs = database =>
  database.getAll('SELECT * FROM syncLogs ORDER BY rowid DESC');

export const getLatestSyncLog = database =>
  database.getFirst('SELECT * FROM syncLogs ORDER BY rowid DESC LIMIT 1');

export const addSyncLog = (database, log) =>
  database.runTransaction(async transaction => {
    await replaceRows(transaction, 'syncLogs', COLUMNS, [
      { ...log, id: createId() },
    ]);
    await transaction.run(
      'DELETE FROM syncLogs WHERE rowid <= last_insert_rowid() - ?',
      [MAX_LOG_COUNT],
    );
  });
