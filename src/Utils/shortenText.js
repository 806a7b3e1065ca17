import { countCharacters, truncateText } from '../Domain/text';

export const shortenText = (text, maxCount) =>
  countCharacters(text) > maxCount
    ? `${truncateText(text, maxCount - 1)}…`
    : text;
