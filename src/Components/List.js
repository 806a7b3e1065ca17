import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../Theme/tokens';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import SyncRefreshControl from './SyncRefreshControl';

// FlashList anchors the first visible row by default, which would hide a row inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const describeNoMatches = (searchText, onClearSearch) => ({
  icon: 'search-outline',
  title: 'No matches',
  message: `Nothing matches “${searchText.trim()}”. Check the spelling or try fewer words.`,
  action: onClearSearch && { title: 'Clear search', onPress: onClearSearch },
});

/** A FlashList with its loading, error, empty and no-match states, and pull to refresh. */
const List = ({
  data,
  isLoading = false,
  error,
  onRetry,
  empty,
  searchText = '',
  onClearSearch,
  hasFloatingButton = false,
  canRefresh = true,
  contentContainerStyle,
  ...flashListProps
}) => {
  if (error) {
    return <ErrorState onRetry={onRetry} />;
  }
  if (isLoading || !data) {
    return <LoadingState />;
  }

  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: canRefresh ? <SyncRefreshControl /> : undefined,
  };
  const emptyState = searchText.trim()
    ? describeNoMatches(searchText, onClearSearch)
    : empty;

  if (data.length === 0 && emptyState) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} {...scrollProps}>
        <EmptyState {...emptyState} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={data}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={[
        styles.content,
        hasFloatingButton && styles.aboveFloatingButton,
        contentContainerStyle,
      ]}
      {...scrollProps}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  aboveFloatingButton: { paddingBottom: 88 },
  emptyContent: { flexGrow: 1 },
});

export default List;
