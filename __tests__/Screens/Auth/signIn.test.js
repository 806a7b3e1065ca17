import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import {
  neverRespond,
  respondWithHtml,
  respondWithJson,
} from '../../../dev/testing/faultProxy';
import { REQUEST_TIMEOUT_MS } from '../../../src/API/sendRequest';
import { showProxiedSignIn } from '../../support/proxiedApp';
import { renderApp, restartApp, setConnected } from '../../support/renderApp';
import {
  pressButton,
  showHome,
  signIn,
  submitSignIn,
  waitForHome,
} from '../../support/shellSteps';

const findOnlyError = options => screen.findByRole('alert', {}, options);

test('empty fields each get their own error', async () => {
  renderApp();

  await pressButton('Sign in');

  expect(
    await screen.findByText("Enter your organisation's host name."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter your user name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('a malformed host name is refused before any request', async () => {
  const { proxy } = await showProxiedSignIn();

  await submitSignIn({
    ...proxy.getLogin(),
    hostName: `my site.${proxy.hostName}`,
  });

  expect(await findOnlyError()).toHaveTextContent(/Enter a host name like/);
  expect(proxy.listRequests()).toEqual([]);
});

test('a pasted URL in upper case signs in', async () => {
  const { proxy } = await showProxiedSignIn();

  await signIn({
    ...proxy.getLogin(),
    hostName: ` https://${proxy.hostName}/console `.toUpperCase(),
  });

  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

test('a wrong password is reported', async () => {
  const { proxy } = await showProxiedSignIn();

  await submitSignIn({ ...proxy.getLogin(), password: 'not the password' });

  expect(await findOnlyError()).toHaveTextContent(
    /Wrong user name or password/,
  );
});

test('the typed values stay after a wrong password', async () => {
  const { proxy } = await showProxiedSignIn();

  await submitSignIn({ ...proxy.getLogin(), password: 'not the password' });

  await findOnlyError();
  expect(screen.getByLabelText('Host name')).toHaveDisplayValue(proxy.hostName);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'not the password',
  );
});

test('a site without a subscription is reported', async () => {
  const { site } = await showProxiedSignIn();
  await site.endSubscription();

  await submitSignIn(site.getLogin());

  expect(await findOnlyError()).toHaveTextContent(/no active subscription/);
});

test('a phone without a connection is reported as offline', async () => {
  const { site, platform } = await showProxiedSignIn();
  await setConnected(platform, false);

  await submitSignIn(site.getLogin());

  expect(await findOnlyError()).toHaveTextContent(/You're offline/);
});

test.each([
  [
    500,
    respondWithJson(500, { code: 'server_error' }),
    /The site had a problem/,
  ],
  [502, respondWithHtml(502), /The site had a problem/],
  [429, respondWithJson(429, { code: 'rate_limited' }), /Too many attempts/],
])(
  'status %d is not reported as wrong credentials',
  async (_status, fault, expectedMessage) => {
    const { proxy } = await showProxiedSignIn();
    proxy.addRule({ fault });

    await submitSignIn(proxy.getLogin());

    expect(await findOnlyError()).toHaveTextContent(expectedMessage);
  },
);

test('a timeout is not reported as wrong credentials', async () => {
  const { proxy } = await showProxiedSignIn();
  proxy.addRule({ fault: neverRespond });

  await submitSignIn(proxy.getLogin());

  expect(
    await findOnlyError({ timeout: 2 * REQUEST_TIMEOUT_MS }),
  ).toHaveTextContent(/took too long to answer/);
});

test('a failed attempt can be repeated without retyping', async () => {
  const { proxy } = await showProxiedSignIn();
  proxy.addRule({ fault: respondWithHtml(503), count: 1 });
  await submitSignIn(proxy.getLogin());
  await findOnlyError();

  await pressButton('Sign in');

  expect(await waitForHome()).toBeOnTheScreen();
});

test('a later launch opens Home while offline', async () => {
  const { platform } = await showHome();
  await setConnected(platform, false);

  await restartApp(platform);

  await waitForHome();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test('a reinstalled app opens on Sign in although the keychain holds a session', async () => {
  const { platform } = await showHome();
  await screen.unmountAsync();

  renderApp({ ...createFakePlatform(), secureStorage: platform.secureStorage });

  expect(
    await screen.findByRole('heading', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test("VoiceOver reads a field's error", async () => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  renderApp();

  await pressButton('Sign in');

  await screen.findByText('Enter your password.');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter your password.', { queue: true });
});
