import {memoize} from 'es-toolkit';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {palettes, type Palette, type Scheme} from '../config/tokens';

export type Theme = Palette & {scheme: Scheme};

const themes: Record<Scheme, Theme> = {
  light: {...palettes.light, scheme: 'light'},
  dark: {...palettes.dark, scheme: 'dark'},
};

export const SchemeContext = createContext<Scheme>('light');

export function useTheme(): Theme {
  return themes[useContext(SchemeContext)];
}

/** Makes a file's `useStyles` hook, which builds one sheet per scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheetOf = memoize((theme: Theme) =>
    StyleSheet.create<Styles>(build(theme)),
  );
  return function useStyles(): Styles {
    return sheetOf(useTheme());
  };
}
