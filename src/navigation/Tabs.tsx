import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useLayout} from '../hooks/useLayout';
import CalendarScreen from '../screens/CalendarScreen';
import ClientsScreen from '../screens/ClientsScreen';
import OverviewScreen from '../screens/OverviewScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TodayScreen from '../screens/TodayScreen';
import type {TabRoutes} from './routes';
import {withScreenFeed} from './ScreenFeed';
import {TabBar} from './TabBar';
import {useTabNames} from './useTabNames';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const {isDesk} = useLayout();
  const hasOverview = useTabNames().includes('Overview');
  return (
    <Tab.Navigator
      // A browser's Back retraces her steps, and a phone's leads home.
      backBehavior={isDesk ? 'fullHistory' : 'firstRoute'}
      tabBar={props => <TabBar {...props} />}
      screenLayout={withScreenFeed}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      {hasOverview && <Tab.Screen name="Overview" component={OverviewScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
