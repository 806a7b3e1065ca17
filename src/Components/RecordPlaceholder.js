import { useIsFocused, useNavigation } from '@react-navigation/native';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import Screen from './Screen';
import ScrollableEmptyState from './ScrollableEmptyState';

/**
 * The screen for a record's `query` that is loading, has failed or has returned null. `missingState`
 * holds the EmptyState props for the last case.
 */
const RecordPlaceholder = ({ title, query, missingState }) => {
  const navigation = useNavigation();
  // A record that the user has just discarded needs no explanation while its screen closes.
  const isFocused = useIsFocused();
  const isMissing = !query.isError && query.currentData === null;

  return (
    <Screen title={title} back="arrow">
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {isMissing && isFocused && (
        <ScrollableEmptyState
          {...missingState}
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {!query.isError && !isMissing && <LoadingState />}
    </Screen>
  );
};

export default RecordPlaceholder;
