import Notice from '../../../Components/Notice';
import { formatDate } from '../../../Utils/formatDate';

// As a live region, the notice would be announced whenever the list renders it off screen.
const PreviousFailure = ({ failure }) => (
  <Notice
    aria-live="off"
    tone="warning"
    icon="time-outline"
    title={`Failed last time · ${formatDate(failure.completedAt)}`}
    message={failure.note?.trim()}
  />
);

export default PreviousFailure;
