import { screen } from '@testing-library/react-native';
import {
  addWorkOrder,
  showTwoPendingRecords,
  waitForPendingCount,
} from '../../support/pendingRecordSteps';
import { setConnected } from '../../support/renderApp';
import { fillField, openTab, pressButton } from '../../support/shellSteps';

const BANNER_TEXT = 'Enter your password to keep syncing.';

const reconnectWithRevokedLogin = async () => {
  const { site, platform } = await showTwoPendingRecords();
  await site.revokeLogins();
  await setConnected(platform, true);
  await screen.findByText(BANNER_TEXT);
  return site;
};

const submitPassword = async password => {
  await fillField('Password', password);
  await pressButton('Continue sync');
};

test('an automatic sync shows a banner and lets the user keep working', async () => {
  await reconnectWithRevokedLogin();

  await addWorkOrder('Loose handrail');

  await waitForPendingCount(3);
});

test('a manual sync asks for the password only', async () => {
  await reconnectWithRevokedLogin();

  await openTab('Sync');
  await pressButton('Sync now');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(screen.queryByLabelText('User name')).toBeNull();
});

test('the right password uploads the pending records', async () => {
  const site = await reconnectWithRevokedLogin();

  await pressButton(BANNER_TEXT);
  await submitPassword(site.getLogin().password);

  await waitForPendingCount(0);
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a wrong password is reported and the pending records are kept', async () => {
  await reconnectWithRevokedLogin();

  await pressButton(BANNER_TEXT);
  await submitPassword('not the password');

  expect(await screen.findByText(/^Wrong password/)).toBeOnTheScreen();
  await pressButton('Cancel');
  await waitForPendingCount(2);
});
