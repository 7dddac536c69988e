import {mapValues} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import {typeScale, type ToneName} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';

export type TextTone = ToneName | 'default' | 'muted' | 'onFill';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3;
};

export const Text = memo(function Text({
  variant = 'body',
  tone = 'default',
  align,
  level,
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[styles[variant], inks[tone], align && styles[align], style]}
      {...rest}
    />
  );
});

export const useInks = themedStyles(({colors, tones}) => ({
  ...mapValues(tones, ({text}) => ({color: text})),
  default: {color: colors.text},
  muted: {color: colors.muted},
  onFill: {color: colors.onFill},
}));

const styles = StyleSheet.create({
  ...typeScale,
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
