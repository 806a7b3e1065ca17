import { createTestSite } from '../../dev/testing/testSite';
import { addPhoto } from '../steps/photos';
import { installQueryFaults, setQueryFault } from '../steps/queryFaults';
import { getButton, openTab, signIn, syncNow } from '../steps/shell';
import { failRequests, holdRequests, SERVER_ERROR } from '../steps/siteFaults';
import {
  addComment,
  createWorkOrder,
  getTextField,
  openWorkOrder,
} from '../steps/workOrders';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/phone';
import { repeatToLength } from './repeatToLength';

const EDITED_TITLE = 'Boiler 2 pressure valve is weeping';
const PHOTOGRAPHED_TITLE = 'Door closer slams in room 114';
const NEW_TITLE = 'Replace exit sign at gym east door';

const showPendingRecordsOffline = async openPhone => {
  const site = await createTestSite({
    workOrders: [{ title: EDITED_TITLE }, { title: PHOTOGRAPHED_TITLE }],
  });
  const phone = await openPhone();
  await signIn(phone, site.getLogin('technician'));
  await goOffline(phone);

  await openWorkOrder(phone, EDITED_TITLE);
  await getButton(phone, 'Edit').click();
  await getTextField(phone, 'Description').fill('The valve needs a new seat.');
  await getButton(phone, 'Save').click();
  await getButton(phone, 'Back').click();

  await openWorkOrder(phone, PHOTOGRAPHED_TITLE);
  await addComment(phone, 'The closer has lost its oil.');
  await addPhoto(phone);
  await addPhoto(phone);
  await getButton(phone, 'Back').click();

  await createWorkOrder(phone, { title: NEW_TITLE });
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Sync');
  return { site, phone };
};

test('sync, with nothing pending', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone();
  await signIn(phone, site.getLogin());

  await syncNow(phone);
  await captureScreen(phone, 'sync-empty');
  await site.endSubscription();
  await syncNow(phone);
  await captureScreen(phone, 'sync-no-subscription');
});

test('sync, offline and in progress', async ({ openPhone }) => {
  const { site, phone } = await showPendingRecordsOffline(openPhone);
  await captureScreen(phone, 'sync-offline');

  await holdRequests(phone, `${site.url}/photos`);
  await phone.route(`${site.url}/photos`, route => route.continue(), {
    times: 1,
  });
  await goOnline(phone);
  await phone.getByText('Photo 2 of 2').waitFor();
  await captureScreen(phone, 'sync-in-progress');
});

test('sync, with failures and a conflict', async ({ openPhone }) => {
  const { site, phone } = await showPendingRecordsOffline(openPhone);
  await site.editWorkOrder(site.workOrders[0].id, {
    description: 'A contractor is booked.',
  });
  await phone.route(`${site.url}/**`, route => route.abort());
  await goOnline(phone);
  await syncNow(phone);
  await captureScreen(phone, 'sync-site-unreachable');

  await phone.unroute(`${site.url}/**`);
  await failRequests(phone, `${site.url}/comments`, SERVER_ERROR);
  await failRequests(phone, `${site.url}/photos`, SERVER_ERROR);
  await syncNow(phone);
  await goOffline(phone);
  await createWorkOrder(phone, { title: 'Repaint bus lane markings' });
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Sync');
  await captureScreen(phone, 'sync-needs-attention');

  await phone.unroute(`${site.url}/comments`);
  await failRequests(phone, `${site.url}/photos`, {
    status: 422,
    code: 'photo_unreadable',
  });
  await goOnline(phone);
  await syncNow(phone);
  await captureScreen(phone, 'sync-rejected');
  await getButton(phone, /^Discard/).click();
  await captureScreen(phone, 'sync-discard');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Remove 2 photos').click();
  await captureScreen(phone, 'sync-remove-photos');
  await getButton(phone, 'Remove').click();

  await syncNow(phone);
  await getButton(phone, 'Sync history').click();
  await captureScreen(phone, 'sync-history');
});

test('sync, loading and error', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone({ configurePlatform: installQueryFaults });
  await signIn(phone, site.getLogin());
  const sqlText = 'conflictNotices';

  await setQueryFault(phone, { effect: 'delay', sqlText });
  await openTab(phone, 'Sync');
  await captureScreen(phone, 'sync-loading');
  await setQueryFault(phone, { effect: 'fail', sqlText });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'sync-error');
});

test('sync history, loading, error and empty', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone({ configurePlatform: installQueryFaults });
  await signIn(phone, site.getLogin());
  await syncNow(phone);
  const sqlText = 'FROM syncLogs ORDER BY';

  await setQueryFault(phone, { effect: 'delay', sqlText });
  await getButton(phone, 'Sync history').click();
  await captureScreen(phone, 'sync-history-loading');
  await setQueryFault(phone, { effect: 'fail', sqlText });
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'sync-history-error');
  await setQueryFault(phone, { effect: 'empty', sqlText });
  await getButton(phone, 'Try again').click();
  await phone.getByText('No syncs yet').waitFor();
  await captureScreen(phone, 'sync-history-empty');
});

test('sync, with the longest text', async ({ openPhone }) => {
  const site = await createTestSite();
  const phone = await openPhone();
  await signIn(phone, site.getLogin());
  await failRequests(phone, `${site.url}/workorders`, {
    status: 422,
    code: 'validation_failed',
    message: 'The account is closed and takes no new work orders.',
  });

  await createWorkOrder(phone, { title: repeatToLength(`${NEW_TITLE} `, 120) });
  await getButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'work-order-detail-rejected');
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Sync');
  await captureScreen(phone, 'sync-longest-text');
});
