import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {fallsWithGuest} from '../../domain/clients/erasure';
import {formatStart, serviceNamesOf} from '../../domain/diary/describe';
import type {Client} from '../../domain/model/client';
import {clientsApi} from '../../services/api/clientsApi';
import {receive} from '../../store/salonStore';
import {showToast} from '../../utils/toast';
import {useConfirmedAction} from '../useAction';
import {useNow} from '../useNow';
import {useOpenBookings} from './useClientHistory';

const BOOKINGS_NAMED = 8;

/** A line for each booking that goes with her, and a count of those not named. */
function useFallingBookings(client: Client) {
  const {t} = useTranslation('clients');
  const now = useNow();
  const open = useOpenBookings(client);
  const falling = open.filter(booking => fallsWithGuest(booking, now.instant));
  const named = falling.slice(0, BOOKINGS_NAMED);
  const countAhead = (dates: string[]) =>
    dates.filter(date => date >= now.date).length;
  const unseen =
    countAhead(client.bookedDates) - countAhead(open.map(({date}) => date));
  const more = falling.length - named.length + unseen;
  return compact([
    ...named.map(
      booking => `${formatStart(booking)} · ${serviceNamesOf(booking)}`,
    ),
    more > 0 && t('delete.more', {more}),
  ]).join('\n');
}

export function useDeleteClient(client: Client, onDeleted: () => void) {
  const {t} = useTranslation('clients');
  const bookings = useFallingBookings(client);
  return useConfirmedAction(
    {
      title: t('delete.title'),
      message: compact([
        t('delete.message', {name: client.fullName}),
        bookings && t('delete.bookings', {bookings}),
      ]).join('\n\n'),
      confirmLabel: t('delete.confirm'),
      tone: 'danger',
      icon: 'account-remove-outline',
    },
    async () => {
      const {removed} = await clientsApi.delete({id: client.id});
      onDeleted();
      receive('clients', [removed]);
      showToast({text: t('delete.done')});
    },
  );
}
