import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SalonShell} from '../components/shell/SalonShell';
import {useMe} from '../hooks/team/useTeam';
import AboutScreen from '../screens/AboutScreen';
import CreateSalonScreen from '../screens/CreateSalonScreen';
import HelpScreen from '../screens/HelpScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import SignInScreen from '../screens/SignInScreen';
import {useSessionStore} from '../store/sessionStore';
import {RailLayout} from './RailLayout';
import {canOpen, type Routes, type SalonRoutes} from './routes';
import {salonScreens} from './salonScreens';
import {withScreenFeed} from './ScreenFeed';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const screenOptions = {headerShown: false};
const salonRoutes = Object.keys(salonScreens) as (keyof SalonRoutes)[];

const openToAll = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- ties the component to its route
const salonScreen = <Name extends keyof SalonRoutes>(name: Name) => (
  <Stack.Screen
    key={name}
    name={name}
    component={salonScreens[name].component}
  />
);

function SalonStack() {
  const me = useMe();
  return (
    <SalonShell>
      <Stack.Navigator
        layout={props => <RailLayout {...props} />}
        screenLayout={withScreenFeed}
        screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {salonRoutes.filter(name => canOpen(me, name)).map(salonScreen)}
        {openToAll}
      </Stack.Navigator>
    </SalonShell>
  );
}

export function RootStack() {
  const identity = useSessionStore(state => state.identity);
  if (identity?.membership) return <SalonStack />;
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {identity ? (
        <Stack.Screen name="CreateSalon" component={CreateSalonScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      {openToAll}
    </Stack.Navigator>
  );
}
