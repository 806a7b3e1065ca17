import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import {
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';

let phone;

beforeEach(async () => {
  phone = await openPhone(await createSyncSite());
});

test('a phone restores its session offline', async () => {
  phone.platform.network.setConnected(false);

  expect(await phone.restart()).toMatchObject({ username: 'technician' });
  expect(phone.sync.getStatus().isFirstSyncDone).toBe(true);
});

test('a phone is signed out after a reinstall that left the keychain entry', async () => {
  await phone.close();
  await phone.platform.database.delete();

  expect(await phone.restart()).toBeNull();
  expect(await phone.platform.secureStorage.getSession()).toBeNull();
});

test('a phone keeps its data and asks for the password when the keychain entry is missing', async () => {
  await createLocalWorkOrder(phone);
  await phone.platform.secureStorage.deleteSession();

  await phone.restart();

  expect(phone.sync.getStatus().isPasswordRequired).toBe(true);
  expect(await countPendingRecords(phone.database)).toBe(1);
});

test('a phone asks for the password when the keychain entry cannot be decrypted', async () => {
  jest
    .spyOn(phone.platform.secureStorage, 'getSession')
    .mockRejectedValue(new Error('Decryption failed'));

  await phone.restart();

  expect(phone.sync.getStatus().isPasswordRequired).toBe(true);
});
