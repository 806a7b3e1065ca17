import { useEffect } from 'react';
import useAppStateChange from '../../Hooks/useAppStateChange';
import {
  usePopTextBackupMutation,
  useSaveTextBackupMutation,
} from '../../Store/textBackupEndpoints';

/**
 * Stores unsent `text` while the app is in the background, where Android can end it to make room
 * for the camera. The field's next mount passes that text to `onRestore`, which must be stable.
 */
const useTextBackup = ({ workOrderId, fieldName, text, onRestore }) => {
  const [saveTextBackup] = useSaveTextBackupMutation();
  const [popTextBackup] = usePopTextBackupMutation();

  useEffect(() => {
    popTextBackup({ workOrderId, fieldName }).then(({ data: storedText }) => {
      if (storedText) {
        onRestore(storedText);
      }
    });
  }, [workOrderId, fieldName, onRestore, popTextBackup]);

  useAppStateChange(appState => {
    if (appState === 'active') {
      popTextBackup({ workOrderId, fieldName });
    } else if (text) {
      saveTextBackup({ workOrderId, fieldName, text });
    }
  });
};

export default useTextBackup;
