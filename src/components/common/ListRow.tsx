import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, type ToneName} from '../../config/tokens';
import type {IconName} from '../../types/icon';
import {Icon} from './Icon';
import {IconDisc} from './IconDisc';
import {Row} from './Row';
import {RowText} from './RowText';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  tone?: ToneName;
  leading?: ReactNode;
  /** Replaces the chevron. It sits beside the pressable part, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  hint,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props) {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} size={36} /> : leading}
      <RowText
        title={title}
        hint={hint}
        tone={tone === 'danger' ? tone : 'default'}
      />
      {value ? (
        <Text variant="strong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
          {!trailing && <Icon name="chevron-right" size={22} tone="muted" />}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.button,
  },
  value: {maxWidth: '50%'},
});
