import {View} from 'react-native';
import {memberTone, radii, sizes, spacing} from '../../config/tokens';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = Action & {
  /** Leave out for a chip that acts and holds no state. */
  selected?: boolean;
  /** Several in its row can be on at once. */
  multiple?: boolean;
  count?: number;
  /** A member's colour, shown as a dot. */
  colorIndex?: number;
  disabled?: boolean;
  'aria-label'?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
};

export const Chip = memoControl(function Chip({
  label,
  icon,
  selected,
  multiple,
  count,
  colorIndex,
  grow,
  ...rest
}: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const ink = selected ? 'onFill' : 'default';
  const sign = multiple && selected ? 'check' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      style={[styles.target, grow && styles.grow]}
      {...rest}>
      <View
        style={[
          styles.chip,
          grow && styles.tight,
          selected && styles.selected,
        ]}>
        {colorIndex !== undefined && (
          <View
            style={[
              styles.dot,
              {backgroundColor: memberTone(theme, colorIndex).vivid},
            ]}
          />
        )}
        {sign && <Icon name={sign} size={18} tone={ink} />}
        <Text
          variant="strong"
          tone={ink}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <View style={styles.count}>
            <Text variant="caption" tone="accent">
              {count}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(({colors, tones}) => ({
  target: {
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingVertical: 3,
    borderRadius: radii.pill,
    outlineOffset: -1,
  },
  chip: {
    minHeight: sizes.target - 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  grow: {flex: 1},
  tight: {paddingHorizontal: 0},
  selected: {
    borderColor: tones.accent.fill,
    backgroundColor: tones.accent.fill,
  },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
  count: {
    minWidth: 20,
    alignItems: 'center',
    marginRight: -spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
}));
