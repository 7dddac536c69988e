import {StyleSheet} from 'react-native';
import type {ToneName} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';
import type {IconName} from '../../types/icon';
import {Card} from './Card';
import {IconDisc} from './IconDisc';
import {Row} from './Row';
import {Text, type TextTone} from './Text';

type Props = {
  icon: IconName;
  value: string;
  label: string;
  /** A line under the label, such as the change since last week. */
  note?: string;
  noteTone?: TextTone;
  tone?: ToneName;
  onPress?: () => void;
};

export function FigureTile({
  icon,
  value,
  label,
  note,
  noteTone = 'muted',
  tone,
  onPress,
}: Props) {
  const {isDesk} = useLayout();
  return (
    <Card
      compact
      tone={tone}
      onPress={onPress}
      style={[styles.tile, isDesk && styles.deskTile]}>
      <Row wrap>
        <IconDisc icon={icon} tone={tone} size={28} />
        <Text variant="figure" style={styles.value}>
          {value}
        </Text>
      </Row>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {note ? (
        <Text variant="caption" tone={noteTone}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexBasis: '40%', minHeight: 76},
  deskTile: {flexBasis: 160},
  value: {flexShrink: 1},
});
