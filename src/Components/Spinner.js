import { useTheme } from '@rneui/themed';
import { ActivityIndicator, View } from 'react-native';

// ActivityIndicator ignores `aria-*` props on phones, so they go to a View around it.
const Spinner = ({ color = 'primary', size, ...viewProps }) => {
  const { theme } = useTheme();

  return (
    <View {...viewProps}>
      <ActivityIndicator aria-hidden color={theme.colors[color]} size={size} />
    </View>
  );
};

export default Spinner;
