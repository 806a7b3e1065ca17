import { addSamplePhoto } from '../../dev/testing/headlessPhone';
import { completeInspection } from '../../src/Repositories/inspectionRepository';
import {
  deleteOrphanedPhotoFiles,
  removePhoto,
} from '../../src/Repositories/photoRepository';
import { markPhotoSent } from '../../src/Repositories/photoSyncRepository';
import { createTestDraft } from '../support/draftFixtures';
import {
  openTestStorage,
  storeSiteWorkOrder,
} from '../support/storageFixtures';

let storage;
let inspectionId;
let ownerIdByType;

beforeEach(async () => {
  storage = await openTestStorage();
  const draft = await createTestDraft(storage, { required: false });
  const order = await storeSiteWorkOrder(storage.database);
  ({ inspectionId } = draft);
  const answer = await draft.readAnswer();
  ownerIdByType = { answer: answer.id, workOrder: order.id };
});

const addPhotoTo = ownerType =>
  addSamplePhoto(storage, { ownerType, ownerId: ownerIdByType[ownerType] });

test.each([
  ['answer', 5],
  ['workOrder', 10],
])(
  'concurrent additions to one %s stop at %i photos',
  async (ownerType, limit) => {
    const results = await Promise.allSettled(
      Array.from({ length: limit + 1 }, () => addPhotoTo(ownerType)),
    );

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([{ reason: { code: 'photo_limit_reached' } }]);
  },
);

test('an empty file is refused', async () => {
  storage.platform.photoPicker.setNextFiles([new Uint8Array(0)]);

  await expect(addPhotoTo('answer')).rejects.toMatchObject({
    code: 'photo_unreadable',
  });
});

test('a completed inspection refuses a new photo', async () => {
  await completeInspection(storage.database, inspectionId);

  await expect(addPhotoTo('answer')).rejects.toMatchObject({
    code: 'inspection_locked',
  });
});

test('a photo of a completed inspection cannot be removed', async () => {
  const { id } = await addPhotoTo('answer');
  await completeInspection(storage.database, inspectionId);

  await expect(removePhoto(storage, id)).rejects.toMatchObject({
    code: 'inspection_locked',
  });
});

test('removing a photo deletes its file', async () => {
  const { id } = await addPhotoTo('workOrder');

  await removePhoto(storage, id);

  expect(await storage.fileStorage.listFileNames()).toEqual([]);
});

test('an uploaded photo cannot be removed', async () => {
  const { id } = await addPhotoTo('workOrder');
  await markPhotoSent(storage.database, id, `/photos/${id}`);

  await expect(removePhoto(storage, id)).rejects.toMatchObject({
    code: 'photo_already_uploaded',
  });
});

test('a cleanup that starts between the move of a file and its row keeps the file', async () => {
  const { importFile } = storage.fileStorage;
  let cleanupPromise;
  storage.fileStorage.importFile = async (uri, fileName) => {
    await importFile(uri, fileName);
    cleanupPromise = deleteOrphanedPhotoFiles(storage);
  };

  const { fileName } = await addPhotoTo('workOrder');
  await cleanupPromise;

  expect(await storage.fileStorage.listFileNames()).toEqual([fileName]);
});
