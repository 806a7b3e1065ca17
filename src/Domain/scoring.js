import { hasValue } from './answerRules';

// Binary floating point turns 23 / 80 into 28.7499…%, which rounds down. Weights
// therefore become integers, in billionths, and the arithmetic is exact.
const WEIGHT_SCALE = 1e9;

const isScored = question => ['yesNo', 'score'].includes(question.type);

const getMaxPoints = question =>
  question.type === 'yesNo' ? 1 : question.maxScore;

const sumWeightedPoints = (questions, getPoints) =>
  questions.reduce((sum, question) => {
    const weight = BigInt(Math.round((question.weight ?? 1) * WEIGHT_SCALE));
    return sum + weight * BigInt(getPoints(question));
  }, 0n);

/** Returns the percentage rounded half up to 1 decimal, or null if no answer is scored. */
export const computeScorePercent = (questions, answersByQuestionId) => {
  const scoredQuestions = questions.filter(
    question =>
      isScored(question) && hasValue(answersByQuestionId[question.id]),
  );
  const maxPoints = sumWeightedPoints(scoredQuestions, getMaxPoints);
  if (maxPoints === 0n) {
    return null;
  }
  const earnedPoints = sumWeightedPoints(scoredQuestions, question =>
    Number(answersByQuestionId[question.id].value),
  );
  // Integer division truncates, so adding half of the divisor rounds half up.
  const tenthsOfPercent = (earnedPoints * 2000n + maxPoints) / (maxPoints * 2n);
  return Number(tenthsOfPercent) / 10;
};

/** Returns the difference in percentage points, or null if either score is null. */
export const computeScoreChange = (scorePercent, previousScorePercent) =>
  scorePercent === null || previousScorePercent === null
    ? null
    : Math.round((scorePercent - previousScorePercent) * 10) / 10;
