import { saveAnswer } from '../../src/Repositories/answerRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import { createDraft } from '../../src/Repositories/inspectionRepository';
import { addPhoto } from '../../src/Repositories/photoRepository';
import { storeTemplates } from '../../src/Repositories/templateRepository';
import { createId } from '../../src/Utils/createId';
import {
  buildQuestion,
  buildTemplate,
  openTestStorage,
  TEST_PROFILE,
} from './factories';

/** Opens a database that holds a draft with one question. Its functions act on that question. */
export const openTestDraft = async questionValues => {
  const storage = await openTestStorage();
  const { database, platform } = storage;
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
      const [uri] = await platform.photoPicker.takePhoto();
      const { id: ownerId } = await readAnswer();
      return addPhoto(storage, {
        ownerType: 'answer',
        ownerId,
        uri,
        width: 640,
        height: 480,
      });
    },
  };
};
