import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../domain/refusal';
import {errorText} from '../../i18n/errorText';
import {bookingsApi} from '../../services/api/bookingsApi';
import {receive} from '../../store/salonStore';
import {showFailure, showToast} from '../../utils/toast';
import {useMe} from '../team/useTeam';

/** Says why a change to a booking failed, with a reload after a conflict. */
export function useBookingFailure() {
  const {t} = useTranslation();
  const me = useMe();

  async function reload(bookingId: string) {
    const fresh = await bookingsApi.byId(me, bookingId);
    if (fresh) receive('bookings', [fresh]);
  }

  return (bookingId: string, error: unknown) =>
    showToast({
      text: errorText(error),
      tone: 'danger',
      action: isRefusal(error, 'conflict')
        ? {
            label: t('reload'),
            onPress: () => void reload(bookingId).catch(showFailure),
          }
        : undefined,
    });
}
