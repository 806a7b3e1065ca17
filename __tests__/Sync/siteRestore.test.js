import { dropRequest } from '../../dev/testing/faultProxy';
import {
  getAccount,
  searchAccounts,
  storeAccounts,
} from '../../src/Repositories/accountRepository';
import { addComment } from '../../src/Repositories/commentRepository';
import { storeWorkOrders } from '../../src/Repositories/workOrderDownloadRepository';
import { listWorkOrders } from '../../src/Repositories/workOrderListRepository';
import { editWorkOrder } from '../../src/Repositories/workOrderRepository';
import { buildAccount, buildSiteWorkOrder } from '../support/factories';
import { createSyncSite, openPhone } from '../support/phoneFixtures';

let site;
let phone;

// A restore from a backup invalidates every cursor.
beforeEach(async () => {
  site = await createSyncSite();
  phone = await openPhone(site);
  await site.invalidateCursors();
});

const listOrderIds = async () => {
  const orders = await listWorkOrders(phone.database, {
    filter: 'all',
    limit: 10,
  });
  return orders.map(order => order.id);
};

/** The first request gets status 410, and the second, for the full download, is dropped. */
const interruptFullDownload = () => {
  phone.proxy.addRule({
    path: '/sync/workorders',
    skipCount: 1,
    count: 1,
    fault: dropRequest,
  });
  return phone.sync.syncNow();
};

describe('an order that the restored site lacks', () => {
  let id;

  beforeEach(async () => {
    const lostOrder = buildSiteWorkOrder({
      title: 'Lost order',
      accountId: site.accounts[0].id,
      version: 3,
    });
    ({ id } = lostOrder);
    await storeWorkOrders(phone.database, [lostOrder]);
  });

  const findSiteOrder = async () =>
    (await site.getState()).workOrders.find(order => order.id === id);

  test('is removed if it is clean', async () => {
    await phone.sync.syncNow();

    expect(await listOrderIds()).toEqual([site.workOrders[0].id]);
  });

  test('is kept while the full download is unfinished', async () => {
    await interruptFullDownload();

    expect(await listOrderIds()).toContain(id);
  });

  test('is removed when the next launch finishes the full download', async () => {
    await interruptFullDownload();

    await phone.restart();

    expect(await listOrderIds()).toEqual([site.workOrders[0].id]);
  });

  test('is sent in full if it has an unsent edit', async () => {
    await editWorkOrder(phone.database, {
      id,
      changes: { priority: 'urgent' },
    });

    await phone.sync.syncNow();

    expect(await findSiteOrder()).toMatchObject({
      title: 'Lost order',
      priority: 'urgent',
    });
  });

  test('is sent in full if it has an unsent comment', async () => {
    await addComment(phone.database, {
      workOrderId: id,
      body: 'Part ordered.',
    });

    await phone.sync.syncNow();
    await phone.sync.syncNow();

    expect(await findSiteOrder()).toMatchObject({ title: 'Lost order' });
  });
});

describe('an account that the restored site lacks', () => {
  const account = buildAccount({ name: 'Lost annexe' });

  beforeEach(async () => {
    await storeAccounts(phone.database, [account]);
    await phone.sync.syncNow();
  });

  test('is removed from the picker', async () => {
    expect(
      await searchAccounts(phone.database, { searchText: 'annexe', limit: 10 }),
    ).toEqual([]);
  });

  test('keeps its name for the records that refer to it', async () => {
    expect(await getAccount(phone.database, account.id)).toMatchObject({
      name: 'Lost annexe',
    });
  });
});
