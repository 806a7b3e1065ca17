import OptionButtons from '../../../Components/OptionButtons';
import { selectOption } from '../../../Domain/answerInput';
import { isFailed } from '../../../Domain/answerRules';

// More buttons in one row would be narrower than a touch target on a small phone.
const MAX_INLINE_CHOICE_COUNT = 4;

const ChoiceInput = ({ question, answer, onChange }) => (
  <OptionButtons
    aria-label={question.text}
    vertical={question.choices.length > MAX_INLINE_CHOICE_COUNT}
    options={question.choices.map(value => ({
      value,
      label: value,
      tone: isFailed(question, { value }) ? 'error' : 'primary',
    }))}
    value={answer.value}
    onChange={value => onChange(selectOption(question, answer, value))}
  />
);

export default ChoiceInput;
