import ProgressBar from '../../../Components/ProgressBar';
import {
  countAnsweredQuestions,
  listQuestions,
} from '../../../Domain/answerRules';
import useCurrentAnswers from './useCurrentAnswers';

const HeaderProgress = ({ inspection }) => {
  const answers = useCurrentAnswers(inspection);
  const questions = listQuestions(inspection.sections);

  return (
    <ProgressBar
      aria-label="Questions answered"
      progress={countAnsweredQuestions(questions, answers) / questions.length}
      color="accent"
      trackColor="headerControl"
    />
  );
};

export default HeaderProgress;
