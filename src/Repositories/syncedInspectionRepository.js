export const markInspectionSynced = (database, { serverId, scorePercent }) =>
  database.run(
    "UPDATE inspections SET status = 'synced', serverId = id, scorePercent = ? WHERE id = ?",
    [scorePercent, serverId],
  );

/**
 * Deletes inspections that were fully uploaded before `cutoffTime`. An upload response carries no
 * time, so an inspection's age counts from the first call that finds it synced.
 */
export const pruneSyncedInspections = async (
  transaction,
  { serverTime, cutoffTime },
) => {
  await transaction.run(
    "UPDATE inspections SET syncedAt = ? WHERE status = 'synced' AND syncedAt IS NULL",
    [serverTime],
  );
  await transaction.run(
    'DELETE FROM inspections WHERE syncedAt < ? AND id NOT IN (SELECT recordId FROM pendingUploads)',
    [cutoffTime],
  );
};
