import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../Hooks/useIsLargeText';
import Text from './Text';
import Touchable from './Touchable';

const MAX_HALF_ROW_CHARACTER_COUNT = 40;

/** With `fitContent`, a long value moves to its own row rather than wrap within half a row. */
const DetailField = ({
  label,
  value,
  onPress,
  color = onPress ? 'primary' : 'text',
  fitContent = false,
  style,
}) => {
  const isLargeText = useIsLargeText();
  const needsFullRow =
    isLargeText || value?.length > MAX_HALF_ROW_CHARACTER_COUNT;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      hitSlop={5}
      style={[
        styles.field,
        fitContent && styles.fitContent,
        needsFullRow && styles.fullRow,
        style,
      ]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" color={color}>
        {value}
      </Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '45%' },
  fullRow: { flexBasis: '100%' },
  fitContent: { flexBasis: 'auto', minWidth: '40%', maxWidth: '100%' },
});

export default DetailField;
