import { expireToken, respondWithHtml } from '../../dev/testing/faultProxy';
import { getPhoto } from '../../src/Repositories/photoRepository';
import {
  addWorkOrderPhoto,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';
import { waitUntil } from '../support/timers';

let phone;
let otherPhotoId;
let assignedPhotoId;

const getFileName = async photoId =>
  (await getPhoto(phone.database, photoId)).fileName;

beforeEach(async () => {
  const site = await createSyncSite({
    workOrders: [{}, { assigneeGroupName: 'Plumbing' }],
  });
  const authorPhone = await openPhone(site, 'inspector');
  otherPhotoId = (await addWorkOrderPhoto(authorPhone, site.workOrders[0].id))
    .id;
  assignedPhotoId = (
    await addWorkOrderPhoto(authorPhone, site.workOrders[1].id)
  ).id;
  await authorPhone.sync.syncNow();
  phone = await openPhone(site, 'technician');
  await waitUntil(() => getFileName(assignedPhotoId));
});

test('only the photos of orders assigned to the user are cached', async () => {
  expect(await phone.fileStorage.listFileNames()).toEqual([
    await getFileName(assignedPhotoId),
  ]);
});

test('another photo downloads on demand, also with an expired token', async () => {
  phone.proxy.addRule({ path: '/photos/', count: 1, fault: expireToken });

  const { fileName } = await phone.sync.downloadPhoto(otherPhotoId);

  expect(await phone.fileStorage.getFileSize(fileName)).toBeGreaterThan(1000);
});

test('a download on demand fails offline', async () => {
  phone.platform.network.setConnected(false);

  await expect(phone.sync.downloadPhoto(otherPhotoId)).rejects.toMatchObject({
    code: 'offline',
  });
});

test("a captive portal's page is not stored as a photo", async () => {
  phone.proxy.addRule({ fault: respondWithHtml(200) });

  await expect(phone.sync.downloadPhoto(otherPhotoId)).rejects.toMatchObject({
    code: 'site_unreachable',
  });
  expect(await getFileName(otherPhotoId)).toBeNull();
});
