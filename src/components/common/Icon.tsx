import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import type {ToneName} from '../../config/tokens';
import type {IconName} from '../../types/icon';
import {type TextTone, useInks} from './Text';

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

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'default',
  color,
}: Props) {
  const inks = useInks();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? inks[tone].color}
    />
  );
});
