import DataLoader from 'dataloader';
import {once} from 'es-toolkit';
import type {
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import {isLive, type Tombstone} from '../../../src/domain/model/record';
import {type RefusalCode, refuse} from '../../../src/domain/refusal';
import type {Schedule} from '../../../src/domain/schedule/hours';
import type {DateRange} from '../../../src/domain/time';
import type {SalonData} from './collections';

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

  async function list<T extends object>(query: Query<T>) {
    const {docs} = await (openTx?.().get(query) ?? query.get());
    return docs.map(snapshot => snapshot.data()).filter(live);
  }

  const salon = () => get(data.salon, 'salon_not_found');

  async function team() {
    const members = await list(data.staff.where('status', '!=', 'removed'));
    for (const each of members) loader.prime(data.staff.doc(each.id), each);
    return members;
  }

  /** With exactly one of `staffIds`, only her absences are read. */
  async function schedule(
    range: DateRange,
    staffIds: readonly string[] = [],
  ): Promise<Schedule> {
    const whose =
      staffIds.length === 1
        ? data.absences.where('staffId', '==', staffIds[0])
        : data.absences;
    const [{hours}, exceptionDays, absences] = await Promise.all([
      salon(),
      list(
        data.exceptionDays
          .where('date', '>=', range.from)
          .where('date', '<=', range.to),
      ),
      list(
        whose
          .where('toDate', '>=', range.from)
          .where('fromDate', '<=', range.to)
          .orderBy('toDate'),
      ),
    ]);
    return {hours, exceptionDays, absences};
  }

  return {
    stored,
    find,
    get,
    list,
    salon,
    schedule,
    /** Everyone but the removed. */
    team: once(team),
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
