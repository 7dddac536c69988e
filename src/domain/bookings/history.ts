import type {Act, Booking, HistoryEntry} from '../model/booking';

const MAX_ENTRIES = 50;

/** Notes an event. A long history keeps its first entry and its latest ones. */
export function noted(
  booking: Booking,
  act: Act,
  entry: Pick<HistoryEntry, 'event' | 'movedFrom'>,
): Booking {
  const history = [
    ...booking.history,
    {at: act.at, by: act.by, status: booking.status, ...entry},
  ];
  if (history.length > MAX_ENTRIES) history.splice(1, 1);
  return {...booking, history};
}
