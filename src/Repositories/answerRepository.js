import { replaceRows } from '../Database/replaceRows';
import { AppError } from '../Domain/AppError';
import { stripUnstorableCharacters } from '../Domain/text';
import { createId } from '../Utils/createId';

/** Every question has its row from the start, so that a photo always has an answer to belong to. */
export const createBlankAnswers = (database, inspectionId, questions) =>
  replaceRows(
    database,
    'answers',
    ['id', 'inspectionId', 'questionId'],
    questions.map(question => ({
      id: createId(),
      inspectionId,
      questionId: question.id,
    })),
  );

/** Returns `{[inspectionId]: {[questionId]: {id, value, inputText, na, note, photoCount}}}`. */
export const getAnswersByInspectionId = async (database, inspectionIds) => {
  const rows = await database.getAll(
    `SELECT inspectionId, questionId, id, value, inputText, na, note,
       (SELECT count(*) FROM photos WHERE ownerId = answers.id) AS photoCount
     FROM answers WHERE inspectionId IN (SELECT ids.value FROM json_each(?) AS ids)`,
    [JSON.stringify(inspectionIds)],
  );
  const answers = Object.fromEntries(inspectionIds.map(id => [id, {}]));
  for (const { inspectionId, questionId, ...row } of rows) {
    answers[inspectionId][questionId] = {
      ...row,
      value: JSON.parse(row.value),
      na: Boolean(row.na),
    };
  }
  return answers;
};

/** Replaces one answer. Throws `inspection_locked` unless the inspection is a draft. */
export const saveAnswer = async (
  database,
  {
    inspectionId,
    questionId,
    value = null,
    inputText = null,
    na = false,
    note = null,
  },
) => {
  const { changes } = await database.run(
    `UPDATE answers SET value = ?, inputText = ?, na = ?, note = ?, updatedAt = ?
     WHERE inspectionId = ? AND questionId = ?
       AND (SELECT status FROM inspections WHERE id = inspectionId) = 'draft'`,
    [
      JSON.stringify(na ? null : value),
      inputText && stripUnstorableCharacters(inputText),
      na,
      note && stripUnstorableCharacters(note),
      new Date().toISOString(),
      inspectionId,
      questionId,
    ],
  );
  if (changes === 0) {
    throw new AppError(
      'inspection_locked',
      `Inspection ${inspectionId} is not a draft with question ${questionId}`,
    );
  }
};
