import pLimit from 'p-limit';
import {
  deleteUploadErrors,
  listPendingUploads,
  saveUploadError,
} from '../Repositories/uploadRepository';
import { settleAll } from './settleAll';
import { getErrorCode, isRejection, isRunError } from './syncErrors';
import { uploadComment } from './uploadComment';
import { uploadInspection } from './uploadInspection';
import { uploadPhoto } from './uploadPhoto';
import { uploadWorkOrder } from './uploadWorkOrder';

// A JSON record spends its time on the round trip, whereas a few photos already fill the link.
const MAX_CONCURRENT_RECORDS = 10;
const MAX_CONCURRENT_PHOTOS = 5;
const MAX_CONSECUTIVE_TIMEOUTS = 5;

const UPLOAD_STEPS = [
  {
    name: 'photos',
    uploadType: 'photo',
    entity: 'photos',
    upload: uploadPhoto,
    concurrency: MAX_CONCURRENT_PHOTOS,
  },
  {
    name: 'comments',
    uploadType: 'comment',
    entity: 'workOrders',
    upload: uploadComment,
  },
  {
    name: 'workOrders',
    uploadType: 'workOrder',
    entity: 'workOrders',
    upload: uploadWorkOrder,
  },
  {
    name: 'inspections',
    uploadType: 'inspection',
    entity: 'inspections',
    upload: uploadInspection,
  },
];

const handleFailure = async ({ database, counts }, state, uploadId, error) => {
  if (isRunError(error)) {
    state.runError = error;
    return;
  }
  const isTimeout = error.code === 'timeout';
  if (isTimeout && state.timedOutIds.length === MAX_CONSECUTIVE_TIMEOUTS - 1) {
    // The connection is at fault, so these records keep no error of their own.
    state.runError = error;
    counts.failedCount -= state.timedOutIds.length;
    await deleteUploadErrors(database, state.timedOutIds);
    return;
  }
  state.timedOutIds = isTimeout ? [...state.timedOutIds, uploadId] : [];
  counts.failedCount += 1;
  await saveUploadError(database, {
    uploadId,
    code: getErrorCode(error),
    message: error.siteMessage,
    isRejected: isRejection(error),
  });
};

const attemptUpload = async (context, state, step, uploadId) => {
  try {
    await step.upload(context, uploadId);
  } catch (error) {
    if (!state.runError) {
      await handleFailure(context, state, uploadId, error);
    }
    return;
  }
  state.timedOutIds = [];
  context.counts.uploadedCount += 1;
  await deleteUploadErrors(context.database, [uploadId]);
};

const runUploadStep = async (context, state, step) => {
  const uploads = (
    await listPendingUploads(context.database, step.uploadType)
  ).filter(
    upload =>
      !upload.isRejected || context.shouldRetryRejected(upload.recordId),
  );
  const limitConcurrency = pLimit(step.concurrency ?? MAX_CONCURRENT_RECORDS);
  let completedCount = 0;
  const reportProgress = () =>
    context.onProgress({
      step: step.name,
      completedCount,
      totalCount: uploads.length,
    });

  const runUpload = async ({ uploadId }) => {
    if (state.runError) {
      return;
    }
    await attemptUpload(context, state, step, uploadId);
    completedCount += 1;
    reportProgress();
    context.onDataChange([step.entity, 'pendingRecords']);
  };

  if (uploads.length > 0) {
    reportProgress();
    await settleAll(uploads.map(upload => limitConcurrency(runUpload, upload)));
  }
};

/** Uploads each record on its own. Rejects only with an error that concerns the whole run. */
export const uploadAll = async context => {
  const state = { runError: null, timedOutIds: [] };
  for (const step of UPLOAD_STEPS) {
    await runUploadStep(context, state, step);
    if (state.runError) {
      throw state.runError;
    }
  }
};
