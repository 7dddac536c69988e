import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii} from '../../config/tokens';
import {formatHuf, formatTime} from '../../domain/format';
import type {PeriodPart} from '../../domain/overview/periods';
import type {Overview} from '../../domain/overview/summary';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {describeDates} from '../rota/describe';
import {ChangeTag} from './ChangeTag';
import {DailyRevenue} from './DailyRevenue';

type Props = {overview: Overview};

export function RevenueCard({overview}: Props) {
  const {t} = useTranslation('overview');
  const open = useBookingsBehind(overview);
  const {revenueHuf, comparison, days, today} = overview;

  function describePart({untilMinute, ...range}: PeriodPart) {
    const dates = describeDates(range, today);
    return untilMinute === null
      ? dates
      : t('change.until', {dates, time: formatTime(untilMinute)});
  }

  return (
    <Card testID="revenue">
      <Touchable onPress={() => open('revenue')} style={styles.headline}>
        <Text variant="label" tone="muted">
          {t('revenue')}
        </Text>
        <Row wrap>
          <Text variant="display">{formatHuf(revenueHuf)}</Text>
          {comparison && (
            <ChangeTag
              before={comparison.before.revenueHuf}
              now={comparison.soFar.revenueHuf}
            />
          )}
        </Row>
        {comparison && comparison.before.bookingCount > 0 && (
          <Text variant="hint" tone="muted">
            {t('change.before', {
              amount: formatHuf(comparison.before.revenueHuf),
              dates: describePart(comparison),
            })}
          </Text>
        )}
      </Touchable>
      {days.length > 1 && <DailyRevenue overview={overview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {gap: 2, borderRadius: radii.button},
});
