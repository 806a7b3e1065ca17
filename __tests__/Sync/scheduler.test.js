import {
  createRequestHold,
  dropRequest,
  respondWithHtml,
} from '../../dev/testing/faultProxy';
import { waitForRunEnd } from '../../dev/testing/headlessPhone';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { listSyncLogs } from '../../src/Repositories/syncLogRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  FIRST_RETRY_DELAY_MS,
  LOCAL_SAVE_DELAY_MS,
} from '../../src/Sync/Scheduler';
import {
  createAnsweredDraft,
  createCompletedInspection,
  createLocalWorkOrder,
  createSyncSite,
  installFakeTimers,
  openPhone,
  waitUntil,
} from '../support/phoneFixtures';

// The longest first delay, with its random part.
const MAX_FIRST_RETRY_DELAY_MS = FIRST_RETRY_DELAY_MS * 1.25;

let site;
let phone;
let sync;

beforeEach(async () => {
  site = await createSyncSite();
  phone = await openPhone(site);
  ({ sync } = phone);
  phone.proxy.clearRequests();
});

const advanceTime = async durationMs => {
  await jest.advanceTimersByTimeAsync(durationMs);
  return sync.getStatus();
};

const countRuns = () =>
  phone.proxy.listRequests({ path: '/sync/workorders' }).length;

test.each(['wifi', 'cellular'])(
  'a new %s connection starts a sync',
  async connectionType => {
    phone.platform.network.setConnected(false);
    await createLocalWorkOrder(phone);

    phone.platform.network.setConnectionType(connectionType);
    await waitForRunEnd(sync);

    expect(await countPendingRecords(phone.database)).toBe(0);
  },
);

test('a save that leaves something to upload starts a sync shortly afterwards', async () => {
  installFakeTimers();
  await createLocalWorkOrder(phone);

  sync.notifyLocalSave();

  expect(await advanceTime(LOCAL_SAVE_DELAY_MS)).toMatchObject({
    isSyncing: true,
  });
});

test('an autosave of a draft starts no sync', async () => {
  installFakeTimers();
  await createAnsweredDraft(phone, { photosPerAnswer: 1 });

  sync.notifyLocalSave();

  expect(await advanceTime(LOCAL_SAVE_DELAY_MS)).toMatchObject({
    isSyncing: false,
  });
});

test('Sync now sends no request offline', async () => {
  phone.platform.network.setConnected(false);

  expect(await sync.syncNow()).toMatchObject({
    result: 'failed',
    errorCode: 'offline',
  });
  expect(phone.proxy.listRequests()).toEqual([]);
});

test('several triggers during a run schedule one more run', async () => {
  const hold = createRequestHold();
  phone.proxy.addRule({ fault: hold.fault });
  sync.syncNow();
  await hold.arrival;

  const laterRuns = Promise.all([
    sync.syncNow(),
    sync.syncNow(),
    sync.syncNow(),
  ]);
  hold.release();
  await laterRuns;

  expect(countRuns()).toBe(2);
});

test('a record that failed with a server error is retried automatically', async () => {
  installFakeTimers();
  await createLocalWorkOrder(phone);
  phone.proxy.refuseWebSockets();
  phone.proxy.addRule({
    method: 'POST',
    count: 1,
    fault: respondWithHtml(500),
  });
  sync.setForeground(true);
  await waitForRunEnd(sync);

  await Promise.all([
    waitForRunEnd(sync),
    advanceTime(MAX_FIRST_RETRY_DELAY_MS),
  ]);

  expect(await countPendingRecords(phone.database)).toBe(0);
});

test('the retry delay doubles after a second failure', async () => {
  installFakeTimers();
  phone.proxy.addRule({ fault: dropRequest });
  sync.setForeground(true);
  await waitForRunEnd(sync);
  await sync.syncNow();

  expect(await advanceTime(MAX_FIRST_RETRY_DELAY_MS)).toMatchObject({
    isSyncing: false,
  });
  expect(await advanceTime(MAX_FIRST_RETRY_DELAY_MS)).toMatchObject({
    isSyncing: true,
  });
});

test('progress counts the photos of a run', async () => {
  await createCompletedInspection(phone, { photosPerAnswer: 1 });
  const progressValues = [];
  sync.subscribeToStatus(({ progress }) => progressValues.push(progress));

  await sync.syncNow();

  expect(progressValues).toContainEqual({
    step: 'photos',
    completedCount: 3,
    totalCount: 4,
  });
});

test('the history omits an automatic run that changed nothing', async () => {
  await phone.restart();

  expect(await listSyncLogs(phone.database)).toHaveLength(1);
});

describe('live updates', () => {
  const enterForeground = async () => {
    phone.proxy.clearRequests();
    sync.setForeground(true);
    // One run for the foreground and one for the socket's connection.
    await waitUntil(() => countRuns() === 2 && !sync.getStatus().isSyncing);
  };

  const expectSiteChangeToArrive = async () => {
    const { id, title } = await site.createWorkOrder({});
    await waitUntil(() => getWorkOrder(phone.database, id));
    expect(await getWorkOrder(phone.database, id)).toMatchObject({ title });
  };

  beforeEach(enterForeground);

  test('bring a change on the site to the phone', async () => {
    await expectSiteChangeToArrive();
  });

  test('close their socket in the background', async () => {
    expect(phone.proxy.countWebSockets()).toBe(1);

    sync.setForeground(false);

    await waitUntil(() => phone.proxy.countWebSockets() === 0);
  });

  test('reconnect with the latest token', async () => {
    sync.setForeground(false);
    await site.revokeLogins();
    await phone.session.reauthenticate(phone.login.password);

    await enterForeground();

    await expectSiteChangeToArrive();
  });
});
