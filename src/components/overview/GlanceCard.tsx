import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, type ToneName} from '../../config/tokens';
import {formatHuf} from '../../domain/format';
import type {Totals} from '../../domain/overview/tally';
import type {DateRange} from '../../domain/time';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {useLayout} from '../../hooks/useLayout';
import type {IconName} from '../../types/icon';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

type Props = {
  title: string;
  icon: IconName;
  tone: ToneName;
  range: DateRange;
  totals: Totals;
};

export function GlanceCard({title, icon, tone, range, totals}: Props) {
  const {t} = useTranslation('overview');
  const {isDesk} = useLayout();
  const open = useBookingsBehind(range);
  const figures = [
    {
      figure: 'revenue',
      name: t('revenue'),
      value: formatHuf(totals.revenueHuf),
    },
    {figure: 'count', name: t('bookingCount'), value: totals.bookingCount},
    {figure: 'noShows', name: t('noShows'), value: totals.noShows},
  ] as const;
  const leadStyle = isDesk ? styles.leadBeside : styles.leadAbove;

  return (
    <View role="group" aria-label={title} style={styles.half}>
      <Card compact tone={tone} style={styles.card}>
        <Row>
          <Icon name={icon} tone={tone} size={18} />
          <Text variant="item" tone={tone} level={2} style={styles.title}>
            {title}
          </Text>
        </Row>
        <Row wrap gap="xs">
          {figures.map(({figure, name, value}) => (
            <Touchable
              key={figure}
              aria-label={t('named', {name, value})}
              onPress={() => open(figure)}
              style={[styles.figure, figure === 'revenue' && leadStyle]}>
              <Text
                variant={isDesk || figure === 'revenue' ? 'figure' : 'title'}>
                {value}
              </Text>
              <Text variant={isDesk ? 'label' : 'caption'} tone="muted">
                {name}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
  card: {flexGrow: 1},
  title: {flexShrink: 1},
  figure: {
    flexGrow: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  leadAbove: {width: '100%', marginTop: spacing.xs},
  leadBeside: {flexGrow: 2},
});
