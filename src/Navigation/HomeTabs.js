import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import InspectionListScreen from '../Screens/Inspections/InspectionListScreen';
import MoreScreen from '../Screens/More/MoreScreen';
import SyncScreen from '../Screens/Sync/SyncScreen';
import WorkOrderListScreen from '../Screens/WorkOrders/WorkOrderListScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const HomeTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Inspections" component={InspectionListScreen} />
    <Tabs.Screen name="WorkOrders" component={WorkOrderListScreen} />
    <Tabs.Screen name="Sync" component={SyncScreen} />
    <Tabs.Screen name="More" component={MoreScreen} />
  </Tabs.Navigator>
);

export default HomeTabs;
