import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {typeScale, type ToneName} from '../../config/tokens';
import {useTheme, type Theme} from '../../hooks/useTheme';

export type TextTone = ToneName | 'default' | 'muted' | 'onFill';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3;
};

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  level,
  style,
  ...rest
}: Props) {
  const color = inkOf(useTheme(), tone);
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[styles[variant], {color, textAlign: align}, style]}
      {...rest}
    />
  );
}

export function inkOf({colors, tones}: Theme, tone: TextTone) {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'muted':
    case 'onFill':
      return colors[tone];
    default:
      return tones[tone].text;
  }
}

const styles = StyleSheet.create(typeScale);
