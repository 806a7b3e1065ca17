import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';

/** Gives React Navigation the app's background, which shows during transitions. */
const useNavigationTheme = () => {
  const { theme } = useTheme();

  return useMemo(() => {
    const baseTheme = theme.mode === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: theme.colors.background },
    };
  }, [theme]);
};

export default useNavigationTheme;
