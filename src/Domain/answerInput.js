import { parseNumber } from './numberParsing';
import { cleanText } from './text';

const parseScore = (text, maxScore) => {
  const digits = text.trim();
  if (digits === '') {
    return { value: null, error: null };
  }
  return /^\d+$/.test(digits) && Number(digits) <= maxScore
    ? { value: Number(digits), error: null }
    : { value: null, error: 'score_invalid' };
};

/** @returns {{value: string | number | null, error: string | null}} */
export const parseInputText = (question, inputText) => {
  switch (question.type) {
    case 'number':
      return parseNumber(inputText);
    case 'score':
      return parseScore(inputText, question.maxScore);
    default:
      return { value: cleanText(inputText) || null, error: null };
  }
};

export const getInputText = answer =>
  answer.na ? '' : (answer.inputText ?? String(answer.value ?? ''));

/** Keeps `inputText` beside the value, so that text that does not parse is saved too. */
export const applyInputText = (question, answer, inputText) => ({
  ...answer,
  value: parseInputText(question, inputText).value,
  inputText,
  na: false,
});

export const applyValue = (answer, value) => ({
  ...answer,
  value,
  inputText: null,
  na: false,
});

/** Selecting the current value again clears an optional answer. A required answer stays. */
export const selectOption = (question, answer, value) =>
  applyValue(
    answer,
    value === answer.value && !question.required ? null : value,
  );

/** N/A keeps the typed text, which becomes the value again when N/A is turned off. */
export const toggleNotApplicable = (question, answer) => {
  if (!answer.na) {
    return { ...answer, value: null, na: true };
  }
  return answer.inputText
    ? applyInputText(question, answer, answer.inputText)
    : applyValue(answer, null);
};
