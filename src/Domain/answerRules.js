import { cleanText } from './text';

const isPresent = value => value !== null && value !== undefined;

export const listQuestions = sections =>
  sections.flatMap(section => section.questions);

export const hasValue = answer => isPresent(answer?.value) && !answer.na;

export const hasAllowedRange = ({ minValue, maxValue }) =>
  isPresent(minValue) || isPresent(maxValue);

export const isAnswered = (question, answer) => {
  if (answer?.na) {
    return true;
  }
  switch (question.type) {
    case 'photo':
      return answer?.photoCount > 0;
    case 'text':
      return hasValue(answer) && cleanText(answer.value) !== '';
    default:
      return hasValue(answer);
  }
};

/** Returns whether `value` fails, or null if `question` has no failure rule. */
const applyFailureRule = (question, value) => {
  switch (question.type) {
    case 'yesNo':
      return value === false;
    case 'score':
      return value < question.maxScore / 2;
    case 'number':
      return hasAllowedRange(question)
        ? value < (question.minValue ?? -Infinity) ||
            value > (question.maxValue ?? Infinity)
        : null;
    case 'choice':
      return question.failedChoices?.length > 0
        ? question.failedChoices.includes(value)
        : null;
    default:
      return null;
  }
};

export const isFailed = (question, answer) =>
  hasValue(answer) && applyFailureRule(question, answer.value) === true;

export const isPassed = (question, answer) =>
  hasValue(answer) && applyFailureRule(question, answer.value) === false;

export const countAnsweredQuestions = (questions, answersByQuestionId) =>
  questions.filter(question =>
    isAnswered(question, answersByQuestionId[question.id]),
  ).length;

export const findFailedQuestions = (questions, answersByQuestionId) =>
  questions.filter(question =>
    isFailed(question, answersByQuestionId[question.id]),
  );

export const countOutcomes = (questions, answersByQuestionId) => {
  const countMatches = predicate =>
    questions.filter(question =>
      predicate(question, answersByQuestionId[question.id]),
    ).length;
  return {
    passedCount: countMatches(isPassed),
    failedCount: countMatches(isFailed),
    notApplicableCount: countMatches((_question, answer) => answer?.na),
  };
};
