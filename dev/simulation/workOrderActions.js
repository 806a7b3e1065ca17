import * as comments from '../../src/Repositories/commentRepository';
import * as conflictNotices from '../../src/Repositories/conflictNoticeRepository';
import {
  listPhotos,
  removePhoto,
} from '../../src/Repositories/photoRepository';
import { getWorkOrder } from '../../src/Repositories/workOrderListRepository';
import * as workOrders from '../../src/Repositories/workOrderRepository';
import { createId } from '../../src/Utils/createId';
import { addSamplePhoto } from '../testing/headlessPhone';
import { selectByIndex } from './selectByIndex';
import { buildChanges, readField } from './workOrderValues';

// Ids are random, so the save log's order is what makes `targetIndex` replayable.
const selectWorkOrder = async ({ saveLog }, phone, targetIndex) => {
  const orders = await Promise.all(
    saveLog.list('workOrder').map(({ id }) => getWorkOrder(phone.database, id)),
  );
  return selectByIndex(orders.filter(Boolean), targetIndex);
};

const recordEdit = (phone, recordId, field, value) =>
  phone.recordSave({ kind: 'edit', recordId, field, value });

/** The form stays open, across any syncs, until this phone's next edit or close. */
const openWorkOrderForm = async (environment, phone, { targetIndex }) => {
  phone.openForm ??= await selectWorkOrder(environment, phone, targetIndex);
  phone.seenDescriptions.add(phone.openForm.description);
};

const submitForm = async (environment, phone, action) => {
  await openWorkOrderForm(environment, phone, action);
  const { id, version } = phone.openForm;
  phone.openForm = null;
  return { id, openedVersion: version };
};

export const saveNewWorkOrder = async (environment, phone, fields) => {
  const id = await workOrders.createWorkOrder(phone, {
    id: createId(),
    ...buildChanges(environment, 'title'),
    ...buildChanges(environment, 'description'),
    ...buildChanges(environment, 'accountId'),
    ...fields,
  });
  const { title, description } = await getWorkOrder(phone.database, id);
  phone.recordSave({ kind: 'workOrder', recordId: id, id });
  recordEdit(phone, id, 'title', title);
  recordEdit(phone, id, 'description', description);
  return id;
};

export const readConflictNotices = async phone => {
  const notices = await conflictNotices.listConflictNotices(phone.database);
  phone.seenConflictNotices.push(...notices);
  return notices;
};

export const workOrderActions = {
  openWorkOrderForm,

  createWorkOrder: (environment, phone) => saveNewWorkOrder(environment, phone),

  editWorkOrder: async (environment, phone, action) => {
    const form = await submitForm(environment, phone, action);
    const changes = buildChanges(environment, action.field);
    await workOrders.editWorkOrder(phone.database, { ...form, changes });
    recordEdit(
      phone,
      form.id,
      action.field,
      readField(environment.site, changes, action.field),
    );
  },

  startWorkOrder: async (environment, phone, { targetIndex }) => {
    const { id, status } = await selectWorkOrder(
      environment,
      phone,
      targetIndex,
    );
    if (status === 'open') {
      await workOrders.startWorkOrder(phone.database, id);
      recordEdit(phone, id, 'status', 'inProgress');
    }
  },

  closeWorkOrder: async (environment, phone, action) => {
    const form = await submitForm(environment, phone, action);
    const resolution = `Resolution ${environment.getNextNumber()}`;
    await workOrders.closeWorkOrder(phone.database, { ...form, resolution });
    recordEdit(phone, form.id, 'status', 'completed');
    recordEdit(phone, form.id, 'resolution', resolution);
  },

  addComment: async (environment, phone, { targetIndex }) => {
    const { id: workOrderId } = await selectWorkOrder(
      environment,
      phone,
      targetIndex,
    );
    const body = `Comment ${environment.getNextNumber()}`;
    const id = await comments.addComment(phone.database, { workOrderId, body });
    phone.recordSave({ kind: 'comment', recordId: workOrderId, id });
  },

  addWorkOrderPhoto: async (environment, phone, { targetIndex }) => {
    const { id: ownerId } = await selectWorkOrder(
      environment,
      phone,
      targetIndex,
    );
    const { id } = await addSamplePhoto(phone, {
      ownerType: 'workOrder',
      ownerId,
    });
    phone.recordSave({ kind: 'photo', recordId: ownerId, id });
  },

  removeWorkOrderPhoto: async (environment, phone, { targetIndex }) => {
    const { id: ownerId } = await selectWorkOrder(
      environment,
      phone,
      targetIndex,
    );
    const photos = await listPhotos(phone.database, {
      ownerType: 'workOrder',
      ownerId,
    });
    const photo = photos.find(({ uploadState }) => uploadState !== 'uploaded');
    if (photo) {
      environment.saveLog.withdraw({ id: photo.id });
      await removePhoto(phone, photo.id);
    }
  },

  reapplyConflictNotice: async (environment, phone) => {
    const notice = (await readConflictNotices(phone)).find(
      item => item.canReapply,
    );
    if (notice) {
      const { description } = await getWorkOrder(
        phone.database,
        notice.workOrderId,
      );
      phone.seenDescriptions.add(description);
      await conflictNotices.reapplyConflictNotice(phone.database, notice.id);
      for (const { field, userValue } of notice.replacedValues) {
        recordEdit(phone, notice.workOrderId, field, userValue);
      }
    }
  },

  dismissConflictNotice: async (environment, phone) => {
    const [notice] = await readConflictNotices(phone);
    if (notice) {
      await conflictNotices.dismissConflictNotice(phone.database, notice.id);
    }
  },
};
