import ChipBar from '../../../Components/ChipBar';
import { countAnsweredQuestions } from '../../../Domain/answerRules';
import { shortenText } from '../../../Utils/shortenText';
import useCurrentAnswers from './useCurrentAnswers';

// A longer title would push the count out of its chip.
const MAX_TITLE_LENGTH = 24;

const SectionChips = ({ inspection, showProgress, value, onChange }) => {
  const answers = useCurrentAnswers(inspection);

  const buildOption = ({ id, title, questions }) => {
    const label = shortenText(title, MAX_TITLE_LENGTH);
    if (!showProgress) {
      return { value: id, label };
    }
    const answeredCount = countAnsweredQuestions(questions, answers);
    return answeredCount === questions.length
      ? { value: id, label, icon: 'checkmark' }
      : { value: id, label: `${label} ${answeredCount}/${questions.length}` };
  };

  return (
    <ChipBar
      aria-label="Sections"
      options={inspection.sections.map(buildOption)}
      value={value}
      onChange={onChange}
    />
  );
};

export default SectionChips;
