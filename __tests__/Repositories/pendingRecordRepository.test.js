import { addSamplePhoto } from '../../dev/testing/headlessPhone';
import {
  addComment,
  listComments,
} from '../../src/Repositories/commentRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { completeInspection } from '../../src/Repositories/inspectionRepository';
import {
  countDrafts,
  countPendingRecords,
  discardPendingRecord,
  listPendingRecords,
} from '../../src/Repositories/pendingRecordRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  createWorkOrder,
  editWorkOrder,
} from '../../src/Repositories/workOrderRepository';
import { createTestDraft } from '../support/draftFixtures';
import { buildSiteComment } from '../support/factories';
import {
  openTestStorage,
  storeSiteWorkOrder,
} from '../support/storageFixtures';

let storage;
let database;

beforeEach(async () => {
  storage = await openTestStorage();
  ({ database } = storage);
});

describe('a work order with an unsent edit, comment and photo', () => {
  let id;

  beforeEach(async () => {
    ({ id } = await storeSiteWorkOrder(database));
    await editWorkOrder(database, { id, changes: { title: 'My title' } });
    await addComment(database, { workOrderId: id, body: 'My comment' });
    await addSamplePhoto(storage, { ownerType: 'workOrder', ownerId: id });
  });

  test('is one pending record', async () => {
    expect(await listPendingRecords(database)).toMatchObject([
      {
        recordType: 'workOrder',
        title: 'My title',
        commentCount: 1,
        photoCount: 1,
      },
    ]);
  });

  test("returns to the site's latest copy when it is discarded", async () => {
    const comment = buildSiteComment();
    await storeSiteWorkOrder(database, {
      id,
      version: 2,
      title: 'Site title',
      comments: [comment],
    });

    await discardPendingRecord(storage, {
      recordType: 'workOrder',
      recordId: id,
    });

    expect(await getWorkOrder(database, id)).toMatchObject({
      title: 'Site title',
      version: 2,
      isPending: false,
    });
    expect(await listComments(database, id)).toMatchObject([comment]);
  });
});

test('a discarded new work order is deleted', async () => {
  const recordId = await createWorkOrder(storage, {
    id: 'new-order',
    title: 'Broken door',
    accountId: 'account',
  });

  await discardPendingRecord(storage, { recordType: 'workOrder', recordId });

  expect(await getWorkOrder(database, recordId)).toBeNull();
});

describe('an inspection with a photo', () => {
  let inspectionId;

  beforeEach(async () => {
    const draft = await createTestDraft(storage, { required: false });
    ({ inspectionId } = draft);
    await draft.attachPhoto();
  });

  test('is not pending while it is a draft', async () => {
    expect(await countPendingRecords(database)).toBe(0);
    expect(await countDrafts(database)).toBe(1);
  });

  test('is one pending record once completed', async () => {
    await completeInspection(database, inspectionId);

    expect(await listPendingRecords(database)).toMatchObject([
      { recordType: 'inspection', title: 'Fire safety check', photoCount: 1 },
    ]);
  });

  test('is deleted with its file when it is discarded', async () => {
    await completeInspection(database, inspectionId);

    await discardPendingRecord(storage, {
      recordType: 'inspection',
      recordId: inspectionId,
    });

    expect(await getInspection(database, inspectionId)).toBeNull();
    expect(await storage.fileStorage.listFileNames()).toEqual([]);
  });
});
