import {
  createRequestHold,
  dropResponse,
  respondWithHtml,
} from '../../dev/testing/faultProxy';
import {
  addComment,
  listComments,
} from '../../src/Repositories/commentRepository';
import {
  listConflictNotices,
  reapplyConflictNotice,
} from '../../src/Repositories/conflictNoticeRepository';
import { listPhotos } from '../../src/Repositories/photoRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import {
  closeWorkOrder,
  editWorkOrder,
} from '../../src/Repositories/workOrderRepository';
import {
  addWorkOrderPhoto,
  createLocalWorkOrder,
  createSyncSite,
  openPhone,
} from '../support/phoneFixtures';

let site;
let id;
let phone;
let otherPhone;

beforeEach(async () => {
  site = await createSyncSite();
  [{ id }] = site.workOrders;
  phone = await openPhone(site, 'technician');
});

const editOrder = ({ database }, changes, openedVersion) =>
  editWorkOrder(database, { id, changes, openedVersion });
const closeOrder = ({ database }, resolution, openedVersion) =>
  closeWorkOrder(database, { id, resolution, openedVersion });
const getOrder = ({ database }) => getWorkOrder(database, id);
const listOrderPhotos = ({ database }) =>
  listPhotos(database, { ownerType: 'workOrder', ownerId: id });

const listReplacedValues = async ({ database }) =>
  (await listConflictNotices(database)).flatMap(
    notice => notice.replacedValues,
  );

const syncInOrder = async (...phones) => {
  for (const { sync } of phones) {
    await sync.syncNow();
  }
};

describe('two phones', () => {
  beforeEach(async () => {
    otherPhone = await openPhone(site, 'inspector');
  });

  describe('that both edit the description', () => {
    beforeEach(async () => {
      await editOrder(otherPhone, { description: 'First text' });
      await editOrder(phone, {
        description: 'Second text',
        priority: 'urgent',
      });
      await syncInOrder(otherPhone, phone);
    });

    test("keep the first description and apply the second phone's other fields", async () => {
      expect(await getOrder(phone)).toMatchObject({
        description: 'First text',
        priority: 'urgent',
        isPending: false,
      });
    });

    test('show the second user both texts, also after a restart', async () => {
      await phone.restart();

      expect(await listReplacedValues(phone)).toEqual([
        {
          field: 'description',
          siteValue: 'First text',
          userValue: 'Second text',
        },
      ]);
    });

    test('get the second description when its user applies it again', async () => {
      const [notice] = await listConflictNotices(phone.database);

      await reapplyConflictNotice(phone.database, notice.id);
      await syncInOrder(phone, otherPhone);

      expect(await getOrder(otherPhone)).toMatchObject({
        description: 'Second text',
      });
      expect(await listConflictNotices(phone.database)).toEqual([]);
    });
  });

  test('keep both changes when one reassigns and the other closes', async () => {
    await editOrder(otherPhone, { assigneeGroupId: site.groups[1].id });
    await closeOrder(phone, 'Replaced the washer.');

    await syncInOrder(otherPhone, phone, otherPhone);

    const expectedOrder = {
      status: 'closedSynced',
      assigneeName: 'Electrical',
    };
    expect(await getOrder(phone)).toMatchObject(expectedOrder);
    expect(await getOrder(otherPhone)).toMatchObject(expectedOrder);
  });

  describe('that both close', () => {
    const longResolution = 'x'.repeat(2000);

    beforeEach(async () => {
      await closeOrder(otherPhone, 'Replaced the washer.');
      await closeOrder(phone, longResolution);
      await syncInOrder(otherPhone, phone);
    });

    test('keep the first resolution, and the whole second one as a comment', async () => {
      expect(await getOrder(phone)).toMatchObject({
        resolution: 'Replaced the washer.',
      });
      expect(await listComments(phone.database, id)).toMatchObject([
        { body: longResolution },
      ]);
    });

    test('show the second resolution on the first phone too', async () => {
      await otherPhone.sync.syncNow();

      expect(await listComments(otherPhone.database, id)).toMatchObject([
        { body: longResolution },
      ]);
    });

    test('cause one notice for each party', async () => {
      expect((await site.getState()).completionNotices).toHaveLength(
        site.parties.length,
      );
    });
  });

  test("see each other's comments and photos, with no conflict", async () => {
    for (const author of [phone, otherPhone]) {
      await addComment(author.database, {
        workOrderId: id,
        body: 'Had a look.',
      });
      await addWorkOrderPhoto(author, id);
    }

    await syncInOrder(phone, otherPhone, phone);

    for (const reader of [phone, otherPhone]) {
      expect(await listComments(reader.database, id)).toMatchObject([
        { authorName: 'Field Technician' },
        { authorName: 'Field Inspector' },
      ]);
      expect(await listOrderPhotos(reader)).toHaveLength(2);
      expect(await listConflictNotices(reader.database)).toEqual([]);
    }
  });

  test('share an order that was created, commented on, photographed and closed before its first sync', async () => {
    id = await createLocalWorkOrder(phone);
    await addComment(phone.database, { workOrderId: id, body: 'Arm is bent.' });
    const photo = await addWorkOrderPhoto(phone, id);
    await closeOrder(phone, 'Fitted a new closer.');

    await syncInOrder(phone, otherPhone);

    expect(await getOrder(otherPhone)).toMatchObject({
      status: 'closedSynced',
      resolution: 'Fitted a new closer.',
      completedByName: 'Field Technician',
    });
    expect(await listComments(otherPhone.database, id)).toMatchObject([
      { body: 'Arm is bent.' },
    ]);
    expect(await listOrderPhotos(otherPhone)).toMatchObject([{ id: photo.id }]);
  });
});

