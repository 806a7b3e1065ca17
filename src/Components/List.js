import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet } from 'react-native';
import { useBottomInset } from '../Context/BottomInsetContext';
import { spacing } from '../Theme/tokens';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import ScrollableEmptyState from './ScrollableEmptyState';
import SyncRefreshControl from './SyncRefreshControl';

// FlashList anchors the first visible row by default, which would hide a row inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const FLOATING_BUTTON_CLEARANCE = 72;

const describeNoMatches = (searchText, onClearSearch) => ({
  compact: true,
  icon: 'search-outline',
  title: 'No matches',
  message: `Nothing matches “${searchText.trim()}”. Check the spelling or try fewer words.`,
  action: { title: 'Clear search', variant: 'link', onPress: onClearSearch },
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
  dismissesKeyboard = true,
  contentContainerStyle,
  ...flashListProps
}) => {
  const bottomInset = useBottomInset();
  const bottomClearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0;

  if (error) {
    return <ErrorState onRetry={onRetry} />;
  }
  if (isLoading || !data) {
    return <LoadingState />;
  }

  const scrollProps = {
    onScrollBeginDrag: dismissesKeyboard ? Keyboard.dismiss : undefined,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: canRefresh ? <SyncRefreshControl /> : undefined,
  };
  const emptyState = searchText.trim()
    ? describeNoMatches(searchText, onClearSearch)
    : empty;

  if (data.length === 0 && emptyState) {
    return (
      <ScrollableEmptyState
        {...emptyState}
        bottomClearance={bottomClearance}
        scrollViewProps={scrollProps}
      />
    );
  }

  return (
    <FlashList
      data={data}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.screen + bottomInset + bottomClearance },
        contentContainerStyle,
      ]}
      {...scrollProps}
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
});

export default List;
