import { storeAccounts } from '../../src/Repositories/accountRepository';
import { storeResources } from '../../src/Repositories/assigneeRepository';
import { storeWorkOrders } from '../../src/Repositories/workOrderDownloadRepository';
import {
  countWorkOrdersByFilter,
  listWorkOrders,
} from '../../src/Repositories/workOrderListRepository';
import { closeWorkOrder } from '../../src/Repositories/workOrderRepository';
import {
  buildAccount,
  buildResource,
  buildSiteWorkOrder,
} from '../support/factories';
import { openTestStorage } from '../support/storageFixtures';

let database;

beforeEach(async () => {
  ({ database } = await openTestStorage());
});

const storeOrders = orders =>
  storeWorkOrders(database, orders.map(buildSiteWorkOrder));

const listTitles = async options => {
  const orders = await listWorkOrders(database, {
    filter: 'all',
    limit: 50,
    ...options,
  });
  return orders.map(order => order.title);
};

test('orders sort by priority, then by due date with undated ones last', async () => {
  await storeOrders([
    { title: 'Low', priority: 'low', dueDate: '2027-01-01' },
    { title: 'High, undated', priority: 'high' },
    { title: 'High, later', priority: 'high', dueDate: '2027-02-01' },
    { title: 'High, earlier', priority: 'high', dueDate: '2027-01-15' },
    { title: 'Urgent', priority: 'urgent' },
  ]);

  expect(await listTitles()).toEqual([
    'Urgent',
    'High, earlier',
    'High, later',
    'High, undated',
    'Low',
  ]);
});

test('pages of orders that sort equally neither repeat nor omit one', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E'];
  await storeOrders(titles.map(title => ({ title })));

  const pages = [
    await listTitles({ limit: 3 }),
    await listTitles({ limit: 3, offset: 3 }),
  ];

  expect(pages.flat().sort()).toEqual(titles);
});

test("Assigned to me lists the unfinished orders of the user and of the user's group", async () => {
  const resource = buildResource({ isCurrentUser: true, groupId: 'plumbing' });
  await storeResources(database, [resource]);
  await storeOrders([
    { title: 'Mine', assigneeResourceId: resource.id, priority: 'high' },
    { title: 'My group', assigneeGroupId: 'plumbing', status: 'inProgress' },
    { title: 'Closed', assigneeResourceId: resource.id, status: 'completed' },
    { title: 'Other group', assigneeGroupId: 'electrical' },
    { title: 'Unassigned' },
  ]);

  expect(await listTitles({ filter: 'assignedToMe' })).toEqual([
    'Mine',
    'My group',
  ]);
});

test('the Completed count has only orders whose close is unsent', async () => {
  await storeOrders([
    { id: 'closed-here' },
    {},
    { status: 'inProgress' },
    { status: 'completed' },
  ]);
  await closeWorkOrder(database, { id: 'closed-here', resolution: 'Fixed.' });

  expect(await countWorkOrdersByFilter(database)).toEqual({
    assignedToMe: 0,
    open: 1,
    inProgress: 1,
    completed: 1,
    all: 4,
  });
});

describe('search', () => {
  beforeEach(async () => {
    const account = buildAccount({ name: 'César Chávez Middle' });
    await storeAccounts(database, [account]);
    await storeOrders([
      { title: 'Boiler at 50%', number: 'WO-2042', accountId: account.id },
      { title: 'Leaking tap' },
    ]);
  });

  test.each([
    ['the title', 'BOILER'],
    ['the number', 'wo-2042'],
    ['the account', 'chavez'],
    ['words from the title and the account', 'cesar boiler'],
    ['a percent sign as text', '%'],
  ])('matches %s', async (_subject, searchText) => {
    expect(await listTitles({ searchText })).toEqual(['Boiler at 50%']);
  });

  test('narrows the counts', async () => {
    expect(
      await countWorkOrdersByFilter(database, { searchText: 'tap' }),
    ).toMatchObject({ open: 1, all: 1 });
  });
});
