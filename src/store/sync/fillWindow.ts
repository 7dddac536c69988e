import type {Staff} from '../../domain/model/staff';
import type {SyncedName} from '../../domain/model/synced';
import {canSeeClient} from '../../domain/permissions';
import {type Instant, toLocal} from '../../domain/salonClock';
import {missingDates, viewOf, windowAround} from '../../domain/syncWindow';
import {bookingsApi} from '../../services/api/bookingsApi';
import {receive, useSalonStore} from '../salonStore';

/** For each collection, the database's time up to which the copy is whole. */
export type Cursors = Partial<Record<SyncedName, Instant>>;

/** One unbroken stretch of being connected. */
export type Round = {
  me: Staff;
  databaseTime: Instant;
  cursors: Cursors;
  signal: AbortSignal;
};

/** Fetches the dates that have entered the window, or all for a new view. */
export async function fillWindow({me, databaseTime, cursors, signal}: Round) {
  const held = useSalonStore.getState();
  const view = viewOf(me);
  const isNewView = view !== held.view;
  const window = windowAround(toLocal(Date.now()).date);
  const missing = missingDates(window, isNewView ? null : held.window);
  const fetched = missing ? await bookingsApi.between(me, missing) : [];
  if (signal.aborted) return;

  if (isNewView) {
    Object.assign(cursors, {bookings: databaseTime, clients: undefined});
    useSalonStore.setState({
      bookings: new Map(),
      clients: new Map(
        [...held.clients].filter(([, card]) => canSeeClient(me, card)),
      ),
    });
  }
  receive('bookings', fetched);
  useSalonStore.setState({view, window});
}
