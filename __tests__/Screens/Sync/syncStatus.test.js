import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { dropRequest, neverRespond } from '../../../dev/testing/faultProxy';
import { enterBackground, returnToForeground } from '../../support/appState';
import { ACCOUNT_NAME } from '../../support/inspectionSteps';
import {
  addWorkOrder,
  showTwoPendingRecords,
} from '../../support/pendingRecordSteps';
import { addPhoto } from '../../support/photoSteps';
import { showProxiedHome } from '../../support/proxiedApp';
import { setConnected } from '../../support/renderApp';
import {
  openTab,
  pressButton,
  showHome,
  syncNow,
} from '../../support/shellSteps';
import {
  addComment,
  openWorkOrder,
  openWorkOrderList,
  showWorkOrderOffline,
} from '../../support/workOrderSteps';

test('shows the last sync time and the connection type', async () => {
  const { platform } = await showHome();

  await act(async () => platform.network.setConnectionType('cellular'));
  await openTab('Sync');

  expect(
    await screen.findByText(
      /^Last synced today, \d+:\d\d [AP]M · On cellular$/,
    ),
  ).toBeOnTheScreen();
});

test('Sync now is disabled offline', async () => {
  const { platform } = await showHome();

  await setConnected(platform, false);
  await openTab('Sync');

  expect(
    await screen.findByRole('button', { name: 'Sync now' }),
  ).toBeDisabled();
});

test('VoiceOver reads the offline banner once, although two screens show it', async () => {
  const { platform } = await showHome();
  await openTab('Sync');
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  announce.mockClear();

  await setConnected(platform, false);

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^You're offline/), { queue: true }],
  ]);
});

test('lists and counts the waiting records', async () => {
  await showTwoPendingRecords();

  await openTab('Sync');

  expect(await screen.findByText('2 waiting to upload')).toBeOnTheScreen();
  expect(
    await screen.findByText(`Inspection · ${ACCOUNT_NAME}`),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText(`Work order · ${ACCOUNT_NAME}`),
  ).toBeOnTheScreen();
});

test('a waiting inspection opens its result', async () => {
  await showTwoPendingRecords();
  await openTab('Sync');

  await pressButton(/^Inspection ·/);

  expect(await screen.findByText('Inspection complete')).toBeOnTheScreen();
});

test('a waiting work order names its unsent comments and photos', async () => {
  await showWorkOrderOffline();
  await addComment('The washer is worn.');
  await addPhoto();
  await pressButton('Back');

  await openTab('Sync');

  expect(
    await screen.findByText('Work order · 1 comment, 1 photo'),
  ).toBeOnTheScreen();
});

test('shows which photo is uploading', async () => {
  const { site, proxy, platform } = await showProxiedHome();
  proxy.addRule({
    method: 'POST',
    path: '/photos',
    skipCount: 1,
    fault: neverRespond,
  });
  await setConnected(platform, false);
  await openWorkOrder(site.workOrders[0].title);
  await addPhoto();
  await addPhoto();
  await pressButton('Back');

  await openTab('Sync');
  await setConnected(platform, true);

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('an unreachable site gives one message and leaves the records waiting', async () => {
  const { proxy } = await showProxiedHome();
  proxy.addRule({ fault: dropRequest });
  await addWorkOrder('Loose handrail');

  await syncNow();

  expect(screen.getByText(/Can't reach the site/)).toBeOnTheScreen();
  expect(screen.queryByText('Needs attention')).toBeNull();
});

test('an ended subscription shows a banner on the other tabs', async () => {
  const { site } = await showHome();
  await site.endSubscription();

  await syncNow();
  await openTab('Inspections');

  expect(screen.getByText(/the subscription has ended/)).toBeOnTheScreen();
});

test('a local save uploads without a tap', async () => {
  const { site } = await showHome();

  await addWorkOrder('Loose handrail');
  await openTab('Sync');

  await screen.findByText('Everything is synced');
  expect((await site.getState()).workOrders).toMatchObject([
    { title: 'Loose handrail' },
  ]);
});

test('a change made while the app was in the background appears on return', async () => {
  const { site } = await showHome();
  await openWorkOrderList();
  await enterBackground();
  await site.createWorkOrder({ title: 'Blocked drain' });

  await returnToForeground();

  expect(await screen.findByText('Blocked drain')).toBeOnTheScreen();
});
