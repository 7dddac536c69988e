import {radii, shadows, sizes, spacing} from '../../config/tokens';
import {useBottomInset} from '../../hooks/useContentPadding';
import {themedStyles} from '../../hooks/useTheme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {memoControl} from './memoControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = Action & {iconOnly?: boolean};

export const Fab = memoControl(function Fab({
  label,
  icon = 'plus',
  iconOnly,
  onPress,
}: Props) {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, {bottom}]}>
      <Icon name={icon} size={24} tone="onFill" />
      {!iconOnly && (
        <Text
          variant="button"
          tone="onFill"
          maxFontSizeMultiplier={1.4}
          style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles(({tones}) => ({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    height: sizes.fab,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: tones.accent.fill,
    boxShadow: `${shadows.raised}, ${shadows.floating}`,
  },
  label: {marginLeft: spacing.sm, marginRight: spacing.xs},
}));
