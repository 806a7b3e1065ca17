import { useTheme } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';

const Spinner = ({ color = 'primary', ...indicatorProps }) => {
  const { theme } = useTheme();

  return <ActivityIndicator color={theme.colors[color]} {...indicatorProps} />;
};

export default Spinner;
