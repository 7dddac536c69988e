import {compact, maxBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDate, formatHuf} from '../../domain/format';
import {periodAround} from '../../domain/overview/periods';
import type {Overview, OverviewDay} from '../../domain/overview/summary';
import {addDays, WEEKDAYS} from '../../domain/time';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {Divider} from '../common/Divider';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {ChartLegend} from './ChartLegend';
import {RevenueChart} from './RevenueChart';

type Props = {overview: Overview};

/** The chart, and under it the day that is picked: today, or else the best one. */
export function DailyRevenue({overview}: Props) {
  const {t} = useTranslation('overview');
  const open = useBookingsBehind(overview);
  const {days, from, to, today} = overview;
  const [picked, setPicked] = useState(today);
  const day =
    days.find(({date}) => date === picked) ??
    maxBy(days, each => each.revenueHuf);
  if (!day) return null;

  const describeOpen = ({openHuf}: OverviewDay) =>
    openHuf > 0 && t('chart.withOpen', {amount: formatHuf(openHuf)});
  const describe = (each: OverviewDay) =>
    t('named', {
      name: formatDate(each.date, 'day'),
      value: compact([formatHuf(each.revenueHuf), describeOpen(each)]).join(
        ', ',
      ),
    });

  // A month's bars are too narrow for a thumb to be sure of.
  const nudges = days.length > WEEKDAYS.length && (
    <View style={styles.nudges}>
      <IconButton
        icon="arrow-left"
        label={t('chart.earlier')}
        disabled={day.date === from}
        onPress={() => setPicked(addDays(day.date, -1))}
      />
      <IconButton
        icon="arrow-right"
        label={t('chart.later')}
        disabled={day.date === to}
        onPress={() => setPicked(addDays(day.date, 1))}
      />
    </View>
  );

  return (
    <>
      <ChartLegend />
      <RevenueChart
        days={days}
        picked={day.date}
        describe={describe}
        onPick={setPicked}
      />
      <Divider />
      <ListRow
        title={t('named', {
          name: formatDate(day.date, 'day'),
          value: formatHuf(day.revenueHuf),
        })}
        hint={compact([
          t('bookings', {number: day.bookingCount}),
          describeOpen(day),
        ]).join(' · ')}
        trailing={nudges}
        onPress={() => open('count', periodAround.day(day.date))}
      />
    </>
  );
}

const styles = StyleSheet.create({nudges: {flexDirection: 'row'}});
