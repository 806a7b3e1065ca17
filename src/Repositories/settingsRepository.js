const PROFILE_KEY = 'profile';
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

export const getSetting = async (database, key) => {
  const row = await database.getFirst(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
};

export const setSetting = async (database, key, value) => {
  await database.run(
    'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
};

export const deleteSetting = async (database, key) => {
  await database.run('DELETE FROM settings WHERE key = ?', [key]);
};

/** The host and user that the local data belongs to, or null before sign-in. */
export const getProfile = database => getSetting(database, PROFILE_KEY);

export const setProfile = (database, profile) =>
  setSetting(database, PROFILE_KEY, profile);

/** When a run last reached its end, or null until the first sync has. */
export const getLastSyncedAt = database =>
  getSetting(database, LAST_SYNCED_AT_KEY);

export const setLastSyncedAt = (database, lastSyncedAt) =>
  setSetting(database, LAST_SYNCED_AT_KEY, lastSyncedAt);
