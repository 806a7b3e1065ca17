import { useTheme } from '@rneui/themed';
import { Text as NativeText } from 'react-native';
import {
  MAX_FONT_SCALE,
  REDUCED_MAX_FONT_SCALE,
  typography,
} from '../Theme/tokens';

const TITLE_VARIANTS = ['display', 'title'];

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = TITLE_VARIANTS.includes(variant)
    ? REDUCED_MAX_FONT_SCALE
    : MAX_FONT_SCALE,
  style,
  ...textProps
}) => {
  const { theme } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: theme.colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default Text;
