const MAX_PARAMETER_COUNT = 32766;

const listValues = (rows, columns) => {
  const values = [];
  for (const row of rows) {
    for (const column of columns) {
      values.push(row[column]);
    }
  }
  return values;
};

/** Inserts or replaces `rows` with as few statements as SQLite's parameter limit allows. */
export const replaceRows = async (database, table, columns, rows) => {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await database.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => rowPlaceholder).join()}`,
      listValues(batch, columns),
    );
  }
};
