import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, shadows, sizes, spacing} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props<Value> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="strong"
                tone={isChosen ? 'accent' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.35}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors, tones, scheme}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: tones.neutral[scheme === 'dark' ? 'wash' : 'tint'],
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    padding: 3,
    borderRadius: radii.pill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.input,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  chosen: {
    backgroundColor: scheme === 'dark' ? tones.accent.tint : colors.card,
    boxShadow: shadows.raised,
  },
}));
