// `entity` is also the name of the table that holds the downloaded rows.

export const getCursorState = async (database, entity) =>
  (await database.getFirst(
    'SELECT cursor, hasStaleRows FROM syncCursors WHERE entity = ?',
    [entity],
  )) ?? { cursor: null, hasStaleRows: false };

export const saveCursorState = (database, entity, { cursor, hasStaleRows }) =>
  database.run(
    'INSERT OR REPLACE INTO syncCursors (entity, cursor, hasStaleRows) VALUES (?, ?, ?)',
    [entity, cursor, hasStaleRows],
  );

/** Starts a full download. Storing a row clears its mark, so rows that the site omits keep it. */
export const resetCursor = (database, entity) =>
  database.runTransaction(async transaction => {
    await transaction.run(`UPDATE ${entity} SET isStale = 1`);
    await saveCursorState(transaction, entity, {
      cursor: null,
      hasStaleRows: true,
    });
  });

/** Hides stale rows from pickers and keeps their names for the records that refer to them. */
export const deactivateStaleRows = (database, entity) =>
  database.run(`UPDATE ${entity} SET active = 0 WHERE isStale`);

export const deleteStaleRows = (database, entity) =>
  database.run(`DELETE FROM ${entity} WHERE isStale`);
