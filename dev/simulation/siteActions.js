import { SITE_USERNAME, TEMPLATE_CONTENT } from './environment';
import { selectByIndex } from './selectByIndex';
import { buildChanges } from './workOrderValues';

const selectWorkOrder = async ({ site, saveLog }, targetIndex) => {
  const { workOrders } = await site.getState();
  const orders = saveLog
    .list('workOrder')
    .flatMap(({ id }) => workOrders.filter(order => order.id === id));
  return selectByIndex(orders, targetIndex);
};

const recordSave = ({ saveLog }, entry) =>
  saveLog.add({ ...entry, username: SITE_USERNAME });

/** The actions of the console and the server. They ignore the step's phone. */
export const siteActions = {
  createOnSite: async environment => {
    const { id } = await environment.site.createWorkOrder(
      buildChanges(environment, 'title'),
    );
    recordSave(environment, { kind: 'workOrder', recordId: id, id });
  },

  editOnSite: async (environment, _phone, { targetIndex, field }) => {
    const { id, status } = await selectWorkOrder(environment, targetIndex);
    if (status !== 'completed') {
      await environment.site.editWorkOrder(
        id,
        buildChanges(environment, field),
      );
    }
  },

  closeOrReopenOnSite: async (environment, _phone, { targetIndex }) => {
    const { id, status } = await selectWorkOrder(environment, targetIndex);
    await (status === 'completed'
      ? environment.site.reopenWorkOrder(id)
      : environment.site.closeWorkOrder(
          id,
          `Resolution ${environment.getNextNumber()}`,
        ));
  },

  commentOnSite: async (environment, _phone, { targetIndex }) => {
    const { id: recordId } = await selectWorkOrder(environment, targetIndex);
    const { id } = await environment.site.addComment(
      recordId,
      `Comment ${environment.getNextNumber()}`,
    );
    recordSave(environment, { kind: 'comment', recordId, id });
  },

  publishTemplate: ({ site }) =>
    site.publishTemplate({ ...TEMPLATE_CONTENT, id: site.templates[0].id }),

  revokeLogins: ({ site }) => site.revokeLogins(),

  invalidateCursors: ({ site }) => site.invalidateCursors(),

  deliverDelayedRequests: async ({ delayedRequests }) => {
    for (const forward of delayedRequests.splice(0)) {
      await forward();
    }
  },
};
