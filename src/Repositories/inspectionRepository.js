import { findFailedQuestions, listQuestions } from '../Domain/answerRules';
import { AppError } from '../Domain/AppError';
import { findBlockingQuestions } from '../Domain/completion';
import { computeScorePercent } from '../Domain/scoring';
import { createId } from '../Utils/createId';
import { createBlankAnswers } from './answerRepository';
import { getInspection } from './inspectionListRepository';
import { deleteOrphanedPhotoFiles } from './photoRepository';
import { getPreviousInspection } from './previousInspectionRepository';
import { getLatestTemplateVersion } from './templateRepository';

const createLockedError = id =>
  new AppError('inspection_locked', `Inspection ${id} is not a draft`);

/** Starts an inspection with the template's latest version, and returns its id. */
export const createDraft = (
  database,
  { templateId, accountId, inspectorId, occurrenceId = null },
) =>
  database.runTransaction(async transaction => {
    const template = await getLatestTemplateVersion(transaction, templateId);
    if (!template) {
      throw new AppError(
        'template_missing',
        `Template ${templateId} is not stored`,
      );
    }
    const id = createId();
    const now = new Date().toISOString();
    await transaction.run(
      `INSERT INTO inspections (
         id, templateId, templateVersion, accountId, inspectorId, occurrenceId,
         status, startedAt, updatedAt
       ) VALUES (?, ?, ?, ?, ?, ?, 'draft', ?, ?)`,
      [
        id,
        templateId,
        template.version,
        accountId,
        inspectorId,
        occurrenceId,
        now,
        now,
      ],
    );
    await createBlankAnswers(transaction, id, listQuestions(template.sections));
    return id;
  });

/** Makes a draft count for `occurrenceId`, unless it already counts for an occurrence. */
export const linkDraftToOccurrence = (database, { id, occurrenceId }) =>
  database.run(
    `UPDATE inspections SET occurrenceId = ?
     WHERE id = ? AND status = 'draft' AND occurrenceId IS NULL`,
    [occurrenceId, id],
  );

/** Scores and locks a draft. Throws `inspection_incomplete` if a question blocks completion. */
export const completeInspection = (database, id) =>
  database.runTransaction(async transaction => {
    const inspection = await getInspection(transaction, id);
    if (inspection?.status !== 'draft') {
      throw createLockedError(id);
    }
    const questions = listQuestions(inspection.sections);
    const answers = inspection.answersByQuestionId;
    const [blockingQuestion] = findBlockingQuestions(questions, answers);
    if (blockingQuestion) {
      throw new AppError(
        'inspection_incomplete',
        `Question ${blockingQuestion.id} of inspection ${id} has a missing or invalid answer`,
      );
    }

    const failedAnswers = findFailedQuestions(questions, answers).map(
      question => ({
        questionId: question.id,
        note: answers[question.id].note,
      }),
    );
    // The previous score is copied, because this inspection now becomes the previous one.
    const previousInspection = await getPreviousInspection(
      transaction,
      inspection,
    );
    const now = new Date().toISOString();
    await transaction.run(
      `UPDATE inspections SET status = 'completed', completedAt = ?, updatedAt = ?,
         scorePercent = ?, failedAnswers = ?, previousScorePercent = ?, previousCompletedAt = ?
       WHERE id = ?`,
      [
        now,
        now,
        computeScorePercent(questions, answers),
        JSON.stringify(failedAnswers),
        previousInspection?.scorePercent,
        previousInspection?.completedAt,
        id,
      ],
    );
  });

/** Deletes a draft with its answers and photos. Work orders created from it stay. */
export const discardDraft = async (storage, id) => {
  const { changes } = await storage.database.run(
    "DELETE FROM inspections WHERE id = ? AND status = 'draft'",
    [id],
  );
  if (changes === 0) {
    throw createLockedError(id);
  }
  await deleteOrphanedPhotoFiles(storage);
};
