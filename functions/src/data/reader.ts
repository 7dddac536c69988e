import DataLoader from 'dataloader';
import {chunk, once} from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import {
  isLive,
  type Tombstone,
  type Versioned,
} from '../../../src/domain/model/record';
import {MAX_IN_VALUES} from '../../../src/domain/queryLimits';
import {type RefusalCode, refuse} from '../../../src/domain/refusal';
import {type SalonData, teamOf} from './collections';

type Live<T> = Exclude<T, Tombstone>;

const live = <T extends object>(stored: T | undefined): stored is Live<T> =>
  isLive(stored);

/**
 * Reads one salon, inside a transaction if given one. A document is fetched
 * once, and those asked for together share a round trip.
 */
export function salonReader(data: SalonData, openTx?: () => Transaction) {
  const loader = new DataLoader(
    async (refs: readonly DocumentReference<unknown>[]) => {
      const snapshots = await (openTx?.() ?? data.salon.firestore).getAll(
        ...refs,
      );
      return snapshots.map(snapshot => snapshot.data());
    },
    {cacheKeyFn: ref => ref.path},
  );

  /** Unlike the other reads, this also gives a tombstone. */
  const stored = <T>(ref: DocumentReference<T>) =>
    loader.load(ref) as Promise<T | undefined>;

  async function find<T extends object>(ref: DocumentReference<T>) {
    const found = await stored(ref);
    return live(found) ? found : undefined;
  }

  async function get<T extends object>(
    ref: DocumentReference<T>,
    missing: RefusalCode,
  ) {
    return (await find(ref)) ?? refuse(missing);
  }

  const run = async <T>(query: Query<T>) =>
    (await (openTx?.().get(query) ?? query.get())).docs;

  const list = async <T extends object>(query: Query<T>) =>
    (await run(query)).map(snapshot => snapshot.data()).filter(live);

  /** Those whose `field` is, or holds, one of `values`, however many these are. */
  async function listAmong<T extends object>(
    query: Query<T>,
    field: string,
    values: readonly string[],
    match: 'in' | 'array-contains-any' = 'in',
  ) {
    const found = await Promise.all(
      chunk(values, MAX_IN_VALUES).map(some =>
        list(query.where(field, match, some)),
      ),
    );
    return found.flat();
  }

  /** Spares fetching these records again by their ids. */
  function keep<T extends Versioned>(
    collection: CollectionReference<T>,
    records: readonly T[],
  ) {
    for (const each of records) loader.prime(collection.doc(each.id), each);
    return records;
  }

  return {
    stored,
    find,
    get,
    list,
    listAmong,
    keep,
    /** Adds documents that a later step will want to the next round trip. */
    ahead: (refs: readonly DocumentReference<unknown>[]) =>
      void loader.loadMany(refs),
    refs: async (query: Query<unknown>) =>
      (await run(query.select())).map(({ref}) => ref),
    salon: () => get(data.salon, 'salon_not_found'),
    team: once(async () => keep(data.staff, await list(teamOf(data)))),
    member: (id: string) => get(data.staff.doc(id), 'staff_not_found'),
    client: (id: string) => get(data.clients.doc(id), 'client_not_found'),
    cardsOfNumber: (phone: string) =>
      list(data.clients.where('phone', '==', phone)),
    booking: (id: string) => get(data.bookings.doc(id), 'booking_not_found'),
    services: (ids: readonly string[]) =>
      Promise.all(
        ids.map(id => get(data.services.doc(id), 'service_not_found')),
      ),
  };
}

export type SalonReader = ReturnType<typeof salonReader>;
