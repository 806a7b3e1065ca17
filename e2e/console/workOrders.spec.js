import { SAMPLE_PHOTO_PATH } from '../../dev/fakes/fakePhotoPicker';
import { createTestSite } from '../../dev/testing/testSite';
import { addPhoto } from '../steps/photos';
import { getButton, signIn } from '../steps/shell';
import { openWorkOrder } from '../steps/workOrders';
import { expect, test } from '../support/fixtures';
import { openConsolePage, signInToConsole } from './consolePage';

const TITLE = 'Fix the gate';

const openWorkOrderPage = async (page, subpath = '') => {
  const site = await createTestSite({ workOrders: [{ title: TITLE }] });
  await signInToConsole(page, site);
  await openConsolePage(
    page,
    site,
    `/work-orders/${site.workOrders[0].id}${subpath}`,
  );
  return site;
};

const pressKeys = async (page, keys) => {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
};

test('a photo attached on a phone is displayed in the console', async ({
  page,
  openPhone,
}) => {
  const site = await openWorkOrderPage(page);
  const phone = await openPhone();
  await signIn(phone, site.getLogin('technician'));
  await openWorkOrder(phone, TITLE);

  await addPhoto(phone);
  await expect.poll(async () => (await site.getState()).photos).toHaveLength(1);
  await page.reload();

  await expect(page.getByRole('img', { name: 'Photo 1' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('arrow keys step through the photo viewer', async ({ page }) => {
  await openWorkOrderPage(page);
  // The console stores identical files once.
  const secondPhotoPath = test.info().outputPath('second.jpg');
  await page.screenshot({ path: secondPhotoPath });
  await page
    .getByLabel('Add photos')
    .setInputFiles([SAMPLE_PHOTO_PATH, secondPhotoPath]);
  await page.getByText('Photos saved').waitFor();
  await page.waitForLoadState();
  await page.getByRole('link', { name: 'Photo 1' }).press('Enter');

  await page.keyboard.press('ArrowRight');

  await expect(page.getByRole('dialog')).toContainText('2 of 2');
});

test('a work order is created by keyboard alone', async ({ page }) => {
  const site = await createTestSite();
  await signInToConsole(page, site);
  await openConsolePage(page, site, '/work-orders/new');
  await expect(page.getByLabel('Title')).toBeFocused();

  await page.keyboard.type(TITLE);
  await pressKeys(page, ['Tab', 'Tab']);
  await page.keyboard.type('LHS');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText([
    /Lakeview High School/,
  ]);
  await pressKeys(page, ['Enter', 'Tab', 'ArrowRight', 'Enter']);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  expect((await site.getState()).workOrders).toMatchObject([
    { accountId: site.accounts[0].id, priority: 'high' },
  ]);
});

test('the skip link bypasses the sidebar', async ({ page }) => {
  await openWorkOrderPage(page);

  await pressKeys(page, ['Tab', 'Enter', 'Tab']);

  await expect(
    page.getByRole('link', { name: 'Back to Work orders' }),
  ).toBeFocused();
});

test('a filter keeps the focus after it reloads the list', async ({ page }) => {
  const site = await openWorkOrderPage(page);
  await openConsolePage(page, site, '/work-orders');

  await page.getByLabel('Priority').selectOption('Urgent');

  await page.getByText('Nothing matches').waitFor();
  await expect(page.getByLabel('Priority')).toBeFocused();
});

test('clearing the search field shows the whole list again', async ({
  page,
}) => {
  const site = await openWorkOrderPage(page);
  await openConsolePage(page, site, '/work-orders?q=zeppelin');

  await page.getByRole('searchbox').press('Escape');

  await expect(page.getByRole('link', { name: TITLE })).toBeVisible();
});

test('a stale edit is saved beside the other change after a second submit', async ({
  page,
}) => {
  const site = await openWorkOrderPage(page, '/edit');
  await page.getByLabel('Title').fill('Replace the gate');
  await site.editWorkOrder(site.workOrders[0].id, { priority: 'urgent' });

  await getButton(page, 'Save changes').click();
  await page.getByText('changed while you had it open').waitFor();
  await getButton(page, 'Save changes').click();

  await page.getByText('Changes saved').waitFor();
  expect((await site.getState()).workOrders).toMatchObject([
    { title: 'Replace the gate', priority: 'urgent' },
  ]);
});

test('leaving a form with unsaved input asks first', async ({ page }) => {
  await openWorkOrderPage(page, '/edit');
  await page.getByLabel('Title').fill('Replace the gate');
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    dialog.dismiss();
  });

  await page
    .getByRole('link', { name: 'Dashboard' })
    .click({ noWaitAfter: true });

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('a partly typed due date stops the form', async ({ page }) => {
  await openWorkOrderPage(page, '/edit');
  await page.getByLabel('Due date').pressSequentially('0115');

  await getButton(page, 'Save changes').click();

  await expect(page.getByLabel('Due date')).toBeFocused();
});

test('a double click posts one comment', async ({ page }) => {
  const site = await openWorkOrderPage(page);
  await page.getByLabel('Add comment').fill('Parts are on order.');

  await getButton(page, 'Post comment').dblclick();

  await page.getByText('Comment added').waitFor();
  expect((await site.getState()).comments).toHaveLength(1);
});

test('a closed work order is reopened after a confirmation', async ({
  page,
}) => {
  await openWorkOrderPage(page, '/close');
  await page.getByLabel('Resolution').fill('Oiled the hinge.');
  await getButton(page, 'Close work order').click();
  await page.waitForURL(url => !url.pathname.endsWith('/close'));

  await getButton(page, 'Reopen').click();
  await getButton(page, 'Reopen work order').click();

  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    'Site Supervisor reopened it',
  );
});
