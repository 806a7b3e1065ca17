import { screen } from '@testing-library/react-native';
import {
  showTwoPendingRecords,
  waitForPendingCount,
} from '../../support/pendingRecordSteps';
import { restartApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/shellSteps';

afterEach(() => {
  console.error.mockRestore?.();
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
