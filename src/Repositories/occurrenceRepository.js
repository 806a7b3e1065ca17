import { replaceRows } from '../Database/replaceRows';
import {
  DUE_SOON_DAY_COUNT,
  findDueOccurrences,
} from '../Domain/dueOccurrences';
import { IS_ASSIGNED_TO_ME } from './assigneeRepository';

const COLUMNS = [
  'id',
  'scheduleId',
  'templateId',
  'accountId',
  'dueDate',
  'assigneeResourceId',
  'assigneeGroupId',
  'completedAt',
  'active',
];

export const storeOccurrences = (database, occurrences) =>
  replaceRows(database, 'occurrences', COLUMNS, occurrences);

/**
 * Deletes the occurrences that were due before `cutoffDate`. An open one stays until the next of
 * its series is as old, so that a missed quarterly or yearly inspection remains overdue.
 */
export const pruneOccurrences = (database, cutoffDate) =>
  database.run(
    `DELETE FROM occurrences
     WHERE dueDate < ? AND (
       completedAt IS NOT NULL OR NOT active OR (scheduleId, accountId, dueDate) NOT IN (
         SELECT scheduleId, accountId, max(dueDate) FROM occurrences
         WHERE dueDate < ? AND active GROUP BY scheduleId, accountId
       )
     )`,
    [cutoffDate, cutoffDate],
  );

/** Lists the user's next occurrence of each schedule and account, earliest first. */
export const listDueOccurrences = async (database, today) => {
  const occurrences = await database.getAll(
    `SELECT occurrences.id, scheduleId, templateId, accountId, dueDate,
       templates.name AS templateName, accounts.name AS accountName,
       completedAt IS NOT NULL OR EXISTS (
         SELECT 1 FROM inspections WHERE occurrenceId = occurrences.id AND status != 'draft'
       ) AS isCompleted
     FROM occurrences
     JOIN templates ON templates.id = templateId AND templates.active
     JOIN accounts ON accounts.id = accountId AND accounts.active
     WHERE occurrences.active AND dueDate <= date(?, ?)
       AND (${IS_ASSIGNED_TO_ME} OR coalesce(assigneeResourceId, assigneeGroupId) IS NULL)
     ORDER BY dueDate, templateName, accountName`,
    [today, `+${DUE_SOON_DAY_COUNT} days`],
  );
  return findDueOccurrences(occurrences, today);
};

/** Returns the id of the occurrence of a template at an account that is due by `today`, or null. */
export const findDueOccurrenceId = async (
  database,
  { templateId, accountId, today },
) => {
  const occurrences = await listDueOccurrences(database, today);
  const match = occurrences.find(
    occurrence =>
      occurrence.templateId === templateId &&
      occurrence.accountId === accountId &&
      occurrence.dueDate <= today,
  );
  return match?.id ?? null;
};
