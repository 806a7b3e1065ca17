import { View } from 'react-native';
import ListRow from '../../Components/ListRow';
import Text from '../../Components/Text';
import { BAR_MAX_FONT_SCALE } from '../../Theme/tokens';
import { formatDay, formatTime } from '../../Utils/formatDate';
import { formatNumber } from '../../Utils/formatNumber';

const ROWS_BY_RESULT = {
  ok: { title: 'Synced', icon: 'checkmark', tone: 'success' },
  partial: { title: 'Partly synced', icon: 'warning-outline', tone: 'warning' },
  failed: { title: "Didn't sync", icon: 'close', tone: 'error' },
};

const STOP_REASONS = {
  offline: 'No connection',
  site_unreachable: "Couldn't reach the site",
  site_not_found: 'Site not found',
  timeout: 'The site took too long',
  server_error: 'The site had a problem',
  rate_limited: 'The site was busy',
  password_required: 'Password needed',
  subscription_ended: 'No active subscription',
  cancelled: 'Interrupted',
};

const describeSyncLog = ({
  errorCode,
  uploadedCount,
  downloadedCount,
  failedCount,
}) =>
  [
    errorCode && (STOP_REASONS[errorCode] ?? 'A problem on this phone'),
    uploadedCount > 0 && `${formatNumber(uploadedCount)} sent`,
    downloadedCount > 0 && `${formatNumber(downloadedCount)} received`,
    failedCount > 0 && `${formatNumber(failedCount)} failed`,
  ]
    .filter(Boolean)
    .join(' · ') || 'Already up to date';

const SyncLogRow = ({ syncLog, ...rowProps }) => (
  <ListRow
    accessible
    {...ROWS_BY_RESULT[syncLog.result]}
    subtitle={describeSyncLog(syncLog)}
    trailing={
      <View>
        <Text
          variant="captionStrong"
          align="right"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {formatTime(syncLog.startedAt)}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {formatDay(syncLog.startedAt)}
        </Text>
      </View>
    }
    {...rowProps}
  />
);

export default SyncLogRow;
