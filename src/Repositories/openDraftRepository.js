import { deleteSetting, getSetting, setSetting } from './settingsRepository';

// Android can end the app while the camera is open. This setting lets the next launch reopen the form.
const OPEN_DRAFT_KEY = 'openDraftId';

export const setOpenDraftId = (database, id) =>
  setSetting(database, OPEN_DRAFT_KEY, id);

export const clearOpenDraftId = database =>
  deleteSetting(database, OPEN_DRAFT_KEY);

/** Returns the id of the draft whose form was never closed, or null. */
export const getOpenDraftId = async database => {
  const draft = await database.getFirst(
    "SELECT id FROM inspections WHERE id = ? AND status = 'draft'",
    [await getSetting(database, OPEN_DRAFT_KEY)],
  );
  return draft?.id ?? null;
};
