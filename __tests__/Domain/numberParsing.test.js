import { parseNumber, toggleSign } from '../../src/Domain/numberParsing';

describe.each(['.', ','])(
  'with the decimal separator "%s"',
  decimalSeparator => {
    test.each([
      ['2,5', 2.5],
      ['2.5', 2.5],
      ['-18', -18],
      ['−18,5', -18.5],
      [' +7 ', 7],
      ['0', 0],
      ['-0', 0],
      ['.5', 0.5],
      ['2,', 2],
      ['0,125', 0.125],
      ['1234,567', 1234.567],
      ['1,234.5', 1234.5],
      ['1.234,5', 1234.5],
      ['1 234,5', 1234.5],
      ['1,234,567', 1234567],
    ])('%p is read as %p', (text, expectedValue) => {
      expect(parseNumber(text, decimalSeparator)).toEqual({
        value: expectedValue,
        error: null,
      });
    });

    test.each([
      ['-', 'number_incomplete'],
      ['-,', 'number_incomplete'],
      ['1.2.3', 'number_invalid'],
      ['1,23,4', 'number_invalid'],
      ['12 5', 'number_invalid'],
      ['4 °C', 'number_invalid'],
      ['1e5', 'number_invalid'],
      ['5-', 'number_invalid'],
      ['1234567890123456', 'number_too_long'],
    ])('%p gives the error %s', (text, expectedError) => {
      expect(parseNumber(text, decimalSeparator)).toEqual({
        value: null,
        error: expectedError,
      });
    });
  },
);

test('blank text has no value and no error', () => {
  expect(parseNumber('  ')).toEqual({ value: null, error: null });
});

test.each([
  ['1,234', ','],
  ['1.234', '.'],
])('%p is a decimal where the separator is %p', (text, decimalSeparator) => {
  expect(parseNumber(text, decimalSeparator).value).toBe(1.234);
});

test.each([
  ['1,234', '.'],
  ['-12.345', ','],
])('%p is ambiguous where the separator is %p', (text, decimalSeparator) => {
  expect(parseNumber(text, decimalSeparator)).toEqual({
    value: null,
    error: 'number_ambiguous',
  });
});

test.each([
  ['18', '-18'],
  ['-18', '18'],
  ['+2,5', '-2,5'],
  ['', '-'],
])('toggleSign turns %p into %p', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
