import { useWatch } from 'react-hook-form';
import FormTextField from '../../../Components/FormTextField';
import {
  createTextRules,
  getCounterLimit,
} from '../../../Utils/textValidation';

/** A form field that is validated against TEXT_LIMITS[name]. */
const LimitedTextField = ({ control, name, ...textFieldProps }) => {
  const text = useWatch({ control, name });

  return (
    <FormTextField
      control={control}
      name={name}
      rules={createTextRules(name)}
      maxCount={getCounterLimit(name, text)}
      {...textFieldProps}
    />
  );
};

export default LimitedTextField;
