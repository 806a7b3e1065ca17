import { screen } from '@testing-library/react-native';
import * as QuestionFrameModule from '../../../src/Screens/Inspections/Question/QuestionFrame';
import {
  answerQuestion,
  EXIT_QUESTION,
  showDraft,
} from '../../support/inspectionSteps';
import {
  showTwoPendingRecords,
  waitForPendingCount,
} from '../../support/pendingRecordSteps';
import { restartApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/shellSteps';

afterEach(() => {
  console.error.mockRestore?.();
  QuestionFrameModule.default.mockRestore?.();
});

test('a database that fails to open shows the recovery screen and keeps its records', async () => {
  const { platform } = await showTwoPendingRecords();
  jest
    .spyOn(platform.database, 'open')
    .mockRejectedValueOnce(new Error('unable to open database file'));

  await restartApp(platform);

  expect(await screen.findByText("Couldn't open your data")).toBeOnTheScreen();
  await pressButton('Try again');
  await waitForPendingCount(2);
});

test('a render error shows the recovery screen and keeps the records', async () => {
  const { platform } = await showTwoPendingRecords();
  // React logs every error that an error boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(platform, 'storeReview', {
    get: () => {
      throw new Error('storeReview failed during render');
    },
  });

  await openTab('More');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Try again');
  await waitForPendingCount(2);
});

test('Try again does not reopen a draft that fails to render', async () => {
  await showDraft();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(QuestionFrameModule, 'default').mockImplementation(() => {
    throw new Error('QuestionFrame failed during render');
  });
  await answerQuestion(EXIT_QUESTION.text, 'Yes');

  await pressButton('Try again');

  await screen.findByText('Drafts');
  await openTab('More');
  expect(await screen.findByText('Contact us')).toBeOnTheScreen();
});
