import { setLastSyncedAt } from '../Repositories/settingsRepository';
import {
  addSyncLog,
  getLatestSyncLog,
} from '../Repositories/syncLogRepository';
import { hasSendableUploads } from '../Repositories/uploadRepository';
import { downloadAll } from './downloadAll';
import { pruneOldData } from './pruneOldData';
import { requireConnection } from './requireConnection';
import { getErrorCode } from './syncErrors';
import { uploadAll } from './uploadAll';

/**
 * What the steps of one run share.
 *
 * @typedef {object} SyncContext
 * @property {object} database
 * @property {object} fileStorage
 * @property {object} network
 * @property {object} client The authenticated API client.
 * @property {{uploadedCount: number, failedCount: number, downloadedCount: number}} [counts]
 * @property {boolean} isManual
 * @property {(recordId: string) => boolean} shouldRetryRejected
 * @property {(progress: object) => void} onProgress
 * @property {(entity: string, progress: object) => void} onDownloadProgress
 * @property {(entities: string[]) => void} onDataChange
 */

/** Returns the code of the error that stopped the run, or null. */
const runSteps = async context => {
  try {
    await requireConnection(context.network);
    if (await hasSendableUploads(context.database)) {
      // A 401 wastes a photo's bytes, and one sent in mid-upload can look like a broken connection.
      await context.client.refreshExpiredToken();
    }
    await uploadAll(context);
    const serverTime = await downloadAll(context);
    await pruneOldData(context, serverTime);
    await setLastSyncedAt(context.database, new Date().toISOString());
    return null;
  } catch (error) {
    const { isConnected } = await context.network.getState();
    return isConnected ? getErrorCode(error) : 'offline';
  }
};

const getResult = (errorCode, { uploadedCount, failedCount }) => {
  if (errorCode) {
    return uploadedCount > 0 ? 'partial' : 'failed';
  }
  return failedCount > 0 ? 'partial' : 'ok';
};

// Automatic runs are frequent, and those that repeat the last outcome would fill the history.
const shouldLog = async ({ database, isManual }, outcome) => {
  if (outcome.uploadedCount > 0 || outcome.downloadedCount > 0) {
    return true;
  }
  if (['offline', 'cancelled'].includes(outcome.errorCode)) {
    return false;
  }
  const latestLog = await getLatestSyncLog(database);
  const isRepeated =
    latestLog?.result === outcome.result &&
    latestLog.errorCode === outcome.errorCode;
  return isManual || !isRepeated;
};

const logOutcome = async (context, outcome) => {
  if (await shouldLog(context, outcome)) {
    await addSyncLog(context.database, outcome);
    context.onDataChange(['syncLog']);
  }
};

/**
 * Uploads, downloads and prunes once. Never rejects: the outcome carries the error's code.
 *
 * @param {SyncContext} context
 */
export const runSync = async context => {
  const startedAt = new Date().toISOString();
  const counts = { uploadedCount: 0, failedCount: 0, downloadedCount: 0 };
  const errorCode = await runSteps({ ...context, counts });
  const outcome = {
    ...counts,
    startedAt,
    finishedAt: new Date().toISOString(),
    result: getResult(errorCode, counts),
    errorCode,
  };
  // The history is informational, so failing to write it on a full disk does not change the outcome.
  await logOutcome(context, outcome).catch(() => {});
  return outcome;
};
