import { Keyboard } from 'react-native';
import OptionButtons from '../../../Components/OptionButtons';
import { selectOption, toggleNotApplicable } from '../../../Domain/answerInput';

const NOT_APPLICABLE = 'notApplicable';

const OPTIONS = [
  { value: true, label: 'Yes', tone: 'success', icon: 'checkmark' },
  { value: false, label: 'No', tone: 'error', icon: 'close' },
  { value: NOT_APPLICABLE, label: 'N/A', tone: 'primary' },
];

const YesNoInput = ({ question, answer, onChange }) => {
  const handleChange = value => {
    Keyboard.dismiss();
    onChange(
      value === NOT_APPLICABLE
        ? toggleNotApplicable(question, answer)
        : selectOption(question, answer, value),
    );
  };

  return (
    <OptionButtons
      aria-label={question.text}
      options={OPTIONS}
      value={answer.na ? NOT_APPLICABLE : answer.value}
      onChange={handleChange}
    />
  );
};

export default YesNoInput;
