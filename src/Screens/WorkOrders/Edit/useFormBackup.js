import { useCallback } from 'react';
import { showInfoToast } from '../../../Utils/toast';
import useInputBackup from '../useInputBackup';

/**
 * Backs up the values of a changed `form`. An edit also backs up `baseWorkOrder`, the copy that it is
 * based on, so that a restored edit conflicts with the site's later changes and does not overwrite them.
 */
const useFormBackup = (
  form,
  { backupKey, baseWorkOrder, setBaseWorkOrder },
) => {
  const { formState, getValues, reset } = form;
  const { isDirty } = formState;

  const restoreForm = useCallback(
    backup => {
      reset(backup.values, { keepDefaultValues: true });
      setBaseWorkOrder?.(backup.baseWorkOrder);
      showInfoToast('Your unsaved changes were restored.');
    },
    [reset, setBaseWorkOrder],
  );

  useInputBackup({
    backupKey,
    getUnsavedInput: () => isDirty && { values: getValues(), baseWorkOrder },
    onRestore: restoreForm,
  });
};

export default useFormBackup;
