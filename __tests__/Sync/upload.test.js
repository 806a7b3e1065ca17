import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { completeInspection } from '../../src/Repositories/inspectionRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  createAnsweredDraft,
  createCompletedInspection,
  createSyncSite,
  openPhone,
  saveOneOfEachUpload,
  UPLOAD_PATHS,
} from '../support/phoneFixtures';

let site;
let phone;

beforeEach(async () => {
  site = await createSyncSite({ workOrders: [] });
  phone = await openPhone(site);
});

test('a run uploads photos, comments, work orders and inspections, then downloads', async () => {
  await saveOneOfEachUpload(phone);
  phone.proxy.clearRequests();

  await phone.sync.syncNow();

  const paths = phone.proxy.listRequests().map(request => request.path);
  expect(paths.slice(0, 5)).toEqual([
    ...UPLOAD_PATHS,
    expect.stringMatching('^/sync/'),
  ]);
});

test('uploaded records show as synced', async () => {
  const { workOrderId, inspectionId } = await saveOneOfEachUpload(phone);

  await phone.sync.syncNow();

  expect(await getWorkOrder(phone.database, workOrderId)).toMatchObject({
    status: 'closedSynced',
    number: expect.stringMatching(/^WO-\d+$/),
    isPending: false,
  });
  expect(await getInspection(phone.database, inspectionId)).toMatchObject({
    status: 'synced',
  });
});

test("a draft's photos stay on the phone", async () => {
  await createAnsweredDraft(phone, { photosPerAnswer: 1 });

  await phone.sync.syncNow();

  expect(phone.proxy.listRequests({ path: '/photos' })).toEqual([]);
});

test('a draft uploads with its own version after the template is changed and deactivated', async () => {
  const inspectionId = await createAnsweredDraft(phone);
  const [{ id, name }] = site.templates;
  const questions = [{ text: 'Rate the signs', type: 'score', maxScore: 5 }];
  await site.publishTemplate({
    id,
    name,
    sections: [{ title: 'Signs', questions }],
  });
  await site.deactivateTemplate(id);
  await phone.sync.syncNow();

  await completeInspection(phone.database, inspectionId);
  await phone.sync.syncNow();

  const [inspection] = (await site.getState()).inspections;
  expect(inspection.templateVersion).toBe(1);
  expect(Number(inspection.scorePercent)).toBe(100);
});

test('photos upload after the documents directory moves and the cache is cleared', async () => {
  await createCompletedInspection(phone, { photosPerAnswer: 1 });
  phone.platform.fileStorage.relocateDirectory();
  phone.platform.clearCacheDirectory();

  await phone.restart();

  expect((await site.getState()).photos).toHaveLength(4);
});

test('progress counts the photos of a run', async () => {
  await createCompletedInspection(phone, { photosPerAnswer: 1 });
  const progressValues = [];
  phone.sync.subscribeToStatus(({ progress }) => progressValues.push(progress));

  await phone.sync.syncNow();

  expect(progressValues).toContainEqual({
    step: 'photos',
    completedCount: 3,
    totalCount: 4,
  });
});
