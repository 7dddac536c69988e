import {attempt} from 'es-toolkit';
import {
  disableNetwork,
  enableNetwork,
  getAggregateFromServer,
  onSnapshot,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  sum,
  Timestamp,
  where,
} from 'firebase/firestore';
import {z} from 'zod';
import {backend} from '..';
import {record, type Tombstone, tombstone} from '../../domain/model/record';
import {type Salon, salon} from '../../domain/model/salon';
import type {Staff} from '../../domain/model/staff';
import {
  type SyncedName,
  type SyncedRecords,
  syncedSchemas,
} from '../../domain/model/synced';
import type {ResultOf} from '../../domain/operations';
import {Refusal} from '../../domain/refusal';
import type {Instant} from '../../domain/salonClock';
import type {Stamp} from '../../domain/syncCursor';
import {refuseRead, salonRef, visible} from './queries';
import {inTime, PATIENCE_MS} from './reach';
import {request} from './request';

type Observer<News> = {
  next: (news: News) => void;
  /** The listener was refused, lost the server, or cannot read what it sent. */
  fail: (error: unknown) => void;
};

type Changes<Name extends SyncedName> = {
  records: (SyncedRecords[Name] | Tombstone)[];
  /** Of all that the listener matches. */
  stamps: Stamp[];
};

const withMetadata = {includeMetadataChanges: true};

// Rounded up, a stamp compares with whole milliseconds as the exact one does.
const stamp = record.extend({
  syncedAt: z.instanceof(Timestamp).transform(at => Math.ceil(at.toMillis())),
});

const stampOf = (doc: QueryDocumentSnapshot) =>
  stamp.parse({
    id: doc.id,
    updatedAt: doc.get('updatedAt') as unknown,
    syncedAt: doc.get('syncedAt') as unknown,
  });

const stamped = (comparison: '>' | '<=', instant: Instant) =>
  where('syncedAt', comparison, Timestamp.fromMillis(instant));

const changedIn = (snapshot: QuerySnapshot) =>
  snapshot
    .docChanges()
    .filter(({type}) => type !== 'removed')
    .map(({doc}) => doc);

function recordOf<Name extends SyncedName>(
  name: Name,
  doc: QueryDocumentSnapshot,
) {
  const data = doc.data();
  return 'deleted' in data
    ? tombstone.parse(data)
    : syncedSchemas[name].parse(data);
}

let isHungUp = false;

export const syncApi = {
  /** Unlike any other operation, it is also tried while offline. */
  start: () =>
    request<ResultOf<'sync.start'>>(
      'staffApi',
      {op: 'sync.start', input: {}},
      PATIENCE_MS,
    ),

  /** Fails the reads that are waiting, and stops Firestore's own retries. */
  hangUp() {
    isHungUp = true;
    void disableNetwork(backend().db);
  },

  /** After `hangUp`, connects at once, whatever back-off had built up. */
  dial() {
    // Enabling a live connection sends its queries twice, which breaks the SDK.
    if (isHungUp) void enableNetwork(backend().db);
    isHungUp = false;
  },

  watchSalon(me: Staff, {next, fail}: Observer<Salon>) {
    let wasConfirmed = false;
    return onSnapshot(
      salonRef(me),
      withMetadata,
      snapshot => {
        if (snapshot.metadata.fromCache) {
          if (wasConfirmed) fail(new Refusal('unreachable'));
          return;
        }
        wasConfirmed = true;
        const {data, error} = salon.safeParse(snapshot.data());
        if (data) next(data);
        else fail(error);
      },
      fail,
    );
  },

  /** Passes on nothing from the cache, which may hold what she has since lost. */
  watchChanges<Name extends SyncedName>(
    me: Staff,
    name: Name,
    since: Instant,
    {next, fail}: Observer<Changes<Name>>,
  ) {
    let wasConfirmed = false;
    return onSnapshot(
      visible(me, name, stamped('>', since)),
      withMetadata,
      snapshot => {
        const news = wasConfirmed ? changedIn(snapshot) : snapshot.docs;
        wasConfirmed = !snapshot.metadata.fromCache;
        if (!wasConfirmed) return;
        const [error, changes] = attempt(() => ({
          records: news.map(doc => recordOf(name, doc)),
          stamps: snapshot.docs.map(stampOf),
        }));
        if (changes) next(changes);
        else fail(error);
      },
      fail,
    );
  },

  /** The sum of the versions stamped in a stretch, at a read per thousand. */
  async checksum(me: Staff, name: SyncedName, since: Instant, until: Instant) {
    const summing = getAggregateFromServer(
      visible(me, name, stamped('>', since), stamped('<=', until)),
      {checksum: sum('updatedAt')},
    );
    return (await inTime(summing.catch(refuseRead))).data().checksum;
  },
};
