import { buildChanges } from './workOrderValues';
import { selectByIndex, SITE_USERNAME, TEMPLATE_CONTENT } from './world';

const selectWorkOrder = async ({ site, ledger }, targetIndex) => {
  const { workOrders } = await site.getState();
  const orders = ledger
    .list('workOrder')
    .flatMap(({ id }) => workOrders.filter(order => order.id === id));
  return selectByIndex(orders, targetIndex);
};

const recordSave = ({ ledger }, entry) =>
  ledger.add({ ...entry, username: SITE_USERNAME });

/** What happens on the site's side. These actions ignore the step's phone. */
export const siteActions = {
  createOnSite: async world => {
    const { id } = await world.site.createWorkOrder(
      buildChanges(world, 'title'),
    );
    recordSave(world, { kind: 'workOrder', recordId: id, id });
  },

  editOnSite: async (world, _phone, { targetIndex, field }) => {
    const { id, status } = await selectWorkOrder(world, targetIndex);
    if (status !== 'completed') {
      await world.site.editWorkOrder(id, buildChanges(world, field));
    }
  },

  closeOrReopenOnSite: async (world, _phone, { targetIndex }) => {
    const { id, status } = await selectWorkOrder(world, targetIndex);
    await (status === 'completed'
      ? world.site.reopenWorkOrder(id)
      : world.site.closeWorkOrder(id, `Resolution ${world.getNextNumber()}`));
  },

  commentOnSite: async (world, _phone, { targetIndex }) => {
    const { id: recordId } = await selectWorkOrder(world, targetIndex);
    const { id } = await world.site.addComment(
      recordId,
      `Comment ${world.getNextNumber()}`,
    );
    recordSave(world, { kind: 'comment', recordId, id });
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
