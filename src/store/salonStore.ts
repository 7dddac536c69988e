import {createContext, useContext} from 'react';
import {createStore, useStore} from 'zustand';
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

const store = createStore<SalonState>(() => ({
  staff: new Map(),
  services: new Map(),
  exceptionDays: new Map(),
  absences: new Map(),
  absenceReasons: new Map(),
  clients: new Map(),
  bookings: new Map(),
  inbox: new Map(),
  salon: null,
  publicUrl: '',
  window: null,
  view: '',
  isReady: false,
}));

/** Where a part of the app hears of the store's changes. */
export const SalonFeed = createContext(store);

function useSelected<Selected>(select: (state: SalonState) => Selected) {
  return useStore(useContext(SalonFeed), select);
}

export const useSalonStore = Object.assign(useSelected, store);

/** The version at which each record was deleted, so a late answer cannot revive it. */
const deletions = new Map<string, number>();

/** For a booking that is shown ahead, what the server last said of it. */
const confirmed = new WeakMap<Booking, Booking>();

export function forgetSalon() {
  deletions.clear();
  useSalonStore.setState(useSalonStore.getInitialState());
}

const held = <Name extends SyncedName>(name: Name) => {
  const collections: Collections = useSalonStore.getState();
  return collections[name];
};

/** Takes records from the server in any order: the newest version wins. */
export function receive<Name extends SyncedName>(
  name: Name,
  records: readonly (SyncedRecords[Name] | Tombstone)[],
) {
  const before = held(name);
  const versionOf = (id: string) =>
    before.get(id)?.updatedAt ?? deletions.get(`${name}/${id}`) ?? 0;
  const newer = records.filter(({id, updatedAt}) => updatedAt > versionOf(id));
  if (newer.length === 0) return;

  const after = new Map(before);
  for (const record of newer) {
    if (isLive<SyncedRecords[Name]>(record)) {
      after.set(record.id, record);
    } else {
      after.delete(record.id);
      deletions.set(`${name}/${record.id}`, record.updatedAt);
    }
  }
  useSalonStore.setState({[name]: after});
}

/** Takes fetched bookings, unless she has meanwhile lost the right to them. */
export async function receiveFetched(fetching: Promise<Booking[]>) {
  const {view} = useSalonStore.getState();
  const bookings = await fetching;
  if (useSalonStore.getState().view === view) receive('bookings', bookings);
  return bookings;
}

export function keepOnly<Name extends SyncedName>(
  name: Name,
  isKept: (record: SyncedRecords[Name]) => boolean,
) {
  const before = held(name);
  const after = new Map([...before].filter(([, record]) => isKept(record)));
  if (after.size < before.size) useSalonStore.setState({[name]: after});
}

/** Drops what a whole answer of the server's does not name. */
export function keepListed(name: SyncedName, answer: readonly Versioned[]) {
  const ids = new Set(answer.map(({id}) => id));
  keepOnly(name, ({id}) => ids.has(id));
}

export const asConfirmed = (booking: Booking) =>
  confirmed.get(booking) ?? booking;

/** Shows a change before the server has it. Returns the way to take it back. */
export function showAhead(before: Booking, after: Booking) {
  const swap = (from: Booking, to: Booking) =>
    useSalonStore.setState(({bookings}) =>
      bookings.get(from.id) === from
        ? {bookings: new Map(bookings).set(to.id, to)}
        : {},
    );
  confirmed.set(after, asConfirmed(before));
  swap(before, after);
  return () => swap(after, before);
}
