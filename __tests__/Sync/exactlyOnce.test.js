import { dropRequest, dropResponse } from '../../dev/testing/faultProxy';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import { editWorkOrder } from '../../src/Repositories/workOrderRepository';
import {
  createCompletedInspection,
  createSyncSite,
  openPhone,
  saveOneOfEachUpload,
  UPLOAD_PATHS,
} from '../support/phoneFixtures';

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite({ workOrders: [] });
  phone = await openPhone(site);
});

const expectOneOfEachOnSite = async () => {
  const state = await site.getState();
  expect(state.photos).toHaveLength(1);
  expect(state.comments).toHaveLength(1);
  expect(state.workOrders).toHaveLength(1);
  expect(state.inspections).toHaveLength(1);
  expect(state.completionNotices).toHaveLength(2 * site.parties.length);
  expect(await countPendingRecords(phone.database)).toBe(0);
};

test.each(UPLOAD_PATHS)(
  'a lost response from %s leaves one record and one notice for each party',
  async path => {
    await saveOneOfEachUpload(phone);
    phone.proxy.addRule({
      method: 'POST',
      path,
      count: 1,
      fault: dropResponse,
    });
    await phone.sync.syncNow();

    await phone.sync.syncNow();

    expect(phone.proxy.listRequests({ method: 'POST', path })).toHaveLength(2);
    await expectOneOfEachOnSite();
  },
);

test.each(UPLOAD_PATHS)(
  'ten concurrent copies of a request to %s store one row',
  async path => {
    await saveOneOfEachUpload(phone);
    let responses;
    const sendTenCopies = async forward => {
      responses = await Promise.all(
        Array.from({ length: 10 }, () =>
          forward({ 'accept-encoding': 'identity' }),
        ),
      );
      return responses[0];
    };
    phone.proxy.addRule({ method: 'POST', path, fault: sendTenCopies });

    await phone.sync.syncNow();

    const serverIds = responses.map(({ body }) => JSON.parse(body).serverId);
    expect(serverIds).toEqual(Array(10).fill(serverIds[0]));
    await expectOneOfEachOnSite();
  },
);

test('a resent edit does not undo a later change on the site', async () => {
  const { id } = await site.createWorkOrder({});
  await phone.sync.syncNow();
  await editWorkOrder(phone.database, { id, changes: { priority: 'high' } });
  phone.proxy.addRule({ path: '/workorders', count: 1, fault: dropResponse });
  await phone.sync.syncNow();
  await site.editWorkOrder(id, { priority: 'low' });

  await phone.sync.syncNow();

  expect((await site.getState()).workOrders).toMatchObject([
    { priority: 'low' },
  ]);
  expect(await getWorkOrder(phone.database, id)).toMatchObject({
    priority: 'low',
  });
});

describe('when the connection drops after photo 4 of 20', () => {
  beforeEach(async () => {
    await createCompletedInspection(phone, { photosPerAnswer: 5 });
    phone.proxy.addRule({ skipCount: 4, fault: dropRequest });
    await phone.sync.syncNow();
  });

  test('the inspection stays pending', async () => {
    expect(await countPendingRecords(phone.database)).toBe(1);
    expect((await site.getState()).inspections).toEqual([]);
  });

  test('the next run sends only the other 16', async () => {
    phone.proxy.clearRules();
    phone.proxy.clearRequests();

    await phone.sync.syncNow();

    expect(phone.proxy.listRequests({ path: '/photos' })).toHaveLength(16);
    expect((await site.getState()).photos).toHaveLength(20);
  });
});
