import {useTranslation} from 'react-i18next';
import type {Step} from '../../domain/diary/steps';
import type {Booking, Payment} from '../../domain/model/booking';
import {refuse} from '../../domain/refusal';
import {bookingActions} from '../../store/bookingActions';
import {changeAhead} from '../../store/changeAhead';
import {useSalonStore} from '../../store/salonStore';
import {showToast} from '../../utils/toast';
import {withClashWarning} from './clashWarning';
import {useBookingFailure} from './useBookingFailure';
import {selectShortName} from './useGuestName';

const latest = (booking: Booking) =>
  useSalonStore.getState().bookings.get(booking.id) ?? booking;

/**
 * One-tap changes: each shows at once, and is taken back with a message if the
 * server refuses it.
 */
export function useBookingStatus() {
  const {t} = useTranslation(['booking', 'common']);
  const showBookingFailure = useBookingFailure();

  async function undo(meant: Booking) {
    const booking = latest(meant);
    // The last step is now somebody else's, and not the one that she meant.
    if (booking.status !== meant.status) refuse('conflict');
    const status = booking.previousStatus ?? refuse('nothing_to_undo');
    const saved = await withClashWarning(({override}) =>
      changeAhead(booking, {status, previousStatus: null, reason: ''}, seen =>
        bookingActions.undo({...seen, override}),
      ),
    );
    if (saved) showToast({text: t('undone')});
  }

  /** Says what the booking has become, and offers the way back. */
  function announce(booking: Booking) {
    showToast({
      text: t('stepTaken', {
        name: selectShortName(useSalonStore.getState(), booking),
        status: t(`status.${booking.status}`).toLowerCase(),
      }),
      action: {label: t('common:undo'), onPress: () => reported(undo)(booking)},
    });
  }

  async function setStatus(booking: Booking, status: Step) {
    if (latest(booking).status === status) return;
    announce({...booking, status});
    await changeAhead(booking, {status, previousStatus: booking.status}, seen =>
      bookingActions.setStatus({...seen, status}),
    );
  }

  const setPayment = (booking: Booking, payment: Payment | null) =>
    changeAhead(booking, {payment}, seen =>
      bookingActions.update({...seen, payment}),
    );

  function reported<Rest extends unknown[]>(
    change: (booking: Booking, ...rest: Rest) => Promise<unknown>,
  ) {
    return (booking: Booking, ...rest: Rest) => {
      change(booking, ...rest).catch((error: unknown) =>
        showBookingFailure(booking.id, error),
      );
    };
  }

  return {
    setStatus: reported(setStatus),
    undo: reported(undo),
    setPayment: reported(setPayment),
    announce,
  };
}
