import { screen } from '@testing-library/react-native';
import { neverRespond, respondWithJson } from '../../../dev/testing/faultProxy';
import { showProxiedSignIn } from '../../support/proxiedApp';
import { restartApp } from '../../support/renderApp';
import {
  confirmSignOut,
  pressButton,
  submitSignIn,
  waitForHome,
} from '../../support/shellSteps';

// Sync does not retry this error by itself, so only the user's Retry can continue.
const subscriptionEnded = respondWithJson(403, { code: 'subscription_ended' });

const showFirstSync = async accountsFault => {
  const context = await showProxiedSignIn();
  context.proxy.addRule({ path: '/sync/accounts', fault: accountsFault });
  await submitSignIn(context.proxy.getLogin());
  await screen.findByRole('heading', { name: 'First sync' });
  return context;
};

test('shows the progress of each entity', async () => {
  const { site } = await showFirstSync(neverRespond);

  expect(await screen.findByText('80%')).toBeOnTheScreen();
  expect(screen.getByText(`${site.users.length} downloaded`)).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('Retry after a failure leads to Home', async () => {
  const { proxy } = await showFirstSync(subscriptionEnded);
  await screen.findByText(/no active subscription/);
  proxy.clearRules();

  await pressButton('Retry');

  expect(await waitForHome()).toBeOnTheScreen();
});

test('the user can sign out while it is still running', async () => {
  await showFirstSync(neverRespond);

  await pressButton('Sign out');
  await screen.findByText(/^Nothing is waiting to upload/);
  await confirmSignOut();

  expect(screen.getByLabelText('Host name')).toBeOnTheScreen();
});

test('the next launch resumes it after the app was ended', async () => {
  const { platform } = await showFirstSync(neverRespond);
  await screen.findByText('80%');

  await restartApp(platform);

  await screen.findByText('80%');
  expect(screen.getAllByText('Up to date')).toHaveLength(4);
});
