import { Provider } from 'react-redux';
import useOpenStore from '../../Hooks/useOpenStore';
import AppThemeProvider from '../../Theme/AppThemeProvider';
import LaunchScreen from './LaunchScreen';
import RecoveryScreen from './RecoveryScreen';

/** Renders `children` once the database is open and the session is restored. */
const StoreProvider = ({ children }) => {
  const { store, error, retry } = useOpenStore();

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  return (
    <AppThemeProvider appearance="system">
      {error ? (
        <RecoveryScreen
          title="Couldn't open your data"
          message="Nothing has been deleted. Free up some storage or restart the phone, then try again. Uninstalling would delete unsynced work."
          error={error}
          onRetry={retry}
        />
      ) : (
        <LaunchScreen />
      )}
    </AppThemeProvider>
  );
};

export default StoreProvider;
