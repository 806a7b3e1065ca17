import { replaceRows } from '../Database/replaceRows';

const COLUMNS = [
  'templateId',
  'accountId',
  'inspectionId',
  'scorePercent',
  'completedAt',
  'inspectorName',
  'failedAnswers',
];

// An inspection that was completed on this phone counts before the site has received it.
const KNOWN_RESULTS = `
  SELECT templateId, accountId, scorePercent, completedAt, failedAnswers
  FROM previousInspections
  UNION ALL
  SELECT templateId, accountId, scorePercent, completedAt, failedAnswers
  FROM inspections WHERE status != 'draft'`;

export const storePreviousInspections = (database, previousInspections) =>
  replaceRows(
    database,
    'previousInspections',
    COLUMNS,
    previousInspections.map(previousInspection => ({
      ...previousInspection,
      failedAnswers: JSON.stringify(previousInspection.failedAnswers),
    })),
  );

/** Returns the latest `{scorePercent, completedAt, failedAnswers}`, or null if there is none. */
export const getPreviousInspection = async (
  database,
  { templateId, accountId },
) => {
  const row = await database.getFirst(
    `SELECT scorePercent, completedAt, failedAnswers FROM (${KNOWN_RESULTS})
     WHERE templateId = ? AND accountId = ?
     ORDER BY julianday(completedAt) DESC LIMIT 1`,
    [templateId, accountId],
  );
  return row && { ...row, failedAnswers: JSON.parse(row.failedAnswers) };
};

/** Returns the latest `{scorePercent, completedAt}` of a template at each account. */
export const getPreviousScoresByAccountId = async (database, templateId) => {
  // SQLite takes the other columns from the row that max() selects.
  const rows = await database.getAll(
    `SELECT accountId, scorePercent, completedAt, max(julianday(completedAt))
     FROM (${KNOWN_RESULTS}) WHERE templateId = ? GROUP BY accountId`,
    [templateId],
  );
  return Object.fromEntries(
    rows.map(({ accountId, scorePercent, completedAt }) => [
      accountId,
      { scorePercent, completedAt },
    ]),
  );
};
