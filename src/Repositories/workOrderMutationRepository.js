import {
  buildCreationChanges,
  CREATED_VERSION,
  omitObsoleteStart,
} from '../Domain/workOrderChanges';
import { createId } from '../Utils/createId';
import { markCommentsUnsent } from './commentRepository';
import { addConflictNotice } from './conflictNoticeRepository';
import { listPhotos } from './photoRepository';
import { markPhotosUnsent } from './photoSyncRepository';
import { storeWorkOrders } from './workOrderDownloadRepository';
import {
  buildOutboxEntry,
  deleteOutboxEntry,
  getOutboxEntry,
  saveOutboxEntry,
} from './workOrderOutboxRepository';
import { requireWorkOrderRow } from './workOrderRows';

const buildMutation = async (transaction, entry) => {
  const { workOrderId, baseVersion } = entry;
  const changes =
    baseVersion === null
      ? buildCreationChanges(
          await requireWorkOrderRow(transaction, workOrderId),
        )
      : omitObsoleteStart(entry.siteCopy, entry.pendingChanges);
  const mutation = {
    id: workOrderId,
    mutationId: createId(),
    baseVersion,
    changes,
  };
  if (changes.status !== 'completed') {
    return mutation;
  }
  const photos = await listPhotos(transaction, {
    ownerType: 'workOrder',
    ownerId: workOrderId,
  });
  return { ...mutation, photoIds: photos.map(photo => photo.id) };
};

/** Returns null if the user discarded the edits while `mutation` was in flight. */
const getEntryOfMutation = async (transaction, { id, mutationId }) => {
  const entry = await getOutboxEntry(transaction, id);
  return entry?.mutation?.mutationId === mutationId ? entry : null;
};

/**
 * Returns the order's unanswered mutation, or freezes its pending changes into a new one.
 * Returns null when the order has nothing to send.
 */
export const freezeMutation = (database, workOrderId) =>
  database.runTransaction(async transaction => {
    const entry = await getOutboxEntry(transaction, workOrderId);
    if (!entry) {
      return null;
    }
    if (entry.mutation) {
      return entry.mutation;
    }
    const mutation = await buildMutation(transaction, entry);
    await saveOutboxEntry(transaction, {
      ...entry,
      mutation,
      pendingChanges: null,
    });
    return mutation;
  });

/** Stores the site's answer to `mutation`. Returns whether later edits are waiting. */
export const acknowledgeMutation = (
  database,
  mutation,
  { hasConflict, workOrder },
) =>
  database.runTransaction(async transaction => {
    const entry = await getEntryOfMutation(transaction, mutation);
    const hasLaterEdits = Boolean(entry?.pendingChanges);
    if (hasLaterEdits) {
      // The user made them before seeing this answer, so their base version does not advance.
      const baseVersion = entry.baseVersion ?? CREATED_VERSION;
      await saveOutboxEntry(transaction, {
        ...entry,
        baseVersion,
        mutation: null,
      });
    } else if (entry) {
      await deleteOutboxEntry(transaction, mutation.id);
    }
    await storeWorkOrders(transaction, [workOrder]);
    if (hasConflict) {
      await addConflictNotice(transaction, mutation.changes, workOrder);
    }
    return hasLaterEdits;
  });

/**
 * Merges a mutation that the site provably did not apply back into the pending changes.
 * Returns whether later edits are waiting.
 */
export const unfreezeMutation = (database, mutation) =>
  database.runTransaction(async transaction => {
    const entry = await getEntryOfMutation(transaction, mutation);
    if (entry) {
      await saveOutboxEntry(transaction, {
        ...entry,
        mutation: null,
        pendingChanges: { ...mutation.changes, ...entry.pendingChanges },
      });
    }
    return Boolean(entry?.pendingChanges);
  });

/** Queues the whole order, with its comments and photos, for a site that has lost it. */
export const queueFullUpload = (database, mutation) =>
  database.runTransaction(async transaction => {
    const entry = await getEntryOfMutation(transaction, mutation);
    if (entry) {
      await saveOutboxEntry(
        transaction,
        buildOutboxEntry({ id: mutation.id, version: null }),
      );
      await markCommentsUnsent(transaction, mutation.id);
      await markPhotosUnsent(transaction, mutation.id);
    }
  });
