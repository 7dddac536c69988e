import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, type ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {type Action, Button} from './Button';
import {Icon, toneIcons} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  title: string;
  text?: string;
  tone?: ToneName;
  icon?: IconName;
  action?: Action;
  /** A strip from edge to edge, as under the header. */
  flush?: boolean;
};

export function Banner({
  title,
  text,
  tone = 'info',
  icon = toneIcons[tone],
  action,
  flush,
}: Props) {
  const {tint, line} = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        !flush && styles.rounded,
        {backgroundColor: tint, borderColor: line},
      ]}>
      <Row
        gap="md"
        style={[styles.message, !!text && !flush && styles.longMessage]}>
        <Icon name={icon} size={22} tone={tone} />
        <View style={styles.texts}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {text ? <Text variant="hint">{text}</Text> : null}
        </View>
      </Row>
      {action && <Button {...action} variant="quiet" tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  rounded: {
    borderWidth: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.compact,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // Wide enough to push the action onto a line of its own on a phone.
  longMessage: {flexBasis: 280},
  texts: {flex: 1},
});
