import { getButton } from '../../steps/shell';
import { expect, test } from '../../support/fixtures';
import { followLink, getField, signInToConsole } from '../consolePage';
import {
  editFireCheck,
  openTemplate,
  renameTemplate,
  waitUntilDraftSaved,
} from './editorSteps';

const expectName = (page, name) =>
  expect(getField(page, 'Template name')).toHaveValue(name);

let site;

test.beforeEach(async ({ page }) => {
  site = await editFireCheck(page);
});

test('typed input survives a reload', async ({ page }) => {
  await renameTemplate(page, 'Mine');
  await waitUntilDraftSaved(page);

  await page.reload();

  await expectName(page, 'Mine');
});

test('input typed offline is saved when the connection returns', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await renameTemplate(page, 'Mine');
  await page.getByText('The site can’t be reached').waitFor();

  await context.setOffline(false);
  await waitUntilDraftSaved(page);
  await page.reload();

  await expectName(page, 'Mine');
});

test('input typed after the session ended is saved after signing in again', async ({
  page,
  context,
}) => {
  await context.clearCookies();
  await renameTemplate(page, 'Mine');
  await page.getByText('You’ve been signed out').waitFor();

  await signInToConsole(await context.newPage(), site, 'admin');
  await waitUntilDraftSaved(page);
  await page.reload();

  await expectName(page, 'Mine');
});

test('leaving with unsaved input asks first', async ({ page, context }) => {
  await context.setOffline(true);
  await getField(page, 'Template name').pressSequentially('!');
  const dialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('discarding the draft returns to the published version', async ({
  page,
}) => {
  await renameTemplate(page, 'Mine');
  await waitUntilDraftSaved(page);

  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();
  await page.getByText('Discarded the draft.').waitFor();
  await openTemplate(page);

  await expectName(page, 'Fire check');
});

test.describe('after another admin changes the template', () => {
  test.beforeEach(async ({ page, context }) => {
    const otherPage = await context.newPage();
    await otherPage.goto(page.url());
    await renameTemplate(otherPage, 'Theirs');
    await waitUntilDraftSaved(otherPage);
    await renameTemplate(page, 'Mine');
  });

  test('Discard mine shows their changes', async ({ page }) => {
    await getButton(page, 'Discard mine').click();

    await expectName(page, 'Theirs');
  });

  test('Replace theirs saves my changes', async ({ page }) => {
    await getButton(page, 'Replace theirs').click();
    await waitUntilDraftSaved(page);
    await page.reload();

    await expectName(page, 'Mine');
  });

  test('Save mine as a copy adds a template', async ({ page }) => {
    await getButton(page, 'Save mine as a copy').click();
    await page.getByText('Saved your changes').waitFor();
    await followLink(page, 'Templates');

    await expect(page.getByRole('table').getByRole('link')).toHaveText([
      'Fire check',
      'Mine (copy)',
    ]);
  });
});
