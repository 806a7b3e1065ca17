import TextField from '../../../Components/TextField';
import {
  describeTextError,
  getCounterLimit,
} from '../../../Utils/textValidation';

/** A multiline field that is validated against TEXT_LIMITS[name]. */
const LongTextField = ({ name, value, ...fieldProps }) => (
  <TextField
    multiline
    value={value}
    maxCount={getCounterLimit(name, value)}
    error={describeTextError(name, value)}
    {...fieldProps}
  />
);

export default LongTextField;
