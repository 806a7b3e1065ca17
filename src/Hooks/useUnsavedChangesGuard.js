import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Blocks every way of leaving the screen (header, Android's back button, iOS swipe) while
 * `hasUnsavedChanges` is true. Pass the result to UnsavedChangesSheet.
 */
const useUnsavedChangesGuard = hasUnsavedChanges => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
};

export default useUnsavedChangesGuard;
