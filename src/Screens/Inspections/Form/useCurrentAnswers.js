import { useSelector } from 'react-redux';
import { selectAnswerEdits } from '../../../Store/answerEditsSlice';

/** Returns the answers by question id with their edits applied. Every edit re-renders the caller. */
const useCurrentAnswers = inspection => {
  const edits = useSelector(state => selectAnswerEdits(state, inspection.id));
  const answers = { ...inspection.answersByQuestionId };
  for (const [questionId, { fields }] of Object.entries(edits)) {
    answers[questionId] = { ...answers[questionId], ...fields };
  }
  return answers;
};

export default useCurrentAnswers;
