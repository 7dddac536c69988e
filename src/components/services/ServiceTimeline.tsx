import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import type {ServiceTerms} from '../../domain/model/service';
import {stretchesOf} from '../../domain/setup/stretches';
import {useTheme} from '../../hooks/useTheme';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

const TONES = {work: 'accent', gap: 'violet', cleanup: 'neutral'} as const;

type Props = Omit<ServiceTerms, 'priceHuf'>;

/** How the service will lie in the diary, once that is more than one block. */
export function ServiceTimeline(terms: Props) {
  const {t} = useTranslation(['services', 'common']);
  const {tones} = useTheme();
  const stretches = stretchesOf(terms);
  if (!terms.durationMin || stretches.length === 1) return null;
  return (
    <Row gap="xs" align="stretch">
      {stretches.map(([kind, minutes], position) => {
        const {tint, line} = tones[TONES[kind]];
        return (
          <View
            key={position}
            style={[
              styles.stretch,
              kind === 'gap' && styles.free,
              {flexGrow: minutes, backgroundColor: tint, borderColor: line},
            ]}>
            <Text variant="caption" tone={TONES[kind]} numberOfLines={1}>
              {t(`form.timeline.${kind}`)}
            </Text>
            <Text variant="hint" numberOfLines={1}>
              {minutes} {t('common:units.minutes')}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  stretch: {
    flexBasis: 60,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  free: {borderStyle: 'dashed'},
});
