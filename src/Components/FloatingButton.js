import { StyleSheet } from 'react-native';
import { radius, raisedShadow, spacing } from '../Theme/tokens';
import Button from './Button';

const FloatingButton = ({ icon = 'add', ...buttonProps }) => (
  <Button icon={icon} style={styles.button} {...buttonProps} />
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.screen,
    minHeight: 54,
    borderRadius: radius.pill,
    boxShadow: raisedShadow,
  },
});

export default FloatingButton;
