import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '@rneui/themed';
import { MAX_FONT_SCALE } from '../Theme/tokens';

/** An icon that is part of a line of text passes `allowFontScaling`, to grow with that text. */
const Icon = ({
  size = 20,
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...iconProps
}) => {
  const { theme } = useTheme();

  return (
    <Ionicons
      aria-hidden
      size={size}
      color={theme.colors[color]}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...iconProps}
    />
  );
};

export default Icon;
