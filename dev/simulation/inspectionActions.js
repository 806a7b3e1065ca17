import { saveAnswer } from '../../src/Repositories/answerRepository';
import { getInspection } from '../../src/Repositories/inspectionListRepository';
import * as inspections from '../../src/Repositories/inspectionRepository';
import { listPhotos } from '../../src/Repositories/photoRepository';
import { getProfile } from '../../src/Repositories/settingsRepository';
import { addSamplePhoto } from '../testing/headlessPhone';
import { selectByIndex } from './selectByIndex';
import { saveNewWorkOrder } from './workOrderActions';

/** Returns what the user has entered in the phone's one draft, starting a draft if needed. */
const openDraft = async ({ site }, phone) => {
  phone.draft ??= {
    id: await inspections.createDraft(phone.database, {
      templateId: site.templates[0].id,
      accountId: site.accounts[0].id,
      inspectorId: (await getProfile(phone.database)).userId,
    }),
    answersById: {},
    photoIds: [],
  };
  return phone.draft;
};

const selectAnswer = async (environment, phone, targetIndex) => {
  const { id: inspectionId } = await openDraft(environment, phone);
  const { sections, answersByQuestionId } = await getInspection(
    phone.database,
    inspectionId,
  );
  const { id: questionId } = selectByIndex(sections[0].questions, targetIndex);
  return { inspectionId, questionId, id: answersByQuestionId[questionId].id };
};

export const inspectionActions = {
  answerQuestion: async (environment, phone, { targetIndex }) => {
    const answer = await selectAnswer(environment, phone, targetIndex);
    const number = environment.getNextNumber();
    const content = { value: number % 2 === 0, note: `Note ${number}` };
    await saveAnswer(phone.database, { ...answer, ...content });
    phone.draft.answersById[answer.id] = content;
  },

  addAnswerPhoto: async (environment, phone, { targetIndex }) => {
    const answer = await selectAnswer(environment, phone, targetIndex);
    const { id } = await addSamplePhoto(phone, {
      ownerType: 'answer',
      ownerId: answer.id,
    });
    phone.draft.photoIds.push(id);
  },

  createWorkOrderFromAnswer: async (environment, phone, { targetIndex }) => {
    const listPhotoIds = async (ownerType, ownerId) => {
      const photos = await listPhotos(phone.database, { ownerType, ownerId });
      return photos.map(photo => photo.id);
    };
    const answer = await selectAnswer(environment, phone, targetIndex);
    const workOrderId = await saveNewWorkOrder(environment, phone, {
      sourceInspectionId: answer.inspectionId,
      sourceQuestionId: answer.questionId,
      sourceTemplateId: environment.site.templates[0].id,
      photoIds: await listPhotoIds('answer', answer.id),
    });
    for (const id of await listPhotoIds('workOrder', workOrderId)) {
      phone.recordSave({ kind: 'photo', recordId: workOrderId, id });
    }
  },

  completeInspection: async (environment, phone) => {
    const { id, answersById, photoIds } = await openDraft(environment, phone);
    await inspections.completeInspection(phone.database, id);
    phone.draft = null;
    phone.recordSave({ kind: 'inspection', recordId: id, id, answersById });
    for (const photoId of photoIds) {
      phone.recordSave({ kind: 'photo', recordId: id, id: photoId });
    }
  },

  discardDraft: async (environment, phone) => {
    const { id } = await openDraft(environment, phone);
    phone.draft = null;
    await inspections.discardDraft(phone, id);
  },
};
