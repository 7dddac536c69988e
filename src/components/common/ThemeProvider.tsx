import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import type {Scheme} from '../../config/tokens';
import {SchemeContext} from '../../hooks/useTheme';

type Props = {scheme: Scheme; children: ReactNode};

export function ThemeProvider({scheme, children}: Props) {
  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </SchemeContext>
  );
}
