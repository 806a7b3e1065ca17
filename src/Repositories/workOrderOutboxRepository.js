/**
 * The unsent edits of one work order.
 *
 * @typedef {object} OutboxEntry
 * @property {string} workOrderId
 * @property {number | null} baseVersion Null when the order is to be sent in full.
 * @property {object | null} siteCopy The order's row without the edits; null if the site lacks it.
 * @property {object | null} mutation The request that is resent unchanged until the site answers.
 * @property {object | null} pendingChanges Edits that are not part of `mutation`.
 */

const serializeJson = value => value && JSON.stringify(value);

const parseRow = row => ({
  ...row,
  siteCopy: JSON.parse(row.siteCopy),
  mutation: JSON.parse(row.mutation),
  pendingChanges: JSON.parse(row.pendingChanges),
});

/** @returns {Promise<OutboxEntry[]>} */
export const listOutboxEntries = async (database, workOrderIds) => {
  const rows = await database.getAll(
    'SELECT * FROM workOrderOutbox WHERE workOrderId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(workOrderIds)],
  );
  return rows.map(parseRow);
};

export const getOutboxEntry = async (database, workOrderId) => {
  const [entry = null] = await listOutboxEntries(database, [workOrderId]);
  return entry;
};

// An upsert keeps the rowid, which orders the uploads.
export const saveOutboxEntry = (database, entry) =>
  database.run(
    `INSERT INTO workOrderOutbox (workOrderId, baseVersion, siteCopy, mutation, pendingChanges)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (workOrderId) DO UPDATE SET
       baseVersion = excluded.baseVersion, siteCopy = excluded.siteCopy,
       mutation = excluded.mutation, pendingChanges = excluded.pendingChanges`,
    [
      entry.workOrderId,
      entry.baseVersion,
      serializeJson(entry.siteCopy),
      serializeJson(entry.mutation),
      serializeJson(entry.pendingChanges),
    ],
  );

export const deleteOutboxEntry = (database, workOrderId) =>
  database.run('DELETE FROM workOrderOutbox WHERE workOrderId = ?', [
    workOrderId,
  ]);

/** An entry with no changes yet, for an order that has none in the outbox. */
export const buildOutboxEntry = workOrderRow => ({
  workOrderId: workOrderRow.id,
  baseVersion: workOrderRow.version,
  siteCopy: workOrderRow.version === null ? null : workOrderRow,
  mutation: null,
  pendingChanges: {},
});
