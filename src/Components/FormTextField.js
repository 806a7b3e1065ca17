import { useController } from 'react-hook-form';
import useErrorAnnouncement from '../Hooks/useErrorAnnouncement';
import TextField from './TextField';

const FormTextField = ({ control, name, rules, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  const error = fieldState.error?.message;
  useErrorAnnouncement(error);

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
