import {
  createRequestHold,
  dropRequest,
  respondWithHtml,
} from '../../dev/testing/faultProxy';
import { waitForRunEnd } from '../../dev/testing/headlessPhone';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import {
  FIRST_RETRY_DELAY_MS,
  LOCAL_SAVE_DELAY_MS,
} from '../../src/Sync/Scheduler';
import {
  countSyncRuns,
  createAnsweredDraft,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';
import { installFakeTimers } from '../support/timers';

// The longest first delay, with its random part.
const MAX_FIRST_RETRY_DELAY_MS = FIRST_RETRY_DELAY_MS * 1.25;

let phone;
let sync;

beforeEach(async () => {
  phone = await openPhone(await createSyncSite());
  ({ sync } = phone);
  phone.proxy.clearRequests();
});

const getStatusAfter = async durationMs => {
  await jest.advanceTimersByTimeAsync(durationMs);
  return sync.getStatus();
};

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

  expect(await getStatusAfter(LOCAL_SAVE_DELAY_MS)).toMatchObject({
    isSyncing: true,
  });
});

test('an autosave of a draft starts no sync', async () => {
  installFakeTimers();
  await createAnsweredDraft(phone, { photosPerAnswer: 1 });

  sync.notifyLocalSave();

  expect(await getStatusAfter(LOCAL_SAVE_DELAY_MS)).toMatchObject({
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

  expect(countSyncRuns(phone)).toBe(2);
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
    jest.advanceTimersByTimeAsync(MAX_FIRST_RETRY_DELAY_MS),
  ]);

  expect(await countPendingRecords(phone.database)).toBe(0);
});

test('the retry delay doubles after a second failure', async () => {
  installFakeTimers();
  phone.proxy.addRule({ fault: dropRequest });
  sync.setForeground(true);
  await waitForRunEnd(sync);
  await sync.syncNow();

  expect(await getStatusAfter(MAX_FIRST_RETRY_DELAY_MS)).toMatchObject({
    isSyncing: false,
  });
  expect(await getStatusAfter(MAX_FIRST_RETRY_DELAY_MS)).toMatchObject({
    isSyncing: true,
  });
});
