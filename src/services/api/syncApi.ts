import {onSnapshot, Timestamp, where} from 'firebase/firestore';
import {z} from 'zod';
import {type Tombstone, tombstone} from '../../domain/model/record';
import {type Salon, salon} from '../../domain/model/salon';
import type {Staff} from '../../domain/model/staff';
import {
  type SyncedName,
  type SyncedRecords,
  syncedSchemas,
} from '../../domain/model/synced';
import type {Instant} from '../../domain/salonClock';
import {salonRef, visible} from './queries';
import {operation} from './request';

type Observer<News> = {
  next: (news: News) => void;
  /** The listener was refused, or has lost the server. */
  lost: () => void;
};

type Changes<Name extends SyncedName> = {
  records: (SyncedRecords[Name] | Tombstone)[];
  latest: Instant;
  /** False while the server has yet to confirm that these are all. */
  isComplete: boolean;
};

const stamp = z.instanceof(Timestamp);
const withMetadata = {includeMetadataChanges: true};

export const syncApi = {
  start: () => operation('sync.start')({}),

  watchSalon: (me: Staff, {next, lost}: Observer<Salon>) =>
    onSnapshot(
      salonRef(me),
      withMetadata,
      snapshot =>
        snapshot.metadata.fromCache || !snapshot.exists()
          ? lost()
          : next(salon.parse(snapshot.data())),
      lost,
    ),

  watchChanges: <Name extends SyncedName>(
    me: Staff,
    name: Name,
    since: Instant,
    {next, lost}: Observer<Changes<Name>>,
  ) =>
    onSnapshot(
      visible(me, name, where('syncedAt', '>', Timestamp.fromMillis(since))),
      withMetadata,
      snapshot => {
        const changed = snapshot
          .docChanges()
          .filter(({type}) => type !== 'removed')
          .map(({doc}) => doc.data());
        next({
          records: changed.map(data =>
            'deleted' in data
              ? tombstone.parse(data)
              : syncedSchemas[name].parse(data),
          ),
          latest: changed.reduce<Instant>(
            (latest, data) =>
              Math.max(latest, stamp.parse(data.syncedAt).toMillis()),
            since,
          ),
          isComplete: !snapshot.metadata.fromCache,
        });
      },
      lost,
    ),
};
