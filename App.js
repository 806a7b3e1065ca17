import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ToastHost from './src/Components/ToastHost';
import { PlatformContext } from './src/Context/PlatformContext';
import RootNavigator from './src/Navigation/RootNavigator';
import ErrorBoundary from './src/Screens/Launch/ErrorBoundary';
import StoreProvider from './src/Screens/Launch/StoreProvider';
import PreferredThemeProvider from './src/Theme/PreferredThemeProvider';

/** `platform` holds one adapter for each native capability. */
const App = ({ platform }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <PlatformContext value={platform}>
          <StatusBar barStyle="light-content" />
          <StoreProvider>
            <PreferredThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </PreferredThemeProvider>
          </StoreProvider>
        </PlatformContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
