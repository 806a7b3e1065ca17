import {
  dropRequest,
  neverRespond,
  respondWithHtml,
} from '../../dev/testing/faultProxy';
import { REQUEST_TIMEOUT_MS } from '../../src/API/sendRequest';
import { addComment } from '../../src/Repositories/commentRepository';
import { listPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import {
  createCompletedInspection,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';
import { installFakeTimers, waitUntil } from '../support/timers';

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
