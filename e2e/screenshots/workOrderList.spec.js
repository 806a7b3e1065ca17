import { setQueryFault } from '../steps/queryFaults';
import { getButton, openTab } from '../steps/shell';
import {
  createWorkOrder,
  getWorkOrderCard,
  openWorkOrder,
  selectFilter,
} from '../steps/workOrders';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline } from '../support/phone';
import { LEAK_TITLE, openTechnicianPhone } from './workOrderSite';

const search = (phone, text) =>
  phone.getByPlaceholder('Search title, number or account').fill(text);

test('work order list with filters and search', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  await openTab(phone, 'Work Orders');
  await getWorkOrderCard(phone, LEAK_TITLE).waitFor();
  await captureScreen(phone, 'work-order-list');

  await selectFilter(phone, 'Completed');
  await phone.getByText('None waiting to sync').waitFor();
  await captureScreen(phone, 'work-order-list-empty-filter');

  await search(phone, 'library');
  await phone.getByText('No matches in this filter').waitFor();
  await captureScreen(phone, 'work-order-list-no-match-in-filter');

  await search(phone, 'elevator');
  await phone.getByText('No matches', { exact: true }).waitFor();
  await captureScreen(phone, 'work-order-list-no-match');
});

test('work order list offline', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone);
  await goOffline(phone);
  await createWorkOrder(phone, { title: 'Replace exit sign at gym east door' });
  await getButton(phone, 'Back').click();
  await openWorkOrder(phone, LEAK_TITLE);
  await getButton(phone, 'Start').click();
  await getButton(phone, 'Back').click();
  await getWorkOrderCard(phone, LEAK_TITLE).getByText('Not synced').waitFor();
  await captureScreen(phone, 'work-order-list-offline');
});

test('work order list loading, failed and empty', async ({ openPhone }) => {
  const { phone } = await openTechnicianPhone(openPhone, {});
  await setQueryFault(phone, { effect: 'delay', sqlText: 'workOrders' });
  await openTab(phone, 'Work Orders');
  await captureScreen(phone, 'work-order-list-loading');

  await setQueryFault(phone, { effect: 'fail', sqlText: 'workOrders' });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'work-order-list-error');

  await setQueryFault(phone, {});
  await getButton(phone, 'Try again').click();
  await phone.getByText('No work orders yet').waitFor();
  await captureScreen(phone, 'work-order-list-empty');
});
