import { createTestSite } from '../../dev/testing/testSite';
import { expect, test } from '../support/fixtures';
import { chooseAccount, signInToConsole } from './consolePage';
import { uploadInspection } from './uploadInspection';

const TEMPLATE = {
  name: 'Fire check',
  sections: [
    {
      title: 'Exits',
      questions: [{ text: 'Are all exit signs lit?', type: 'yesNo' }],
    },
  ],
};

const getCard = (page, name) => page.getByRole('region', { name, exact: true });

const openLiveDashboard = async (page, siteOptions) => {
  const site = await createTestSite(siteOptions);
  await signInToConsole(page, site);
  await page.getByText('Live', { exact: true }).waitFor();
  return site;
};

test('an open dashboard shows a synced inspection without a reload', async ({
  page,
}) => {
  const site = await openLiveDashboard(page, { templates: [TEMPLATE] });
  const loadedUrls = [];
  page.on('load', () => loadedUrls.push(page.url()));

  await uploadInspection(site, [{ value: false }]);

  await expect(getCard(page, 'Just in from the field')).toContainText(
    'Fire check',
  );
  await expect(getCard(page, 'Most failed questions')).toContainText('1 of 1');
  expect(loadedUrls).toEqual([]);
});

test('a live update keeps the keyboard focus', async ({ page }) => {
  const site = await openLiveDashboard(page);
  const link = page.getByRole('link', { name: 'Open work orders' });
  await link.focus();

  await site.createWorkOrder({ title: 'Fix the gate' });

  await page.getByText('Fix the gate').waitFor();
  await expect(link).toBeFocused();
});

test('an open dashboard returns to sign-in when its session is revoked', async ({
  page,
}) => {
  const site = await openLiveDashboard(page);

  await site.revokeLogins();
  await site.createWorkOrder({});

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('choosing an account filters the dashboard', async ({ page }) => {
  await openLiveDashboard(page, { workOrders: [{}] });

  await chooseAccount(page, 'Cedar Park Elementary');

  await expect(
    getCard(page, 'Open work orders').getByRole('paragraph'),
  ).toHaveText('0');
});

test('choosing All accounts clears the filter', async ({ page }) => {
  await openLiveDashboard(page, { workOrders: [{}] });
  await chooseAccount(page, 'Cedar Park Elementary');
  await page.waitForURL(/account=\w/);

  await chooseAccount(page, 'All accounts');

  await expect(
    getCard(page, 'Open work orders').getByRole('paragraph'),
  ).toHaveText('1');
});

test('the account filter finds an account beyond the first 50', async ({
  page,
}) => {
  const accounts = Array.from({ length: 51 }, (_, index) => ({
    name: `Building ${100 + index}`,
    code: `B${index}`,
  }));
  const site = await openLiveDashboard(page, { accounts });

  await chooseAccount(page, 'Building 150');

  await expect(page).toHaveURL(new RegExp(`account=${site.accounts[50].id}`));
});
