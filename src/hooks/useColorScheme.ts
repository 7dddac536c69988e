import {useEffect} from 'react';
import {useColorScheme as useSystemScheme} from 'react-native';
import {
  followPreferences,
  restorePreferences,
  usePreferenceStore,
} from '../store/preferenceStore';
import {useSessionStore} from '../store/sessionStore';

/** Light or dark: as this device last had it, then as the account says. */
export function useColorScheme() {
  const system = useSystemScheme() === 'dark' ? 'dark' : 'light';
  const {theme, isRestored} = usePreferenceStore();
  const uid = useSessionStore(({identity}) => identity?.uid);

  useEffect(() => {
    void restorePreferences();
  }, []);
  useEffect(
    () => (uid && isRestored ? followPreferences(uid) : undefined),
    [uid, isRestored],
  );

  return theme === 'system' ? system : theme;
}
