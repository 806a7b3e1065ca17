// A double holds 15 decimal digits exactly.
export const MAX_DIGIT_COUNT = 15;

const MINUS_SIGN = /^[-−–]/;
const SIGN = /^[-−–+]\s*/;
const INCOMPLETE_NUMBER = /^[.,]?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each pattern captures the integer part and the fraction.
const NUMBER_FORMATS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234.5 or 1234,5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,5
];

const buildError = error => ({ value: null, error });

export const getLocaleDecimalSeparator = () =>
  (1.5).toLocaleString().includes(',') ? ',' : '.';

/**
 * Reads a number that has either decimal separator. `1,234` and `1.234` are decimals if their
 * separator is `decimalSeparator`, and are otherwise reported as ambiguous.
 *
 * @returns {{value: number | null, error: string | null}} Both are null for blank text.
 */
export const parseNumber = (
  text,
  decimalSeparator = getLocaleDecimalSeparator(),
) => {
  const signedText = text.trim();
  if (signedText === '') {
    return { value: null, error: null };
  }
  const digits = signedText.replace(SIGN, '');
  if (INCOMPLETE_NUMBER.test(digits)) {
    return buildError('number_incomplete');
  }
  if (AMBIGUOUS_NUMBER.test(digits) && !digits.includes(decimalSeparator)) {
    return buildError('number_ambiguous');
  }
  const format = NUMBER_FORMATS.find(pattern => pattern.test(digits));
  if (!format) {
    return buildError('number_invalid');
  }
  const [, groupedInteger, fraction = ''] = digits.match(format);
  const integer = groupedInteger.replace(/\D/g, '');
  if (integer.length + fraction.length > MAX_DIGIT_COUNT) {
    return buildError('number_too_long');
  }
  const magnitude = Number(`${integer}.${fraction}`);
  const isNegative = MINUS_SIGN.test(signedText) && magnitude !== 0;
  return { value: isNegative ? -magnitude : magnitude, error: null };
};

export const toggleSign = text => {
  const signedText = text.trim();
  const digits = signedText.replace(SIGN, '');
  return MINUS_SIGN.test(signedText) ? digits : `-${digits}`;
};
