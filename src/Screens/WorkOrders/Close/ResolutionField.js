import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import FormTextField from '../../../Components/FormTextField';
import { TEXT_LIMITS } from '../../../Domain/text';
import { createTextRules } from '../../../Utils/textValidation';
import useInputBackup from '../useInputBackup';

const FIELD_NAME = 'resolution';

const ResolutionField = ({ workOrderId, control, setValue }) => {
  const text = useWatch({ control, name: FIELD_NAME });
  const restoreText = useCallback(
    storedText => setValue(FIELD_NAME, storedText, { shouldDirty: true }),
    [setValue],
  );
  useInputBackup({
    backupKey: `${workOrderId}/${FIELD_NAME}`,
    getUnsavedInput: () => text,
    onRestore: restoreText,
  });

  return (
    <FormTextField
      required
      multiline
      control={control}
      name={FIELD_NAME}
      rules={createTextRules(FIELD_NAME)}
      label="Resolution"
      placeholder="What did you do to fix it?"
      minHeight={148}
      maxCount={TEXT_LIMITS.resolution.max}
    />
  );
};

export default ResolutionField;