test.each([
  ['an existing', () => editOrder(phone, { description: 'First text' })],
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

    await editOrder(phone, { description: 'Second text' });
    hold.release();
    await outcomePromise;

    expect(await getOrder(phone)).toMatchObject({
      description: 'Second text',
      isPending: false,
      hasConflictNotice: false,
    });
  },
);

test('a phone does not conflict with itself after re-authentication', async () => {
  await editOrder(phone, { description: 'First text' });
  phone.proxy.addRule({ path: '/workorders', count: 1, fault: dropResponse });
  await phone.sync.syncNow();
  await editOrder(phone, { description: 'Second text' });

  await phone.session.reauthenticate(phone.login.password);
  await phone.sync.syncNow();

  expect(await getOrder(phone)).toMatchObject({
    description: 'Second text',
    isPending: false,
    hasConflictNotice: false,
  });
});

test('a download under an open form does not hide the conflict', async () => {
  const { version } = await getOrder(phone);
  await site.editWorkOrder(id, { description: 'Site text' });
  await phone.sync.syncNow();

  await editOrder(phone, { description: 'Phone text' }, version);
  await phone.sync.syncNow();

  expect(await listReplacedValues(phone)).toMatchObject([
    { siteValue: 'Site text', userValue: 'Phone text' },
  ]);
});

test('a download after a failed upload does not hide the conflict', async () => {
  await editOrder(phone, { description: 'Phone text' });
  await site.editWorkOrder(id, { description: 'Site text' });
  phone.proxy.addRule({
    path: '/workorders',
    count: 1,
    fault: respondWithHtml(503),
  });
  await phone.sync.syncNow();

  await editOrder(phone, { description: 'Later phone text' });
  await phone.sync.syncNow();

  expect(await getOrder(phone)).toMatchObject({ description: 'Site text' });
  expect(await listReplacedValues(phone)).toMatchObject([
    { userValue: 'Later phone text' },
    { userValue: 'Phone text' },
  ]);
});

test('a resolution typed while a download closes the order becomes a comment', async () => {
  const { version } = await getOrder(phone);
  await site.closeWorkOrder(id, 'Closed in the console.');
  await phone.sync.syncNow();

  await closeOrder(phone, 'Replaced the washer.', version);
  await phone.sync.syncNow();

  expect(await listComments(phone.database, id)).toMatchObject([
    { body: 'Replaced the washer.' },
  ]);
});

test('a close leaves an order open that the site has closed and reopened', async () => {
  await closeOrder(phone, 'Replaced the washer.');
  await site.closeWorkOrder(id, 'Closed in the console.');
  await site.reopenWorkOrder(id);

  await phone.sync.syncNow();

  expect(await getOrder(phone)).toMatchObject({ status: 'open' });
  expect(await listReplacedValues(phone)).toMatchObject([
    { field: 'resolution', userValue: 'Replaced the washer.' },
  ]);
});

test('a notice names the replaced assignee', async () => {
  await editOrder(phone, { assigneeResourceId: site.users[0].resourceId });
  await site.editWorkOrder(id, { assigneeGroupId: site.groups[0].id });

  await phone.sync.syncNow();

  expect(await listReplacedValues(phone)).toEqual([
    { field: 'assignee', siteValue: 'Plumbing', userValue: 'Field Inspector' },
  ]);
});
