import { getCalendarDate } from '../../src/Utils/formatDate';
import {
  chooseTemplate,
  completeInspection,
  leaveForm,
  leaveResult,
  selectChip,
  startDueInspection,
  startInspection,
  typeAnswer,
} from '../steps/inspections';
import { setQueryFault } from '../steps/queryFaults';
import { getButton, openTab, syncNow } from '../steps/shell';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline, goOnline, restartApp } from '../support/phone';
import {
  answerExitQuestions,
  createInspectionSite,
  FIRE_CHECK,
  openInspectorPhone,
} from './inspectionSite';

test('inspection list and template picker', async ({ openPhone }) => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite(),
  );
  await captureScreen(phone, 'inspection-list-empty');

  await goOffline(phone);
  await startInspection(phone, {
    ...FIRE_CHECK,
    templateName: 'Kitchen hygiene inspection',
  });
  await typeAnswer(phone, 'Overall condition', '37');
  await completeInspection(phone);
  await leaveResult(phone);
  await startInspection(phone, {
    templateName: 'Playground safety audit',
    accountName: 'Cedar Park Elementary',
  });
  await leaveForm(phone);
  await startInspection(phone, FIRE_CHECK);
  await answerExitQuestions(phone);
  await leaveForm(phone);
  await captureScreen(phone, 'inspection-list-offline');

  await goOnline(phone);
  await syncNow(phone);
  await openTab(phone, 'Inspections');
  await getButton(phone, 'Discard draft').first().click();
  await captureScreen(phone, 'inspection-list-discard');
  await getButton(phone, 'Keep draft').click();
  await selectChip(phone, 'Completed');
  await captureScreen(phone, 'inspection-list-empty-filter');
  await selectChip(phone, 'Synced');
  await captureScreen(phone, 'inspection-list-synced');
  await phone.getByLabel('Search inspections').fill('swimming pool');
  await captureScreen(phone, 'inspection-list-no-match');
  await phone.getByLabel('Search inspections').clear();

  await getButton(phone, 'New inspection').click();
  await captureScreen(phone, 'inspection-template-picker');
  await phone.getByLabel('Search templates').fill('elevator');
  await captureScreen(phone, 'inspection-template-picker-no-match');
  await getButton(phone, 'Cancel').click();
  await chooseTemplate(phone, FIRE_CHECK.templateName);
  await phone.getByRole('button', { name: FIRE_CHECK.accountName }).click();
  await captureScreen(phone, 'inspection-resume-draft');
});

test('inspection list with schedules', async ({ openPhone }) => {
  const site = await createInspectionSite();
  const [fireCheck, boilerLog, kitchenInspection] = site.templates;
  for (const [template, frequency, dayOffset] of [
    [fireCheck, 'monthly', 1],
    [boilerLog, 'daily', 0],
    [kitchenInspection, 'quarterly', 6],
  ]) {
    await site.createSchedule({
      templateId: template.id,
      accountIds: site.accounts.map(account => account.id),
      frequency,
      startDate: getCalendarDate(dayOffset),
      assigneeResourceId: site.users[0].resourceId,
    });
  }
  const phone = await openInspectorPhone(openPhone, site);
  await phone.clock.setSystemTime(`${getCalendarDate(3)}T09:00`);
  await restartApp(phone);

  await startDueInspection(phone, `${boilerLog.name}, Cedar Park`);
  await leaveForm(phone);
  await captureScreen(phone, 'inspection-list-scheduled');
  await getButton(phone, 'Show all 5').click();
  await captureScreen(phone, 'inspection-list-due');
});

test('inspection list loading and failed, and no templates', async ({
  openPhone,
}) => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite({ templates: [] }),
  );
  await phone.addInitScript(() => {
    window.queryFault = { effect: 'delay', sqlText: 'draftSections' };
  });
  await restartApp(phone);
  await openTab(phone, 'Inspections');
  await captureScreen(phone, 'inspection-list-loading');

  await setQueryFault(phone, { effect: 'fail', sqlText: 'draftSections' });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'inspection-list-error');

  await setQueryFault(phone, {});
  await getButton(phone, 'Try again').click();
  await getButton(phone, 'New inspection').click();
  await captureScreen(phone, 'inspection-template-picker-empty');
  await goOffline(phone);
  await captureScreen(phone, 'inspection-template-picker-empty-offline');
});
