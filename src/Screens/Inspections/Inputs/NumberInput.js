import { StyleSheet } from 'react-native';
import Text from '../../../Components/Text';
import TextField from '../../../Components/TextField';
import Touchable from '../../../Components/Touchable';
import { applyInputText, getInputText } from '../../../Domain/answerInput';
import { isFailed } from '../../../Domain/answerRules';
import { toggleSign } from '../../../Domain/numberParsing';
import { size, spacing } from '../../../Theme/tokens';
import { describeNumberError, formatAllowedRange } from '../inspectionLabels';
import FieldSuffix from './FieldSuffix';

/** The sign has its own button, because the iOS decimal keypad has no minus key. */
const NumberInput = ({ question, answer, errorCode, onChange }) => {
  const inputText = getInputText(answer);
  const allowedRange = formatAllowedRange(question);
  const rangeLabel = isFailed(question, answer)
    ? 'Outside the allowed range'
    : 'Allowed range';

  const handleChangeText = text =>
    onChange(applyInputText(question, answer, text));

  // The key stops a recycled list cell from carrying the focus over to another question.
  return (
    <TextField
      key={question.id}
      aria-label="Answer"
      keyboardType="numeric"
      returnKeyType="done"
      placeholder={answer.na ? 'Not applicable' : 'Number'}
      value={inputText}
      onChangeText={handleChangeText}
      hint={allowedRange && `${rangeLabel}: ${allowedRange}`}
      error={errorCode && describeNumberError(errorCode, inputText)}
      trailing={
        <FieldSuffix text={question.unit}>
          <Touchable
            aria-label="Change sign"
            onPress={() => handleChangeText(toggleSign(inputText))}
            style={styles.signButton}
          >
            <Text variant="cardTitle" color="primary">
              +/−
            </Text>
          </Touchable>
        </FieldSuffix>
      }
    />
  );
};

const styles = StyleSheet.create({
  signButton: {
    minWidth: 56,
    paddingHorizontal: spacing.sm,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default NumberInput;
