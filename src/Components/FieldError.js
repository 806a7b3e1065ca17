import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

const FieldError = ({ message, style }) => (
  <View
    accessible
    role="alert"
    aria-live="polite"
    style={[styles.error, style]}
  >
    <Icon
      allowFontScaling
      name="alert-circle"
      size={16}
      color="error"
      style={styles.icon}
    />
    <Text variant="caption" color="error" style={styles.message}>
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});

export default FieldError;
