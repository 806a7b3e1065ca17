import { useTheme } from '@rneui/themed';
import { Text as NativeText } from 'react-native';
import { typography } from '../Theme/tokens';

const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const { theme } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
