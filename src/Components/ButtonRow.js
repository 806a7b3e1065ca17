import { StyleSheet, View } from 'react-native';
import { spacing } from '../Theme/tokens';

const ButtonRow = ({ style, children }) => (
  <View style={[styles.row, style]}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

export default ButtonRow;
