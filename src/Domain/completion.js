import { parseInputText } from './answerInput';
import { hasValue, isAnswered } from './answerRules';
import { checkTextLength, TEXT_LIMITS } from './text';

/** Returns the error code of typed input that cannot be submitted, or null. */
export const findInputError = (question, answer) => {
  if (hasValue(answer)) {
    const isTooLong =
      question.type === 'text' &&
      checkTextLength(answer.value, TEXT_LIMITS.textAnswer);
    return isTooLong ? 'text_too_long' : null;
  }
  return answer.inputText && !answer.na
    ? parseInputText(question, answer.inputText).error
    : null;
};

const isNoteTooLong = answer =>
  checkTextLength(answer.note ?? '', TEXT_LIMITS.note) === 'too_long';

export const isRequiredAnswerMissing = (question, answer) =>
  question.required && !isAnswered(question, answer);

export const isBlockingCompletion = (question, answer) =>
  isRequiredAnswerMissing(question, answer) ||
  findInputError(question, answer) !== null ||
  isNoteTooLong(answer);

export const findBlockingQuestions = (questions, answersByQuestionId) =>
  questions.filter(question =>
    isBlockingCompletion(question, answersByQuestionId[question.id]),
  );
