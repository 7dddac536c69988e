import {memo, type ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {
  radii,
  shadows,
  sizes,
  spacing,
  type ToneName,
} from '../../config/tokens';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {Row} from './Row';
import {Tag} from './Tag';
import {Touchable} from './Touchable';

type Props = {
  children: ReactNode;
  tone?: ToneName;
  stripe?: boolean;
  /** A status in the top right corner. */
  tab?: {label: string; icon?: IconName};
  compact?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  /** A row of buttons, kept outside the pressable part. */
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  tone = 'accent',
  stripe,
  tab,
  compact,
  onPress,
  'aria-label': name,
  actions,
  style,
  contentStyle,
  testID,
}: Props) {
  const styles = useStyles();
  const {wash} = useTheme().tones[tone];
  const bodyStyle = [styles.body, compact && styles.compactBody, contentStyle];
  return (
    <View
      testID={testID}
      style={[
        styles.card,
        compact && styles.compact,
        {backgroundColor: wash},
        style,
      ]}>
      <Shapes tone={tone} stripe={stripe} />
      {onPress ? (
        <Touchable aria-label={name} onPress={onPress} style={bodyStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {tab && <Tag {...tab} solid tone={tone} style={styles.tab} />}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </View>
  );
}

const Shapes = memo(function Shapes({
  tone,
  stripe,
}: {
  tone: ToneName;
  stripe?: boolean;
}) {
  const styles = useStyles();
  const paint = {backgroundColor: useTheme().tones[tone].vivid};
  return (
    <>
      <View style={styles.sheen} />
      <View style={[styles.oval, paint]} />
      {stripe && <View style={[styles.stripe, paint]} />}
    </>
  );
});

// The shapes stay within the card's box: a browser would scroll a clipped
// overflow into view when something near the edge takes focus.
const useStyles = themedStyles(({colors}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: `0 0 0 1px ${colors.edge}, ${shadows.card}`,
  },
  compact: {borderRadius: radii.compact},
  sheen: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '58%',
    height: '62%',
    maxWidth: 260,
    maxHeight: 96,
    borderBottomRightRadius: '100%',
    backgroundColor: colors.sheen,
  },
  oval: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '52%',
    height: '66%',
    maxWidth: 240,
    maxHeight: 110,
    borderTopLeftRadius: '100%',
    opacity: 0.06,
  },
  stripe: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 4},
  body: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  compactBody: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.compact,
  },
  tab: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: 0,
    borderBottomLeftRadius: radii.input,
    pointerEvents: 'none',
  },
  actions: {
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'flex-end',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
