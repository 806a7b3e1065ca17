import {
  searchAccounts,
  storeAccounts,
} from '../../src/Repositories/accountRepository';
import {
  searchAssignees,
  storeGroups,
  storeResources,
} from '../../src/Repositories/assigneeRepository';
import { buildAccount, buildGroup, buildResource } from '../support/factories';
import { openTestStorage } from '../support/storageFixtures';

let database;

beforeEach(async () => {
  ({ database } = await openTestStorage());
  await storeAccounts(database, [
    buildAccount({ name: 'Zeller Annexe', code: 'ZLA' }),
    buildAccount({ name: 'École Verte', address: '9 Mill Lane' }),
    buildAccount({ name: 'Closed Depot', active: false }),
  ]);
});

const listNames = async (search, searchText) =>
  (await search(database, { searchText, limit: 10 })).map(row => row.name);

test('active accounts are listed by name, ignoring accents', async () => {
  expect(await listNames(searchAccounts)).toEqual([
    'École Verte',
    'Zeller Annexe',
  ]);
});

test.each([
  ['code', 'zla', 'Zeller Annexe'],
  ['address', 'mill lane', 'École Verte'],
])(
  'an account is found by its %s',
  async (_field, searchText, expectedName) => {
    expect(await listNames(searchAccounts, searchText)).toEqual([expectedName]);
  },
);

test('active assignees are listed as the user, then groups, then other people', async () => {
  await storeGroups(database, [buildGroup({ name: 'Plumbing' })]);
  await storeResources(database, [
    buildResource({ name: 'Ana' }),
    buildResource({ name: 'Zoe', isCurrentUser: true }),
    buildResource({ name: 'Former employee', active: false }),
  ]);

  expect(await listNames(searchAssignees)).toEqual(['Zoe', 'Plumbing', 'Ana']);
});
