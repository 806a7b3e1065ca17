import RecordPlaceholder from '../../Components/RecordPlaceholder';

const MISSING_STATE = {
  icon: 'clipboard-outline',
  title: 'No longer on this phone',
  message:
    'This inspection was discarded, or it was synced more than 30 days ago and is now on the site only.',
};

const InspectionPlaceholder = ({ query }) => (
  <RecordPlaceholder
    title="Inspection"
    query={query}
    missingState={MISSING_STATE}
  />
);

export default InspectionPlaceholder;
