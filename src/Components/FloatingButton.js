import { StyleSheet } from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  raisedShadow,
  spacing,
} from '../Theme/tokens';
import Button from './Button';

const FloatingButton = ({ icon = 'add', ...buttonProps }) => (
  <Button
    icon={icon}
    maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
    style={styles.button}
    {...buttonProps}
  />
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
