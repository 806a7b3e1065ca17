import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import Text from './Text';

const THICKNESS_RATIO = 0.085;
const FONT_SIZE_RATIO = 0.2;

const ProgressRing = ({
  progress,
  label,
  size,
  color = 'primary',
  trackColor = 'border',
  style,
  ...accessibilityProps
}) => {
  const { theme } = useTheme();
  const fontSize = Math.round(size * FONT_SIZE_RATIO);

  return (
    <View
      accessible
      style={[styles.ring, { width: size, height: size }, style]}
      {...accessibilityProps}
    >
      <Circle
        animated={false}
        progress={progress}
        size={size}
        thickness={Math.round(size * THICKNESS_RATIO)}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={theme.colors[color]}
        unfilledColor={theme.colors[trackColor]}
        style={StyleSheet.absoluteFill}
      />
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

export default ProgressRing;
