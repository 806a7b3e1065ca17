import { Keyboard } from 'react-native';
import OptionButtons from '../../../Components/OptionButtons';
import { selectOption } from '../../../Domain/answerInput';
import { isFailed } from '../../../Domain/answerRules';

/** One button for each of `values`, which are scores or choices. */
const AnswerOptions = ({
  question,
  answer,
  values,
  onChange,
  ...layoutProps
}) => {
  const handleChange = value => {
    Keyboard.dismiss();
    onChange(selectOption(question, answer, value));
  };

  return (
    <OptionButtons
      aria-label={question.text}
      options={values.map(value => ({
        value,
        label: String(value),
        tone: isFailed(question, { value }) ? 'error' : 'primary',
      }))}
      value={answer.value}
      onChange={handleChange}
      {...layoutProps}
    />
  );
};

export default AnswerOptions;
