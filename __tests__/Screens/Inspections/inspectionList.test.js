import { screen } from '@testing-library/react-native';
import {
  ACCOUNT_NAME,
  answerQuestion,
  buildNumberedQuestions,
  completeInspection,
  EXIT_QUESTION,
  leaveForm,
  leaveResult,
  openDraft,
  showDraft,
  startInspection,
  TEMPLATE_NAME,
} from '../../support/inspectionSteps';
import { setConnected } from '../../support/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  syncNow,
} from '../../support/shellSteps';

test('a draft shows its progress after the user leaves the form', async () => {
  await showDraft(buildNumberedQuestions(3));
  await answerQuestion('Item 1', 'Yes');

  await leaveForm();

  await screen.findByText('Drafts');
  expect(await screen.findByText('1 of 3 answered')).toBeOnTheScreen();
});

test('a draft opened from the list has its answers', async () => {
  await showDraft();
  await answerQuestion(EXIT_QUESTION.text, 'No');
  await leaveForm();
  await screen.findByText('Drafts');

  await openDraft();

  expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
});

test('search narrows the list by account', async () => {
  await showDraft();
  await leaveForm();
  await startInspection({ accountName: 'Cedar Park Elementary' });
  await leaveForm();

  await fillField('Search inspections', 'cedar');

  expect(await screen.findByText('Cedar Park Elementary')).toBeOnTheScreen();
  expect(screen.queryByText(ACCOUNT_NAME)).toBeNull();
});

test('an uploaded inspection moves to the Synced filter', async () => {
  const { platform } = await showDraft();
  await answerQuestion(EXIT_QUESTION.text, 'Yes');
  await completeInspection();
  await leaveResult();

  await setConnected(platform, true);
  await syncNow();
  await openTab('Inspections');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  await openTab('Synced 1');
  expect(await screen.findByLabelText('Score 100.0%')).toBeOnTheScreen();
});

describe('discarding a draft', () => {
  test('removes it from the list after confirmation', async () => {
    await showDraft();
    await leaveForm();

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await showDraft();
    await leaveForm();

    await pressButton('Discard draft');
    await pressButton('Keep draft');

    expect(await screen.findByText(TEMPLATE_NAME)).toBeOnTheScreen();
  });

  test('from its form returns to the list', async () => {
    await showDraft();

    await pressButton('More options');
    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
  });
});
