import { StyleSheet, View } from 'react-native';
import { spacing } from '../Theme/tokens';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** `compact` is smaller and top-aligned, so that an open keyboard does not cover it. */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  compact = false,
}) => (
  <View style={[styles.container, compact && styles.compact]}>
    <IconTile
      round
      icon={icon}
      tone={tone}
      size={compact ? 56 : 104}
      style={!compact && styles.icon}
    />
    <Text role="heading" variant="title" align="center">
      {title}
    </Text>
    <Text color="textSecondary" align="center" style={styles.message}>
      {message}
    </Text>
    {action && <Button {...action} style={!compact && styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  compact: { justifyContent: 'flex-start' },
  icon: { marginBottom: spacing.gap },
  message: { width: '100%', maxWidth: 300 },
  action: { marginTop: spacing.card },
});

export default EmptyState;
