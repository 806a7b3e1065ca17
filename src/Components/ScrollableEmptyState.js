import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../Context/BottomInsetContext';
import EmptyState from './EmptyState';

/** An EmptyState that fills its parent, and scrolls when large text makes it taller. */
const ScrollableEmptyState = ({
  bottomClearance = 0,
  scrollViewProps,
  ...emptyStateProps
}) => {
  const paddingBottom = useBottomInset() + bottomClearance;

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollViewProps}
    >
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default ScrollableEmptyState;
