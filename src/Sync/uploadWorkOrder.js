import { postWorkOrderMutation } from '../API/workOrderApi';
import {
  acknowledgeMutation,
  freezeMutation,
  queueFullUpload,
  unfreezeMutation,
} from '../Repositories/workOrderMutationRepository';

/** Sends one mutation. Returns whether the order has more to send. */
const sendMutation = async ({ database, client }, mutation) => {
  try {
    const receipt = await postWorkOrderMutation(client, mutation);
    return await acknowledgeMutation(database, mutation, receipt);
  } catch (error) {
    if (
      error.code === 'work_order_not_found' &&
      mutation.baseVersion !== null
    ) {
      await queueFullUpload(database, mutation);
      return true;
    }
    // Only the site's validation error proves that nothing was applied. After any other error
    // the mutation stays frozen. An edit made meanwhile may have corrected the refused value.
    if (
      error.code === 'validation_failed' &&
      (await unfreezeMutation(database, mutation))
    ) {
      return true;
    }
    throw error;
  }
};

export const uploadWorkOrder = async (context, workOrderId) => {
  const mutation = await freezeMutation(context.database, workOrderId);
  if (mutation && (await sendMutation(context, mutation))) {
    await uploadWorkOrder(context, workOrderId);
  }
};
