import {memo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {radii, spacing, type ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Tag = memo(function Tag({
  label,
  tone = 'neutral',
  icon,
  solid,
  style,
}: Props) {
  const {fill, tint} = useTheme().tones[tone];
  const ink = solid ? 'onFill' : tone;
  return (
    <Row
      gap="xs"
      style={[styles.tag, {backgroundColor: solid ? fill : tint}, style]}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="caption" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
