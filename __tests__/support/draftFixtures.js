import { addSamplePhoto } from '../../dev/testing/headlessPhone';
import { saveAnswer } from '../../src/Repositories/answerRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { createDraft } from '../../src/Repositories/inspectionRepository';
import { storeTemplates } from '../../src/Repositories/templateRepository';
import { createId } from '../../src/Utils/createId';
import { buildQuestion, buildTemplate } from './factories';
import { openTestStorage, TEST_PROFILE } from './storageFixtures';

/** Adds a draft with one question to `storage`. The result's functions act on that question. */
export const createTestDraft = async (storage, questionValues) => {
  const { database } = storage;
  const question = buildQuestion(questionValues);
  const template = buildTemplate({ questions: [question] });
  const selection = {
    templateId: template.id,
    accountId: createId(),
    inspectorId: TEST_PROFILE.userId,
  };
  await storeTemplates(database, [template]);
  const inspectionId = await createDraft(database, selection);

  const readInspection = () => getInspection(database, inspectionId);
  const readAnswer = async () =>
    (await readInspection()).answersByQuestionId[question.id];

  return {
    storage,
    database,
    template,
    question,
    selection,
    inspectionId,
    readInspection,
    readAnswer,
    writeAnswer: fields =>
      saveAnswer(database, {
        inspectionId,
        questionId: question.id,
        ...fields,
      }),
    attachPhoto: async () => {
      const { id: ownerId } = await readAnswer();
      return addSamplePhoto(storage, { ownerType: 'answer', ownerId });
    },
  };
};

export const openTestDraft = async questionValues =>
  createTestDraft(await openTestStorage(), questionValues);
