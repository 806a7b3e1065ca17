import { expect } from '@playwright/test';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

// The Sync tab's name continues with its pending count.
export const getTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}($|,)`) });

export const submitSignIn = async (page, { hostName, username, password }) => {
  await page.getByLabel('Host name').fill(hostName);
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
};

export const signIn = async (page, login) => {
  await submitSignIn(page, login);
  await getTab(page, 'More').waitFor();
};

export const openTab = (page, name) => getTab(page, name).click();

export const syncNow = async page => {
  await openTab(page, 'Sync');
  await getButton(page, 'Sync now').click();
  await expect(
    page.getByRole('button', { name: 'Sync now', disabled: true }),
  ).toHaveCount(0);
};
