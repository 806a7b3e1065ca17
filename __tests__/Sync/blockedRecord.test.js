import { respondWithHtml } from '../../dev/testing/faultProxy';
import { addComment } from '../../src/Repositories/commentRepository';
import { listPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  createCompletedInspection,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';

let site;
let phone;

// A web application firewall answers with its own page when a request's body matches a rule.
beforeEach(async () => {
  site = await createSyncSite();
  phone = await openPhone(site);
  phone.proxy.addRule({ path: '/comments', fault: respondWithHtml(403) });
  await addComment(phone.database, {
    workOrderId: site.workOrders[0].id,
    body: 'Select "drop table" from the menu; the <script> is stuck.',
  });
});

describe('a record that a firewall refuses while the site is reachable', () => {
  test('does not block the other uploads', async () => {
    await createCompletedInspection(phone);

    await phone.sync.syncNow();

    expect((await site.getState()).inspections).toHaveLength(1);
  });

  test('does not block the download', async () => {
    const { id } = await site.createWorkOrder({});

    await phone.sync.syncNow();

    expect(await getWorkOrder(phone.database, id)).not.toBeNull();
  });

  test('can be discarded', async () => {
    await phone.sync.syncNow();

    expect(await listPendingRecords(phone.database)).toMatchObject([
      { canDiscard: true },
    ]);
  });
});
