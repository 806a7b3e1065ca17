import { screen } from '@testing-library/react-native';
import { showTwoPendingRecords } from '../support/pendingRecordSteps';
import {
  confirmSignOut,
  openSignOutSheet,
  typeConfirmation,
} from '../support/shellSteps';

test('Sign-out guard: with 2 unsynced records, sign-out names them and needs confirmation', async () => {
  await showTwoPendingRecords();

  await openSignOutSheet();

  expect(screen.getByText("2 records haven't been uploaded")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();

  await typeConfirmation();
  await confirmSignOut();

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
