const MAX_PARAMETER_COUNT = 32766;

const listValues = (rows, valueGetters) => {
  const values = [];
  for (const row of rows) {
    for (const getValue of valueGetters) {
      values.push(getValue(row));
    }
  }
  return values;
};

/**
 * Inserts or replaces `rows` with as few statements as SQLite's parameter limit allows.
 * A column takes the row's property of that name, or the result of its function in `derivedColumns`.
 */
export const replaceRows = async (
  database,
  table,
  columns,
  rows,
  derivedColumns = {},
) => {
  const valueGetters = columns.map(
    column => derivedColumns[column] ?? (row => row[column]),
  );
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;

  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await database.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => rowPlaceholder).join()}`,
      listValues(batch, valueGetters),
    );
  }
};
