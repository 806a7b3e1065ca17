import { randomUUID } from 'node:crypto';
import {
  answerQuestion,
  completeInspection,
  getQuestionCard,
  startInspection,
} from '../../steps/inspections';
import { addPhoto, getThumbnails } from '../../steps/photos';
import { signIn } from '../../steps/shell';
import { expect, test } from '../../support/fixtures';
import { followLink, getField } from '../consolePage';
import {
  chooseAnswerType,
  publishTemplate,
  startTemplate,
} from './editorSteps';
import {
  addParty,
  addPerson,
  EMPTY_SITE,
  importAccounts,
  signInAsAdmin,
} from './setupSteps';

const TEMPLATE_NAME = 'Roof check';
const ACCOUNT_NAME = 'Bus Depot';
const YES_NO_QUESTION = 'Are the gutters clear?';
const PHOTO_QUESTION = 'Photo of the roof';

test('the first inspection of a site set up in the console reaches its open dashboard', async ({
  page,
  openPhone,
}) => {
  const site = await signInAsAdmin(page, EMPTY_SITE);
  const login = site.getLogin('kim');
  const emailAddress = `${randomUUID()}@example.org`;

  await test.step('set up the site', async () => {
    await importAccounts(page, [
      'Site ID;Building',
      `007;${ACCOUNT_NAME}`,
      '008;Library',
    ]);
    await startTemplate(page, TEMPLATE_NAME);
    await getField(page, 'Question').fill(YES_NO_QUESTION);
    await page.keyboard.press('Enter');
    await page.keyboard.type(PHOTO_QUESTION);
    await chooseAnswerType(page, 'Photo');
    await publishTemplate(page);
    await addPerson(page, { ...login, name: 'Kim Park' });
    await addParty(page, { name: 'Depot manager', emailAddress });
  });

  await followLink(page, 'Dashboard');
  await page.getByText('Live', { exact: true }).waitFor();
  const loadedUrls = [];
  page.on('load', () => loadedUrls.push(page.url()));

  await test.step('inspect as the new user', async () => {
    const phone = await openPhone();
    await signIn(phone, login);
    await startInspection(phone, {
      templateName: TEMPLATE_NAME,
      accountName: ACCOUNT_NAME,
    });
    await answerQuestion(phone, YES_NO_QUESTION, 'Yes');
    await addPhoto(phone, getQuestionCard(phone, PHOTO_QUESTION));
    await getThumbnails(phone).waitFor();
    await completeInspection(phone);
  });

  const recentWork = page.getByRole('region', {
    name: 'Just in from the field',
  });
  await expect(recentWork).toContainText(ACCOUNT_NAME);
  expect(loadedUrls).toEqual([]);

  await recentWork.getByRole('link', { name: TEMPLATE_NAME }).click();
  await expect(page.locator('a.photo img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect
    .poll(async () => (await site.getState()).mail)
    .toMatchObject([{ to: expect.stringContaining(emailAddress) }]);
});
