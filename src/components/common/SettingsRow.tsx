import {StyleSheet} from 'react-native';
import {spacing, type ToneName} from '../../config/tokens';
import type {IconName} from '../../types/icon';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconDisc} from './IconDisc';
import {RowText} from './RowText';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: ToneName;
  onPress: () => void;
};

export function SettingsRow({icon, title, hint, tone, onPress}: Props) {
  return (
    <Card compact tone={tone} onPress={onPress} contentStyle={styles.row}>
      <IconDisc icon={icon} tone={tone} />
      <RowText variant="heading" title={title} hint={hint} />
      <Icon name="chevron-right" size={22} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
