import {isEqual, uniqBy} from 'es-toolkit';
import {sheetEntryOf} from '../../../src/domain/bookings/sheetEntry';
import {monthAround, monthOf} from '../../../src/domain/time';
import type {SalonData} from './collections';
import {sheetId} from './monthSheets';
import {packSheet, type SheetKey} from './sheetFormat';
import {runTransaction} from './transaction';

const datesOf = ({month}: SheetKey) => monthAround(`${month}-01`);

/** Leaps from each member's month to the next one that has a booking. */
async function bookedKeys({bookings}: SalonData) {
  const inOrder = bookings.orderBy('staffId').orderBy('date').limit(1);
  const keys: SheetKey[] = [];
  let [next] = (await inOrder.get()).docs;
  while (next) {
    const {staffId, date} = next.data();
    const key = {staffId, month: monthOf(date)};
    keys.push(key);
    [next] = (await inOrder.startAfter(staffId, datesOf(key).to).get()).docs;
  }
  return keys;
}

/** Goes by the documents' names, since their fields may be what is damaged. */
async function storedKeys({monthSheets}: SalonData) {
  const {docs} = await monthSheets.select().get();
  return docs.flatMap(({id}) => {
    const [, staffId, month] = /^(.+)_(\d{4}-\d\d)$/.exec(id) ?? [];
    return staffId && month ? {staffId, month} : [];
  });
}

/**
 * Whether the sheet agrees with its bookings. Each change to one of them takes
 * the sheet too, so it comes wholly before this transaction or wholly after.
 */
const checkSheet = (data: SalonData, key: SheetKey, rebuild: boolean) =>
  runTransaction(data, async (read, tx) => {
    const ref = data.monthSheets.doc(sheetId(key));
    const {from, to} = datesOf(key);
    const stored = (await read.stored(ref)) ?? packSheet(key, []);
    const bookings = await read.list(
      data.bookings
        .where('staffId', '==', key.staffId)
        .where('date', '>=', from)
        .where('date', '<=', to),
    );
    const right = packSheet(key, bookings.map(sheetEntryOf));
    const isRight = isEqual(stored, right);
    if (!isRight && rebuild) tx.set(ref, right);
    return isRight;
  });

/**
 * Compares a salon's month sheets with its bookings, one sheet at a time so
 * that the salon can go on working. `rebuild` replaces the wrong ones.
 */
export async function checkSheets(data: SalonData, {rebuild = false} = {}) {
  const found = await Promise.all([bookedKeys(data), storedKeys(data)]);
  const keys = uniqBy(found.flat(), sheetId);
  const wrong: string[] = [];
  for (const key of keys) {
    if (!(await checkSheet(data, key, rebuild))) wrong.push(sheetId(key));
  }
  return {checked: keys.length, wrong: wrong.sort()};
}
