/** Pass this as `configurePlatform` to `openPhone` before calling `setQueryFault`. It runs in the page. */
export const installQueryFaults = platform => {
  const { open } = platform.database;
  platform.database.open = async () => {
    const connection = await open();
    for (const method of ['getAllAsync', 'getFirstAsync', 'runAsync']) {
      const runQuery = connection[method].bind(connection);
      connection[method] = async (sql, parameters) => {
        const hasFault = effect =>
          window.queryFault?.effect === effect &&
          sql.includes(window.queryFault.sqlText);
        while (hasFault('delay')) {
          await new Promise(resolve => setTimeout(resolve, 50));
        }
        if (hasFault('fail')) {
          throw new Error('disk I/O error');
        }
        if (hasFault('empty')) {
          return method === 'getAllAsync' ? [] : null;
        }
        return runQuery(sql, parameters);
      };
    }
    return connection;
  };
};

/** `effect` is 'delay', 'fail' or 'empty', and applies to queries that contain `sqlText` until the next call. */
export const setQueryFault = (page, { effect, sqlText }) =>
  page.evaluate(
    queryFault => {
      window.queryFault = queryFault;
    },
    { effect, sqlText },
  );
