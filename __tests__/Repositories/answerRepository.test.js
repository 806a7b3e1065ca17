import { completeInspection } from '../../src/Repositories/inspectionRepository';
import { openTestDraft } from '../support/draftFixtures';

test.each([
  ['yesNo', false],
  ['score', 0],
  ['number', -2.5],
  ['text', '007'],
])('a %s value of %p keeps its type', async (type, value) => {
  const { writeAnswer, readAnswer } = await openTestDraft({ type });

  await writeAnswer({ value });

  expect((await readAnswer()).value).toBe(value);
});

test('an N/A answer is stored with no value', async () => {
  const { writeAnswer, readAnswer } = await openTestDraft();

  await writeAnswer({ value: true, na: true });

  expect(await readAnswer()).toMatchObject({ value: null, na: true });
});

test('saving an answer updates the time of its draft', async () => {
  const { database, writeAnswer, readInspection } = await openTestDraft();
  await database.run("UPDATE inspections SET updatedAt = '2020-01-01'");

  await writeAnswer({ value: true });

  const { startedAt, updatedAt } = await readInspection();
  expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(Date.parse(startedAt));
});

test('an answer of a completed inspection cannot be changed', async () => {
  const { database, inspectionId, writeAnswer, readAnswer } =
    await openTestDraft();
  await writeAnswer({ value: true });
  await completeInspection(database, inspectionId);

  await expect(writeAnswer({ value: false })).rejects.toMatchObject({
    code: 'inspection_locked',
  });

  expect((await readAnswer()).value).toBe(true);
});
