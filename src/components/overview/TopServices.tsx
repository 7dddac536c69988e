import {useTranslation} from 'react-i18next';
import {formatHuf} from '../../domain/format';
import type {Overview} from '../../domain/overview/summary';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {useSalonStore} from '../../store/salonStore';
import {Text} from '../common/Text';
import {Ranking} from './Ranking';

type Props = {overview: Overview};

export function TopServices({overview}: Props) {
  const {t} = useTranslation('overview');
  const open = useBookingsBehind(overview);
  const services = useSalonStore(state => state.services);
  const places = overview.topServices.map(
    ({serviceId, bookingCount, revenueHuf}, index) => ({
      key: serviceId,
      leading: (
        <Text variant="name" tone="violet">
          {index + 1}.
        </Text>
      ),
      title: services.get(serviceId)?.name ?? t('unknown'),
      value: t('bookings', {number: bookingCount}),
      hint: t('services.revenue', {amount: formatHuf(revenueHuf)}),
      size: bookingCount,
      onPress: () => open('count', {serviceId}),
    }),
  );
  return <Ranking title={t('services.title')} tone="violet" places={places} />;
}
