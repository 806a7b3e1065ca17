import IconButton from '../../../Components/IconButton';
import TextField from '../../../Components/TextField';
import {
  applyInputText,
  applyValue,
  getInputText,
} from '../../../Domain/answerInput';
import FieldSuffix from './FieldSuffix';

const ScoreStepper = ({ question, answer, errorCode, onChange }) => {
  const { maxScore } = question;
  const score = answer.value ?? 0;

  return (
    <TextField
      key={question.id}
      aria-label="Answer"
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      placeholder={answer.na ? 'N/A' : 'Score'}
      value={getInputText(answer)}
      onChangeText={text => onChange(applyInputText(question, answer, text))}
      error={errorCode && `Enter a whole number from 0 to ${maxScore}.`}
      trailing={
        <FieldSuffix text={`of ${maxScore}`}>
          <IconButton
            icon="remove"
            label="Decrease score"
            color="primary"
            disabled={score === 0}
            onPress={() => onChange(applyValue(answer, score - 1))}
          />
          <IconButton
            icon="add"
            label="Increase score"
            color="primary"
            disabled={score === maxScore}
            onPress={() => onChange(applyValue(answer, score + 1))}
          />
        </FieldSuffix>
      }
    />
  );
};

export default ScoreStepper;
