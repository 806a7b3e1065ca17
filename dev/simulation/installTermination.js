/**
 * Lets the app be terminated before any write to its database, BEGIN and COMMIT included.
 * Files and requests lie between such writes, so this covers every pair of consecutive steps.
 */
export const installTermination = databaseAdapter => {
  const termination = { remainingWriteCount: Infinity, hasOccurred: false };
  const { open } = databaseAdapter;

  const countWrites =
    write =>
    (...writeArguments) => {
      if (termination.remainingWriteCount === 0) {
        termination.hasOccurred = true;
        databaseAdapter.terminateConnection();
      }
      termination.remainingWriteCount -= 1;
      return write(...writeArguments);
    };

  databaseAdapter.open = async () => {
    const connection = await open();
    return {
      ...connection,
      execAsync: countWrites(connection.execAsync),
      runAsync: countWrites(connection.runAsync),
    };
  };
  return termination;
};
