import {DefaultTheme, type Theme} from '@react-navigation/native';
import {mapValues} from 'es-toolkit';
import {palettes, type Scheme} from '../config/tokens';

export const navigationThemes: Record<Scheme, Theme> = mapValues(
  palettes,
  ({colors, tones}, scheme) => ({
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.accent.fill,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.danger.fill,
    },
  }),
);
