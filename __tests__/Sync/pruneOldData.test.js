import { addSamplePhoto } from '../../dev/testing/headlessPhone';
import { addComment } from '../../src/Repositories/commentRepository';
import { addConflictNotice } from '../../src/Repositories/conflictNoticeRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { completeInspection } from '../../src/Repositories/inspectionRepository';
import { markPhotoSent } from '../../src/Repositories/photoSyncRepository';
import { markInspectionSynced } from '../../src/Repositories/syncedInspectionRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import { pruneOldData } from '../../src/Sync/pruneOldData';
import { createTestDraft } from '../support/draftFixtures';
import {
  openTestStorage,
  storeSiteWorkOrder,
} from '../support/storageFixtures';

const DAY_0 = '2027-03-01T12:00:00+00:00';
const DAY_29 = '2027-03-30T12:00:00+00:00';
const DAY_31 = '2027-04-01T12:00:00+00:00';

let storage;
let database;

beforeEach(async () => {
  storage = await openTestStorage();
  ({ database } = storage);
});

const pruneAt = serverTime =>
  pruneOldData({ ...storage, onDataChange: () => {} }, serverTime);

describe('a closed work order', () => {
  let order;

  beforeEach(async () => {
    order = await storeSiteWorkOrder(database, {
      status: 'completed',
      updatedAt: DAY_0,
    });
  });

  test('is kept for 30 days', async () => {
    await pruneAt(DAY_29);

    expect(await getWorkOrder(database, order.id)).not.toBeNull();
  });

  test('is then deleted with its photo files', async () => {
    const photo = await addSamplePhoto(storage, {
      ownerType: 'workOrder',
      ownerId: order.id,
    });
    await markPhotoSent(database, photo.id, `/photos/${photo.id}`);

    await pruneAt(DAY_31);

    expect(await getWorkOrder(database, order.id)).toBeNull();
    expect(await storage.fileStorage.listFileNames()).toEqual([]);
  });

  test('is kept while it has an unsent comment', async () => {
    await addComment(database, { workOrderId: order.id, body: 'Still leaks.' });

    await pruneAt(DAY_31);

    expect(await getWorkOrder(database, order.id)).not.toBeNull();
  });

  test('is kept while it has a conflict notice', async () => {
    await addConflictNotice(database, { description: 'My text' }, order);

    await pruneAt(DAY_31);

    expect(await getWorkOrder(database, order.id)).not.toBeNull();
  });
});

test('an old open work order is kept', async () => {
  const { id } = await storeSiteWorkOrder(database, { updatedAt: DAY_0 });

  await pruneAt(DAY_31);

  expect(await getWorkOrder(database, id)).not.toBeNull();
});

describe('an inspection synced more than 30 days ago', () => {
  let inspectionId;
  let photo;

  beforeEach(async () => {
    const draft = await createTestDraft(storage, { required: false });
    ({ inspectionId } = draft);
    photo = await draft.attachPhoto();
    await completeInspection(database, inspectionId);
    await markInspectionSynced(database, {
      serverId: inspectionId,
      scorePercent: null,
    });
    await pruneAt(DAY_0);
  });

  test('is deleted', async () => {
    await markPhotoSent(database, photo.id, `/photos/${photo.id}`);

    await pruneAt(DAY_31);

    expect(await getInspection(database, inspectionId)).toBeNull();
  });

  test('keeps an unsent photo', async () => {
    await pruneAt(DAY_31);

    expect(await storage.fileStorage.listFileNames()).toEqual([photo.fileName]);
  });
});

test('a file without a row is deleted', async () => {
  await storage.fileStorage.writeBytes('orphan.jpg', new Uint8Array(1));

  await pruneAt(DAY_0);

  expect(await storage.fileStorage.listFileNames()).toEqual([]);
});
