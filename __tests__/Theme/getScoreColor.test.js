import getScoreColor from '../../src/Theme/getScoreColor';

test.each([
  [90, 'success'],
  [89.9, 'warningFill'],
  [70, 'warningFill'],
  [69.9, 'error'],
  [0, 'error'],
  [null, 'neutral'],
])('a score of %s uses the %s colour', (scorePercent, expectedColor) => {
  expect(getScoreColor(scorePercent)).toBe(expectedColor);
});
