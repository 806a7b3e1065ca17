import { screen, userEvent, within } from '@testing-library/react-native';
import { createTestSite } from '../../dev/testing/testSite';
import { TAB_ROLE } from '../../src/Components/tabRole';
import { renderApp } from './renderApp';

export const pressButton = async name => {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
};

export const fillField = async (label, text) => {
  await userEvent.paste(await screen.findByLabelText(label), text);
};

export const submitSignIn = async ({ hostName, username, password }) => {
  await fillField('Host name', hostName);
  await fillField('User name', username);
  await fillField('Password', password);
  await pressButton('Sign in');
};

export const waitForHome = () => screen.findByRole(TAB_ROLE, { name: 'More' });

export const signIn = async login => {
  await submitSignIn(login);
  await waitForHome();
};

export const openTab = async name => {
  await userEvent.press(await screen.findByRole(TAB_ROLE, { name }));
};

export const syncNow = async () => {
  await openTab('Sync');
  await pressButton('Sync now');
  await screen.findByRole('button', {
    name: 'Sync now',
    busy: false,
  });
};

export const getPendingBadgeCount = () => {
  const badge = within(
    screen.getByRole(TAB_ROLE, { name: 'Sync' }),
  ).queryByText(/^\d+$/);
  return badge ? Number(badge.props.children) : 0;
};

export const openSignOutSheet = async () => {
  await openTab('More');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
};

export const confirmSignOut = async () => {
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
};

export const typeConfirmation = (text = 'DELETE') =>
  fillField(/^Type DELETE/, text);

/** Shows Home for a new site that is created with `siteContent`. */
export const showHome = async (siteContent, username) => {
  const site = await createTestSite(siteContent);
  const platform = renderApp();
  await signIn(site.getLogin(username));
  return { site, platform };
};
