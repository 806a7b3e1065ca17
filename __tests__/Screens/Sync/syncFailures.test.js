import { screen } from '@testing-library/react-native';
import { waitForPendingCount } from '../../support/pendingRecordSteps';
import { addPhoto } from '../../support/photoSteps';
import { showRejectedWorkOrder } from '../../support/proxiedApp';
import { restartApp, setConnected } from '../../support/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  syncNow,
  typeConfirmation,
} from '../../support/shellSteps';
import { showWorkOrderOffline } from '../../support/workOrderSteps';

const TITLE = 'Loose handrail';

test("a rejected record shows the site's reason, also after a restart", async () => {
  const { platform } = await showRejectedWorkOrder(TITLE);

  await restartApp(platform);
  await openTab('Sync');

  expect(
    await screen.findByText(
      "The site didn't accept this. The account is closed.",
    ),
  ).toBeOnTheScreen();
});

test('Open shows the failed record', async () => {
  await showRejectedWorkOrder(TITLE);

  await pressButton(`Open ${TITLE}`);

  expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('Retry uploads the failed record', async () => {
  const { site, proxy } = await showRejectedWorkOrder(TITLE);
  proxy.clearRules();

  await pressButton(`Retry ${TITLE}`);

  await waitForPendingCount(0);
  expect((await site.getState()).workOrders).toContainEqual(
    expect.objectContaining({ title: TITLE }),
  );
});

test('a rejected record is discarded only after the typed confirmation', async () => {
  await showRejectedWorkOrder(TITLE);

  await pressButton(`Discard ${TITLE}`);
  expect(await screen.findByRole('button', { name: 'Discard' })).toBeDisabled();
  await typeConfirmation();
  await pressButton('Discard');

  await waitForPendingCount(0);
});

test('removing an unreadable photo lets its record finish syncing', async () => {
  const { platform } = await showWorkOrderOffline();
  await addPhoto();
  await pressButton('Back');
  await platform.fileStorage.deleteAllFiles();
  await setConnected(platform, true);
  await syncNow();

  await pressButton('Remove 1 photo');
  await pressButton('Remove');

  await waitForPendingCount(0);
});

test('a conflict notice opens the work order with the replaced text', async () => {
  const { site, platform, workOrderId } = await showWorkOrderOffline();
  await pressButton('Edit');
  await fillField('Description', 'Needs a new washer.');
  await pressButton('Save');
  await pressButton('Back');
  await site.editWorkOrder(workOrderId, {
    description: 'A plumber is booked.',
  });
  await setConnected(platform, true);
  await syncNow();

  await pressButton(/changed on the site$/);

  expect(await screen.findByText('Needs a new washer.')).toBeOnTheScreen();
});

test('the history lists a run that had a failed record', async () => {
  await showRejectedWorkOrder(TITLE);

  await pressButton('Sync history');

  expect(await screen.findByText('Partly synced')).toBeOnTheScreen();
  expect(screen.getByText('1 failed')).toBeOnTheScreen();
});
