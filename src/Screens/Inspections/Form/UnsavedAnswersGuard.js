import ConfirmSheet from '../../../Components/ConfirmSheet';
import useUnsavedChangesGuard from '../../../Hooks/useUnsavedChangesGuard';

const UnsavedAnswersGuard = ({ hasFailedSave }) => {
  const guard = useUnsavedChangesGuard(hasFailedSave);

  return (
    <ConfirmSheet
      destructive
      visible={guard.isConfirming}
      title="Some answers aren't saved"
      message="Free up storage on this phone, then come back to this draft to save them. They will be lost if Walkdown closes first."
      cancelTitle="Stay here"
      confirmTitle="Leave"
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
};

export default UnsavedAnswersGuard;
