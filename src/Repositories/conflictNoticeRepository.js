import { findReplacedChanges } from '../Domain/workOrderChanges';
import { isUnfinished } from '../Domain/workOrderRules';
import { createId } from '../Utils/createId';
import { getAssigneeName } from './assigneeRepository';
import { closeWorkOrder, editWorkOrder } from './workOrderRepository';

const describeReplacedValues = async (database, changes, siteOrder) => {
  const replacedValues = ['description', 'resolution']
    .filter(field => field in changes)
    .map(field => ({
      field,
      siteValue: siteOrder[field],
      userValue: changes[field],
    }));
  if ('assigneeResourceId' in changes) {
    replacedValues.push({
      field: 'assignee',
      siteValue: await getAssigneeName(database, siteOrder),
      userValue: await getAssigneeName(database, changes),
    });
  }
  return replacedValues;
};

const parseRow = ({ status, ...row }) => {
  const replacedValues = JSON.parse(row.replacedValues);
  const canReapply = replacedValues.length > 0 && isUnfinished(status);
  return { ...row, replacedValues, canReapply };
};

/** Lists the notices of one order, or of all orders, newest first. */
export const listConflictNotices = async (database, { workOrderId } = {}) => {
  const rows = await database.getAll(
    `SELECT conflictNotices.id, conflictNotices.createdAt, replacedValues, workOrderId,
       number AS workOrderNumber, title AS workOrderTitle, status
     FROM conflictNotices JOIN workOrders ON workOrders.id = workOrderId
     WHERE workOrderId = coalesce(?, workOrderId)
     ORDER BY conflictNotices.rowid DESC`,
    [workOrderId],
  );
  return rows.map(parseRow);
};

/** Records that `changes` conflicted with `siteOrder`, with the user's values that it replaced. */
export const addConflictNotice = async (transaction, changes, siteOrder) => {
  const replacedChanges = findReplacedChanges(changes, siteOrder);
  const replacedValues = await describeReplacedValues(
    transaction,
    replacedChanges,
    siteOrder,
  );
  // An earlier notice without replaced values says nothing that this one does not.
  await transaction.run(
    "DELETE FROM conflictNotices WHERE workOrderId = ? AND replacedValues = '[]'",
    [siteOrder.id],
  );
  await transaction.run(
    `INSERT INTO conflictNotices (id, workOrderId, createdAt, replacedChanges, replacedValues)
     VALUES (?, ?, ?, ?, ?)`,
    [
      createId(),
      siteOrder.id,
      new Date().toISOString(),
      JSON.stringify(replacedChanges),
      JSON.stringify(replacedValues),
    ],
  );
};

export const dismissConflictNotice = async (database, noticeId) => {
  await database.run('DELETE FROM conflictNotices WHERE id = ?', [noticeId]);
};

/** Saves the replaced values as a new edit and dismisses the notice. */
export const reapplyConflictNotice = (database, noticeId) =>
  database.runTransaction(async transaction => {
    const notice = await transaction.getFirst(
      'SELECT workOrderId, replacedChanges FROM conflictNotices WHERE id = ?',
      [noticeId],
    );
    if (!notice) {
      return;
    }
    const id = notice.workOrderId;
    const { resolution, ...changes } = JSON.parse(notice.replacedChanges);
    await editWorkOrder(transaction, { id, changes });
    if (resolution) {
      await closeWorkOrder(transaction, { id, resolution });
    }
    await dismissConflictNotice(transaction, noticeId);
  });
