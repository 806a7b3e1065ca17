import { StyleSheet, View } from 'react-native';
import { spacing } from '../Theme/tokens';

const DetailGrid = ({ style, children }) => (
  <View style={[styles.grid, style]}>{children}</View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.screen,
    rowGap: spacing.gap,
  },
});

export default DetailGrid;
