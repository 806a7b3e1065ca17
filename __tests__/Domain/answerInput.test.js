import {
  applyInputText,
  parseInputText,
  selectOption,
  toggleNotApplicable,
} from '../../src/Domain/answerInput';

const NUMBER_QUESTION = { type: 'number' };

test('text that does not parse is kept, with a null value', () => {
  expect(applyInputText(NUMBER_QUESTION, { value: 1.2 }, '1.2.')).toMatchObject(
    { value: null, inputText: '1.2.' },
  );
});

test('typing turns N/A off', () => {
  expect(applyInputText(NUMBER_QUESTION, { na: true }, '4').na).toBe(false);
});

test('turning N/A on clears the value', () => {
  expect(toggleNotApplicable(NUMBER_QUESTION, { value: 4, na: false })).toEqual(
    { value: null, na: true },
  );
});

test('turning N/A off restores the typed value', () => {
  const answer = { value: null, inputText: '2,5', na: true };

  expect(toggleNotApplicable(NUMBER_QUESTION, answer).value).toBe(2.5);
});

test('selecting the current option clears an optional answer', () => {
  expect(selectOption({ required: false }, { value: 0 }, 0).value).toBeNull();
});

test('selecting the current option keeps a required answer', () => {
  expect(selectOption({ required: true }, { value: 0 }, 0).value).toBe(0);
});

test.each(['101', '8.5', '-1'])('%p is not a score out of 100', text => {
  expect(parseInputText({ type: 'score', maxScore: 100 }, text)).toEqual({
    value: null,
    error: 'score_invalid',
  });
});
