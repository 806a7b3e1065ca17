import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import useVoiceOverAnnouncement from '../Hooks/useVoiceOverAnnouncement';
import { fonts, radius, spacing } from '../Theme/tokens';
import Icon from './Icon';
import Text from './Text';

const Notice = ({
  tone = 'primary',
  icon,
  title,
  message,
  style,
  children,
  ...accessibilityProps
}) => {
  const { theme } = useTheme();
  const background = { backgroundColor: theme.colors[`${tone}Container`] };
  useVoiceOverAnnouncement(
    accessibilityProps.role === 'alert' ? message : null,
  );

  return (
    <View
      aria-live="polite"
      style={[styles.notice, background, style]}
      {...accessibilityProps}
    >
      <View style={styles.summary}>
        {icon && <Icon allowFontScaling name={icon} color={tone} />}
        <View style={styles.texts}>
          {title ? (
            <Text variant="fieldLabel" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="fieldLabel" color={tone} style={styles.message}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radius.input,
  },
  summary: { flexDirection: 'row', gap: spacing.gap },
  texts: { flex: 1, gap: 2 },
  message: { fontFamily: fonts.medium },
});

export default Notice;
