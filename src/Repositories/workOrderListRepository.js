import { IS_ASSIGNED_TO_ME } from './assigneeRepository';
import { buildSearchCondition } from './buildSearchCondition';
import { getProfile } from './settingsRepository';

const IS_UNFINISHED = "status IN ('open', 'inProgress')";

export const CONDITION_BY_FILTER = {
  assignedToMe: `${IS_UNFINISHED} AND ${IS_ASSIGNED_TO_ME}`,
  open: "status = 'open'",
  inProgress: "status = 'inProgress'",
  completed: "status = 'completed'",
  all: 'TRUE',
};

const MATCHING_ACCOUNT_IDS =
  'SELECT id FROM accounts WHERE instr(searchName, ?)';
// EXISTS runs once. When no account matches, it saves a lookup for every order.
const MATCHES_SEARCH_TERM = `instr(searchText, ?)
  OR (EXISTS (${MATCHING_ACCOUNT_IDS}) AND accountId IN (${MATCHING_ACCOUNT_IDS}))`;

const SUMMARY_COLUMNS = `
  workOrders.id, number, title, priority, status, dueDate, completedAt,
  assigneeResourceId, assigneeGroupId, sourceInspectionId, sourceQuestionId,
  accounts.name AS accountName,
  coalesce(resources.name, groups.name) AS assigneeName,
  recordId IS NOT NULL AS isPending,
  syncError,
  workOrders.id IN (SELECT workOrderId FROM conflictNotices) AS hasConflictNotice`;

const SUMMARY_TABLES = `
  workOrders
  LEFT JOIN accounts ON accounts.id = accountId
  LEFT JOIN resources ON resources.id = assigneeResourceId
  LEFT JOIN groups ON groups.id = assigneeGroupId
  LEFT JOIN pendingRecords ON recordId = workOrders.id`;

const parseSummary = row => ({
  ...row,
  isPending: Boolean(row.isPending),
  hasConflictNotice: Boolean(row.hasConflictNotice),
});

const selectSummaries = async (database, clauses, parameters) => {
  const rows = await database.getAll(
    `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES} ${clauses}`,
    parameters,
  );
  return rows.map(parseSummary);
};

/**
 * Creates the covering index of lists and counts, unless it exists. Building it once, after the
 * first download, is faster than inserting every page into it in random order.
 */
export const createListIndex = database =>
  database.run(
    `CREATE INDEX IF NOT EXISTS workOrdersForList ON workOrders (
       sortKey, status, assigneeResourceId, assigneeGroupId, accountId, searchText
     )`,
  );

export const listWorkOrders = (
  database,
  { filter, searchText = '', limit, offset = 0 },
) => {
  const search = buildSearchCondition(searchText, MATCHES_SEARCH_TERM);
  // The subquery reads only the covering index, so the joins run for one page of rows.
  return selectSummaries(
    database,
    `WHERE workOrders.rowid IN (
       SELECT rowid FROM workOrders
       WHERE ${CONDITION_BY_FILTER[filter]} AND ${search.sql}
       ORDER BY sortKey LIMIT ? OFFSET ?
     )
     ORDER BY sortKey, number`,
    [...search.parameters, limit, offset],
  );
};

export const countWorkOrdersByFilter = (database, { searchText = '' } = {}) => {
  const search = buildSearchCondition(searchText, MATCHES_SEARCH_TERM);
  const countColumns = Object.entries(CONDITION_BY_FILTER).map(
    ([filter, condition]) =>
      `count(*) FILTER (WHERE ${condition}) AS "${filter}"`,
  );
  return database.getFirst(
    `SELECT ${countColumns.join()} FROM workOrders WHERE ${search.sql}`,
    search.parameters,
  );
};

export const listWorkOrdersFromInspection = (database, inspectionId) =>
  selectSummaries(database, 'WHERE sourceInspectionId = ? ORDER BY createdAt', [
    inspectionId,
  ]);

export const listUnfinishedWorkOrdersFromTemplate = (
  database,
  { templateId, accountId },
) =>
  selectSummaries(
    database,
    `WHERE sourceTemplateId = ? AND accountId = ? AND ${IS_UNFINISHED} ORDER BY createdAt`,
    [templateId, accountId],
  );

/**
 * `version` is the one that a new edit is based on. Unsent edits can hide newer values from the
 * site, so it stays at their base version until they are uploaded.
 */
export const getWorkOrder = async (database, workOrderId) => {
  const row = await database.getFirst(
    `SELECT ${SUMMARY_COLUMNS},
       description, resolution, completedByName, createdAt, updatedAt, syncErrorMessage,
       accountId, accounts.address AS accountAddress, sourceTemplateId, sourceTemplateName,
       EXISTS (SELECT 1 FROM inspections WHERE id = sourceInspectionId) AS hasSourceInspection,
       iif(workOrderId IS NULL, version, baseVersion) AS version
     FROM ${SUMMARY_TABLES}
     LEFT JOIN workOrderOutbox ON workOrderId = workOrders.id
     WHERE workOrders.id = ?`,
    [workOrderId],
  );
  if (!row) {
    return null;
  }
  const isClosedOnThisPhone = row.status === 'completed';
  return {
    ...parseSummary(row),
    hasSourceInspection: Boolean(row.hasSourceInspection),
    completedByName: isClosedOnThisPhone
      ? (await getProfile(database)).displayName
      : row.completedByName,
  };
};
