import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import useUnsavedChangesGuard from '../../Hooks/useUnsavedChangesGuard';
import { saveOrReportError } from './saveOrReportError';

/**
 * A form that asks before its changes are discarded. `onSave(values)` triggers a mutation, and
 * `onSaved` leaves the screen once that has succeeded.
 */
const useGuardedForm = ({ defaultValues, onSave, onSaved, onInvalid }) => {
  const form = useForm({ defaultValues });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  // The button can still be pressed while the screen animates away.
  const isSavedRef = useRef(false);

  const submitForm = form.handleSubmit(async values => {
    if (!isSavedRef.current && (await saveOrReportError(onSave(values)))) {
      isSavedRef.current = true;
      guard.allowLeaving();
      onSaved();
    }
  }, onInvalid);

  return { form, guard, submitForm };
};

export default useGuardedForm;
