import { render } from '@testing-library/react-native';
import AppThemeProvider from '../../src/Theme/AppThemeProvider';

export const renderThemed = element =>
  render(<AppThemeProvider appearance="light">{element}</AppThemeProvider>);
