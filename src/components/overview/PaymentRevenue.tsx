import {useTranslation} from 'react-i18next';
import {NO_PAYMENT} from '../../domain/diary/listFilter';
import {formatHuf} from '../../domain/format';
import type {Overview} from '../../domain/overview/summary';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {IconDisc} from '../common/IconDisc';
import {Ranking} from './Ranking';

const ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  [NO_PAYMENT]: 'help',
} as const;

type Props = {overview: Overview};

export function PaymentRevenue({overview}: Props) {
  const {t} = useTranslation(['overview', 'booking']);
  const open = useBookingsBehind(overview);
  // A salon that records none would only see its revenue a second time.
  if (!overview.payments.some(({payment}) => payment)) return null;

  const places = overview.payments.map(({count, amountHuf, ...way}) => {
    const payment = way.payment ?? NO_PAYMENT;
    return {
      key: payment,
      leading: <IconDisc icon={ICONS[payment]} tone="info" size={36} />,
      title: t(`booking:payment.${payment}`),
      value: formatHuf(amountHuf),
      hint: t('finished', {number: count}),
      size: amountHuf,
      onPress: () => open('revenue', {payment}),
    };
  });
  return <Ranking title={t('payments.title')} tone="info" places={places} />;
}
