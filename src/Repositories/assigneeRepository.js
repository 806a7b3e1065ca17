import { replaceRows } from '../Database/replaceRows';
import { normalizeSearchText } from '../Domain/search';
import { buildSearchCondition } from './buildSearchCondition';

/** SQL condition for a table with the two assignee columns. */
export const IS_ASSIGNED_TO_ME = `(
  assigneeResourceId IN (SELECT id FROM resources WHERE isCurrentUser)
  OR assigneeGroupId IN (SELECT groupId FROM resources WHERE isCurrentUser)
)`;

const buildRow = assignee => ({
  ...assignee,
  searchText: normalizeSearchText(assignee.name),
});

const parseRow = row => ({ ...row, isCurrentUser: Boolean(row.isCurrentUser) });

export const storeGroups = (database, groups) =>
  replaceRows(
    database,
    'groups',
    ['id', 'name', 'active', 'searchText'],
    groups.map(buildRow),
  );

export const storeResources = (database, resources) =>
  replaceRows(
    database,
    'resources',
    ['id', 'name', 'groupId', 'isCurrentUser', 'active', 'searchText'],
    resources.map(buildRow),
  );

/** Lists the current user first, then groups, then other resources. */
export const searchAssignees = async (
  database,
  { searchText = '', limit, offset = 0 },
) => {
  const search = buildSearchCondition(searchText);
  const rows = await database.getAll(
    `SELECT id, type, name, groupName, isCurrentUser FROM (
       SELECT resources.id, 'resource' AS type, resources.name, groups.name AS groupName,
         isCurrentUser, resources.searchText
       FROM resources LEFT JOIN groups ON groups.id = resources.groupId
       WHERE resources.active
       UNION ALL
       SELECT id, 'group', name, NULL, 0, searchText FROM groups WHERE active
     )
     WHERE ${search.sql}
     ORDER BY isCurrentUser DESC, type, searchText, id LIMIT ? OFFSET ?`,
    [...search.parameters, limit, offset],
  );
  return rows.map(parseRow);
};

export const getCurrentResource = database =>
  database.getFirst(
    `SELECT resources.id, resources.name, groupId, groups.name AS groupName
     FROM resources LEFT JOIN groups ON groups.id = resources.groupId
     WHERE isCurrentUser`,
  );

export const getAssigneeName = async (
  database,
  { assigneeResourceId, assigneeGroupId },
) => {
  const row = await database.getFirst(
    'SELECT name FROM resources WHERE id = ? UNION ALL SELECT name FROM groups WHERE id = ?',
    [assigneeResourceId, assigneeGroupId],
  );
  return row?.name ?? null;
};
