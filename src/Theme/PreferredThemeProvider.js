import { useSelector } from 'react-redux';
import { selectAppearance } from '../Store/preferencesSlice';
import AppThemeProvider from './AppThemeProvider';

const PreferredThemeProvider = ({ children }) => {
  const appearance = useSelector(selectAppearance);

  return (
    <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>
  );
};

export default PreferredThemeProvider;
