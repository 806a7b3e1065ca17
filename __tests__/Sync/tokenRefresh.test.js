import { dropResponse, expireToken } from '../../dev/testing/faultProxy';
import {
  addWorkOrderPhoto,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';
import { installFakeTimers } from '../support/timers';

const DOWNLOAD_REQUEST_COUNT = 7;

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

test('a phone refreshes an expired token once for all concurrent requests', async () => {
  expireDownloadTokens();

  const { result } = await phone.sync.syncNow();

  expect(result).toBe('ok');
  expect(phone.proxy.listRequests({ path: '/auth/refresh' })).toHaveLength(1);
});

test('a phone refreshes a token that is past its expiry before it uploads a photo', async () => {
  await addWorkOrderPhoto(phone, await createLocalWorkOrder(phone));
  const { expiresAt } = await phone.platform.secureStorage.getSession();
  installFakeTimers({ now: new Date(expiresAt) });
  phone.proxy.clearRequests();

  await phone.sync.syncNow();

  expect(phone.proxy.listRequests()[0].path).toBe('/auth/refresh');
});

test('a phone stays signed in when a refresh response is lost', async () => {
  expireDownloadTokens();
  phone.proxy.addRule({ path: '/auth/refresh', fault: dropResponse });
  await phone.sync.syncNow();
  phone.proxy.clearRules();
  expireDownloadTokens();

  expect(await phone.sync.syncNow()).toMatchObject({ result: 'ok' });
});

describe('a phone whose login is revoked', () => {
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
