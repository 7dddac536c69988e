import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {priceOf} from '../../domain/diary/describe';
import {formatHuf} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {useBookingStatus} from '../../hooks/booking/useBookingStatus';
import {useConfirmedAction} from '../../hooks/useAction';
import {bookingActions} from '../../store/bookingActions';
import {showToast} from '../../utils/toast';
import {BookingRow} from '../booking/BookingRow';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Sheet} from '../common/Sheet';
import {TapShield} from '../common/TapShield';

/** "Finish all" covers only those that are listed. */
const SHOWN_AT_ONCE = 20;

type Props = {bookings: readonly Booking[]};

export function UnfinishedPrompt({bookings}: Props) {
  const {t} = useTranslation(['today', 'booking']);
  const navigation = useNavigation();
  const {setStatus} = useBookingStatus();
  const [isOpen, setOpen] = useState(false);
  const shown = bookings.slice(-SHOWN_AT_ONCE).reverse();
  const number = shown.length;

  const finishAll = useConfirmedAction(
    {
      icon: 'check-all',
      title: t('unfinished.question'),
      message: t('unfinished.consequence', {
        number,
        amount: formatHuf(priceOf(shown)),
      }),
      confirmLabel: t('booking:step.done'),
    },
    async () => {
      for (const {id, updatedAt} of shown) {
        await bookingActions.setStatus({id, updatedAt, status: 'done'});
      }
      showToast({text: t('unfinished.finished', {number})});
    },
  );

  const actionsFor = (booking: Booking) =>
    (['no_show', 'done'] as const).map(step => (
      <Button
        key={step}
        compact
        grow
        variant="secondary"
        tone={step === 'done' ? 'accent' : 'danger'}
        label={t(`booking:step.${step}`)}
        disabled={finishAll.isBusy}
        onPress={() => setStatus(booking, step)}
      />
    ));

  return (
    <>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('unfinished.prompt', {number: bookings.length})}
        action={{label: t('unfinished.open'), onPress: () => setOpen(true)}}
      />
      <Sheet
        visible={isOpen}
        title={t('unfinished.title')}
        subtitle={t('unfinished.hint')}
        onClose={() => setOpen(false)}
        footer={
          <Button
            icon="check-all"
            label={t('unfinished.finishAll', {number})}
            loading={finishAll.isBusy}
            onPress={finishAll.run}
          />
        }>
        {shown.map(booking => (
          <BookingRow
            key={booking.id}
            showDate
            booking={booking}
            actions={actionsFor(booking)}
            onPress={({id}) => {
              setOpen(false);
              navigation.navigate('BookingDetail', {bookingId: id});
            }}
          />
        ))}
        <TapShield arrangement={shown.map(({id}) => id).join()} />
      </Sheet>
    </>
  );
}
