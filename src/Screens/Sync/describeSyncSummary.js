import { formatDayInSentence, formatTime } from '../../Utils/formatDate';
import { formatNumber } from '../../Utils/formatNumber';

const CONNECTION_LABELS = {
  wifi: 'On Wi-Fi',
  cellular: 'On cellular',
  other: 'Online',
  none: 'Offline',
};
const UPLOAD_STEP_LABELS = {
  photos: 'Photo',
  comments: 'Comment',
  workOrders: 'Work order',
  inspections: 'Inspection',
};

export const describePendingCount = (pendingCount, hasRunError) => {
  if (pendingCount > 0) {
    return {
      title: `${formatNumber(pendingCount)} waiting to upload`,
      icon: 'cloud-upload-outline',
      tone: 'warning',
    };
  }
  return hasRunError
    ? { title: 'Nothing to upload', icon: 'cloud-outline', tone: 'neutral' }
    : {
        title: 'Everything is synced',
        icon: 'cloud-done-outline',
        tone: 'success',
      };
};

export const describeLastSync = (lastSyncedAt, connectionType) => {
  const lastSync = lastSyncedAt
    ? `Last synced ${formatDayInSentence(lastSyncedAt)}, ${formatTime(lastSyncedAt)}`
    : 'Not synced yet';
  return `${lastSync} · ${CONNECTION_LABELS[connectionType]}`;
};

export const describeProgress = progress => {
  if (!progress?.totalCount) {
    return 'Checking the site for changes…';
  }
  const { step, completedCount, totalCount } = progress;
  const currentNumber = Math.min(completedCount + 1, totalCount);
  return `${UPLOAD_STEP_LABELS[step]} ${formatNumber(currentNumber)} of ${formatNumber(totalCount)}`;
};
