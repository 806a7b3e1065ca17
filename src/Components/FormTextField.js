import { useController } from 'react-hook-form';
import TextField from './TextField';

const FormTextField = ({ control, name, rules, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
