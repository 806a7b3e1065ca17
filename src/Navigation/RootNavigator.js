import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import SheetHost from '../Components/SheetHost';
import FirstSyncScreen from '../Screens/Auth/FirstSyncScreen';
import ReauthenticateScreen from '../Screens/Auth/ReauthenticateScreen';
import SignInScreen from '../Screens/Auth/SignInScreen';
import { inspectionRoutes } from '../Screens/Inspections/routes';
import { photoRoutes } from '../Screens/Photos/routes';
import SyncHistoryScreen from '../Screens/Sync/SyncHistoryScreen';
import { workOrderRoutes } from '../Screens/WorkOrders/routes';
import { selectProfile } from '../Store/sessionSlice';
import { selectIsFirstSyncDone } from '../Store/syncSlice';
import HomeTabs from './HomeTabs';
import useNavigationTheme from './useNavigationTheme';

const Stack = createStackNavigator();

const reauthenticateRoute = {
  name: 'Reauthenticate',
  component: ReauthenticateScreen,
};

const ROUTES_BY_SESSION_STAGE = {
  signedOut: [{ name: 'SignIn', component: SignInScreen }],
  firstSync: [
    { name: 'FirstSync', component: FirstSyncScreen },
    reauthenticateRoute,
  ],
  ready: [
    { name: 'Home', component: HomeTabs },
    ...inspectionRoutes,
    ...workOrderRoutes,
    ...photoRoutes,
    { name: 'SyncHistory', component: SyncHistoryScreen },
    reauthenticateRoute,
  ],
};

const selectSessionStage = state => {
  if (!selectProfile(state)) {
    return 'signedOut';
  }
  return selectIsFirstSyncDone(state) ? 'ready' : 'firstSync';
};

const renderScreenLayout = ({ children }) => <SheetHost>{children}</SheetHost>;

const RootNavigator = () => {
  const sessionStage = useSelector(selectSessionStage);
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    // In landscape, Android's navigation bar or a cutout is at the side.
    cardStyle: {
      flex: 1,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
    animation: isMotionReduced ? 'none' : undefined,
  };

  return (
    // The key unmounts the signed-in screens at sign-out, before they can render without a profile.
    <NavigationContainer key={sessionStage} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={renderScreenLayout}
      >
        {ROUTES_BY_SESSION_STAGE[sessionStage].map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
