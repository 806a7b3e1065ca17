import cases from '../../server/tests/answer_rule_cases.json';
import {
  countOutcomes,
  isAnswered,
  isFailed,
  isPassed,
} from '../../src/Domain/answerRules';

describe('isFailed', () => {
  test.each(cases.failure)(
    '$name',
    ({ question, answer, expectedIsFailed }) => {
      expect(isFailed(question, answer)).toBe(expectedIsFailed);
    },
  );
});

describe('isAnswered', () => {
  test.each(cases.answered)(
    '$name',
    ({ question, answer, expectedIsAnswered }) => {
      expect(isAnswered(question, answer)).toBe(expectedIsAnswered);
    },
  );
});

test('a number with no allowed range does not count as passed', () => {
  expect(
    isPassed({ type: 'number', minValue: null, maxValue: null }, { value: 3 }),
  ).toBe(false);
});

test('countOutcomes counts passed, failed and N/A answers and skips blank ones', () => {
  const answers = [
    { value: true },
    { value: true },
    { value: false },
    { na: true },
    { value: null },
  ];
  const questions = answers.map((_, index) => ({ id: index, type: 'yesNo' }));

  expect(countOutcomes(questions, answers)).toEqual({
    passedCount: 2,
    failedCount: 1,
    notApplicableCount: 1,
  });
});
