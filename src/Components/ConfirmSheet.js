import { StyleSheet } from 'react-native';
import { spacing } from '../Theme/tokens';
import BottomSheet from './BottomSheet';
import ConfirmActions from './ConfirmActions';
import Text from './Text';

/** With `typedConfirmationLabel`, the confirm button stays disabled until the user types DELETE. */
const ConfirmSheet = ({
  visible,
  onClose,
  title,
  message,
  destructive = false,
  icon = destructive ? 'warning-outline' : undefined,
  children,
  ...actionProps
}) => (
  <BottomSheet
    visible={visible}
    onClose={onClose}
    title={title}
    icon={icon}
    tone={destructive ? 'error' : 'primary'}
  >
    {message ? (
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    ) : null}
    {children}
    <ConfirmActions
      destructive={destructive}
      onCancel={onClose}
      {...actionProps}
    />
  </BottomSheet>
);

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs },
});

export default ConfirmSheet;
