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
  listReplacedValues,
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
  otherPhone = await openPhone(site, 'inspector');
});

const editOrder = ({ database }, changes) =>
  editWorkOrder(database, { id, changes });
const closeOrder = ({ database }, resolution) =>
  closeWorkOrder(database, { id, resolution });
const getOrder = ({ database }) => getWorkOrder(database, id);
const listOrderPhotos = ({ database }) =>
  listPhotos(database, { ownerType: 'workOrder', ownerId: id });

const syncInOrder = async (...phones) => {
  for (const { sync } of phones) {
    await sync.syncNow();
  }
};

describe('two phones that both edit the description', () => {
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

test('two phones keep both changes when one reassigns and the other closes', async () => {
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

describe('two phones that both close', () => {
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

test("two phones see each other's comments and photos, with no conflict", async () => {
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

test('two phones share an order that was created, commented on, photographed and closed before its first sync', async () => {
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
