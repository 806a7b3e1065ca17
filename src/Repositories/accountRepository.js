import { replaceRows } from '../Database/replaceRows';
import { normalizeSearchText } from '../Domain/search';
import { buildSearchCondition } from './buildSearchCondition';

const COLUMNS = [
  'id',
  'name',
  'code',
  'address',
  'groupId',
  'active',
  'searchName',
  'searchText',
];

const buildRow = account => ({
  ...account,
  searchName: normalizeSearchText(account.name),
  searchText: normalizeSearchText(
    [account.name, account.code, account.address].join(' '),
  ),
});

export const storeAccounts = (database, accounts) =>
  replaceRows(database, 'accounts', COLUMNS, accounts.map(buildRow));

export const searchAccounts = (
  database,
  { searchText = '', limit, offset = 0 },
) => {
  const search = buildSearchCondition(searchText);
  return database.getAll(
    `SELECT id, name, code, address FROM accounts
     WHERE active AND ${search.sql}
     ORDER BY searchName, id LIMIT ? OFFSET ?`,
    [...search.parameters, limit, offset],
  );
};

export const getAccount = (database, accountId) =>
  database.getFirst(
    'SELECT id, name, code, address FROM accounts WHERE id = ?',
    [accountId],
  );
