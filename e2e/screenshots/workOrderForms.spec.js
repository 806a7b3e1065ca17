import {
  answerQuestion,
  getQuestionCard,
  startInspection,
} from '../steps/inspections';
import { addPhoto } from '../steps/photos';
import { setQueryFault } from '../steps/queryFaults';
import { getButton, openTab } from '../steps/shell';
import { getTextField, openWorkOrder } from '../steps/workOrders';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { LEAK_TITLE, openTechnicianPhone } from './workOrderSite';

const chooseOption = (phone, name) =>
  phone.getByRole('radio', { name }).click();

const openNewWorkOrderForm = async (openPhone, siteContent = {}) => {
  const { phone } = await openTechnicianPhone(openPhone, siteContent);
  await openTab(phone, 'Work Orders');
  await getButton(phone, 'New work order').click();
  return phone;
};

test('new work order with errors and unsaved changes', async ({
  openPhone,
}) => {
  const phone = await openNewWorkOrderForm(openPhone);
  await captureScreen(phone, 'work-order-edit-empty');

  await getButton(phone, 'Save').click();
  await captureScreen(phone, 'work-order-edit-errors');

  await getTextField(phone, 'Title').fill('Replace exit sign');
  await getButton(phone, 'Cancel').click();
  await captureScreen(phone, 'work-order-edit-discard');
});

test('new work order with its sheets', async ({ openPhone }) => {
  const phone = await openNewWorkOrderForm(openPhone);
  await getTextField(phone, 'Title').fill('Replace exit sign at gym east door');
  await getTextField(phone, 'Description').fill(
    "Sign over the gym's east door is out.",
  );
  await chooseOption(phone, 'High');
  await getButton(phone, /^Account,/).click();
  await captureScreen(phone, 'work-order-edit-account-sheet');

  await chooseOption(phone, 'Lakeview High School');
  await getButton(phone, /^Assigned to,/).click();
  await captureScreen(phone, 'work-order-edit-assignee-sheet');

  await phone.getByLabel('Search people and groups').fill('roofing');
  await captureScreen(phone, 'work-order-edit-assignee-sheet-no-match');

  await getButton(phone, 'Clear search').click();
  await chooseOption(phone, 'Electrical');
  await getButton(phone, /^Due date,/).click();
  await getButton(phone, 'Next week').click();
  await captureScreen(phone, 'work-order-edit');

  await getButton(phone, /^Due date,/).click();
  await captureScreen(phone, 'work-order-edit-calendar');
});

test('account sheet, loading, failed and empty', async ({ openPhone }) => {
  const phone = await openNewWorkOrderForm(openPhone, { accounts: [] });
  const sqlText = 'FROM accounts';

  await setQueryFault(phone, { effect: 'delay', sqlText });
  await getButton(phone, /^Account,/).click();
  await captureScreen(phone, 'work-order-edit-account-sheet-loading');

  await setQueryFault(phone, { effect: 'fail', sqlText });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'work-order-edit-account-sheet-error');

  await setQueryFault(phone, {});
  await getButton(phone, 'Try again').click();
  await phone.getByText('No accounts yet').waitFor();
  await captureScreen(phone, 'work-order-edit-account-sheet-empty');
});

test('new work order from a failed answer', async ({ openPhone }) => {
  const templateName = 'Monthly fire safety check';
  const question = { text: 'Are all exit signs lit?', type: 'yesNo' };
  const { site, phone } = await openTechnicianPhone(openPhone, {
    templates: [
      {
        name: templateName,
        sections: [{ title: 'Exits', questions: [question] }],
      },
    ],
  });
  await startInspection(phone, {
    templateName,
    accountName: site.accounts[0].name,
  });
  await answerQuestion(phone, question.text, 'No');
  await addPhoto(phone, getQuestionCard(phone, question.text));
  await getButton(phone, 'Create work order').click();
  await captureScreen(phone, 'work-order-edit-from-answer');

  await getButton(phone, 'Save').click();
  await phone.getByText('From inspection').waitFor();
  await captureScreen(phone, 'work-order-detail-from-answer');
});

test('close work order', async ({ openPhone }) => {
  const { site, phone, workOrderId } = await openTechnicianPhone(openPhone);
  await openWorkOrder(phone, LEAK_TITLE);
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Close work order').click();
  await captureScreen(phone, 'work-order-close-error');

  await getTextField(phone, 'Resolution').fill(
    'Replaced the trap and both washers. Ran the tap for ten minutes with no drips.',
  );
  await captureScreen(phone, 'work-order-close');

  await addPhoto(phone);
  await site.closeWorkOrder(workOrderId, 'Fixed by the contractor.');
  await phone.getByText('Someone else closed this work order').waitFor();
  await captureScreen(phone, 'work-order-close-closed-on-site');
});
