import BottomSheet from '../../../Components/BottomSheet';
import Button from '../../../Components/Button';
import Text from '../../../Components/Text';
import { formatTimeAgo } from '../../../Utils/formatDate';

const ResumeDraftSheet = ({ starter }) => {
  const { existingDraft } = starter;

  return (
    <BottomSheet
      visible={existingDraft !== null}
      icon="create-outline"
      title="You already have a draft"
      onClose={starter.cancelStart}
    >
      {existingDraft && (
        <Text color="textSecondary">
          It's for the same template and account. Last edited{' '}
          {formatTimeAgo(existingDraft.updatedAt)}.
        </Text>
      )}
      <Button title="Resume draft" onPress={starter.resumeDraft} />
      <Button
        variant="secondary"
        title="Start a new one"
        onPress={starter.startNewDraft}
      />
    </BottomSheet>
  );
};

export default ResumeDraftSheet;
