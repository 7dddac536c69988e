import {round} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatHuf, formatNumber} from '../../domain/format';
import type {Overview} from '../../domain/overview/summary';
import {percentOf} from '../../domain/overview/tally';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {FigureGrid} from '../common/FigureGrid';
import {FigureTile} from '../common/FigureTile';

const NO_VALUE = '–';

function formatShare(part: number, whole: number) {
  const percent = percentOf(part, whole);
  return percent === null ? NO_VALUE : `${percent}%`;
}

const formatHours = (minutes: number) =>
  String(round(minutes / 60, 1)).replace('.', ',');

type Props = {overview: Overview};

export function PeriodFigures({overview}: Props) {
  const {t} = useTranslation('overview');
  const open = useBookingsBehind(overview);
  const {from, to, today, comparison, coming, load} = overview;
  const {bookingCount, doneCount, onlineCount, noShows} = overview;
  const countChange = comparison?.before.bookingCount
    ? t(today < to ? 'change.countSoFar' : 'change.count', {
        soFar: comparison.soFar.bookingCount,
        before: comparison.before.bookingCount,
      })
    : undefined;

  return (
    <View role="group" aria-label={t('figures.title')}>
      <FigureGrid>
        <FigureTile
          icon="calendar-check-outline"
          tone="info"
          value={formatNumber(bookingCount)}
          label={t('bookingCount')}
          note={countChange}
          onPress={() => open('count')}
        />
        {today <= to && (
          <FigureTile
            icon="clock-outline"
            value={formatHuf(coming.amountHuf)}
            label={t('figures.coming')}
            note={t('bookings', {number: coming.count})}
            onPress={() => open('open', {from: today > from ? today : from})}
          />
        )}
        <FigureTile
          icon="chart-donut"
          tone="violet"
          value={formatShare(load.bookedMin, load.workingMin)}
          label={t('figures.load')}
          note={t(
            load.workingMin > 0 ? 'figures.loadNote' : 'figures.noHours',
            {
              booked: formatHours(load.bookedMin),
              working: formatHours(load.workingMin),
            },
          )}
          onPress={() => open('load')}
        />
        <FigureTile
          icon="web"
          tone="info"
          value={formatShare(onlineCount, bookingCount)}
          label={t('figures.online')}
          note={t('bookings', {number: onlineCount})}
          onPress={() => open('count', {source: 'online'})}
        />
        <FigureTile
          icon="wallet-outline"
          value={
            doneCount > 0
              ? formatHuf(Math.round(overview.revenueHuf / doneCount))
              : NO_VALUE
          }
          label={t('figures.average')}
          note={t('finished', {number: doneCount})}
          onPress={() => open('revenue')}
        />
        <FigureTile
          icon="account-cancel-outline"
          tone={noShows > 0 ? 'danger' : 'neutral'}
          value={formatNumber(noShows)}
          label={t('noShows')}
          note={
            noShows > 0
              ? t('figures.missed', {amount: formatHuf(overview.noShowHuf)})
              : undefined
          }
          onPress={() => open('noShows')}
        />
      </FigureGrid>
    </View>
  );
}
