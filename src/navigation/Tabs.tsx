import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Icon} from '../components/common/Icon';
import {useLayout} from '../hooks/useLayout';
import {useCan} from '../hooks/useTeam';
import CalendarScreen from '../screens/CalendarScreen';
import ClientsScreen from '../screens/ClientsScreen';
import OverviewScreen from '../screens/OverviewScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TodayScreen from '../screens/TodayScreen';
import type {IconName} from '../types/icon';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'white-balance-sunny',
  Calendar: 'calendar-month-outline',
  Clients: 'account-heart-outline',
  Overview: 'chart-box-outline',
  Settings: 'cog-outline',
};

export function Tabs() {
  const {t} = useTranslation('shell');
  const {isDesk} = useLayout();
  const seesRevenue = useCan('viewRevenue');
  const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    title: t(`tabs.${name}`),
    headerShown: false,
    tabBarPosition: isDesk ? 'left' : 'bottom',
    tabBarIcon: ({color, size}) => (
      <Icon name={ICONS[name]} color={color} size={size} />
    ),
  });

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({route}) => optionsOf(route.name)}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      {seesRevenue && <Tab.Screen name="Overview" component={OverviewScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
