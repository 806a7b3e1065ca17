import { checkTextLength, countCharacters, TEXT_LIMITS } from '../Domain/text';
import { formatCount, formatNumber } from './formatNumber';

const COUNTER_THRESHOLD_RATIO = 0.8;

const TOO_SHORT_MESSAGES = {
  title: `Enter a title of at least ${TEXT_LIMITS.title.min} characters.`,
  resolution: 'Describe what was done.',
};

/** Returns the message for `text` outside TEXT_LIMITS[fieldName], or undefined. */
export const describeTextError = (fieldName, text) => {
  const limits = TEXT_LIMITS[fieldName];
  switch (checkTextLength(text, limits)) {
    case 'too_short':
      return TOO_SHORT_MESSAGES[fieldName];
    case 'too_long':
      return `Remove ${formatCount(countCharacters(text) - limits.max, 'character')}. The limit is ${formatNumber(limits.max)}.`;
    default:
      return undefined;
  }
};

export const createTextRules = fieldName => ({
  validate: text => describeTextError(fieldName, text),
});

/** Returns TextField's `maxCount` once `text` is near its limit, so that short text shows no counter. */
export const getCounterLimit = (fieldName, text) => {
  const { max } = TEXT_LIMITS[fieldName];
  return countCharacters(text) >= max * COUNTER_THRESHOLD_RATIO
    ? max
    : undefined;
};
