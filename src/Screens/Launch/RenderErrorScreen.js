import { useEffect } from 'react';
import { useMarkDraftClosedMutation } from '../../Store/openDraftEndpoints';
import RecoveryScreen from './RecoveryScreen';

const RenderErrorScreen = ({ error, onRetry }) => {
  const [markDraftClosed] = useMarkDraftClosedMutation();

  // A draft that fails to render would otherwise be reopened by every retry and every launch.
  useEffect(() => {
    markDraftClosed();
  }, [markDraftClosed]);

  return (
    <RecoveryScreen
      title="Something went wrong"
      message="That screen couldn't be shown. Your work is still saved on this phone."
      error={error}
      onRetry={onRetry}
    />
  );
};

export default RenderErrorScreen;
