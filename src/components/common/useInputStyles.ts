import {radii, sizes, spacing, typeScale} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';

/** The frame that typed and picked fields share. */
export const useInputStyles = themedStyles(({colors, tones}) => ({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.accent.fill,
    boxShadow: `0 0 0 1px ${tones.accent.fill}`,
  },
  invalid: {borderColor: tones.danger.fill},
  focusedInvalid: {boxShadow: `0 0 0 1px ${tones.danger.fill}`},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typeScale.input.fontSize,
    color: colors.text,
  },
}));
