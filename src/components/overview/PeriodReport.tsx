import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Overview} from '../../domain/overview/summary';
import {useLayout} from '../../hooks/useLayout';
import {EmptyState} from '../common/EmptyState';
import {TwoColumns} from '../common/TwoColumns';
import {MemberRevenue} from './MemberRevenue';
import {PaymentRevenue} from './PaymentRevenue';
import {PeriodFigures} from './PeriodFigures';
import {RevenueCard} from './RevenueCard';
import {TopServices} from './TopServices';
import {UnclosedBanner} from './UnclosedBanner';

type Props = {overview: Overview};

export const PeriodReport = memo(function PeriodReport({overview}: Props) {
  const {isDesk} = useLayout();
  const {bookingCount, noShows, load} = overview;
  // A request is in no count yet, but already takes up time.
  if (bookingCount === 0 && noShows === 0 && load.bookedMin === 0) {
    return <NoBookings overview={overview} />;
  }
  const services = <TopServices overview={overview} />;
  return (
    <TwoColumns
      first={
        <>
          <RevenueCard overview={overview} />
          <UnclosedBanner overview={overview} />
          {isDesk && services}
        </>
      }
      second={
        <>
          <PeriodFigures overview={overview} />
          {!isDesk && services}
          <MemberRevenue overview={overview} />
          <PaymentRevenue overview={overview} />
        </>
      }
    />
  );
});

function NoBookings({overview: {from, to, today}}: Props) {
  const {t} = useTranslation('overview');
  const navigation = useNavigation();
  const date = from > today ? from : today;
  return to < today ? (
    <EmptyState
      icon="calendar-blank-outline"
      tone="neutral"
      title={t('empty.pastTitle')}
      hint={t('empty.pastHint')}
    />
  ) : (
    <EmptyState
      icon="chart-box-outline"
      title={t('empty.title')}
      hint={t('empty.hint')}
      action={{
        label: t('empty.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('BookingForm', {date}),
      }}
    />
  );
}
