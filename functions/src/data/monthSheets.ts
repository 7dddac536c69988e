import {compact, isEqual, uniqBy} from 'es-toolkit';

import {sheetEntryOf} from '../../../src/domain/bookings/sheetEntry';
import type {Booking, BookingChange} from '../../../src/domain/model/booking';
import {occupancyOf} from '../../../src/domain/schedule/occupancy';
import {type DateRange, monthOf, monthsIn} from '../../../src/domain/time';
import type {SalonData} from './collections';
import {recall} from './recall';
import type {SalonScope, SalonTransaction} from './salonScope';
import {
  packSheet,
  type SheetKey,
  unpackEntries,
  unpackHolds,
} from './sheetFormat';

type Place = Pick<Booking, 'staffId' | 'date'>;

export const sheetId = ({staffId, month}: SheetKey) => `${staffId}_${month}`;

const sheetKeyOf = ({staffId, date}: Place): SheetKey => ({
  staffId,
  month: monthOf(date),
});

const sheetRef = (data: SalonData, key: SheetKey) =>
  data.monthSheets.doc(sheetId(key));

export const sheetRefAt = (data: SalonData, place: Place) =>
  sheetRef(data, sheetKeyOf(place));

const readSheets = ({data, read}: SalonScope, keys: readonly SheetKey[]) =>
  Promise.all(
    uniqBy(keys, sheetId).map(
      async key => (await read.find(sheetRef(data, key))) ?? packSheet(key, []),
    ),
  );

/** The sheets that hold these members' days. */
export const sheetsAt = (scope: SalonScope, places: readonly Place[]) =>
  readSheets(scope, places.map(sheetKeyOf));

/** These members' sheets for each month that the range touches. */
export const sheetsCovering = (
  scope: SalonScope,
  staffIds: readonly string[],
  range: DateRange,
) =>
  readSheets(
    scope,
    monthsIn(range).flatMap(month =>
      staffIds.map(staffId => ({staffId, month})),
    ),
  );

/** A transaction reads the sheets themselves, since it has to lock them. */
export async function readOccupancy(
  scope: SalonScope | SalonTransaction,
  staffIds: readonly string[],
  range: DateRange,
  except: readonly string[],
) {
  async function load() {
    const sheets = await sheetsCovering(scope, staffIds, range);
    const holds = sheets.flatMap(unpackHolds);
    return {value: occupancyOf(holds, except), records: holds.length};
  }
  if ('tx' in scope) return (await load()).value;
  const subject = [monthsIn(range), staffIds, except].map(String);
  return recall(scope, 'diary', subject, load);
}

export async function prepareSheets(
  transaction: SalonTransaction,
  changes: readonly BookingChange[],
) {
  const {tx, data} = transaction;
  const places = compact(changes.flatMap(({before, after}) => [before, after]));
  const sheets = await sheetsAt(transaction, places);
  const entries = changes.map(({after}) => sheetEntryOf(after));
  const changedIds = new Set(entries.map(({id}) => id));

  return () => {
    for (const sheet of sheets) {
      const id = sheetId(sheet);
      const updated = packSheet(sheet, [
        ...unpackEntries(sheet).filter(entry => !changedIds.has(entry.id)),
        ...entries.filter(entry => sheetId(sheetKeyOf(entry)) === id),
      ]);
      if (!isEqual(updated, sheet)) tx.set(sheetRef(data, sheet), updated);
    }
  };
}
