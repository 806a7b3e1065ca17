import { screen, waitFor } from '@testing-library/react-native';
import { TEMPLATE_NAME } from '../support/inspectionSteps';
import {
  showTwoPendingRecords,
  waitForPendingCount,
} from '../support/pendingRecordSteps';
import { setConnected } from '../support/renderApp';
import { openTab, syncNow } from '../support/shellSteps';
import { openWorkOrderList, selectFilter } from '../support/workOrderSteps';

const countMailByParty = async site => {
  const { mail } = await site.getState();
  return site.parties.map(
    party =>
      mail.filter(message => message.to.startsWith(party.address)).length,
  );
};

test('Upload and notice: both records show as synced, and each party is notified once of each', async () => {
  const { site, platform } = await showTwoPendingRecords();

  await setConnected(platform, true);
  await syncNow();

  await waitForPendingCount(0);

  await openTab('Inspections');
  await selectFilter('Synced');
  expect(await screen.findByText(TEMPLATE_NAME)).toBeOnTheScreen();

  await openWorkOrderList();
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByText('Not synced')).toBeNull();

  await waitFor(async () =>
    expect(await countMailByParty(site)).toEqual([2, 2]),
  );
  expect((await site.getState()).completionNotices).toHaveLength(4);
});
