import {groupBy, sumBy} from 'es-toolkit';
import type {Versioned} from '../../domain/model/record';
import {
  SYNCED_NAMES,
  type SyncedName,
  type SyncedRecords,
} from '../../domain/model/synced';

export type Records = {[Name in SyncedName]: SyncedRecords[Name][]};

/** Some 50 kB, where Android cannot read a row of 2 MB. */
const RECORDS_PER_ROW = 64;

function hashOf(id: string) {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (Math.imul(hash, 131) + id.charCodeAt(index)) >>> 0;
  }
  return hash;
}

/** Changes when any of a row's records does, whatever their order. */
export const fingerprintOf = (records: readonly Versioned[]) =>
  sumBy(records, ({id, updatedAt}) => hashOf(id) + updatedAt);

/** A record keeps its row until the number of rows doubles. */
function spread(group: string, records: readonly Versioned[]) {
  const needed = Math.ceil(records.length / RECORDS_PER_ROW);
  const count = 2 ** Math.ceil(Math.log2(needed));
  return Object.entries(
    groupBy(records, ({id}) => `${group}/${hashOf(id) % count}`),
  );
}

/**
 * Cuts the records into rows, each named after its collection first. Bookings
 * go by date, so a day that leaves the window touches no other.
 */
export const rowsOf = (records: Records) =>
  SYNCED_NAMES.flatMap(name =>
    name === 'bookings'
      ? Object.entries(groupBy(records.bookings, ({date}) => date)).flatMap(
          ([date, bookings]) => spread(`${name}/${date}`, bookings),
        )
      : spread(name, records[name]),
  );
