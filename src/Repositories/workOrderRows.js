import { replaceRows } from '../Database/replaceRows';
import { AppError } from '../Domain/AppError';
import { normalizeSearchText } from '../Domain/search';
import { buildSortKey } from '../Domain/workOrderRules';

const COLUMNS = [
  'id',
  'number',
  'version',
  'title',
  'description',
  'accountId',
  'priority',
  'dueDate',
  'assigneeResourceId',
  'assigneeGroupId',
  'status',
  'resolution',
  'completedAt',
  'completedByName',
  'sourceInspectionId',
  'sourceQuestionId',
  'sourceTemplateId',
  'sourceTemplateName',
  'createdBy',
  'createdAt',
  'updatedAt',
  'siteComments',
  'sortKey',
  'searchText',
];

const WORK_ORDER_ID_COLUMN_BY_TABLE = {
  comments: 'workOrderId',
  conflictNotices: 'workOrderId',
  photos: 'ownerId',
  workOrderOutbox: 'workOrderId',
  workOrders: 'id',
};

const DERIVED_COLUMNS = {
  sortKey: buildSortKey,
  searchText: row => normalizeSearchText(`${row.title} ${row.number ?? ''}`),
};

export const writeWorkOrderRows = (database, rows) =>
  replaceRows(database, 'workOrders', COLUMNS, rows, DERIVED_COLUMNS);

export const findWorkOrderRow = (database, workOrderId) =>
  database.getFirst('SELECT * FROM workOrders WHERE id = ?', [workOrderId]);

export const requireWorkOrderRow = async (database, workOrderId) => {
  const row = await findWorkOrderRow(database, workOrderId);
  if (!row) {
    throw new AppError(
      'work_order_missing',
      `Work order ${workOrderId} does not exist`,
    );
  }
  return row;
};

/**
 * The site accepts a comment or photo even for an order that it lacks. This mark stays until the
 * row is replaced, so that such an order is sent in full and not removed as stale.
 */
export const markAwaitingDownload = (database, workOrderId) =>
  database.run('UPDATE workOrders SET isAwaitingDownload = 1 WHERE id = ?', [
    workOrderId,
  ]);

/** Deletes the orders with their comments, photo rows, conflict notices and unsent edits. */
export const deleteWorkOrderRows = async (transaction, workOrderIds) => {
  for (const [table, column] of Object.entries(WORK_ORDER_ID_COLUMN_BY_TABLE)) {
    await transaction.run(
      `DELETE FROM ${table} WHERE ${column} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(workOrderIds)],
    );
  }
};
