import AnswerOptions from './AnswerOptions';

// More buttons in one row would be narrower than a touch target on a small phone.
const MAX_INLINE_CHOICE_COUNT = 4;

const ChoiceInput = ({ question, answer, onChange }) => (
  <AnswerOptions
    question={question}
    answer={answer}
    values={question.choices}
    vertical={question.choices.length > MAX_INLINE_CHOICE_COUNT}
    onChange={onChange}
  />
);

export default ChoiceInput;
