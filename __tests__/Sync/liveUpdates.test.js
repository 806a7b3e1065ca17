import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  countSyncRuns,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';
import { installFakeTimers, waitUntil } from '../support/timers';

const REFUSAL_DELAY_MS = 10_000;
// Engine.IO's packet type "message", followed by Socket.IO's packet type "disconnect".
const DISCONNECT_PACKET = '41';

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite();
  phone = await openPhone(site);
});

const enterForeground = async () => {
  phone.proxy.clearRequests();
  phone.sync.setForeground(true);
  // One run is for the foreground and one for the socket's connection. The announcement of the
  // site's creation can add a third.
  await waitUntil(
    () => countSyncRuns(phone) >= 2 && !phone.sync.getStatus().isSyncing,
  );
};

const waitForSocketClose = () =>
  waitUntil(() => phone.proxy.countOpenWebSockets() === 0);

const expectSiteChangeToArrive = async () => {
  const { id, title } = await site.createWorkOrder({});
  await waitUntil(() => getWorkOrder(phone.database, id));
  expect(await getWorkOrder(phone.database, id)).toMatchObject({ title });
};

test('a change on the site arrives with no other trigger', async () => {
  await enterForeground();

  await expectSiteChangeToArrive();
});

test('the socket closes in the background', async () => {
  await enterForeground();
  expect(phone.proxy.countOpenWebSockets()).toBe(1);

  phone.sync.setForeground(false);

  await waitForSocketClose();
});

test('the socket connects with the latest token', async () => {
  await enterForeground();
  phone.sync.setForeground(false);
  await site.revokeLogins();
  await phone.session.reauthenticate(phone.login.password);

  await enterForeground();

  await expectSiteChangeToArrive();
});

describe('after the site refuses the socket for an expired token', () => {
  /** Makes the phone's token invalid for the socket, while the proxy keeps it valid for HTTP. */
  const expireSocketToken = async () => {
    const { secureStorage } = phone.platform;
    const tokens = await secureStorage.getSession();
    await secureStorage.setSession({ ...tokens, accessToken: 'expired' });
    phone.proxy.addRule({
      fault: forward =>
        forward({ authorization: `Bearer ${tokens.accessToken}` }),
    });
    await phone.restart();
    // Unlike `restart`, this resolves only after the scheduler has decided whether to connect.
    await phone.sync.syncNow();
  };

  beforeEach(async () => {
    await expireSocketToken();
    installFakeTimers();
    phone.sync.setForeground(true);
    await waitUntil(() => phone.proxy.countWebSocketRequests() === 1);
    await waitForSocketClose();
    phone.proxy.clearRules();
  });

  test('no run starts before the delay has passed', async () => {
    await jest.advanceTimersByTimeAsync(REFUSAL_DELAY_MS - 1);

    expect(phone.sync.getStatus().isSyncing).toBe(false);
  });

  test('a run refreshes the token, and the socket connects again', async () => {
    await jest.advanceTimersByTimeAsync(REFUSAL_DELAY_MS);
    jest.useRealTimers();

    await waitUntil(() => phone.proxy.countWebSocketRequests() === 2);
    await expectSiteChangeToArrive();
  });

  test('no run starts in the background', async () => {
    phone.sync.setForeground(false);

    await jest.advanceTimersByTimeAsync(REFUSAL_DELAY_MS);

    expect(phone.sync.getStatus().isSyncing).toBe(false);
  });
});

test('the app asks for the password after the site ends the socket of a revoked login', async () => {
  await enterForeground();
  installFakeTimers();
  await site.revokeLogins();
  // The site sends this packet itself, but only at its next check of the login, within 30 s.
  phone.proxy.sendWebSocketMessage(DISCONNECT_PACKET);
  await waitForSocketClose();

  await jest.advanceTimersByTimeAsync(REFUSAL_DELAY_MS);

  await waitUntil(() => !phone.sync.getStatus().isSyncing);
  expect(phone.sync.getStatus().isPasswordRequired).toBe(true);
});
