import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
};

export function StepDots({steps, current}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lineInto = (step: number) => [
    styles.line,
    step > 0 &&
      step < steps.length &&
      (step <= current ? styles.reached : styles.ahead),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('step', {current: current + 1, total: steps.length})}
      style={styles.steps}>
      {steps.map((label, step) => (
        <View key={label} style={styles.step}>
          <Row gap="xs">
            <View style={lineInto(step)} />
            <View
              style={[
                styles.dot,
                step <= current ? styles.reached : styles.ahead,
              ]}>
              {step < current ? (
                <Icon name="check-bold" size={14} tone="onFill" />
              ) : (
                <Text
                  variant="caption"
                  tone={step === current ? 'onFill' : 'muted'}
                  allowFontScaling={false}>
                  {step + 1}
                </Text>
              )}
            </View>
            <View style={lineInto(step + 1)} />
          </Row>
          <Text
            variant="label"
            tone={step === current ? 'default' : 'muted'}
            align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({colors, tones}) => ({
  steps: {flexDirection: 'row'},
  step: {flex: 1, gap: spacing.xs},
  line: {flex: 1, height: 2},
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  reached: {backgroundColor: tones.accent.fill},
  ahead: {backgroundColor: colors.border},
}));
