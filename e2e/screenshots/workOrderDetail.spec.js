import { addPhoto } from '../steps/photos';
import { setQueryFault } from '../steps/queryFaults';
import { getButton } from '../steps/shell';
import { failRequests, SERVER_ERROR } from '../steps/siteFaults';
import {
  addComment,
  closeWorkOrder,
  getTextField,
  getWorkOrderCard,
  openWorkOrder,
  openWorkOrderList,
} from '../steps/workOrders';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/phone';
import { LEAK_TITLE, openTechnicianPhone } from './workOrderSite';

const LONG_TITLE =
  'Replace the corroded condensate drain pan and both float switches in the rooftop air handler above the north gymnasium';
const LONG_ACCOUNT = {
  name: 'Dr. Margaret Featherstonehaugh-Cholmondeley Memorial Academy of Science and Performing Arts',
  code: 'MFC',
  address:
    '14200 Old Northwestern Lakeshore Boulevard, Building C, Receiving Dock 4',
};
const LONG_TEXT =
  'Water collects under the unit whenever it runs for more than an hour. '.repeat(
    14,
  );

test('work order detail from open to closed', async ({ openPhone }) => {
  const { site, phone, workOrderId } = await openTechnicianPhone(openPhone);
  await site.addComment(workOrderId, 'The kitchen is free after 1:30 PM.');
  await openWorkOrder(phone, LEAK_TITLE);
  await addPhoto(phone);
  await getButton(phone, 'Photo 1 of 1').waitFor();
  await captureScreen(phone, 'work-order-detail');

  await goOffline(phone);
  await getButton(phone, 'Start').click();
  await addPhoto(phone);
  await addComment(phone, 'On my way with a new trap.');
  await captureScreen(phone, 'work-order-detail-offline');

  await closeWorkOrder(phone, 'Replaced the trap and both washers.');
  await goOnline(phone);
  await getButton(phone, 'Photo 2 of 2').waitFor();
  await phone
    .getByText('Closed', { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'work-order-detail-closed');
});

test('work order detail loading, failed and missing', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  await openWorkOrderList(phone);
  await setQueryFault(phone, { effect: 'delay', sqlText: 'accountAddress' });
  await getWorkOrderCard(phone, LEAK_TITLE).click();
  await captureScreen(phone, 'work-order-detail-loading');

  await setQueryFault(phone, { effect: 'fail', sqlText: 'accountAddress' });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'work-order-detail-error');

  await setQueryFault(phone, { effect: 'empty', sqlText: 'accountAddress' });
  await getButton(phone, 'Try again').click();
  await getButton(phone, 'Go back').waitFor();
  await captureScreen(phone, 'work-order-detail-missing');
});

test('work order whose comments fail to load', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  await setQueryFault(phone, {
    effect: 'fail',
    sqlText: 'FROM comments LEFT JOIN',
  });

  await openWorkOrder(phone, LEAK_TITLE);
  await phone.getByText("Couldn't load the comments").scrollIntoViewIfNeeded();

  await captureScreen(phone, 'work-order-detail-comments-error');
});

test('work order with a failed upload', async ({ openPhone }) => {
  const { site, phone } = await openTechnicianPhone(openPhone);
  await failRequests(phone, `${site.url}/workorders`, SERVER_ERROR);
  await openWorkOrder(phone, LEAK_TITLE);
  await getButton(phone, 'Start').click();
  await getButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'work-order-detail-upload-failed');

  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'work-order-list-upload-failed');
});

test('work order with a conflict', async ({ openPhone }) => {
  const { site, phone, workOrderId } = await openTechnicianPhone(openPhone);
  await openWorkOrder(phone, LEAK_TITLE);
  await getButton(phone, 'Edit').click();
  await getTextField(phone, 'Description').fill(
    'The trap is cracked and needs replacing.',
  );
  await getButton(phone, /^Assigned to,/).click();
  await phone.getByRole('radio', { name: 'Field Technician' }).click();
  await site.editWorkOrder(workOrderId, {
    description: 'Leak is at the supply hose, not the trap.',
  });
  await phone.getByText('Someone else changed this work order').waitFor();
  await captureScreen(phone, 'work-order-edit-changed-on-site');

  await getButton(phone, 'Save').click();
  await getButton(phone, 'Apply mine').waitFor();
  await captureScreen(phone, 'work-order-detail-conflict');

  await getButton(phone, 'Dismiss').click();
  await captureScreen(phone, 'work-order-detail-conflict-dismiss');

  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'work-order-list-conflict');
});

test('work order with the longest text', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone, {
    accounts: [LONG_ACCOUNT],
    workOrders: [
      { title: LONG_TITLE, description: LONG_TEXT, dueDate: '2020-11-30' },
    ],
  });
  await openWorkOrderList(phone);
  await getWorkOrderCard(phone, LONG_TITLE).waitFor();
  await captureScreen(phone, 'work-order-list-longest-text');

  await getWorkOrderCard(phone, LONG_TITLE).click();
  await captureScreen(phone, 'work-order-detail-longest-text');

  await getTextField(phone, 'Add comment').fill(LONG_TEXT + LONG_TITLE);
  await phone.getByText('The limit is 1,000.').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'work-order-detail-comment-too-long');

  await getButton(phone, 'Edit').click();
  await captureScreen(phone, 'work-order-edit-longest-text');

  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Close').click();
  await getTextField(phone, 'Resolution').fill(LONG_TEXT.repeat(2));
  await captureScreen(phone, 'work-order-close-longest-text');
});
