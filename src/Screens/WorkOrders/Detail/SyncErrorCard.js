import { useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import usePendingAction from '../../../Hooks/usePendingAction';
import useSyncNow from '../../../Hooks/useSyncNow';
import { selectIsConnected } from '../../../Store/syncSlice';
import { describeRecordError } from '../../../Utils/describeError';
import IconCard from '../IconCard';

const SyncErrorCard = ({ workOrder }) => {
  const isConnected = useSelector(selectIsConnected);
  const [retryUpload, isRetrying] = usePendingAction(
    useSyncNow({ recordId: workOrder.id }),
  );

  return (
    <IconCard
      icon="alert-circle-outline"
      tone="error"
      title="Saved on this phone only"
      subtitle={describeRecordError(
        workOrder.syncError,
        workOrder.syncErrorMessage,
      )}
    >
      <Button
        compact
        variant="secondary"
        title="Retry"
        disabled={!isConnected}
        loading={isRetrying}
        onPress={retryUpload}
      />
    </IconCard>
  );
};

export default SyncErrorCard;
