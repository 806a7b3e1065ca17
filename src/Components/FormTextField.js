import { useController } from 'react-hook-form';
import useVoiceOverAnnouncement from '../Hooks/useVoiceOverAnnouncement';
import TextField from './TextField';

const FormTextField = ({ control, name, rules, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  const error = fieldState.error?.message;
  useVoiceOverAnnouncement(error);

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
