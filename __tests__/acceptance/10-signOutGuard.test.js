import { screen } from '@testing-library/react-native';
import { showTwoPendingRecords } from '../support/pendingRecordSteps';
import {
  confirmSignOut,
  openSignOutSheet,
  typeConfirmation,
} from '../support/shellSteps';

test('Sign-out guard', async () => {
  await showTwoPendingRecords();

  await openSignOutSheet();

  expect(screen.getByText("2 records haven't been uploaded")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();

  await typeConfirmation();
  await confirmSignOut();

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
