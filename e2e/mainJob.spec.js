import { createTestSite } from '../dev/testing/testSite';
import {
  answerQuestion,
  completeInspection,
  leaveResult,
  startInspection,
} from './steps/inspections';
import { getButton, getTab, openTab, signIn, syncNow } from './steps/shell';
import {
  closeWorkOrder,
  getWorkOrderCard,
  openWorkOrder,
} from './steps/workOrders';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, restartApp } from './support/phone';

const TEMPLATE_NAME = 'Exit check';
const QUESTION_TEXT = 'Are all exit routes clear?';
const WORK_ORDER_TITLE = 'Door closer slams in room 114';

test('work done offline survives a restart and reaches the site and its parties once', async ({
  openPhone,
}) => {
  const questions = [{ text: QUESTION_TEXT, type: 'yesNo', required: true }];
  const site = await createTestSite({
    templates: [
      { name: TEMPLATE_NAME, sections: [{ title: 'Exits', questions }] },
    ],
    workOrders: [{ title: WORK_ORDER_TITLE }],
  });
  const phone = await openPhone();
  await signIn(phone, site.getLogin());
  await goOffline(phone);

  await test.step('complete an inspection', async () => {
    await startInspection(phone, {
      templateName: TEMPLATE_NAME,
      accountName: site.accounts[0].name,
    });
    await answerQuestion(phone, QUESTION_TEXT, 'Yes');
    await completeInspection(phone);
    await leaveResult(phone);
  });

  await test.step('close a work order', async () => {
    await openWorkOrder(phone, WORK_ORDER_TITLE);
    await closeWorkOrder(phone, 'Adjusted the closing speed.');
  });

  await test.step('find both after a restart', async () => {
    await restartApp(phone);
    await expect(getTab(phone, 'Sync, 2 waiting to upload')).toBeVisible();
    await expect(phone.getByText(TEMPLATE_NAME)).toBeVisible();
    await openTab(phone, 'Work Orders');
    await phone.getByRole('tab', { name: /^Completed/ }).click();
    await expect(getWorkOrderCard(phone, WORK_ORDER_TITLE)).toBeVisible();
  });

  await test.step('reconnect and sync', async () => {
    await openTab(phone, 'Sync');
    await expect(getButton(phone, 'Sync now')).toBeDisabled();
    await goOnline(phone);
    await syncNow(phone);
    await expect(getTab(phone, 'Sync')).toHaveAccessibleName('Sync');
  });

  await expect.poll(async () => (await site.getState()).mail).toHaveLength(4);
  const { inspections, workOrders, mail } = await site.getState();
  expect(inspections).toMatchObject([{ scorePercent: 100 }]);
  expect(workOrders).toMatchObject([{ status: 'completed' }]);
  for (const party of site.parties) {
    for (const recordName of [TEMPLATE_NAME, WORK_ORDER_TITLE]) {
      expect(mail).toContainEqual(
        expect.objectContaining({
          to: expect.stringContaining(party.address),
          text: expect.stringContaining(recordName),
        }),
      );
    }
  }
});
