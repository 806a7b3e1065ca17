import Button from '../../../Components/Button';
import ButtonRow from '../../../Components/ButtonRow';
import {
  useDismissConflictNoticeMutation,
  useReapplyConflictNoticeMutation,
} from '../../../Store/workOrderEndpoints';
import { showSuccessToast } from '../../../Utils/toast';
import { saveOrReportError } from '../saveOrReportError';
import ReplacedValue from './ReplacedValue';
import StatusCard from './StatusCard';

const ConflictNoticeCard = ({
  conflictNotice: { id, replacedValues, canReapply },
}) => {
  const [dismissConflictNotice] = useDismissConflictNoticeMutation();
  const [reapplyConflictNotice] = useReapplyConflictNoticeMutation();

  const handleReapply = async () => {
    if (await saveOrReportError(reapplyConflictNotice(id))) {
      showSuccessToast('Your changes were applied again.');
    }
  };

  return (
    <StatusCard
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
          onPress={() => saveOrReportError(dismissConflictNotice(id))}
        />
        {canReapply && (
          <Button grow compact title="Apply mine" onPress={handleReapply} />
        )}
      </ButtonRow>
    </StatusCard>
  );
};

export default ConflictNoticeCard;
