import {
  checkTextLength,
  cleanText,
  countCharacters,
  TEXT_LIMITS,
  truncateText,
} from '../../src/Domain/text';

test('length counts code points after trimming', () => {
  expect(countCharacters('  a🔧b \n')).toBe(3);
});

test('cleaning removes NUL and lone surrogates, and keeps surrogate pairs', () => {
  expect(cleanText('a\0b\ud83dc🔧')).toBe('abc🔧');
});

test('truncation does not split a surrogate pair', () => {
  expect(truncateText('a🔧🔧', 2)).toBe('a🔧');
});

test.each([
  [2, 'too_short'],
  [3, null],
  [120, null],
  [121, 'too_long'],
])(
  'a title of %i characters has the violation %s',
  (characterCount, expectedViolation) => {
    expect(
      checkTextLength('🔧'.repeat(characterCount), TEXT_LIMITS.title),
    ).toBe(expectedViolation);
  },
);
