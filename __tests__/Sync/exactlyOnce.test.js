import { dropRequest, dropResponse } from '../../dev/testing/faultProxy';
import { addComment } from '../../src/Repositories/commentRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { completeInspection } from '../../src/Repositories/inspectionRepository';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  closeWorkOrder,
  editWorkOrder,
} from '../../src/Repositories/workOrderRepository';
import {
  addWorkOrderPhoto,
  createAnsweredDraft,
  createCompletedInspection,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';

const UPLOAD_PATHS = ['/photos', '/comments', '/workorders', '/inspections'];

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite({ workOrders: [] });
  phone = await openPhone(site);
});

const saveOneOfEachUpload = async () => {
  const workOrderId = await createLocalWorkOrder(phone);
  await addWorkOrderPhoto(phone, workOrderId);
  await addComment(phone.database, { workOrderId, body: 'Part ordered.' });
  await closeWorkOrder(phone.database, {
    id: workOrderId,
    resolution: 'Fixed.',
  });
  const inspectionId = await createCompletedInspection(phone);
  return { workOrderId, inspectionId };
};

const expectOneOfEachOnSite = async () => {
  const state = await site.getState();
  expect(state.photos).toHaveLength(1);
  expect(state.comments).toHaveLength(1);
  expect(state.workOrders).toHaveLength(1);
  expect(state.inspections).toHaveLength(1);
  expect(state.completionNotices).toHaveLength(2 * site.parties.length);
  expect(await countPendingRecords(phone.database)).toBe(0);
};

test('a run uploads photos, comments, work orders and inspections, then downloads', async () => {
  await saveOneOfEachUpload();
  phone.proxy.clearRequests();

  await phone.sync.syncNow();

  const paths = phone.proxy.listRequests().map(request => request.path);
  expect(paths.slice(0, 5)).toEqual([
    ...UPLOAD_PATHS,
    expect.stringMatching('^/sync/'),
  ]);
});

test('uploaded records show as synced', async () => {
  const { workOrderId, inspectionId } = await saveOneOfEachUpload();

  await phone.sync.syncNow();

  expect(await getWorkOrder(phone.database, workOrderId)).toMatchObject({
    status: 'closedSynced',
    number: expect.stringMatching(/^WO-\d+$/),
    isPending: false,
  });
  expect(await getInspection(phone.database, inspectionId)).toMatchObject({
    status: 'synced',
  });
});

test.each(UPLOAD_PATHS)(
  'a lost response from %s leaves one record and one notice for each party',
  async path => {
    await saveOneOfEachUpload();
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
    await saveOneOfEachUpload();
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

test("a draft's photos stay on the phone", async () => {
  await createAnsweredDraft(phone, { photosPerAnswer: 1 });

  await phone.sync.syncNow();

  expect(phone.proxy.listRequests({ path: '/photos' })).toEqual([]);
});

test('a draft uploads with its own version after the template is changed and deactivated', async () => {
  const inspectionId = await createAnsweredDraft(phone);
  const [{ id, name }] = site.templates;
  const questions = [{ text: 'Rate the signs', type: 'score', maxScore: 5 }];
  await site.publishTemplate({
    id,
    name,
    sections: [{ title: 'Signs', questions }],
  });
  await site.deactivateTemplate(id);
  await phone.sync.syncNow();

  await completeInspection(phone.database, inspectionId);
  await phone.sync.syncNow();

  const [inspection] = (await site.getState()).inspections;
  expect(inspection.templateVersion).toBe(1);
  expect(Number(inspection.scorePercent)).toBe(100);
});

test('photos upload after the documents directory moves and the cache is cleared', async () => {
  await createCompletedInspection(phone, { photosPerAnswer: 1 });
  phone.platform.fileStorage.relocateDirectory();
  phone.platform.clearCacheDirectory();

  await phone.restart();

  expect((await site.getState()).photos).toHaveLength(4);
});
