import {noop} from 'es-toolkit';
import {create} from 'zustand';
import type {ThemeChoice} from '../domain/model/preferences';
import {preferencesApi} from '../services/api/preferencesApi';
import {themeStorage} from '../services/themeStorage';
import {useSessionStore} from './sessionStore';

type PreferenceState = {theme: ThemeChoice; isRestored: boolean};

export const usePreferenceStore = create<PreferenceState>(() => ({
  theme: 'system',
  isRestored: false,
}));

/** A device that cannot store it gets it from the account a moment later. */
export async function restorePreferences() {
  const theme = await themeStorage.read().catch(() => 'system' as const);
  usePreferenceStore.setState({theme, isRestored: true});
}

function applyTheme(theme: ThemeChoice) {
  usePreferenceStore.setState({theme});
  themeStorage.write(theme).catch(noop);
}

/** Takes over what the user chooses on any device. Returns its stop. */
export const followPreferences = (uid: string) =>
  preferencesApi.watchTheme(uid, applyTheme);

export async function chooseTheme(theme: ThemeChoice) {
  applyTheme(theme);
  const {identity} = useSessionStore.getState();
  if (identity) await preferencesApi.saveTheme(identity.uid, theme);
}
