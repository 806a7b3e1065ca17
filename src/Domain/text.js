import { AppError } from './AppError';

/** Limits in Unicode code points after trimming, as the site counts them. */
export const TEXT_LIMITS = {
  title: { min: 3, max: 120 },
  description: { min: 0, max: 5000 },
  comment: { min: 1, max: 1000 },
  resolution: { min: 1, max: 2000 },
  note: { min: 0, max: 2000 },
  textAnswer: { min: 0, max: 2000 },
};

const isLoneSurrogate = character =>
  character.length === 1 && character >= '\ud800' && character <= '\udfff';

/** Removes NUL and lone surrogates, which the site's database cannot store. */
export const stripUnstorableCharacters = text =>
  Array.from(text)
    .filter(character => character !== '\0' && !isLoneSurrogate(character))
    .join('');

export const cleanText = text => stripUnstorableCharacters(text).trim();

export const countCharacters = text => Array.from(cleanText(text)).length;

export const truncateText = (text, maxCount) =>
  Array.from(cleanText(text)).slice(0, maxCount).join('').trimEnd();

/** @returns {'too_short' | 'too_long' | null} */
export const checkTextLength = (text, { min, max }) => {
  const characterCount = countCharacters(text);
  if (characterCount < min) {
    return 'too_short';
  }
  return characterCount > max ? 'too_long' : null;
};

/** Returns the cleaned text, or throws if the site would refuse its length. */
export const requireValidText = (text, limits) => {
  const violation = checkTextLength(text, limits);
  if (violation) {
    throw new AppError(
      `text_${violation}`,
      `Expected ${limits.min} to ${limits.max} characters, received ${countCharacters(text)}`,
    );
  }
  return cleanText(text);
};
