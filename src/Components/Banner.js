import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, size, spacing } from '../Theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const Banner = ({ tone, icon, message, onPress }) => {
  const { theme } = useTheme();
  const Container = onPress ? Touchable : View;
  const background = { backgroundColor: theme.colors[`${tone}Container`] };

  return (
    <Container
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, onPress && styles.touchable, background]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text
        variant="captionStrong"
        color={tone}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  touchable: { minHeight: size.touchTarget },
  message: { flex: 1 },
});

export default Banner;
