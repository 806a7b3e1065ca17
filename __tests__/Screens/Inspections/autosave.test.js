import { act, screen, userEvent } from '@testing-library/react-native';
import {
  addNote,
  answerQuestion,
  EXIT_QUESTION,
  findQuestionCard,
  getQuestionCard,
  leaveForm,
  showDraft,
  typeAnswer,
  waitUntilSaved,
} from '../../support/inspectionSteps';
import { restartApp } from '../../support/renderApp';
import { pressButton } from '../../support/shellSteps';

const TEXT_QUESTION = { text: 'Name of the escort', type: 'text' };

const typeWithDiskFull = async text => {
  const { platform } = await showDraft([TEXT_QUESTION]);
  platform.database.setDiskFull(true);
  await typeAnswer(TEXT_QUESTION.text, text);
  await screen.findByText('Not saved yet');
  return platform;
};

test('text in a field that still has the focus survives a restart', async () => {
  const { platform } = await showDraft([TEXT_QUESTION]);
  await typeAnswer(TEXT_QUESTION.text, 'Dana ');
  await waitUntilSaved();

  await restartApp(platform);

  expect(await screen.findByLabelText('Answer')).toHaveProp('value', 'Dana ');
});

test('the form does not say Saved before the commit', async () => {
  const { platform } = await showDraft();
  const resumeWrites = platform.database.pauseWrites();

  await answerQuestion(EXIT_QUESTION.text, 'Yes');

  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await act(async () => resumeWrites());
  expect(await waitUntilSaved()).toBeOnTheScreen();
});

test('the draft reopens with its answers after the app is ended while the camera is open', async () => {
  const { platform } = await showDraft();
  await answerQuestion(EXIT_QUESTION.text, 'No');
  await addNote(EXIT_QUESTION.text, 'East door sign is out.');
  platform.photoPicker.setNextFiles(new Promise(() => {}));
  await userEvent.press(
    getQuestionCard(EXIT_QUESTION.text).getByRole('button', {
      name: 'Add photo',
    }),
  );
  await pressButton('Take photo');

  await restartApp(platform);

  const card = await findQuestionCard(EXIT_QUESTION.text);
  expect(card.getByRole('radio', { name: 'No' })).toBeChecked();
  expect(card.getByLabelText('Note')).toHaveDisplayValue(
    'East door sign is out.',
  );
});

test('a draft that the user has left does not reopen after a restart', async () => {
  const { platform } = await showDraft();
  await leaveForm();
  await screen.findByText('Drafts');

  await restartApp(platform);

  expect(await screen.findByText('Drafts')).toBeOnTheScreen();
  expect(screen.queryByText(EXIT_QUESTION.text)).toBeNull();
});

describe('when the disk is full', () => {
  test('the input stays on screen with an error, and the form does not say Saved', async () => {
    await typeWithDiskFull('Dana');

    const card = getQuestionCard(TEXT_QUESTION.text);
    expect(card.getByLabelText('Answer')).toHaveDisplayValue('Dana');
    expect(card.getByText(/^Not saved\. Free up storage/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved on this phone')).toBeNull();
  });

  test('the input is saved with no further action once there is space', async () => {
    const platform = await typeWithDiskFull('Dana');

    platform.database.setDiskFull(false);
    await waitUntilSaved();
    await restartApp(platform);

    expect(await screen.findByLabelText('Answer')).toHaveDisplayValue('Dana');
  });

  test('leaving the form asks first', async () => {
    await typeWithDiskFull('Dana');

    await leaveForm();

    expect(
      await screen.findByText("Some answers aren't saved"),
    ).toBeOnTheScreen();
  });

  test('Complete reports the error and keeps the input', async () => {
    await typeWithDiskFull('Dana');

    await pressButton('Complete');
    await screen.findByText('Complete this inspection?');
    await pressButton('Complete');

    expect(
      await screen.findByText(/^The inspection couldn't be saved/),
    ).toBeOnTheScreen();
    expect(await screen.findByLabelText('Answer')).toHaveDisplayValue('Dana');
  });
});
