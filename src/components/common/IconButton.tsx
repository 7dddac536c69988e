import {StyleSheet} from 'react-native';
import {radii, sizes, type ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {Touchable} from './Touchable';

type Props = {
  icon: IconName;
  /** What a screen reader says, the badge's count included. */
  label: string;
  onPress: () => void;
  /** Puts the icon on a tinted disc. */
  tone?: ToneName;
  badge?: number;
  disabled?: boolean;
};

export const IconButton = memoControl(function IconButton({
  icon,
  label,
  tone,
  badge = 0,
  ...rest
}: Props) {
  const {tones} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, tone && {backgroundColor: tones[tone].tint}]}
      {...rest}>
      <Icon name={icon} size={tone ? 22 : 24} tone={tone} />
      {badge > 0 && <Badge count={badge} style={styles.badge} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {position: 'absolute', top: 3, right: 1},
});
