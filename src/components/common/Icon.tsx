import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {inkOf, type TextTone} from './Text';

/** The sign that goes with each tone, so that colour never speaks alone. */
export const toneIcons: Record<ToneName, IconName> = {
  accent: 'check-circle-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
  violet: 'information-outline',
};

type Props = {name: IconName; size?: number; tone?: TextTone; color?: string};

export function Icon({name, size = 20, tone = 'default', color}: Props) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? inkOf(theme, tone)}
    />
  );
}
