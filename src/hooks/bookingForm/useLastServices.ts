import {holdsSlot} from '../../domain/bookings/status';
import type {Client} from '../../domain/model/client';
import {useBookings} from '../booking/useBookings';
import {useServices} from '../services/useServices';
import {useToday} from '../useNow';

/** What she had last time, of the services that the salon still offers. */
export function useLastServices(client: Client | undefined) {
  const today = useToday();
  const offered = useServices();
  const date = client?.visitDates.at(-1) ?? client?.bookedDates.at(-1) ?? today;
  const {bookings} = useBookings({from: date, to: date});
  const last = bookings.find(
    ({clientId, status}) => clientId === client?.id && holdsSlot(status),
  );
  return (last?.services ?? []).flatMap(({serviceId}) =>
    offered.filter(({id}) => id === serviceId),
  );
}
