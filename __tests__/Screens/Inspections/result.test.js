import { screen } from '@testing-library/react-native';
import {
  addNote,
  answerQuestion,
  buildNumberedQuestions,
  completeInspection,
  EXIT_QUESTION,
  findQuestionCard,
  showDraft,
} from '../../support/inspectionSteps';
import { pressButton } from '../../support/shellSteps';

const MISSING_ANSWER_MESSAGE = 'Answer this question or choose N/A.';

const completeWithFailure = async () => {
  await showDraft([
    EXIT_QUESTION,
    { text: 'Fire doors', type: 'score', maxScore: 4 },
  ]);
  await answerQuestion(EXIT_QUESTION.text, 'No');
  await addNote(EXIT_QUESTION.text, 'East door sign is out.');
  await answerQuestion('Fire doors', '3');
  await completeInspection();
};

test('a blocked Complete marks every unanswered required question', async () => {
  await showDraft(buildNumberedQuestions(3, { required: true }));
  await answerQuestion('Item 2', 'Yes');

  await pressButton('Complete');

  expect(await screen.findAllByText(MISSING_ANSWER_MESSAGE)).toHaveLength(2);
});

test('answering a marked question removes its mark', async () => {
  await showDraft(buildNumberedQuestions(1, { required: true }));
  await pressButton('Complete');
  await screen.findByText(MISSING_ANSWER_MESSAGE);

  await answerQuestion('Item 1', 'N/A');

  expect(screen.queryByText(MISSING_ANSWER_MESSAGE)).toBeNull();
});

test('the confirmation counts the optional questions that are blank', async () => {
  await showDraft(buildNumberedQuestions(2));

  await pressButton('Complete');

  expect(
    await screen.findByText('2 optional questions left blank.'),
  ).toBeOnTheScreen();
});

test('the result shows the score of each section', async () => {
  await completeWithFailure();

  expect(
    screen.getByRole('button', { name: 'General, 60.0%' }),
  ).toBeOnTheScreen();
});

test('the result counts the passed and the failed answers', async () => {
  await completeWithFailure();

  expect(screen.getByText('1 passed')).toBeOnTheScreen();
  expect(screen.getByText('1 failed')).toBeOnTheScreen();
});

test('a failed answer on the result opens a prefilled work order', async () => {
  await completeWithFailure();

  await pressButton('Create work order');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    EXIT_QUESTION.text,
  );
});

test('an inspection with only N/A answers is not scored', async () => {
  await showDraft();
  await answerQuestion(EXIT_QUESTION.text, 'N/A');

  await completeInspection();

  expect(screen.getByLabelText('Not scored')).toBeOnTheScreen();
});

test('completed answers can be read but not changed', async () => {
  await completeWithFailure();

  await pressButton('View answers');

  const card = await findQuestionCard(EXIT_QUESTION.text);
  expect(card.getByLabelText('No, Failed')).toBeOnTheScreen();
  expect(card.getByText('East door sign is out.')).toBeOnTheScreen();
  expect(card.queryAllByLabelText(/^(Yes|N\/A|Note|Add photo)$/)).toHaveLength(
    0,
  );
});
