import { showErrorToast } from '../../Utils/toast';

const SAVE_ERROR_MESSAGES = {
  work_order_missing: 'This work order is no longer on this phone.',
  work_order_closed: 'This work order has already been closed.',
};
const DEFAULT_MESSAGE =
  "Couldn't save. Check this phone's free storage and try again.";

/** Waits for a triggered mutation, shows its error if it fails, and returns whether it was saved. */
export const saveOrReportError = async mutation => {
  const { error } = await mutation;
  if (error) {
    showErrorToast(SAVE_ERROR_MESSAGES[error.code] ?? DEFAULT_MESSAGE);
  }
  return !error;
};
