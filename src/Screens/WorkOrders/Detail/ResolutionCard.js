import Text from '../../../Components/Text';
import { formatDateTime } from '../../../Utils/formatDate';
import StatusCard from './StatusCard';

const ResolutionCard = ({
  workOrder: { resolution, completedByName, completedAt },
}) => (
  <StatusCard
    icon="checkmark-circle-outline"
    tone="success"
    title="Resolution"
    subtitle={[completedByName, formatDateTime(completedAt)]
      .filter(Boolean)
      .join(' · ')}
  >
    <Text selectable>{resolution}</Text>
  </StatusCard>
);

export default ResolutionCard;
