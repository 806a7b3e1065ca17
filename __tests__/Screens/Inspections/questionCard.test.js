import { screen } from '@testing-library/react-native';
import {
  addNote,
  answerQuestion,
  createWorkOrderFromAnswer,
  EXIT_QUESTION,
  getQuestionCard,
  showDraft,
  typeAnswer,
} from '../../support/inspectionSteps';
import { addPhoto, waitForThumbnailCount } from '../../support/photoSteps';
import { pressButton } from '../../support/shellSteps';

const SCORE_QUESTION = {
  text: 'Overall condition',
  type: 'score',
  maxScore: 100,
};

test('a score out of 100 is set with a shortcut and adjusted by one', async () => {
  await showDraft([SCORE_QUESTION]);

  await answerQuestion(SCORE_QUESTION.text, '75');
  await pressButton('Increase score');

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('76');
});

test('a typed score above the maximum gets a message', async () => {
  await showDraft([SCORE_QUESTION]);

  await typeAnswer(SCORE_QUESTION.text, '101');

  expect(
    screen.getByText('Enter a whole number from 0 to 100.'),
  ).toBeOnTheScreen();
});

test('a choice that counts as failed offers a work order', async () => {
  await showDraft([
    {
      text: 'Alarm panel',
      type: 'choice',
      choices: ['Normal', 'Fault'],
      failedChoices: ['Fault'],
    },
  ]);

  await answerQuestion('Alarm panel', 'Fault');

  expect(
    screen.getByRole('button', { name: 'Create work order' }),
  ).toBeOnTheScreen();
});

test('typed text returns when N/A is turned off again', async () => {
  await showDraft([{ text: 'Escort', type: 'text' }]);
  await typeAnswer('Escort', 'Dana');

  await answerQuestion('Escort', 'N/A');
  await answerQuestion('Escort', 'N/A');

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Dana');
});

test('a note over the limit is kept whole, with a message', async () => {
  const note = 'a'.repeat(2001);
  await showDraft();

  await addNote(EXIT_QUESTION.text, note);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
  expect(
    screen.getByText('Remove 1 character. The limit is 2,000.'),
  ).toBeOnTheScreen();
});

test('a photo answers a photo question', async () => {
  await showDraft([{ text: 'Service tag', type: 'photo' }]);

  await addPhoto(getQuestionCard('Service tag'));

  expect(screen.getByText('1 of 1 answered')).toBeOnTheScreen();
});

describe('a work order from a failed answer', () => {
  test('is linked from its question in place of the offer', async () => {
    await showDraft();
    await answerQuestion(EXIT_QUESTION.text, 'No');
    await createWorkOrderFromAnswer(EXIT_QUESTION.text);
    expect(
      screen.queryByRole('button', { name: 'Create work order' }),
    ).toBeNull();

    await pressButton(/^Work order created/);

    expect(await screen.findByText('From inspection')).toBeOnTheScreen();
  });

  test("has a copy of the answer's photo", async () => {
    await showDraft();
    await answerQuestion(EXIT_QUESTION.text, 'No');
    await addPhoto(getQuestionCard(EXIT_QUESTION.text));

    await pressButton('Create work order');
    await pressButton('Save');

    await screen.findByText('From inspection');
    await waitForThumbnailCount(1);
  });

  test('has a valid title and the whole text when the question has 249 characters', async () => {
    const text = `${'Is the food contact surface clean '.repeat(8).slice(0, 248)}?`;
    await showDraft([{ text, type: 'yesNo' }]);
    await answerQuestion(text, 'No');

    await pressButton('Create work order');
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: `${text.slice(0, 119)}…` }),
    ).toBeOnTheScreen();
    expect(screen.getByText(`${text}\nAnswer: No`)).toBeOnTheScreen();
  });
});
