import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {wouldText} from '../../domain/messages/wouldText';
import type {Booking} from '../../domain/model/booking';
import {bookingActions} from '../../store/bookingActions';
import {changeAhead} from '../../store/changeAhead';
import {showToast} from '../../utils/toast';
import {useClient} from '../clients/useClient';
import {useNow} from '../useNow';
import {useBookingFailure} from './useBookingFailure';
import {useBookingStatus} from './useBookingStatus';

type Choices = {reason: string; following: boolean; quiet: boolean};

/** Waits for the server, unlike other steps, so that a typed reason is safe. */
export function useCallOff(
  booking: Booking,
  status: 'cancelled' | 'declined',
  onDone: () => void,
) {
  const {t} = useTranslation('booking');
  const {announce} = useBookingStatus();
  const showBookingFailure = useBookingFailure();
  const card = useClient(booking.clientId);
  const {instant} = useNow();

  const {mutate, isPending} = useMutation({
    mutationFn: (choices: Choices) =>
      changeAhead(booking, {}, seen =>
        bookingActions.setStatus({...seen, status, ...choices}),
      ),
    onError: error => showBookingFailure(booking.id, error),
    onSuccess({length}) {
      onDone();
      if (length === 1) announce({...booking, status});
      else showToast({text: t('callOff.followingDone', {number: length})});
    },
  });

  const change = {before: booking, after: {...booking, status}};
  return {
    callOff: mutate,
    isBusy: isPending,
    wouldText: wouldText(change, card, instant),
  };
}
