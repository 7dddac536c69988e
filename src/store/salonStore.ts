import {create} from 'zustand';
import type {Booking} from '../domain/model/booking';
import {isLive, type Tombstone, type Versioned} from '../domain/model/record';
import type {Salon} from '../domain/model/salon';
import type {SyncedName, SyncedRecords} from '../domain/model/synced';
import type {DateRange} from '../domain/time';

type Collections = {[N in SyncedName]: ReadonlyMap<string, SyncedRecords[N]>};

/** The device's copy of the salon, which is all that screens read. */
export type SalonState = Collections & {
  salon: Salon | null;
  /** Where the booking pages are. */
  publicUrl: string;
  /** The dates whose bookings are all here. */
  window: DateRange | null;
  /** Changes when what the member may see does. */
  view: string;
  /** Whether there is a whole copy to show. */
  isReady: boolean;
};

export const useSalonStore = create<SalonState>(() => ({
  staff: new Map(),
  services: new Map(),
  exceptionDays: new Map(),
  absences: new Map(),
  clients: new Map(),
  bookings: new Map(),
  inbox: new Map(),
  salon: null,
  publicUrl: '',
  window: null,
  view: '',
  isReady: false,
}));

export const forgetSalon = () =>
  useSalonStore.setState(useSalonStore.getInitialState());

function merged<T extends Versioned>(
  held: ReadonlyMap<string, T>,
  records: readonly (T | Tombstone)[],
) {
  const newer = records.filter(
    ({id, updatedAt}) => updatedAt > (held.get(id)?.updatedAt ?? 0),
  );
  if (newer.length === 0) return held;
  const next = new Map(held);
  for (const record of newer) {
    if (isLive<T>(record)) next.set(record.id, record);
    else next.delete(record.id);
  }
  return next;
}

/** Takes records from the server in any order: the newest version wins. */
export function receive<Name extends SyncedName>(
  name: Name,
  records: readonly (SyncedRecords[Name] | Tombstone)[],
) {
  useSalonStore.setState((state: Collections) => ({
    [name]: merged(state[name], records),
  }));
}

/** Shows a change before the server has it. Returns the way to take it back. */
export function showAhead(before: Booking, after: Booking) {
  const swap = (from: Booking, to: Booking) =>
    useSalonStore.setState(({bookings}) =>
      bookings.get(from.id) === from
        ? {bookings: new Map(bookings).set(to.id, to)}
        : {},
    );
  swap(before, after);
  return () => swap(after, before);
}
