import {useTranslation} from 'react-i18next';
import {formatHuf} from '../../domain/format';
import type {Overview} from '../../domain/overview/summary';
import {addDays} from '../../domain/time';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {Banner} from '../common/Banner';

type Props = {overview: Overview};

/** The usual answer to why the revenue is less than what is in the till. */
export function UnclosedBanner({overview}: Props) {
  const {t} = useTranslation('overview');
  const {from, to, today, unclosed} = overview;
  const open = useBookingsBehind({
    from,
    to: to < today ? to : addDays(today, -1),
  });
  if (unclosed.count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('unclosed.title', {number: unclosed.count})}
      text={t('unclosed.text', {amount: formatHuf(unclosed.amountHuf)})}
      action={{label: t('unclosed.open'), onPress: () => open('open')}}
    />
  );
}
