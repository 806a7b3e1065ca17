import { useDispatch, useSelector } from 'react-redux';
import Button from '../../Components/Button';
import ConfirmSheet from '../../Components/ConfirmSheet';
import Notice from '../../Components/Notice';
import usePendingAction from '../../Hooks/usePendingAction';
import useSyncNow from '../../Hooks/useSyncNow';
import { signOut } from '../../Store/sessionSlice';
import { useGetUnsyncedCountsQuery } from '../../Store/syncEndpoints';
import { selectIsConnected } from '../../Store/syncSlice';
import { showErrorToast } from '../../Utils/toast';
import describeSignOut from './describeSignOut';

const SignOutSheet = ({ visible, onClose }) => {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const syncNow = useSyncNow();
  const countsQuery = useGetUnsyncedCountsQuery();
  const counts = countsQuery.isError ? undefined : countsQuery.data;
  const hasPendingRecords = counts?.pendingCount > 0;

  const [syncFirst, isSyncing] = usePendingAction(async () => {
    const { result, errorCode } = await syncNow();
    if (result !== 'ok' && !errorCode) {
      showErrorToast("Some records didn't upload. The Sync tab says why.");
    }
  });

  const handleConfirm = () =>
    dispatch(signOut()).catch(() =>
      showErrorToast("Couldn't sign out. Restart the app and try again."),
    );

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      confirmTitle="Sign out"
      onClose={onClose}
      onConfirm={handleConfirm}
      {...describeSignOut(counts)}
    >
      {hasPendingRecords && !isConnected && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="Connect to Wi-Fi or cellular to sync first."
        />
      )}
      {hasPendingRecords && (
        <Button
          title="Sync first"
          icon="sync-outline"
          disabled={!isConnected}
          loading={isSyncing}
          onPress={syncFirst}
        />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
