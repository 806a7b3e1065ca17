import { createDemoSite, createTestSite } from '../../dev/testing/testSite';
import { getButton, signIn, submitSignIn } from '../steps/shell';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
  SERVER_ERROR,
} from '../steps/siteFaults';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline, restartApp } from '../support/phone';

test('sign in', async ({ openPhone }) => {
  const site = await createTestSite();
  const login = site.getLogin();
  const phone = await openPhone();
  const captureFailure = async (name, credentials, expectedText) => {
    await submitSignIn(phone, { ...login, ...credentials });
    await phone.getByText(expectedText).waitFor();
    await captureScreen(phone, name);
  };

  await getButton(phone, 'Sign in').waitFor();
  await captureScreen(phone, 'sign-in');
  await captureFailure(
    'sign-in-invalid',
    { hostName: 'not a host', username: '', password: '' },
    'Enter your password.',
  );
  await captureFailure(
    'sign-in-site-not-found',
    { hostName: `x${site.hostName}` },
    'Site not found',
  );
  await captureFailure(
    'sign-in-wrong-credentials',
    { password: 'not the password' },
    'Wrong user name',
  );
  await site.endSubscription();
  await captureFailure('sign-in-no-subscription', {}, 'no active subscription');
  await goOffline(phone);
  await captureFailure('sign-in-offline', {}, "You're offline");
});

test('sign in, loading', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone();
  await holdRequests(phone, '**/auth/login');

  await submitSignIn(phone, site.getLogin());

  await captureScreen(phone, 'sign-in-loading');
});

test('first sync, in progress', async ({ openPhone }) => {
  const site = await createDemoSite();
  const phone = await openPhone();
  await holdRequests(phone, /\/sync\/(accounts|workorders\?since)/);
  await rewriteResponses(phone, '**/sync/workorders', {
    hasMore: true,
    totalCount: 120,
  });

  await submitSignIn(phone, site.getLogin());
  await phone.getByText('of 120').waitFor();

  await captureScreen(phone, 'first-sync');
});

test('first sync, failed', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone();
  await failRequests(phone, '**/sync/accounts*', SERVER_ERROR);

  await submitSignIn(phone, site.getLogin());
  await getButton(phone, 'Retry').waitFor();

  await captureScreen(phone, 'first-sync-failed');
  await goOffline(phone);
  await captureScreen(phone, 'first-sync-offline');
});

test('expired session', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone();
  await signIn(phone, site.getLogin());
  await site.revokeLogins();
  await restartApp(phone);
  const banner = getButton(phone, 'Enter your password to keep syncing.');

  await banner.waitFor();
  await captureScreen(phone, 'session-expired-banner');
  await banner.click();
  await captureScreen(phone, 'session-expired');
  await phone.getByLabel('Password', { exact: true }).fill('not the password');
  await getButton(phone, 'Continue sync').click();
  await phone.getByText('Wrong password').waitFor();
  await captureScreen(phone, 'session-expired-wrong-password');
});
