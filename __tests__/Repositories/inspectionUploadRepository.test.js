import { buildInspectionUpload } from '../../src/Repositories/inspectionUploadRepository';
import { createId } from '../../src/Utils/createId';
import { openTestDraft } from '../support/draftFixtures';

const buildAnswerUploads = async ({ database, inspectionId }) =>
  (await buildInspectionUpload(database, inspectionId)).answers;

test('a question that was left blank is omitted', async () => {
  expect(await buildAnswerUploads(await openTestDraft())).toEqual([]);
});

test('an answer with only a photo lists that photo', async () => {
  const draft = await openTestDraft();

  const photo = await draft.attachPhoto();

  expect(await buildAnswerUploads(draft)).toEqual([
    {
      id: photo.ownerId,
      questionId: draft.question.id,
      value: null,
      na: false,
      note: null,
      photoIds: [photo.id],
    },
  ]);
});

test('text is trimmed and has no character that the site cannot store', async () => {
  const draft = await openTestDraft({ type: 'text' });

  await draft.writeAnswer({ value: ' Da\0na ', note: 'Escort \ud83d\n' });

  expect(await buildAnswerUploads(draft)).toMatchObject([
    { value: 'Dana', note: 'Escort' },
  ]);
});

test('an inspection that no longer exists has no upload', async () => {
  const { database } = await openTestDraft();

  expect(await buildInspectionUpload(database, createId())).toBeNull();
});
