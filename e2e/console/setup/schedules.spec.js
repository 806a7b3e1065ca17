import { getButton } from '../../steps/shell';
import { expect, test } from '../../support/fixtures';
import { chooseAccount, getField, submitForm } from '../consolePage';
import { FIRE_CHECK } from './editorSteps';
import { signInAsAdmin, startSchedule } from './setupSteps';

test.beforeEach(async ({ page }) => {
  await signInAsAdmin(page, { templates: [FIRE_CHECK] });
  await startSchedule(page, FIRE_CHECK.name);
});

test('the next due dates follow the form', async ({ page }) => {
  await getField(page, 'Starts on').fill('2099-01-31');

  await expect(
    page.getByRole('region', { name: 'Next due dates' }),
  ).toContainText('Feb 28, 2099');
});

test('Remove all empties the chosen accounts', async ({ page }) => {
  await chooseAccount(page, 'Lakeview High School', 'Accounts');
  await page.keyboard.press('Escape');

  await getButton(page, 'Remove all').click();

  await expect(page.locator('#account_ids option:checked')).toHaveCount(0);
});

test('All accounts schedules every account', async ({ page }) => {
  await getButton(page, 'All accounts').click();
  await expect(page.locator('#account_ids option:checked')).toHaveCount(2);
  await submitForm(page, 'Save schedule');

  await expect(page.getByRole('table')).toContainText(
    'Cedar Park Elementary and 1 more',
  );
});
