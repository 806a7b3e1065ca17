import { formatCount, formatScore } from '../../src/Utils/formatNumber';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2340, '2,340 photos'],
])('formatCount shows %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});

test.each([
  [0, '0.0%'],
  [50, '50.0%'],
  [81.3, '81.3%'],
  [null, 'Not scored'],
])('formatScore shows %s as "%s"', (scorePercent, expectedText) => {
  expect(formatScore(scorePercent)).toBe(expectedText);
});
