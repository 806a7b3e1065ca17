import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { raisedShadow, REDUCED_MAX_FONT_SCALE, spacing } from '../Theme/tokens';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

const ICONS_BY_TYPE = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'error' },
};

const ToastCard = ({ type, message, isVisible }) => {
  const { theme } = useTheme();
  const icon = ICONS_BY_TYPE[type];

  return (
    <Card
      aria-hidden={!isVisible}
      style={[styles.toast, { borderColor: theme.colors[icon.color] }]}
    >
      <Icon {...icon} size={24} />
      <Text
        variant="fieldLabel"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The toast covers the header, so touches pass through it to the header's buttons.
  toast: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 11,
    boxShadow: raisedShadow,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

export default ToastCard;
