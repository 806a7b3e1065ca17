import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../Components/Chip';
import FieldError from '../../../Components/FieldError';
import Tag from '../../../Components/Tag';
import { toggleNotApplicable } from '../../../Domain/answerInput';
import { isFailed } from '../../../Domain/answerRules';
import {
  findInputError,
  isBlockingCompletion,
  isRequiredAnswerMissing,
} from '../../../Domain/completion';
import { editAnswer, selectAnswerEdits } from '../../../Store/answerEditsSlice';
import ChoiceInput from '../Inputs/ChoiceInput';
import NumberInput from '../Inputs/NumberInput';
import ScoreInput from '../Inputs/ScoreInput';
import TextAnswerInput from '../Inputs/TextAnswerInput';
import YesNoInput from '../Inputs/YesNoInput';
import AnswerAttachments from './AnswerAttachments';
import PreviousFailure from './PreviousFailure';
import QuestionFrame from './QuestionFrame';
import WorkOrderActions from './WorkOrderActions';

// A photo question has no input of its own: its attached photos are the answer.
const INPUTS_BY_TYPE = {
  yesNo: YesNoInput,
  score: ScoreInput,
  choice: ChoiceInput,
  number: NumberInput,
  text: TextAnswerInput,
};

const QuestionCard = ({
  inspectionId,
  question,
  storedAnswer,
  details,
  wasCompletionBlocked,
}) => {
  const dispatch = useDispatch();
  const selectEdit = state =>
    selectAnswerEdits(state, inspectionId)[question.id];
  const editedFields = useSelector(state => selectEdit(state)?.fields);
  const hasSaveFailed = useSelector(
    state => selectEdit(state)?.saveState === 'failed',
  );

  const answer = { ...storedAnswer, ...editedFields };
  const Input = INPUTS_BY_TYPE[question.type];
  const inputError = findInputError(question, answer);
  // A lone sign or separator is the start of a number, until the user tries to complete.
  const isStillTyping =
    inputError === 'number_incomplete' && !wasCompletionBlocked;
  const isMarked =
    wasCompletionBlocked && isBlockingCompletion(question, answer);

  const handleChange = ({ value, inputText, na, note }) => {
    dispatch(
      editAnswer({
        inspectionId,
        questionId: question.id,
        fields: { value, inputText, na, note },
      }),
    );
  };

  return (
    <QuestionFrame
      text={question.text}
      required={question.required}
      hasError={isMarked || hasSaveFailed}
      trailing={
        question.type !== 'yesNo' && (
          <Chip
            role="checkbox"
            label="N/A"
            isSelected={answer.na}
            onPress={() => handleChange(toggleNotApplicable(question, answer))}
          />
        )
      }
    >
      {details.previousFailure && (
        <PreviousFailure failure={details.previousFailure} />
      )}
      {Input && (
        <Input
          question={question}
          answer={answer}
          errorCode={isStillTyping ? null : inputError}
          onChange={handleChange}
        />
      )}
      {question.type !== 'yesNo' && isFailed(question, answer) && (
        <Tag plain tone="error" icon="close-circle" label="Counts as failed" />
      )}
      {isMarked && !inputError && isRequiredAnswerMissing(question, answer) && (
        <FieldError
          message={
            question.type === 'photo'
              ? 'Add a photo or choose N/A.'
              : 'Answer this question or choose N/A.'
          }
        />
      )}
      {hasSaveFailed && (
        <FieldError message="Not saved. Free up storage on this phone, and it will save by itself." />
      )}
      <AnswerAttachments
        question={question}
        answer={answer}
        photos={details.photos}
        onChange={handleChange}
      />
      <WorkOrderActions
        inspectionId={inspectionId}
        question={question}
        answer={answer}
        details={details}
      />
    </QuestionFrame>
  );
};

export default memo(QuestionCard);
