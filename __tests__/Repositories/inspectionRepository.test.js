import {
  completeInspection,
  createDraft,
  discardDraft,
  linkDraftToOccurrence,
} from '../../src/Repositories/inspectionRepository';
import { openTestDraft } from '../support/draftFixtures';

test('createDraft refuses a template that is not stored', async () => {
  const { database, selection } = await openTestDraft();

  await expect(
    createDraft(database, { ...selection, templateId: 'unknown' }),
  ).rejects.toMatchObject({ code: 'template_missing' });
});

test('a draft keeps the first occurrence that it is linked to', async () => {
  const { database, inspectionId: id, readInspection } = await openTestDraft();

  await linkDraftToOccurrence(database, { id, occurrenceId: 'monday' });
  await linkDraftToOccurrence(database, { id, occurrenceId: 'tuesday' });

  expect((await readInspection()).occurrenceId).toBe('monday');
});

describe('completeInspection', () => {
  test('stores the status and the score', async () => {
    const { database, inspectionId, writeAnswer, readInspection } =
      await openTestDraft({ type: 'score', maxScore: 16 });
    await writeAnswer({ value: 13 });

    await completeInspection(database, inspectionId);

    expect(await readInspection()).toMatchObject({
      status: 'completed',
      scorePercent: 81.3,
    });
  });

  test.each([
    ['a missing required answer', { required: true }, {}],
    ['a required photo question with no photo', { type: 'photo' }, {}],
    [
      'a note that the site would refuse',
      {},
      { value: true, note: 'a'.repeat(2001) },
    ],
    [
      'a number that does not parse',
      { type: 'number', required: false },
      { inputText: '1.2.3' },
    ],
  ])('refuses %s', async (_name, questionValues, fields) => {
    const { database, inspectionId, writeAnswer } =
      await openTestDraft(questionValues);
    await writeAnswer(fields);

    await expect(
      completeInspection(database, inspectionId),
    ).rejects.toMatchObject({ code: 'inspection_incomplete' });
  });

  test('refuses an inspection that is already completed', async () => {
    const { database, inspectionId } = await openTestDraft({ required: false });
    await completeInspection(database, inspectionId);

    await expect(
      completeInspection(database, inspectionId),
    ).rejects.toMatchObject({ code: 'inspection_locked' });
  });
});

describe('discardDraft', () => {
  test('deletes the photo files of the draft', async () => {
    const { storage, inspectionId, attachPhoto } = await openTestDraft();
    await attachPhoto();

    await discardDraft(storage, inspectionId);

    expect(await storage.fileStorage.listFileNames()).toEqual([]);
  });

  test('refuses a completed inspection', async () => {
    const { storage, inspectionId } = await openTestDraft({ required: false });
    await completeInspection(storage.database, inspectionId);

    await expect(discardDraft(storage, inspectionId)).rejects.toMatchObject({
      code: 'inspection_locked',
    });
  });
});
