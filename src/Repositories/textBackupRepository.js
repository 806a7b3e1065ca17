import { deleteSetting, getSetting, setSetting } from './settingsRepository';

const buildKey = ({ workOrderId, fieldName }) =>
  `textBackup/${workOrderId}/${fieldName}`;

export const saveTextBackup = (database, { text, ...field }) =>
  setSetting(database, buildKey(field), text);

/** Deletes the backup of `field` and returns its text, or null if there is none. */
export const popTextBackup = async (database, field) => {
  const text = await getSetting(database, buildKey(field));
  if (text !== null) {
    await deleteSetting(database, buildKey(field));
  }
  return text;
};
