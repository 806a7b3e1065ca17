import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../Components/Button';
import ButtonRow from '../../Components/ButtonRow';
import Card from '../../Components/Card';
import IconTile from '../../Components/IconTile';
import Text from '../../Components/Text';
import usePendingAction from '../../Hooks/usePendingAction';
import useSyncNow from '../../Hooks/useSyncNow';
import { selectIsConnected } from '../../Store/syncSlice';
import { spacing } from '../../Theme/tokens';
import { describeRecordError } from '../../Utils/describeError';
import DiscardRecordButton from './DiscardRecordButton';
import { RECORD_TYPES } from './recordTypes';
import RemoveRejectedPhotosButton from './RemoveRejectedPhotosButton';

const FailedRecordCard = ({ record, style }) => {
  const { recordType, recordId, title, rejectedPhotoIds } = record;
  const navigation = useNavigation();
  const isConnected = useSelector(selectIsConnected);
  const [retryRecord, isRetrying] = usePendingAction(useSyncNow({ recordId }));

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.summary}>
        <IconTile icon="alert-circle-outline" tone="error" />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="error">
            {describeRecordError(record.syncError, record.syncErrorMessage)}
          </Text>
        </View>
        {record.canDiscard && (
          <DiscardRecordButton record={record} style={styles.discardButton} />
        )}
      </View>
      <ButtonRow>
        <Button
          grow
          compact
          variant="secondary"
          title="Open"
          aria-label={`Open ${title}`}
          onPress={() =>
            RECORD_TYPES[recordType].openRecord(navigation, recordId)
          }
        />
        <Button
          grow
          compact
          variant="secondary"
          title="Retry"
          aria-label={`Retry ${title}`}
          disabled={!isConnected}
          loading={isRetrying}
          onPress={retryRecord}
        />
      </ButtonRow>
      {rejectedPhotoIds.length > 0 && (
        <RemoveRejectedPhotosButton photoIds={rejectedPhotoIds} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  discardButton: {
    marginVertical: -spacing.xs,
    marginHorizontal: -spacing.gap,
  },
});

export default FailedRecordCard;
