import TextField from '../../../Components/TextField';
import { countCharacters } from '../../../Domain/text';
import { formatNumber } from '../../../Utils/formatNumber';

const COUNTER_THRESHOLD = 0.9;

/** A multiline field whose counter appears only near its limit. */
const LongTextField = ({ limits, value, ...fieldProps }) => {
  const characterCount = countCharacters(value);

  return (
    <TextField
      multiline
      value={value}
      maxCount={
        characterCount >= limits.max * COUNTER_THRESHOLD
          ? limits.max
          : undefined
      }
      error={
        characterCount > limits.max
          ? `Use ${formatNumber(limits.max)} characters or fewer.`
          : null
      }
      {...fieldProps}
    />
  );
};

export default LongTextField;
