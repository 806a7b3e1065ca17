import { ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import themes from './themes';

/** `appearance` is 'system', 'light' or 'dark'. */
const AppThemeProvider = ({ appearance, children }) => {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;

  return <ThemeProvider theme={themes[mode]}>{children}</ThemeProvider>;
};

export default AppThemeProvider;
