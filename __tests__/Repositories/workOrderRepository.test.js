import { discardDraft } from '../../src/Repositories/inspectionRepository';
import { listPhotos } from '../../src/Repositories/photoRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  freezeMutation,
  unfreezeMutation,
} from '../../src/Repositories/workOrderMutationRepository';
import {
  closeWorkOrder,
  createWorkOrder,
  editWorkOrder,
  startWorkOrder,
} from '../../src/Repositories/workOrderRepository';
import { createTestDraft } from '../support/draftFixtures';
import {
  openTestStorage,
  storeSiteWorkOrder,
} from '../support/storageFixtures';

const NEW_ORDER = {
  id: 'new-order',
  title: 'Broken door',
  accountId: 'account',
};

let storage;
let database;
let id;

beforeEach(async () => {
  storage = await openTestStorage();
  ({ database } = storage);
  ({ id } = await storeSiteWorkOrder(database));
});

const editOrder = changes => editWorkOrder(database, { id, changes });

test('a repeated create leaves the first order', async () => {
  await createWorkOrder(storage, NEW_ORDER);
  await createWorkOrder(storage, { ...NEW_ORDER, title: 'Second title' });

  expect(await getWorkOrder(database, NEW_ORDER.id)).toMatchObject({
    title: 'Broken door',
  });
});

test("copies of an answer's photos outlive the draft", async () => {
  const { inspectionId, attachPhoto } = await createTestDraft(storage);
  const photo = await attachPhoto();
  await createWorkOrder(storage, { ...NEW_ORDER, photoIds: [photo.id] });

  await discardDraft(storage, inspectionId);

  const [copy] = await listPhotos(database, {
    ownerType: 'workOrder',
    ownerId: NEW_ORDER.id,
  });
  expect(await storage.fileStorage.listFileNames()).toEqual([copy.fileName]);
});

test('a title that the site would refuse is not saved', async () => {
  await expect(editOrder({ title: ' ab ' })).rejects.toMatchObject({
    code: 'text_too_short',
  });
});

test('a blank resolution does not close an order', async () => {
  await expect(
    closeWorkOrder(database, { id, resolution: '  ' }),
  ).rejects.toMatchObject({ code: 'text_too_short' });
});

test('a closed order cannot be started', async () => {
  await closeWorkOrder(database, { id, resolution: 'Fixed.' });

  await expect(startWorkOrder(database, id)).rejects.toMatchObject({
    code: 'work_order_closed',
  });
});

test('a save without changes leaves nothing to upload', async () => {
  await editOrder({});

  expect(await freezeMutation(database, id)).toBeNull();
});

test('edits accumulate into one mutation with only the changed fields', async () => {
  await editOrder({ title: 'First title', priority: 'high' });
  await editOrder({ title: 'Second title' });

  const { changes } = await freezeMutation(database, id);

  expect(changes).toEqual({ title: 'Second title', priority: 'high' });
});

test('assigning a group clears the resource', async () => {
  await editOrder({ assigneeResourceId: 'resource' });
  await editOrder({ assigneeGroupId: 'group' });

  expect(await getWorkOrder(database, id)).toMatchObject({
    assigneeResourceId: null,
    assigneeGroupId: 'group',
  });
});

test('a later edit does not change a frozen mutation', async () => {
  await editOrder({ title: 'First title' });
  const mutation = await freezeMutation(database, id);

  await editOrder({ title: 'Second title' });

  expect(await freezeMutation(database, id)).toEqual(mutation);
});

test('a later edit overrides a refused mutation that is merged back', async () => {
  await editOrder({ title: 'First title', priority: 'high' });
  const mutation = await freezeMutation(database, id);
  await editOrder({ title: 'Second title' });

  await unfreezeMutation(database, mutation);

  const { changes } = await freezeMutation(database, id);
  expect(changes).toEqual({ title: 'Second title', priority: 'high' });
});

test('a download keeps pending changes and their base version, and updates the other fields', async () => {
  await editOrder({ description: 'My text' });

  await storeSiteWorkOrder(database, {
    id,
    version: 2,
    description: 'Site text',
    priority: 'low',
  });

  expect(await getWorkOrder(database, id)).toMatchObject({
    description: 'My text',
    priority: 'low',
    version: 1,
  });
});

test('an unsent start does not reopen an order that a download closed', async () => {
  await startWorkOrder(database, id);

  await storeSiteWorkOrder(database, { id, version: 2, status: 'completed' });

  expect(await getWorkOrder(database, id)).toMatchObject({
    status: 'closedSynced',
  });
});

test('an unsent start of a closed order is not sent, because the site would refuse the whole mutation', async () => {
  await startWorkOrder(database, id);
  await editOrder({ title: 'New title' });
  await storeSiteWorkOrder(database, { id, version: 2, status: 'completed' });

  const { changes } = await freezeMutation(database, id);

  expect(changes).toEqual({ title: 'New title' });
});
