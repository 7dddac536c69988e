import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Identity} from '../domain/model/identity';
import {useTheme} from '../hooks/useTheme';
import FirstSyncScreen from '../screens/FirstSyncScreen';
import {device} from '../services';
import {useOnboardingStore} from '../store/onboardingStore';
import {usePreferenceStore} from '../store/preferenceStore';
import {useSalonStore} from '../store/salonStore';
import {useSessionStore} from '../store/sessionStore';
import {linkingUnder} from './linking';
import {navigationThemes} from './navigationTheme';
import {RootStack} from './RootStack';

type Props = {basePath?: string};

const AFTER_CREATING = {routes: [{name: 'Tabs'}, {name: 'Services'}]};

function homeOf(identity: Identity | null | undefined) {
  if (!identity) return 'SignIn';
  return identity.membership ? 'Tabs' : 'CreateSalon';
}

export function Navigation({basePath}: Props) {
  const {t} = useTranslation('shell');
  const {scheme} = useTheme();
  const identity = useSessionStore(state => state.identity);
  const isReady = useSalonStore(state => state.isReady);
  const home = homeOf(identity);
  const linking = useMemo(() => linkingUnder(basePath, home), [basePath, home]);
  const isNewSalon = useOnboardingStore(state => state.isNewSalon);
  const hasTheme = usePreferenceStore(state => state.isRestored);
  const isRestored = identity !== undefined && hasTheme;

  useEffect(() => {
    if (isRestored) device().splash.hide();
  }, [isRestored]);

  if (!isRestored) return null;
  if (identity?.membership && !isReady) return <FirstSyncScreen />;
  return (
    <NavigationContainer
      linking={linking}
      initialState={isNewSalon ? AFTER_CREATING : undefined}
      onReady={() => useOnboardingStore.setState({isNewSalon: false})}
      theme={navigationThemes[scheme]}
      documentTitle={{formatter: () => t('appName')}}>
      <RootStack />
    </NavigationContainer>
  );
}
