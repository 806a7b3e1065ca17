import { postRecord } from './postRecord';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WorkOrderMutationResult']>} */
export const postWorkOrderMutation = (client, { changes, ...mutation }) => {
  /** @type {Schemas['WorkOrderMutation']} */
  const data = { ...mutation, ...changes };
  return postRecord(client, mutation.id, { url: '/workorders', data });
};
