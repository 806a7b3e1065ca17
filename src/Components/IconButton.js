import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, size } from '../Theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'textSecondary',
  iconSize = 22,
  disabled,
  onPress,
  style,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, disabled && styles.disabled, style]}
  >
    <Icon name={icon} size={iconSize} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});

export default IconButton;
