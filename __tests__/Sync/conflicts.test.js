import {
  createRequestHold,
  dropResponse,
  respondWithHtml,
} from '../../dev/testing/faultProxy';
import { listComments } from '../../src/Repositories/commentRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  closeWorkOrder,
  editWorkOrder,
} from '../../src/Repositories/workOrderRepository';
import {
  createLocalWorkOrder,
  createSyncSite,
  listReplacedValues,
  openPhone,
} from '../support/phoneFixtures';

let site;
let id;
let phone;

beforeEach(async () => {
  site = await createSyncSite();
  [{ id }] = site.workOrders;
  phone = await openPhone(site);
});

const editOrder = (changes, openedVersion) =>
  editWorkOrder(phone.database, { id, changes, openedVersion });
const closeOrder = (resolution, openedVersion) =>
  closeWorkOrder(phone.database, { id, resolution, openedVersion });
const getOrder = () => getWorkOrder(phone.database, id);

test.each([
  ['an existing', () => editOrder({ description: 'First text' })],
  [
    'a new',
    async () => {
      id = await createLocalWorkOrder(phone);
    },
  ],
])(
  'an edit during the upload of %s order uploads next, with no conflict',
  async (_kind, saveOrder) => {
    await saveOrder();
    const hold = createRequestHold();
    phone.proxy.addRule({ path: '/workorders', fault: hold.fault });
    const outcomePromise = phone.sync.syncNow();
    await hold.arrival;

    await editOrder({ description: 'Second text' });
    hold.release();
    await outcomePromise;

    expect(await getOrder()).toMatchObject({
      description: 'Second text',
      isPending: false,
      hasConflictNotice: false,
    });
  },
);

test('a phone does not conflict with itself after re-authentication', async () => {
  await editOrder({ description: 'First text' });
  phone.proxy.addRule({ path: '/workorders', count: 1, fault: dropResponse });
  await phone.sync.syncNow();
  await editOrder({ description: 'Second text' });

  await phone.session.reauthenticate(phone.login.password);
  await phone.sync.syncNow();

  expect(await getOrder()).toMatchObject({
    description: 'Second text',
    isPending: false,
    hasConflictNotice: false,
  });
});

test('a download under an open form does not hide the conflict', async () => {
  const { version } = await getOrder();
  await site.editWorkOrder(id, { description: 'Site text' });
  await phone.sync.syncNow();

  await editOrder({ description: 'Phone text' }, version);
  await phone.sync.syncNow();

  expect(await listReplacedValues(phone)).toMatchObject([
    { siteValue: 'Site text', userValue: 'Phone text' },
  ]);
});

test('a download after a failed upload does not hide the conflict', async () => {
  await editOrder({ description: 'Phone text' });
  await site.editWorkOrder(id, { description: 'Site text' });
  phone.proxy.addRule({
    path: '/workorders',
    count: 1,
    fault: respondWithHtml(503),
  });
  await phone.sync.syncNow();

  await editOrder({ description: 'Later phone text' });
  await phone.sync.syncNow();

  expect(await getOrder()).toMatchObject({ description: 'Site text' });
  expect(await listReplacedValues(phone)).toMatchObject([
    { userValue: 'Later phone text' },
    { userValue: 'Phone text' },
  ]);
});

test('a resolution typed while a download closes the order becomes a comment', async () => {
  const { version } = await getOrder();
  await site.closeWorkOrder(id, 'Closed in the console.');
  await phone.sync.syncNow();

  await closeOrder('Replaced the washer.', version);
  await phone.sync.syncNow();

  expect(await listComments(phone.database, id)).toMatchObject([
    { body: 'Replaced the washer.' },
  ]);
});

test('a close leaves an order open that the site has closed and reopened', async () => {
  await closeOrder('Replaced the washer.');
  await site.closeWorkOrder(id, 'Closed in the console.');
  await site.reopenWorkOrder(id);

  await phone.sync.syncNow();

  expect(await getOrder()).toMatchObject({ status: 'open' });
  expect(await listReplacedValues(phone)).toMatchObject([
    { field: 'resolution', userValue: 'Replaced the washer.' },
  ]);
});

test('a notice names the replaced assignee', async () => {
  await editOrder({ assigneeResourceId: site.users[0].resourceId });
  await site.editWorkOrder(id, { assigneeGroupId: site.groups[0].id });

  await phone.sync.syncNow();

  expect(await listReplacedValues(phone)).toEqual([
    { field: 'assignee', siteValue: 'Plumbing', userValue: 'Field Inspector' },
  ]);
});
