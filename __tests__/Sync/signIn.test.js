import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  createRequestHold,
  dropRequest,
  respondWithHtml,
  startFaultProxy,
} from '../../dev/testing/faultProxy';
import { REQUEST_TIMEOUT_MS } from '../../src/API/sendRequest';
import { openServices } from '../../src/Sync/openServices';
import { closeAfterTest } from '../support/closeAfterTest';
import { createSyncSite } from '../support/phoneFixtures';
import { installFakeTimers } from '../support/timers';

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

test('accepts a pasted URL', async () => {
  const profile = await signIn({
    hostName: ` HTTPS://${proxy.hostName}/console `,
  });

  expect(profile.hostName).toBe(proxy.hostName);
});

test('returns a profile without tokens', async () => {
  expect(await signIn()).toEqual({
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
