import {z} from 'zod';

import {INBOX_KEPT_MS} from './messages/inbox';
import {instant} from './model/fields';
import type {Versioned} from './model/record';
import type {Staff} from './model/staff';
import type {SyncedName} from './model/synced';
import {seesOwnPartOf} from './permissions';
import type {Instant} from './salonClock';
import {MINUTE_MS} from './time';

/** Stamps are not in commit order: a write may appear this long after its own. */
export const OVERLAP_MS = 2 * MINUTE_MS;

/** Up to this many records are cheaper to read again than to check. */
const FEW = 3;

/** How far a device has read one collection. */
export const syncCursor = z.object({
  /** The part of the collection that it speaks of. */
  scope: z.string(),
  /** All that is stamped up to here is on the device. */
  since: instant,
  /**
   * What the device holds beyond that, if it is much, as after an import.
   * While the server's checksum agrees, it need not be read again.
   */
  burst: z.object({until: instant, checksum: z.number()}).nullable(),
});

export type SyncCursor = z.infer<typeof syncCursor>;
export type Stamp = Versioned & {syncedAt: Instant};

export const scopeOf = (me: Staff, name: SyncedName) =>
  seesOwnPartOf(me, name) ? `own ${me.viewVersion}` : 'all';

export const cursorAt = (
  me: Staff,
  name: SyncedName,
  since: Instant,
): SyncCursor => ({scope: scopeOf(me, name), since, burst: null});

/** After this long, the server may have purged the news of a deletion. */
export const isOutdated = ({since}: SyncCursor, databaseTime: Instant) =>
  since < databaseTime - INBOX_KEPT_MS;

export const listensFrom = ({since, burst}: SyncCursor) =>
  burst?.until ?? since;

/** Whether a write can still turn up in the stretch that listening skips. */
export const isUnsettled = ({burst}: SyncCursor, databaseTime: Instant) =>
  !!burst && burst.until > databaseTime - OVERLAP_MS;

/** Any write changes it. Summed exactly and rounded once, as the server's is. */
const checksumOf = (stamps: readonly Stamp[]) =>
  Number(stamps.reduce((sum, {updatedAt}) => sum + BigInt(updatedAt), 0n));

/**
 * The cursor of a listener that began at `start` after `databaseTime`, and
 * whose whole answer is now `stamps`.
 */
export function advanced(
  start: SyncCursor,
  stamps: readonly Stamp[],
  databaseTime: Instant,
): SyncCursor {
  const from = listensFrom(start);
  const until = stamps.reduce((at, each) => Math.max(at, each.syncedAt), from);
  if (start.burst && isUnsettled(start, databaseTime)) {
    const checksum = start.burst.checksum + checksumOf(stamps);
    return {...start, burst: {until, checksum}};
  }

  const since = Math.max(from, Math.max(databaseTime, until) - OVERLAP_MS);
  const recent = stamps.filter(({syncedAt}) => syncedAt > since);
  return {
    ...start,
    since,
    burst: recent.length > FEW ? {until, checksum: checksumOf(recent)} : null,
  };
}
