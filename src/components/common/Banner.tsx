import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, type ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import {Button, type Action} from './Button';
import {Icon, toneIcons, type IconName} from './Icon';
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
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, !flush && styles.rounded, {backgroundColor}]}>
      <Row gap="md" style={styles.message}>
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
  rounded: {paddingVertical: spacing.xs, borderRadius: radii.compact},
  message: {
    flexGrow: 1,
    flexBasis: 200,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
