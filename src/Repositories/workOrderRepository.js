import { AppError } from '../Domain/AppError';
import {
  applyChanges,
  buildCloseChanges,
  cleanEdits,
  CREATED_VERSION,
} from '../Domain/workOrderChanges';
import { isUnfinished } from '../Domain/workOrderRules';
import { copyPhotosToWorkOrder } from './photoRepository';
import { getProfile } from './settingsRepository';
import { deleteUploadErrors } from './uploadRepository';
import {
  buildOutboxEntry,
  getOutboxEntry,
  saveOutboxEntry,
} from './workOrderOutboxRepository';
import {
  findWorkOrderRow,
  requireWorkOrderRow,
  writeWorkOrderRows,
} from './workOrderRows';

/** The oldest version that any unsent edit was based on, so that a download hides no conflict. */
const chooseBaseVersion = (entry, openedVersion) => {
  if (entry.baseVersion === null || openedVersion === undefined) {
    return entry.baseVersion;
  }
  return Math.min(entry.baseVersion, openedVersion ?? CREATED_VERSION);
};

const saveChanges = async (transaction, { id, changes, openedVersion }) => {
  const row = await requireWorkOrderRow(transaction, id);
  const entry =
    (await getOutboxEntry(transaction, id)) ?? buildOutboxEntry(row);
  const baseVersion = chooseBaseVersion(entry, openedVersion);

  // Text typed before a download closed the order goes to the site, which resolves the conflict.
  const isClosedSinceBaseVersion =
    row.status === 'closedSynced' && baseVersion < row.version;
  if (!isUnfinished(row.status) && !isClosedSinceBaseVersion) {
    throw new AppError(
      'work_order_closed',
      `Work order ${id} has status ${row.status}`,
    );
  }

  await writeWorkOrderRows(transaction, [
    { ...applyChanges(row, changes), updatedAt: new Date().toISOString() },
  ]);
  await saveOutboxEntry(transaction, {
    ...entry,
    baseVersion,
    pendingChanges: { ...entry.pendingChanges, ...changes },
  });
  await deleteUploadErrors(transaction, [id]);
};

/** Creates the order with copies of the photos in `photoIds`. A repeated `id` changes nothing. */
export const createWorkOrder = (
  { database, fileStorage },
  { photoIds = [], ...fields },
) =>
  database.runTransaction(async transaction => {
    if (await findWorkOrderRow(transaction, fields.id)) {
      return fields.id;
    }
    const { userId } = await getProfile(transaction);
    const createdAt = new Date().toISOString();
    const row = {
      ...fields,
      description: '',
      priority: 'normal',
      ...cleanEdits(fields),
      version: null,
      status: 'open',
      createdBy: userId,
      createdAt,
      updatedAt: createdAt,
      siteComments: '[]',
    };
    await writeWorkOrderRows(transaction, [row]);
    await saveOutboxEntry(transaction, buildOutboxEntry(row));
    await copyPhotosToWorkOrder(
      { database: transaction, fileStorage },
      { photoIds, workOrderId: row.id },
    );
    return row.id;
  });

/** `openedVersion` is the order's `version` when the form opened, and defaults to the current one. */
export const editWorkOrder = async (
  database,
  { id, changes: edits, openedVersion },
) => {
  const changes = cleanEdits(edits);
  if (Object.keys(changes).length > 0) {
    await database.runTransaction(transaction =>
      saveChanges(transaction, { id, changes, openedVersion }),
    );
  }
};

export const startWorkOrder = (database, id) =>
  database.runTransaction(async transaction => {
    const { status } = await requireWorkOrderRow(transaction, id);
    if (status !== 'inProgress') {
      await saveChanges(transaction, { id, changes: { status: 'inProgress' } });
    }
  });

export const closeWorkOrder = (database, { id, resolution, openedVersion }) =>
  database.runTransaction(async transaction => {
    const completedAt = new Date().toISOString();
    const changes = buildCloseChanges({ resolution, completedAt });
    await saveChanges(transaction, { id, changes, openedVersion });
  });
