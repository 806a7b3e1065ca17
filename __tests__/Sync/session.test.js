import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  createRequestHold,
  dropRequest,
  dropResponse,
  expireToken,
  respondWithHtml,
  startFaultProxy,
} from '../../dev/testing/faultProxy';
import { REQUEST_TIMEOUT_MS } from '../../src/API/sendRequest';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { countWorkOrdersByFilter } from '../../src/Repositories/workOrderListRepository';
import { openServices } from '../../src/Sync/openServices';
import {
  addWorkOrderPhoto,
  closeAfterTest,
  createLocalWorkOrder,
  createSyncSite,
  installFakeTimers,
  openPhone,
  waitUntil,
} from '../support/phoneFixtures';

const DOWNLOAD_REQUEST_COUNT = 7;

describe('sign-in', () => {
  let site;
  let proxy;
  let platform;
  let session;

  beforeAll(async () => {
    site = await createSyncSite();
  });

  beforeEach(async () => {
    proxy = closeAfterTest(await startFaultProxy(site));
    platform = createFakePlatform();
    ({ session } = closeAfterTest(await openServices(platform)));
  });

  const signIn = overrides =>
    session.signIn({ ...proxy.getLogin(), ...overrides });

  test('accepts a pasted URL and returns a profile without tokens', async () => {
    const profile = await signIn({
      hostName: ` HTTPS://${proxy.hostName}/console `,
    });

    expect(profile).toEqual({
      hostName: proxy.hostName,
      userId: site.users[0].id,
      username: 'inspector',
      displayName: 'Field Inspector',
      tenantId: expect.any(String),
      tenant: expect.objectContaining({ name: 'Lakeview Schools' }),
    });
  });

  test('refuses a malformed host name', async () => {
    await expect(signIn({ hostName: 'not a host' })).rejects.toMatchObject({
      code: 'invalid_host_name',
    });
  });

  test('reports a host name that no tenant has', async () => {
    await expect(
      signIn({ hostName: `unknown${proxy.hostName}` }),
    ).rejects.toMatchObject({ code: 'site_not_found' });
  });

  test('reports a wrong password', async () => {
    await expect(signIn({ password: 'incorrect' })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('sends no request offline', async () => {
    platform.network.setConnected(false);

    await expect(signIn()).rejects.toMatchObject({ code: 'offline' });
    expect(proxy.listRequests()).toEqual([]);
  });

  test.each([
    ['a network error', 'site_not_found', dropRequest],
    ['a web page', 'site_not_found', respondWithHtml(200)],
    ['status 503', 'server_error', respondWithHtml(503)],
    ['status 429', 'rate_limited', respondWithHtml(429)],
  ])('reports %s as %s', async (_cause, code, fault) => {
    proxy.addRule({ fault });

    await expect(signIn()).rejects.toMatchObject({ code });
  });

  test('reports a timeout', async () => {
    installFakeTimers();
    const hold = createRequestHold();
    proxy.addRule({ fault: hold.fault });
    const profilePromise = signIn();
    await hold.arrival;

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(profilePromise).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('a signed-in phone', () => {
  let site;
  let phone;

  beforeEach(async () => {
    site = await createSyncSite({ workOrders: [] });
    phone = await openPhone(site);
  });

  const expireDownloadTokens = () =>
    phone.proxy.addRule({
      path: '/sync/',
      count: DOWNLOAD_REQUEST_COUNT,
      fault: expireToken,
    });

  test('restores its session offline', async () => {
    phone.platform.network.setConnected(false);

    expect(await phone.restart()).toMatchObject({ username: 'technician' });
    expect(phone.sync.getStatus().isFirstSyncDone).toBe(true);
  });

  test('is signed out after a reinstall that left the keychain entry', async () => {
    await phone.close();
    await phone.platform.database.delete();

    expect(await phone.restart()).toBeNull();
    expect(await phone.platform.secureStorage.getSession()).toBeNull();
  });

  test('keeps its data and asks for the password when the keychain entry is missing', async () => {
    await createLocalWorkOrder(phone);
    await phone.platform.secureStorage.deleteSession();

    await phone.restart();

    expect(phone.sync.getStatus().isPasswordRequired).toBe(true);
    expect(await countPendingRecords(phone.database)).toBe(1);
  });

  test('asks for the password when the keychain entry cannot be decrypted', async () => {
    jest
      .spyOn(phone.platform.secureStorage, 'getSession')
      .mockRejectedValue(new Error('Decryption failed'));

    await phone.restart();

    expect(phone.sync.getStatus().isPasswordRequired).toBe(true);
  });

  test('refreshes an expired token once for all concurrent requests', async () => {
    expireDownloadTokens();

    const { result } = await phone.sync.syncNow();

    expect(result).toBe('ok');
    expect(phone.proxy.listRequests({ path: '/auth/refresh' })).toHaveLength(1);
  });

  test('refreshes a token that is past its expiry before it uploads a photo', async () => {
    await addWorkOrderPhoto(phone, await createLocalWorkOrder(phone));
    const { expiresAt } = await phone.platform.secureStorage.getSession();
    installFakeTimers({ now: new Date(expiresAt) });
    phone.proxy.clearRequests();

    await phone.sync.syncNow();

    expect(phone.proxy.listRequests()[0].path).toBe('/auth/refresh');
  });

  test('stays signed out when a re-authentication finishes after the sign-out', async () => {
    const hold = createRequestHold();
    phone.proxy.addRule({ path: '/auth/login', fault: hold.fault });
    const profilePromise = phone.session.reauthenticate(phone.login.password);
    await hold.arrival;

    await phone.session.signOut();
    hold.release();
    await Promise.allSettled([profilePromise]);

    expect(await phone.restart()).toBeNull();
  });

  test('stays signed in when a refresh response is lost', async () => {
    expireDownloadTokens();
    phone.proxy.addRule({ path: '/auth/refresh', fault: dropResponse });
    await phone.sync.syncNow();
    phone.proxy.clearRules();
    expireDownloadTokens();

    expect(await phone.sync.syncNow()).toMatchObject({ result: 'ok' });
  });

  describe('whose login is revoked', () => {
    beforeEach(async () => {
      await createLocalWorkOrder(phone);
      await site.revokeLogins();
      await phone.sync.syncNow();
    });

    test('asks for the password', () => {
      expect(phone.sync.getStatus()).toMatchObject({
        errorCode: 'password_required',
        isPasswordRequired: true,
      });
    });

    test('uploads its pending record after re-authentication', async () => {
      await phone.session.reauthenticate(phone.login.password);
      await phone.sync.syncNow();

      expect((await site.getState()).workOrders).toHaveLength(1);
    });
  });

  test('deletes its database, photos and keychain entry on an offline sign-out', async () => {
    await addWorkOrderPhoto(phone, await createLocalWorkOrder(phone));
    phone.proxy.addRule({ fault: dropRequest });

    await phone.session.signOut();

    expect(await countPendingRecords(phone.database)).toBe(0);
    expect(await phone.fileStorage.listFileNames()).toEqual([]);
    expect(await phone.platform.secureStorage.getSession()).toBeNull();
  });

  test('revokes its login on sign-out', async () => {
    const { refreshToken } = await phone.platform.secureStorage.getSession();
    const listLogoutRequests = () =>
      phone.proxy.listRequests({ path: '/auth/logout' });

    await phone.session.signOut();

    await waitUntil(() => listLogoutRequests().length > 0);
    expect(JSON.parse(listLogoutRequests()[0].body)).toEqual({ refreshToken });
  });

  test('needs a first sync again after sign-out', async () => {
    await phone.session.signOut();

    expect(phone.sync.getStatus()).toMatchObject({
      isFirstSyncDone: false,
      lastSyncedAt: null,
    });
  });

  test("neither shows nor uploads the first user's data after a sign-out during a sync", async () => {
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
});
