import { listInspections } from '../../src/Repositories/inspectionListRepository';
import { completeInspection } from '../../src/Repositories/inspectionRepository';
import { markInspectionSynced } from '../../src/Repositories/syncedInspectionRepository';
import { openTestDraft } from '../support/draftFixtures';

test("a photo counts towards its draft's progress", async () => {
  const { database, attachPhoto } = await openTestDraft({ type: 'photo' });

  await attachPhoto();

  expect(await listInspections(database)).toMatchObject([
    { status: 'draft', answeredCount: 1, questionCount: 1 },
  ]);
});

test('an uploaded inspection is not synced while one of its photos is pending', async () => {
  const { database, inspectionId, attachPhoto } = await openTestDraft({
    type: 'photo',
  });
  await attachPhoto();
  await completeInspection(database, inspectionId);

  await markInspectionSynced(database, {
    serverId: inspectionId,
    scorePercent: null,
  });

  expect(await listInspections(database)).toMatchObject([
    { status: 'completed' },
  ]);
});
