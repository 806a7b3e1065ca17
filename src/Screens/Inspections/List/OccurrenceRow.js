import ListRow from '../../../Components/ListRow';
import Text from '../../../Components/Text';
import { REDUCED_MAX_FONT_SCALE } from '../../../Theme/tokens';
import { describeDueDate } from '../../../Utils/formatDate';

const URGENCY_TONES = {
  overdue: 'error',
  dueToday: 'warning',
  dueSoon: 'primary',
};

const OccurrenceRow = ({ occurrence, ...rowProps }) => {
  const { templateName, accountName, missedCount } = occurrence;
  const due = describeDueDate(occurrence.dueDate);
  const dueText =
    missedCount > 0 ? `${due.label} · ${missedCount} missed` : due.label;

  return (
    <ListRow
      aria-label={`Start ${templateName}, ${accountName}, ${dueText}`}
      icon="calendar-outline"
      tone={URGENCY_TONES[occurrence.urgency]}
      title={templateName}
      subtitle={accountName}
      showChevron={false}
      trailing={
        <Text
          variant="fieldLabel"
          color="primary"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          Start
        </Text>
      }
      {...rowProps}
    >
      <Text variant="captionStrong" color={due.color}>
        {dueText}
      </Text>
    </ListRow>
  );
};

export default OccurrenceRow;
