import { screen, waitFor } from '@testing-library/react-native';
import {
  createRequestHold,
  dropRequest,
} from '../../../dev/testing/faultProxy';
import {
  leaveForm,
  showDraft,
  startInspection,
} from '../../support/inspectionSteps';
import {
  addWorkOrder,
  showTwoPendingRecords,
} from '../../support/pendingRecordSteps';
import { addPhoto } from '../../support/photoSteps';
import {
  showProxiedHome,
  showRejectedWorkOrder,
} from '../../support/proxiedApp';
import {
  confirmSignOut,
  openSignOutSheet,
  pressButton,
  signIn,
  syncNow,
  typeConfirmation,
} from '../../support/shellSteps';
import { openWorkOrderList } from '../../support/workOrderSteps';

const getSignOutButton = () => screen.getByRole('button', { name: 'Sign out' });

const signOutWithUnsyncedWork = async () => {
  await openSignOutSheet();
  await typeConfirmation();
  await confirmSignOut();
};

test('with nothing unsynced it needs no typed confirmation', async () => {
  await showProxiedHome();

  await openSignOutSheet();

  await screen.findByText(/^Nothing is waiting to upload/);
  expect(getSignOutButton()).toBeEnabled();
});

test('it revokes the login on the site', async () => {
  const { proxy } = await showProxiedHome();

  await openSignOutSheet();
  await confirmSignOut();

  await waitFor(() =>
    expect(proxy.listRequests({ path: '/auth/logout' })).toHaveLength(1),
  );
});

test('the warning names drafts beside the pending records', async () => {
  await showTwoPendingRecords();
  await startInspection();
  await leaveForm();

  await openSignOutSheet();

  expect(screen.getByText(/along with 1 draft\./)).toBeOnTheScreen();
});

test('a draft alone needs the typed confirmation', async () => {
  await showDraft();
  await leaveForm();

  await openSignOutSheet();

  expect(screen.getByText("1 draft isn't finished")).toBeOnTheScreen();
  expect(getSignOutButton()).toBeDisabled();
});

test('the confirmation accepts only the word, in any letter case', async () => {
  await showDraft();
  await leaveForm();
  await openSignOutSheet();

  await typeConfirmation('DELET');
  expect(getSignOutButton()).toBeDisabled();

  await typeConfirmation('delete ');
  expect(getSignOutButton()).toBeEnabled();
});

test('Sync first uploads the records and lifts the typed confirmation', async () => {
  const { proxy } = await showRejectedWorkOrder('Loose handrail');
  proxy.clearRules();
  await openSignOutSheet();

  await pressButton('Sync first');

  await screen.findByText(/^Nothing is waiting to upload/);
  expect(getSignOutButton()).toBeEnabled();
});

test('offline it deletes the photos and the keychain entry', async () => {
  const { platform } = await showDraft();
  await addPhoto();
  await leaveForm();

  await signOutWithUnsyncedWork();

  expect(await platform.fileStorage.listFileNames()).toEqual([]);
  expect(await platform.secureStorage.getSession()).toBeNull();
});

test.each([
  ['after a failed sync', dropRequest],
  ['during a sync', createRequestHold().fault],
])(
  'a second user neither sees nor uploads the work of a user who signed out %s',
  async (_moment, fault) => {
    const { site, proxy } = await showProxiedHome();
    const uploads = { method: 'POST', path: '/workorders' };
    proxy.addRule({ ...uploads, fault });
    await addWorkOrder('Loose handrail');
    await waitFor(() => expect(proxy.listRequests(uploads)).not.toEqual([]));
    await signOutWithUnsyncedWork();
    proxy.clearRules();
    proxy.clearRequests();

    await signIn(proxy.getLogin('inspector'));
    await syncNow();
    await openWorkOrderList();

    await screen.findByText(site.workOrders[0].title);
    expect(screen.queryByText('Loose handrail')).toBeNull();
    expect(proxy.listRequests(uploads)).toEqual([]);
  },
);
