import cases from '../../server/tests/answer_rule_cases.json';
import {
  computeScoreChange,
  computeScorePercent,
} from '../../src/Domain/scoring';

describe('computeScorePercent', () => {
  test.each(cases.scoring)(
    '$name',
    ({ questions, answers, expectedScorePercent }) => {
      const indexedQuestions = questions.map((question, index) => ({
        ...question,
        id: index,
      }));

      expect(computeScorePercent(indexedQuestions, answers)).toBe(
        expectedScorePercent,
      );
    },
  );
});

describe('computeScoreChange', () => {
  test('has no floating-point remainder', () => {
    expect(computeScoreChange(86.4, 90.1)).toBe(-3.7);
  });

  test.each([
    [null, 50],
    [50, null],
  ])(
    'is null for the scores %p and %p',
    (scorePercent, previousScorePercent) => {
      expect(computeScoreChange(scorePercent, previousScorePercent)).toBeNull();
    },
  );
});
