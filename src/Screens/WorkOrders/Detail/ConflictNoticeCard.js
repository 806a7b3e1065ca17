import Button from '../../../Components/Button';
import ButtonRow from '../../../Components/ButtonRow';
import ConfirmSheet from '../../../Components/ConfirmSheet';
import useSheet from '../../../Hooks/useSheet';
import {
  useDismissConflictNoticeMutation,
  useReapplyConflictNoticeMutation,
} from '../../../Store/workOrderEndpoints';
import { showSuccessToast } from '../../../Utils/toast';
import { saveOrReportError } from '../saveOrReportError';
import ReplacedValue from './ReplacedValue';
import IconCard from '../IconCard';

const ConflictNoticeCard = ({
  conflictNotice: { id, replacedValues, canReapply },
}) => {
  const [dismissConflictNotice] = useDismissConflictNoticeMutation();
  const [reapplyConflictNotice] = useReapplyConflictNoticeMutation();
  const dismissSheet = useSheet();
  // The notice holds the only copy of a replaced description.
  const hasUserText = replacedValues.some(
    ({ field, userValue }) => field === 'description' && userValue,
  );

  const dismissNotice = () => saveOrReportError(dismissConflictNotice(id));

  const handleReapply = async () => {
    if (await saveOrReportError(reapplyConflictNotice(id))) {
      showSuccessToast('Your changes were applied again.');
    }
  };

  return (
    <IconCard
      icon="git-compare-outline"
      tone="warning"
      title="Changed on the site"
      subtitle={
        replacedValues.length > 0
          ? "Someone else changed this first, so the site's version was kept."
          : 'Someone else changed this too. Nothing of yours was replaced.'
      }
    >
      {replacedValues.map(replacedValue => (
        <ReplacedValue key={replacedValue.field} {...replacedValue} />
      ))}
      <ButtonRow>
        <Button
          grow
          compact
          variant="secondary"
          title="Dismiss"
          onPress={hasUserText ? dismissSheet.open : dismissNotice}
        />
        {canReapply && (
          <Button grow compact title="Apply mine" onPress={handleReapply} />
        )}
      </ButtonRow>
      <ConfirmSheet
        destructive
        title="Discard your description?"
        message="It isn't saved anywhere else. The site's version stays as it is."
        confirmTitle="Discard"
        visible={dismissSheet.visible}
        onConfirm={dismissNotice}
        onClose={dismissSheet.close}
      />
    </IconCard>
  );
};

export default ConflictNoticeCard;
