import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, spacing } from '../Theme/tokens';
import FieldError from './FieldError';
import Text from './Text';

/** Puts a label above a control, and its error or hint and its counter below. */
const Field = ({
  label,
  required = false,
  error,
  hint,
  counter,
  isOverLimit = false,
  style,
  children,
}) => (
  <View style={[styles.field, style]}>
    {label ? (
      <Text variant="fieldLabel">
        {label}
        {required && (
          <Text variant="fieldLabel" color="error">
            {' *'}
          </Text>
        )}
      </Text>
    ) : null}
    {children}
    {error || hint || counter ? (
      <View style={styles.footer}>
        <View style={styles.message}>
          {error ? <FieldError message={error} /> : null}
          {!error && hint ? (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </View>
        {counter ? (
          <Text
            variant="caption"
            color={isOverLimit ? 'error' : 'textSecondary'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {counter}
          </Text>
        ) : null}
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});

export default Field;
