import { completeInspection } from '../../src/Repositories/inspectionRepository';
import {
  getPreviousInspection,
  getPreviousScoresByAccountId,
  storePreviousInspections,
} from '../../src/Repositories/previousInspectionRepository';
import { openTestDraft } from '../support/draftFixtures';

const storeSiteResult = ({ database, selection }, values) =>
  storePreviousInspections(database, [
    {
      ...selection,
      inspectionId: 'earlier',
      scorePercent: 80,
      completedAt: '2020-03-01T09:00:00+00:00',
      failedAnswers: [],
      ...values,
    },
  ]);

test('a draft is not a previous inspection', async () => {
  const { database, selection } = await openTestDraft();

  expect(await getPreviousInspection(database, selection)).toBeNull();
});

test("another account's result is not a previous inspection", async () => {
  const draft = await openTestDraft();

  await storeSiteResult(draft, { accountId: 'other' });

  expect(
    await getPreviousInspection(draft.database, draft.selection),
  ).toBeNull();
});

test("an inspection that is not uploaded yet supersedes the site's older result", async () => {
  const draft = await openTestDraft();
  await storeSiteResult(draft);
  await draft.writeAnswer({ value: false, note: 'Blocked' });

  await completeInspection(draft.database, draft.inspectionId);

  expect(
    await getPreviousInspection(draft.database, draft.selection),
  ).toMatchObject({
    scorePercent: 0,
    failedAnswers: [{ questionId: draft.question.id, note: 'Blocked' }],
  });
});

test("the site's newer score supersedes one from this phone", async () => {
  const draft = await openTestDraft({ required: false });
  await completeInspection(draft.database, draft.inspectionId);

  await storeSiteResult(draft, { completedAt: '2999-01-01T09:00:00+00:00' });

  const scores = await getPreviousScoresByAccountId(
    draft.database,
    draft.template.id,
  );
  expect(scores[draft.selection.accountId].scorePercent).toBe(80);
});

test('a completed inspection keeps its previous score after a download replaces that result', async () => {
  const draft = await openTestDraft({ required: false });
  await storeSiteResult(draft, { scorePercent: 80 });
  await completeInspection(draft.database, draft.inspectionId);

  await storeSiteResult(draft, { scorePercent: 100 });

  expect((await draft.readInspection()).previousScorePercent).toBe(80);
});
