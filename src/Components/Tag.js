import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../Theme/tokens';
import Icon from './Icon';
import Text from './Text';

const Tag = ({
  label,
  tone = 'neutral',
  icon,
  plain = false,
  style,
  maxFontSizeMultiplier,
}) => {
  const { theme } = useTheme();
  const background = { backgroundColor: theme.colors[`${tone}Container`] };

  return (
    <View style={[styles.tag, !plain && [styles.filled, background], style]}>
      {icon && (
        <Icon
          allowFontScaling
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          name={icon}
          size={plain ? 16 : 13}
          color={tone}
        />
      )}
      <Text
        variant={plain ? 'caption' : 'tag'}
        color={tone}
        style={styles.label}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  filled: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});

export default Tag;
