import assert from 'node:assert/strict';
import { listComments } from '../../../src/Repositories/commentRepository';
import { listPendingRecords } from '../../../src/Repositories/pendingRecordRepository';
import { listPhotos } from '../../../src/Repositories/photoRepository';
import { getLatestTemplateVersion } from '../../../src/Repositories/templateRepository';
import {
  getWorkOrder,
  listWorkOrders,
} from '../../../src/Repositories/workOrderListRepository';

const COMPARED_FIELDS = [
  'number',
  'version',
  'title',
  'description',
  'accountId',
  'priority',
  'dueDate',
  'assigneeResourceId',
  'assigneeGroupId',
  'resolution',
  'sourceInspectionId',
];
const NO_LIMIT = -1;

const listSortedIds = rows => rows.map(row => row.id).sort();

const summarizeOrder = (order, comments, photos) => ({
  ...Object.fromEntries(COMPARED_FIELDS.map(field => [field, order[field]])),
  status: order.status === 'closedSynced' ? 'completed' : order.status,
  commentIds: listSortedIds(comments),
  photoIds: listSortedIds(photos),
});

const summarizePhoneOrder = async (database, id) =>
  summarizeOrder(
    await getWorkOrder(database, id),
    await listComments(database, id),
    await listPhotos(database, { ownerType: 'workOrder', ownerId: id }),
  );

const summarizeSiteOrder = ({ comments, photos }, order) =>
  summarizeOrder(
    order,
    comments.filter(comment => comment.workOrderId === order.id),
    photos.filter(photo => photo.ownerId === order.id),
  );

export const checkPhoneAgreesWithSite = async ({ database }, siteState) => {
  assert.deepEqual(await listPendingRecords(database), []);

  const phoneOrders = await listWorkOrders(database, {
    filter: 'all',
    limit: NO_LIMIT,
  });
  assert.deepEqual(
    listSortedIds(phoneOrders),
    listSortedIds(siteState.workOrders),
  );
  for (const order of siteState.workOrders) {
    assert.deepEqual(
      await summarizePhoneOrder(database, order.id),
      summarizeSiteOrder(siteState, order),
    );
  }

  for (const { id, sections } of siteState.templates) {
    const template = await getLatestTemplateVersion(database, id);
    assert.deepEqual(template.sections, sections);
  }
};
