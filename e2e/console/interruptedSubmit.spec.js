import { SAMPLE_PHOTO_PATH } from '../../dev/fakes/fakePhotoPicker';
import { createTestSite } from '../../dev/testing/testSite';
import { getButton } from '../steps/shell';
import { expect, test } from '../support/fixtures';
import { openConsolePage, signInToConsole, submitForm } from './consolePage';

const RESOLUTION = 'Oiled the hinge.';

let site;

const expectInputSaved = async () =>
  expect(await site.getState()).toMatchObject({
    workOrders: [{ resolution: RESOLUTION }],
    photos: [{ ownerId: site.workOrders[0].id }],
  });

test.beforeEach(async ({ page }) => {
  site = await createTestSite({ workOrders: [{}] });
  await signInToConsole(page, site);
  await openConsolePage(
    page,
    site,
    `/work-orders/${site.workOrders[0].id}/close`,
  );
  await page.getByLabel('Resolution').fill(RESOLUTION);
  await page.getByLabel('Photos').setInputFiles(SAMPLE_PHOTO_PATH);
});

test('a form submitted after its session ended is saved after signing in again', async ({
  page,
  context,
}) => {
  await context.clearCookies();
  await getButton(page, 'Close work order').click();
  await page.getByRole('dialog', { name: 'Your session has ended' }).waitFor();

  await signInToConsole(await context.newPage(), site);
  await submitForm(page, 'Try again');

  await expectInputSaved();
});

test('a form submitted offline is saved when the connection returns', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await getButton(page, 'Close work order').click();
  await page.getByRole('dialog', { name: 'No answer from the site' }).waitFor();

  await context.setOffline(false);
  await submitForm(page, 'Try again');

  await expectInputSaved();
});
