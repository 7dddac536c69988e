import {toLocal} from '../../domain/salonClock';
import {cursorAt, OVERLAP_MS} from '../../domain/syncCursor';
import {missingDates, windowAround} from '../../domain/syncWindow';
import {bookingsApi} from '../../services/api/bookingsApi';
import {queryClient} from '../queryClient';
import {keepListed, receive, useSalonStore} from '../salonStore';
import {cursors} from './cursors';
import type {Round} from './round';
import {serverQueries} from './view';

/** Fetches the dates that have entered the window, or all without a cursor. */
export async function fillWindow({me, databaseTime, signal}: Round) {
  const isAfresh = !cursors.getState().bookings;
  const window = windowAround(toLocal(Date.now()).date);
  const held = isAfresh ? null : useSalonStore.getState().window;
  const missing = missingDates(window, held);
  if (!missing) return;
  const fetched = await bookingsApi.between(me, missing);
  if (signal.aborted) return;

  receive('bookings', fetched);
  useSalonStore.setState({window});
  if (!isAfresh) return;

  keepListed('bookings', fetched);
  cursors.setState({
    bookings: cursorAt(me, 'bookings', databaseTime - OVERLAP_MS),
  });
  // What screens had fetched from beyond the window has just gone too.
  void queryClient.invalidateQueries(serverQueries());
}
