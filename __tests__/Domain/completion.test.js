import { isBlockingCompletion } from '../../src/Domain/completion';

const REQUIRED_QUESTION = { type: 'yesNo', required: true };

test.each([
  ['an unanswered required question', REQUIRED_QUESTION, { value: null }],
  [
    'a required question with only a note',
    REQUIRED_QUESTION,
    { note: 'Locked' },
  ],
  [
    'an optional number that does not parse',
    { type: 'number' },
    { inputText: '1.2.3' },
  ],
  [
    'a text answer of 2,001 characters',
    { type: 'text' },
    { value: 'a'.repeat(2001) },
  ],
  ['a note of 2,001 characters', { type: 'yesNo' }, { note: 'a'.repeat(2001) }],
])('%s blocks completion', (_name, question, answer) => {
  expect(isBlockingCompletion(question, answer)).toBe(true);
});

test.each([
  ['a required question marked N/A', REQUIRED_QUESTION, { na: true }],
  ['an unanswered optional question', { type: 'yesNo' }, { value: null }],
  [
    'an invalid number marked N/A',
    { type: 'number' },
    { inputText: '1.2.3', na: true },
  ],
  ['a note of 2,000 emoji', { type: 'yesNo' }, { note: '🔥'.repeat(2000) }],
])('%s does not block completion', (_name, question, answer) => {
  expect(isBlockingCompletion(question, answer)).toBe(false);
});
