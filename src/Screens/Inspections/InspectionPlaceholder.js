import { useIsFocused, useNavigation } from '@react-navigation/native';
import EmptyState from '../../Components/EmptyState';
import ErrorState from '../../Components/ErrorState';
import LoadingState from '../../Components/LoadingState';
import Screen from '../../Components/Screen';

/** The screen for an inspection `query` that is loading, has failed or has found nothing. */
const InspectionPlaceholder = ({ query }) => {
  const navigation = useNavigation();
  // A draft that the user has just discarded needs no explanation while its screen closes.
  const isFocused = useIsFocused();
  const isMissing = !query.isError && query.currentData === null;

  return (
    <Screen title="Inspection" back="arrow">
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {isMissing && isFocused && (
        <EmptyState
          icon="clipboard-outline"
          title="No longer on this phone"
          message="This inspection was discarded, or it was synced more than 30 days ago and is now on the site only."
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {!query.isError && !isMissing && <LoadingState />}
    </Screen>
  );
};

export default InspectionPlaceholder;
