import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import {Banner} from '../common/Banner';
import {statusLook} from './statusLook';

type Props = {booking: Booking};

export function StatusBanner({booking: {status, reason}}: Props) {
  const {t} = useTranslation('booking');
  const {label, ...look} = statusLook(status);
  return (
    <Banner
      {...look}
      title={label}
      text={reason ? t('detail.reason', {reason}) : t(`detail.says.${status}`)}
    />
  );
}
