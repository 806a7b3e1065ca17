import { useEffect } from 'react';
import useAppStateChange from '../../Hooks/useAppStateChange';
import {
  usePopInputBackupMutation,
  useSaveInputBackupMutation,
} from '../../Store/inputBackupEndpoints';

/**
 * Stores the result of `getUnsavedInput`, if it is truthy, while the app is in the background, where
 * the OS can terminate it. The next mount with this `backupKey` passes that input to `onRestore`,
 * which must be stable.
 */
const useInputBackup = ({ backupKey, getUnsavedInput, onRestore }) => {
  const [saveInputBackup] = useSaveInputBackupMutation();
  const [popInputBackup] = usePopInputBackupMutation();

  useEffect(() => {
    popInputBackup(backupKey).then(({ data: storedInput }) => {
      if (storedInput) {
        onRestore(storedInput);
      }
    });
  }, [backupKey, onRestore, popInputBackup]);

  useAppStateChange(appState => {
    const input = getUnsavedInput();
    if (appState === 'active') {
      popInputBackup(backupKey);
    } else if (input) {
      saveInputBackup({ backupKey, input });
    }
  });
};

export default useInputBackup;
