import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {Card} from '../common/Card';
import {StepDots} from '../common/StepDots';
import {Text} from '../common/Text';

const STEPS = ['salon', 'services', 'link'] as const;

type Props = {step: (typeof STEPS)[number]; title: string; hint: string};

/** Heads each of the three screens that lead from an account to a link. */
export function SetupIntro({step, title, hint}: Props) {
  const {t} = useTranslation('salon');
  return (
    <Card>
      <StepDots
        steps={STEPS.map(each => t(`steps.${each}`))}
        current={STEPS.indexOf(step)}
      />
      <View style={styles.texts}>
        <Text variant="figure" level={2} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {hint}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {gap: spacing.xs},
});
