import {
  dropRequest,
  neverRespond,
  respondWithHtml,
  respondWithJson,
} from '../../dev/testing/faultProxy';
import { REQUEST_TIMEOUT_MS } from '../../src/API/sendRequest';
import { addComment } from '../../src/Repositories/commentRepository';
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
  installFakeTimers,
  openPhone,
  waitUntil,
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

const createLocalWorkOrders = count =>
  Promise.all(Array.from({ length: count }, () => createLocalWorkOrder(phone)));

const syncUntilRequestsTimeOut = async requestCount => {
  installFakeTimers();
  const outcomePromise = phone.sync.syncNow();
  await waitUntil(() => listUploadRequests().length === requestCount);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  return outcomePromise;
};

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

test('a mutation is resent unchanged after a rejection that is no validation error', async () => {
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

test.each([
  [500, 'server_error'],
  [408, 'timeout'],
  [429, 'rate_limited'],
])(
  'status %i marks one record as failed with %s, and the others upload',
  async (status, syncError) => {
    const recordId = await createLocalWorkOrder(phone);
    await createCompletedInspection(phone);
    phone.proxy.addRule({
      path: '/workorders',
      fault: respondWithHtml(status),
    });

    await phone.sync.syncNow();

    expect(await listPending()).toMatchObject([
      { recordId, syncError, canDiscard: false },
    ]);
  },
);

test('a request that times out marks its record as failed', async () => {
  await createLocalWorkOrder(phone);
  phone.proxy.addRule({ method: 'POST', fault: neverRespond });

  await syncUntilRequestsTimeOut(1);

  expect(await listPending()).toMatchObject([{ syncError: 'timeout' }]);
});

test('five consecutive timeouts stop the run and mark no record', async () => {
  await createLocalWorkOrders(12);
  phone.proxy.addRule({ method: 'POST', fault: neverRespond });

  const outcome = await syncUntilRequestsTimeOut(10);

  expect(outcome).toMatchObject({
    result: 'failed',
    errorCode: 'timeout',
    failedCount: 0,
  });
  expect(await listPending()).toMatchObject(
    Array(12).fill({ syncError: null }),
  );
});

test('an unreachable site stops a run of 200 records after its first requests', async () => {
  await createLocalWorkOrders(200);
  phone.proxy.addRule({ fault: dropRequest });

  const outcome = await phone.sync.syncNow();

  expect(outcome).toMatchObject({
    result: 'failed',
    errorCode: 'site_unreachable',
  });
  expect(phone.proxy.listRequests()).toHaveLength(10);
  expect(await listPending()).toMatchObject(
    Array(200).fill({ syncError: null }),
  );
});

test.each([200, 401, 403])(
  "a captive portal's page with status %i counts as a connection failure",
  async status => {
    phone.proxy.addRule({ fault: respondWithHtml(status) });
    await addComment(phone.database, {
      workOrderId: site.workOrders[0].id,
      body: 'On my way.',
    });

    await phone.sync.syncNow();

    expect(await listPending()).toMatchObject([
      { commentCount: 1, syncError: null },
    ]);
    expect(phone.sync.getStatus()).toMatchObject({
      errorCode: 'site_unreachable',
      isPasswordRequired: false,
    });
  },
);

test('an ended subscription stops the run and keeps the data', async () => {
  await createLocalWorkOrder(phone);
  await site.endSubscription();

  const { errorCode } = await phone.sync.syncNow();

  expect(errorCode).toBe('subscription_ended');
  expect(await listPending()).toMatchObject([{ syncError: null }]);
});

test('a photo whose file is missing holds its inspection pending until it is removed', async () => {
  const inspectionId = await createCompletedInspection(phone, {
    photosPerAnswer: 1,
  });
  const [photo] = await listInspectionPhotos(phone.database, inspectionId);
  await phone.fileStorage.deleteFile(photo.fileName);
  await phone.sync.syncNow();
  expect(await listPending()).toMatchObject([
    { syncError: 'photo_unreadable', rejectedPhotoIds: [photo.id] },
  ]);

  await removePhoto(phone, photo.id);

  expect(await listPending()).toEqual([]);
});

test('a photo that the site cannot decode is offered for removal', async () => {
  const photo = await addWorkOrderPhoto(phone, site.workOrders[0].id);
  await phone.fileStorage.writeBytes(photo.fileName, new Uint8Array(100));

  await phone.sync.syncNow();

  expect(await listPending()).toMatchObject([
    { syncError: 'photo_unreadable', rejectedPhotoIds: [photo.id] },
  ]);
});

test('a full disk fails the run and loses no record', async () => {
  await createLocalWorkOrder(phone);
  phone.platform.database.setDiskFull(true);

  const outcome = await phone.sync.syncNow();

  expect(outcome).toMatchObject({
    result: 'failed',
    errorCode: 'unexpected_error',
  });
  expect(await listPending()).toHaveLength(1);
});
