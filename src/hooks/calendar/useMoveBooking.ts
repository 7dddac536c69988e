import {compact, pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {timed} from '../../domain/bookings/lines';
import {formatStart} from '../../domain/diary/describe';
import {formatTime} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {bookingActions} from '../../store/bookingActions';
import {changeAhead} from '../../store/changeAhead';
import {useSalonStore} from '../../store/salonStore';
import {showToast, undoAction} from '../../utils/toast';
import {withClashWarning} from '../booking/clashWarning';
import {useBookingFailure} from '../booking/useBookingFailure';
import {useColumns} from '../team/useTeam';

type Place = Pick<Booking, 'date' | 'time' | 'staffId'>;

/** Names only what is new about the place. */
const describe = (before: Place, after: Place) =>
  compact([
    after.date === before.date ? formatTime(after.time) : formatStart(after),
    after.staffId !== before.staffId &&
      useSalonStore.getState().staff.get(after.staffId)?.name,
  ]).join(', ');

/** Gives a function that moves one booking at once, and offers the way back. */
export function useMoveBooking() {
  const {t} = useTranslation('calendar');
  const team = useColumns();
  const showBookingFailure = useBookingFailure();

  async function send(booking: Booking, place: Place) {
    try {
      const shown = {...place, ...timed({...booking, ...place})};
      const saved = await withClashWarning(choice =>
        changeAhead(booking, shown, seen =>
          bookingActions.update({...seen, ...place, ...choice}),
        ),
      );
      return saved?.[0];
    } catch (error) {
      showBookingFailure(booking.id, error);
      return undefined;
    }
  }

  async function moveBack(moved: Booking, before: Booking) {
    if (await send(moved, pick(before, ['date', 'time', 'staffId']))) {
      showToast({text: t('movedBack')});
    }
  }

  return async function move(booking: Booking, place: Place) {
    const moved = await send(booking, place);
    if (!moved) return;
    // A member who has left cannot be given the booking back.
    const canUndo = team.some(({id}) => id === booking.staffId);
    showToast({
      text: t(moved.seriesId ? 'movedOccurrence' : 'moved', {
        where: describe(booking, moved),
      }),
      action: canUndo ? undoAction(() => moveBack(moved, booking)) : undefined,
    });
  };
}
