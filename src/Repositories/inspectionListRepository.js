import { countAnsweredQuestions, listQuestions } from '../Domain/answerRules';
import { getAnswersByInspectionId } from './answerRepository';

// An uploaded inspection is not `synced` until its photos are uploaded too.
const SUMMARY_COLUMNS = `
  inspections.id, inspections.templateId, templateVersion, inspections.accountId, occurrenceId,
  startedAt, inspections.completedAt, updatedAt, scorePercent, syncError, dueDate, questionCount,
  templateVersions.name AS templateName, accounts.name AS accountName,
  CASE
    WHEN syncError IS NOT NULL THEN 'syncError'
    WHEN recordId IS NOT NULL THEN 'completed'
    ELSE status
  END AS status`;

const SUMMARY_TABLES = `
  inspections
  JOIN templateVersions
    ON templateVersions.templateId = inspections.templateId AND version = templateVersion
  LEFT JOIN accounts ON accounts.id = inspections.accountId
  LEFT JOIN occurrences ON occurrences.id = occurrenceId
  LEFT JOIN pendingRecords ON recordId = inspections.id`;

/** Lists every inspection on the phone, last changed first. A draft has an `answeredCount`. */
export const listInspections = async database => {
  const rows = await database.getAll(
    `SELECT ${SUMMARY_COLUMNS}, iif(status = 'draft', sections, NULL) AS draftSections
     FROM ${SUMMARY_TABLES} ORDER BY updatedAt DESC`,
  );
  const draftIds = rows.filter(row => row.draftSections).map(row => row.id);
  const answers = await getAnswersByInspectionId(database, draftIds);
  return rows.map(({ draftSections, ...summary }) => ({
    ...summary,
    answeredCount:
      draftSections &&
      countAnsweredQuestions(
        listQuestions(JSON.parse(draftSections)),
        answers[summary.id],
      ),
  }));
};

/** Returns the summary with `sections` and `answersByQuestionId`, or null if there is none. */
export const getInspection = async (database, id) => {
  const row = await database.getFirst(
    `SELECT ${SUMMARY_COLUMNS}, sections, previousScorePercent, previousCompletedAt
     FROM ${SUMMARY_TABLES} WHERE inspections.id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  const answers = await getAnswersByInspectionId(database, [id]);
  return {
    ...row,
    sections: JSON.parse(row.sections),
    answersByQuestionId: answers[id],
  };
};

/** Returns the last edited draft of a template at an account as `{id, updatedAt}`, or null. */
export const findDraft = (database, { templateId, accountId }) =>
  database.getFirst(
    `SELECT id, updatedAt FROM inspections
     WHERE templateId = ? AND accountId = ? AND status = 'draft'
     ORDER BY updatedAt DESC LIMIT 1`,
    [templateId, accountId],
  );
