import { StyleSheet, View } from 'react-native';
import { spacing } from '../Theme/tokens';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  style,
  children,
}) => (
  <View style={[styles.container, style]}>
    <IconTile round icon={icon} tone={tone} size={104} style={styles.icon} />
    <Text role="heading" variant="title" align="center">
      {title}
    </Text>
    <Text color="textSecondary" align="center" style={styles.message}>
      {message}
    </Text>
    {action && <Button {...action} style={styles.action} />}
    {children}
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
  icon: { marginBottom: spacing.gap },
  message: { width: '100%', maxWidth: 300 },
  action: { marginTop: spacing.card },
});

export default EmptyState;
