import { respondWithHtml, respondWithJson } from '../../dev/testing/faultProxy';
import { listPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import {
  listInspectionPhotos,
  removePhoto,
} from '../../src/Repositories/photoRepository';
import { editWorkOrder } from '../../src/Repositories/workOrderRepository';
import { createId } from '../../src/Utils/createId';
import {
  addWorkOrderPhoto,
  createCompletedInspection,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';

const rejectRecord = respondWithJson(422, {
  code: 'validation_failed',
  message: 'The account is unknown.',
});

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite();
  phone = await openPhone(site);
  phone.proxy.clearRequests();
});

const listPending = () => listPendingRecords(phone.database);
const listUploadRequests = () => phone.proxy.listRequests({ method: 'POST' });

describe('a work order that the site rejects', () => {
  let workOrderId;

  beforeEach(async () => {
    workOrderId = await createLocalWorkOrder(phone, { accountId: createId() });
    await createCompletedInspection(phone);
    await phone.sync.syncNow();
    phone.proxy.clearRequests();
  });

  test('is the only record that stays pending', async () => {
    expect(await listPending()).toMatchObject([
      {
        recordId: workOrderId,
        syncError: 'validation_failed',
        canDiscard: true,
      },
    ]);
  });

  test('is skipped by an automatic sync', async () => {
    await phone.restart();

    expect(listUploadRequests()).toEqual([]);
  });

  test('is sent again by Sync now', async () => {
    expect(await phone.sync.syncNow()).toMatchObject({
      result: 'partial',
      failedCount: 1,
    });
  });

  test('is sent again by Retry', async () => {
    await phone.sync.retryRecord(workOrderId);

    expect(listUploadRequests()).toHaveLength(1);
  });

  test('uploads automatically once an edit corrects it', async () => {
    const changes = { accountId: site.accounts[0].id };
    await editWorkOrder(phone.database, { id: workOrderId, changes });

    await phone.restart();

    expect(await listPending()).toEqual([]);
  });
});

test('a rejected record, its photos and the reason survive a restart', async () => {
  const inspectionId = await createCompletedInspection(phone, {
    photosPerAnswer: 1,
  });
  phone.proxy.addRule({ path: '/inspections', fault: rejectRecord });
  await phone.sync.syncNow();

  await phone.restart();

  expect(await listPending()).toMatchObject([
    { recordId: inspectionId, syncErrorMessage: 'The account is unknown.' },
  ]);
  expect(await phone.fileStorage.listFileNames()).toHaveLength(4);
});

test('a mutation is resent unchanged after a rejection that is not a validation error', async () => {
  const id = await createLocalWorkOrder(phone);
  phone.proxy.addRule({
    path: '/workorders',
    count: 1,
    fault: respondWithHtml(413),
  });
  await phone.sync.syncNow();
  await editWorkOrder(phone.database, { id, changes: { title: 'New title' } });

  await phone.sync.syncNow();

  const [first, second, third] = listUploadRequests().map(({ body }) =>
    JSON.parse(body),
  );
  expect(second).toEqual(first);
  expect(third).toMatchObject({ title: 'New title', baseVersion: 1 });
});

describe('a photo whose file is missing', () => {
  let photo;

  beforeEach(async () => {
    const inspectionId = await createCompletedInspection(phone, {
      photosPerAnswer: 1,
    });
    [photo] = await listInspectionPhotos(phone.database, inspectionId);
    await phone.fileStorage.deleteFile(photo.fileName);
    await phone.sync.syncNow();
  });

  test('keeps its inspection pending', async () => {
    expect(await listPending()).toMatchObject([
      { syncError: 'photo_unreadable', rejectedPhotoIds: [photo.id] },
    ]);
  });

  test('leaves nothing pending once it is removed', async () => {
    await removePhoto(phone, photo.id);

    expect(await listPending()).toEqual([]);
  });
});

test('a photo that the site cannot decode is offered for removal', async () => {
  const photo = await addWorkOrderPhoto(phone, site.workOrders[0].id);
  await phone.fileStorage.writeBytes(photo.fileName, new Uint8Array(100));

  await phone.sync.syncNow();

  expect(await listPending()).toMatchObject([
    { syncError: 'photo_unreadable', rejectedPhotoIds: [photo.id] },
  ]);
});
