import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import {useClient} from '../../hooks/clients/useClient';
import {Button} from '../common/Button';
import {RebookSheet} from './RebookSheet';
import {WrapUpSheet} from './WrapUpSheet';

type Props = {
  booking: Booking;
  /** In a list's card the buttons are compact and secondary. */
  inCard?: boolean;
};

/** What is left to do with a closed booking, for a `Row`. */
export function AfterVisitButtons({booking, inCard = false}: Props) {
  const {t} = useTranslation('booking');
  const navigation = useNavigation();
  const card = useClient(booking.clientId);
  const [sheet, setSheet] = useState<'wrapUp' | 'rebook'>();
  const close = () => setSheet(undefined);
  const size = {grow: true, compact: inCard};
  const variant = inCard ? 'secondary' : 'primary';

  return (
    <>
      {booking.status === 'done' && (
        <Button
          {...size}
          variant="secondary"
          tone="neutral"
          label={t('wrapUp.open')}
          onPress={() => setSheet('wrapUp')}
        />
      )}
      {card && (
        <Button
          {...size}
          variant={variant}
          label={t('rebook.title')}
          onPress={() => setSheet('rebook')}
        />
      )}
      {!booking.clientId && !booking.clientDeleted && (
        <Button
          {...size}
          variant={variant}
          label={t('detail.tie')}
          onPress={() =>
            navigation.navigate('BookingForm', {
              bookingId: booking.id,
              mode: 'tie',
            })
          }
        />
      )}
      {sheet === 'wrapUp' && <WrapUpSheet booking={booking} onClose={close} />}
      {sheet === 'rebook' && <RebookSheet booking={booking} onClose={close} />}
    </>
  );
}
