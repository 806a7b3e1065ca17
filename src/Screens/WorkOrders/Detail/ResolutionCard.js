import Text from '../../../Components/Text';
import { formatDateTime } from '../../../Utils/formatDate';
import IconCard from '../IconCard';

const ResolutionCard = ({
  workOrder: { resolution, completedByName, completedAt },
}) => (
  <IconCard
    icon="checkmark-circle-outline"
    tone="success"
    title="Resolution"
    subtitle={[completedByName, formatDateTime(completedAt)]
      .filter(Boolean)
      .join(' · ')}
  >
    <Text selectable>{resolution}</Text>
  </IconCard>
);

export default ResolutionCard;
