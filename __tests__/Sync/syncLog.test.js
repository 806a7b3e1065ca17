import { listSyncLogs } from '../../src/Repositories/syncLogRepository';
import { createSyncSite, openPhone } from '../support/phoneFixtures';

let phone;

beforeEach(async () => {
  phone = await openPhone(await createSyncSite());
});

test('the history omits an automatic run that changed nothing', async () => {
  await phone.restart();

  expect(await listSyncLogs(phone.database)).toHaveLength(1);
});

test('the history lists a manual run that changed nothing', async () => {
  await phone.sync.syncNow();

  expect(await listSyncLogs(phone.database)).toHaveLength(2);
});
