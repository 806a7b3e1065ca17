import ConfirmSheet from './ConfirmSheet';

/** `guard` is the result of useUnsavedChangesGuard. */
const UnsavedChangesSheet = ({
  guard,
  message = "What you entered here hasn't been saved.",
}) => (
  <ConfirmSheet
    destructive
    visible={guard.isConfirming}
    title="Discard changes?"
    message={message}
    cancelTitle="Keep editing"
    confirmTitle="Discard"
    onClose={guard.keepEditing}
    onConfirm={guard.discardChanges}
  />
);

export default UnsavedChangesSheet;
