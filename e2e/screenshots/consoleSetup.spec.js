import { createDemoSite } from '../../dev/testing/testSite';
import { signInToConsole } from '../console/consolePage';
import { buildLongText, buildLongWord } from '../console/longText';
import {
  EDITOR_STATES,
  EMPTY_SITE_STATES,
  IMPORT_STATES,
  RECORD_STATES,
  visitStates,
} from '../console/setup/setupStates';
import { EMPTY_SITE, signInAsAdmin } from '../console/setup/setupSteps';
import { captureConsolePage } from '../support/capture';
import { test } from '../support/fixtures';

const captureStates = (page, site, states, nameSuffix = '') =>
  visitStates(page, site, states, name =>
    captureConsolePage(page, `setup-${name}${nameSuffix}`),
  );

test('set-up of an empty site', async ({ page }) => {
  await captureStates(
    page,
    await signInAsAdmin(page, EMPTY_SITE),
    EMPTY_SITE_STATES,
  );
});

test('import wizard', async ({ page }) => {
  await captureStates(page, await signInAsAdmin(page), IMPORT_STATES);
});

test('template editor', async ({ page }) => {
  await captureStates(page, await signInAsAdmin(page), {
    ...EDITOR_STATES,
    'templates-drafts': ['/templates'],
  });
});

test('set-up of the demo site', async ({ page }) => {
  const site = await createDemoSite();
  await signInToConsole(page, site, 'admin');

  await captureStates(page, site, RECORD_STATES);
});

test('set-up with the longest text', async ({ page }) => {
  const name = buildLongText(120);
  const choices = [name, buildLongWord(120)];
  const questions = [
    {
      text: buildLongText(1000),
      type: 'choice',
      choices,
      failedChoices: [name],
    },
  ];
  const site = await signInAsAdmin(page, {
    name,
    groups: [{ name }],
    users: [{ username: 'admin', name, role: 'admin', groupName: name }],
    accounts: [{ name, code: buildLongWord(50), address: buildLongText(300) }],
    parties: [
      { name, channel: 'email', address: `${'w'.repeat(64)}@example.org` },
    ],
    templates: [{ name, sections: [{ title: name, questions }] }],
  });
  await site.createSchedule({
    templateId: site.templates[0].id,
    accountIds: [site.accounts[0].id],
    frequency: 'quarterly',
    startDate: '2026-01-31',
    assigneeResourceId: site.users[0].resourceId,
  });

  await captureStates(page, site, RECORD_STATES, '-longest');
});
