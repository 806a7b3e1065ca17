import ListRow from '../../../Components/ListRow';
import { isAnswered, listQuestions } from '../../../Domain/answerRules';
import { formatCount } from '../../../Utils/formatNumber';
import useCurrentAnswers from './useCurrentAnswers';

const FirstUnansweredRow = ({ inspection, onPress }) => {
  const answers = useCurrentAnswers(inspection);
  const unansweredQuestions = listQuestions(inspection.sections).filter(
    question => !isAnswered(question, answers[question.id]),
  );

  if (unansweredQuestions.length === 0) {
    return null;
  }
  return (
    <ListRow
      icon="locate-outline"
      title="Go to first unanswered"
      subtitle={`${formatCount(unansweredQuestions.length, 'question')} left`}
      onPress={() => onPress(unansweredQuestions[0])}
    />
  );
};

export default FirstUnansweredRow;
