import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import useSingleFlight from '../../Hooks/useSingleFlight';
import { describeConnectionError } from '../../Utils/describeError';

/** Shows a failure of `onSubmit` beside the field that caused it, or returns it as `errorCode` when no field did. */
const useCredentialsForm = ({
  defaultValues,
  wrongCredentialsMessage,
  onSubmit,
}) => {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues,
  });

  const showError = ({ code = 'unexpected_error' }) => {
    if (code === 'invalid_credentials') {
      setError('password', { message: wrongCredentialsMessage });
    } else if (code === 'site_not_found' && 'hostName' in defaultValues) {
      setError('hostName', { message: describeConnectionError(code) });
    } else {
      setError('root.request', { type: code });
    }
  };

  const submitForm = useSingleFlight(
    handleSubmit(values => {
      Keyboard.dismiss();
      return onSubmit(values).catch(showError);
    }),
  );

  return {
    control,
    setFocus,
    submitForm,
    isSubmitting: formState.isSubmitting,
    errorCode: formState.errors.root?.request.type,
  };
};

export default useCredentialsForm;
