import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  radii,
  shadows,
  sizes,
  spacing,
  type ToneName,
} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {Text, useInks} from './Text';
import {Touchable} from './Touchable';

export type Action = {label: string; icon?: IconName; onPress: () => void};

type Props = Action & {
  variant?: 'primary' | 'secondary' | 'quiet' | 'danger';
  tone?: ToneName;
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = memoControl(function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  tone = variant === 'danger' ? 'danger' : 'accent',
  compact = variant === 'quiet',
  grow,
  loading = false,
  disabled = false,
  'aria-label': name = label,
  style,
}: Props) {
  const inks = useInks();
  const {fill, tint, line} = useTheme().tones[tone];
  const grounds = {
    primary: fill,
    danger: fill,
    secondary: tint,
    quiet: undefined,
  };
  const isSolid = variant === 'primary' || variant === 'danger';
  const ink = isSolid ? 'onFill' : tone;
  return (
    <Touchable
      aria-label={name}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        isSolid && styles.solid,
        grow && styles.grow,
        loading && styles.loading,
        {backgroundColor: grounds[variant]},
        variant === 'secondary' && [styles.outlined, {borderColor: line}],
        style,
      ]}>
      {loading ? (
        <ActivityIndicator aria-hidden color={inks[ink].color} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text variant="button" tone={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {minHeight: sizes.target, gap: 6, paddingHorizontal: spacing.md},
  solid: {boxShadow: shadows.raised},
  outlined: {borderWidth: 1},
  grow: {flexGrow: 1, flexShrink: 1, alignSelf: 'stretch'},
  loading: {opacity: 1},
  label: {flexShrink: 1},
});
