import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, type ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {Icon} from './Icon';

type Props = {icon: IconName; tone?: ToneName; size?: number};

export const IconDisc = memo(function IconDisc({
  icon,
  tone = 'accent',
  size = 40,
}: Props) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
