import { deleteSetting, getSetting, setSetting } from './settingsRepository';

const buildSettingKey = backupKey => `textBackup/${backupKey}`;

/** `input` is any value that JSON can hold. */
export const saveInputBackup = (database, { backupKey, input }) =>
  setSetting(database, buildSettingKey(backupKey), input);

/** Deletes the backup of `backupKey` and returns its input, or null if there is none. */
export const popInputBackup = async (database, backupKey) => {
  const input = await getSetting(database, buildSettingKey(backupKey));
  if (input !== null) {
    await deleteSetting(database, buildSettingKey(backupKey));
  }
  return input;
};
