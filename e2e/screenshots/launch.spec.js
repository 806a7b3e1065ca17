import { createTestSite } from '../../dev/testing/testSite';
import { getButton, openTab, signIn } from '../steps/shell';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test('launch', async ({ openPhone }) => {
  const phone = await openPhone({
    configurePlatform: platform => {
      platform.database.open = () => new Promise(() => {});
    },
  });

  await phone.getByLabel('Opening Walkdown').waitFor();

  await captureScreen(phone, 'launch');
});

test('database that fails to open', async ({ openPhone }) => {
  const phone = await openPhone({
    configurePlatform: platform => {
      platform.database.open = () =>
        Promise.reject(new Error('unable to open database file'));
    },
  });

  await getButton(phone, 'Try again').waitFor();

  await captureScreen(phone, 'launch-database-error');
});

test('screen that fails to render', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone();
  await signIn(phone, site.getLogin());
  await phone.evaluate(() =>
    Object.defineProperty(window.previewPlatform, 'storeReview', {
      get: () => {
        throw new Error('storeReview is not available');
      },
    }),
  );

  await openTab(phone, 'More');
  await getButton(phone, 'Try again').waitFor();

  await captureScreen(phone, 'render-error');
});
