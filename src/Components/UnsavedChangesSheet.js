import ConfirmSheet from './ConfirmSheet';

/** `guard` is the result of useUnsavedChangesGuard. */
const UnsavedChangesSheet = ({ guard }) => (
  <ConfirmSheet
    destructive
    visible={guard.isConfirming}
    title="Discard changes?"
    message="What you entered here hasn't been saved."
    cancelTitle="Keep editing"
    confirmTitle="Discard"
    onClose={guard.keepEditing}
    onConfirm={guard.discardChanges}
  />
);

export default UnsavedChangesSheet;
