import AxeBuilder from '@axe-core/playwright';
import { getButton } from '../steps/shell';
import { expect } from '../support/fixtures';

const SERIOUS_IMPACTS = ['serious', 'critical'];

export const signInToConsole = async (page, site, username = 'supervisor') => {
  await page.goto(`${site.url}/console/`);
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password').fill(site.getLogin(username).password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
};

export const openConsolePage = (page, site, path) =>
  page.goto(`${site.url}/console${path}`);

export const clickAndLoad = async (page, locator) => {
  await Promise.all([page.waitForEvent('load'), locator.click()]);
};

export const submitForm = (page, buttonName) =>
  clickAndLoad(page, getButton(page, buttonName));

export const getField = (page, label) =>
  page.getByLabel(label, { exact: true });

export const followLink = (page, name) =>
  clickAndLoad(page, page.getByRole('link', { name, exact: true }).first());

export const chooseAccount = async (page, accountName, label = 'Account') => {
  await page
    .getByRole('combobox', { name: label })
    .pressSequentially(accountName);
  await page
    .getByRole('listbox')
    .getByRole('option', { name: accountName })
    .click();
};

export const expectAccessible = async page => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect(descriptions, page.url()).toEqual([]);
};
