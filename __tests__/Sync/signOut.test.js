import { createRequestHold, dropRequest } from '../../dev/testing/faultProxy';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { countWorkOrdersByFilter } from '../../src/Repositories/workOrderListRepository';
import {
  addWorkOrderPhoto,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';
import { waitUntil } from '../support/timers';

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite({ workOrders: [] });
  phone = await openPhone(site);
});

test('an offline sign-out deletes the database, the photos and the keychain entry', async () => {
  await addWorkOrderPhoto(phone, await createLocalWorkOrder(phone));
  phone.proxy.addRule({ fault: dropRequest });

  await phone.session.signOut();

  expect(await countPendingRecords(phone.database)).toBe(0);
  expect(await phone.fileStorage.listFileNames()).toEqual([]);
  expect(await phone.platform.secureStorage.getSession()).toBeNull();
});

test('sign-out revokes the login', async () => {
  const { refreshToken } = await phone.platform.secureStorage.getSession();
  const listLogoutRequests = () =>
    phone.proxy.listRequests({ path: '/auth/logout' });

  await phone.session.signOut();

  await waitUntil(() => listLogoutRequests().length > 0);
  expect(JSON.parse(listLogoutRequests()[0].body)).toEqual({ refreshToken });
});

test('a first sync is due again after sign-out', async () => {
  await phone.session.signOut();

  expect(phone.sync.getStatus()).toMatchObject({
    isFirstSyncDone: false,
    lastSyncedAt: null,
  });
});

test('a re-authentication that finishes after sign-out does not sign the user in', async () => {
  const hold = createRequestHold();
  phone.proxy.addRule({ path: '/auth/login', fault: hold.fault });
  const profilePromise = phone.session.reauthenticate(phone.login.password);
  await hold.arrival;

  await phone.session.signOut();
  hold.release();
  await Promise.allSettled([profilePromise]);

  expect(await phone.restart()).toBeNull();
});

test("after a sign-out during a sync, the next user neither sees nor uploads the first user's data", async () => {
  await addWorkOrderPhoto(phone, await createLocalWorkOrder(phone));
  const hold = createRequestHold();
  phone.proxy.addRule({ path: '/photos', count: 1, fault: hold.fault });
  const outcomePromise = phone.sync.syncNow();
  await hold.arrival;

  await phone.session.signOut();
  await phone.signIn(phone.proxy.getLogin('inspector'));

  expect(await outcomePromise).toMatchObject({ errorCode: 'cancelled' });
  expect(await countWorkOrdersByFilter(phone.database)).toMatchObject({
    all: 0,
  });
  expect(await site.getState()).toMatchObject({ workOrders: [], photos: [] });
});
