import { createTestSite } from '../../../dev/testing/testSite';
import {
  chooseAccount,
  followLink,
  getField,
  signInToConsole,
  submitForm,
} from '../consolePage';

const ADMIN = { username: 'admin', name: 'Site Admin', role: 'admin' };

/** The options of a site that has only its first admin. */
export const EMPTY_SITE = {
  settings: { supportEmail: null, surveyUrl: null, smsGatewayDomain: null },
  users: [ADMIN],
  groups: [],
  accounts: [],
  parties: [],
};

export const signInAsAdmin = async (page, siteOptions) => {
  const site = await createTestSite(siteOptions);
  await signInToConsole(page, site, ADMIN.username);
  return site;
};

export const uploadCsv = (page, lines, name = 'list.csv') =>
  Promise.all([
    page.waitForEvent('load'),
    getField(page, 'Spreadsheet').setInputFiles({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n')),
    }),
  ]);

export const importAccounts = async (page, lines) => {
  await followLink(page, 'Accounts');
  await followLink(page, 'Import');
  await uploadCsv(page, lines);
  await submitForm(page, 'Check rows');
  await submitForm(page, /^Import \d/);
};

export const addPerson = async (page, { name, username, password }) => {
  await followLink(page, 'People and groups');
  await followLink(page, 'New person');
  await getField(page, 'Name').fill(name);
  await getField(page, 'User name').fill(username);
  await getField(page, 'Password').fill(password);
  await submitForm(page, 'Save person');
};

export const addParty = async (page, { name, emailAddress }) => {
  await followLink(page, 'Interested parties');
  await followLink(page, 'New party');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email address').fill(emailAddress);
  await submitForm(page, 'Save party');
};

export const startSchedule = async (page, templateName) => {
  await followLink(page, 'Schedules');
  await followLink(page, 'New schedule');
  await getField(page, 'Template').selectOption(templateName);
};

export const addDailySchedule = async (page, { templateName, accountName }) => {
  await startSchedule(page, templateName);
  await page.getByRole('radio', { name: 'Daily' }).check();
  await chooseAccount(page, accountName, 'Accounts');
  await page.keyboard.press('Escape');
  await submitForm(page, 'Save schedule');
};
