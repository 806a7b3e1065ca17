import ConfirmSheet from '../../Components/ConfirmSheet';
import { useDiscardDraftMutation } from '../../Store/inspectionEndpoints';
import { showErrorToast, showSuccessToast } from '../../Utils/toast';

const DiscardDraftSheet = ({ visible, draft, onClose, onDiscarded }) => {
  const [discardDraft] = useDiscardDraftMutation();

  const handleConfirm = async () => {
    const { error } = await discardDraft(draft.id);
    onClose();
    if (error) {
      showErrorToast("The draft couldn't be discarded. Try again.");
      return;
    }
    showSuccessToast('Draft discarded.');
    onDiscarded?.();
  };

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      icon="trash-outline"
      title="Discard this draft?"
      message={
        draft &&
        `The answers and photos for ${draft.templateName} at ${draft.accountName} will be deleted. This can't be undone. Work orders you created are kept.`
      }
      cancelTitle="Keep draft"
      confirmTitle="Discard"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DiscardDraftSheet;
