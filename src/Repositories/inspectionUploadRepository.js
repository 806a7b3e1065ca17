import { cleanText } from '../Domain/text';
import { getInspection } from './inspectionListRepository';
import { listInspectionPhotos } from './photoRepository';

const cleanOptionalText = text => cleanText(text ?? '') || null;

const buildAnswerUpload = (questionId, { id, value, na, note }, photos) => ({
  id,
  questionId,
  value: typeof value === 'string' ? cleanOptionalText(value) : value,
  na,
  note: cleanOptionalText(note),
  photoIds: photos.filter(photo => photo.ownerId === id).map(photo => photo.id),
});

const hasContent = ({ value, na, note, photoIds }) =>
  value !== null || na || note !== null || photoIds.length > 0;

/**
 * Builds the body of `POST /inspections`, without the questions that were left blank.
 * Returns null if the user has discarded the inspection.
 */
export const buildInspectionUpload = async (database, id) => {
  const inspection = await getInspection(database, id);
  if (!inspection) {
    return null;
  }
  const photos = await listInspectionPhotos(database, id);
  return {
    id,
    templateId: inspection.templateId,
    templateVersion: inspection.templateVersion,
    accountId: inspection.accountId,
    occurrenceId: inspection.occurrenceId,
    startedAt: inspection.startedAt,
    completedAt: inspection.completedAt,
    answers: Object.entries(inspection.answersByQuestionId)
      .map(([questionId, answer]) =>
        buildAnswerUpload(questionId, answer, photos),
      )
      .filter(hasContent),
  };
};
