import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import ConnectionErrorNotice from '../../Components/ConnectionErrorNotice';
import IconTile from '../../Components/IconTile';
import ProgressBar from '../../Components/ProgressBar';
import Text from '../../Components/Text';
import usePendingAction from '../../Hooks/usePendingAction';
import useSyncNow from '../../Hooks/useSyncNow';
import {
  selectConnectionType,
  selectIsConnected,
  selectSyncStatus,
} from '../../Store/syncSlice';
import { spacing } from '../../Theme/tokens';
import {
  describeLastSync,
  describePendingCount,
  describeProgress,
} from './describeSyncSummary';

// StatusBanner reports the first two, and the user caused the third.
const UNREPORTED_ERROR_CODES = ['offline', 'password_required', 'cancelled'];

const SyncSummaryCard = ({ pendingCount, style }) => {
  const { isSyncing, lastSyncedAt, progress, errorCode } =
    useSelector(selectSyncStatus);
  const isConnected = useSelector(selectIsConnected);
  const connectionType = useSelector(selectConnectionType);
  const [syncNow, isManualSyncRunning] = usePendingAction(
    useSyncNow({ showsErrorToast: false }),
  );

  const { title, icon, tone } = describePendingCount(
    pendingCount,
    Boolean(errorCode),
  );
  const isErrorVisible =
    isConnected &&
    Boolean(errorCode) &&
    !UNREPORTED_ERROR_CODES.includes(errorCode);

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.summary}>
        <IconTile round icon={icon} tone={tone} size={52} />
        <View style={styles.texts}>
          <View aria-live="polite">
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
          <Text
            variant="caption"
            color={isSyncing ? 'primary' : 'textSecondary'}
          >
            {isSyncing
              ? describeProgress(progress)
              : describeLastSync(lastSyncedAt, connectionType)}
          </Text>
        </View>
      </View>
      {progress?.totalCount > 0 && (
        <ProgressBar
          aria-label="Upload progress"
          progress={progress.completedCount / progress.totalCount}
        />
      )}
      {isErrorVisible && <ConnectionErrorNotice errorCode={errorCode} />}
      <Button
        title="Sync now"
        icon="sync-outline"
        disabled={!isConnected}
        loading={isManualSyncRunning}
        onPress={syncNow}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default SyncSummaryCard;
