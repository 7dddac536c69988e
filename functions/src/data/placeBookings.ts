import {uniq} from 'es-toolkit';

import {
  claimsTime,
  type ClashPolicy,
  place,
} from '../../../src/domain/bookings/placement';
import type {BookingChange} from '../../../src/domain/model/booking';
import {bookableRota} from '../../../src/domain/team/members';
import {sheetsAt} from './monthSheets';
import type {SalonTransaction} from './salonScope';
import {recallSchedule} from './setup';
import {unpackHolds} from './sheetFormat';

/** Checks changes against the diary as this transaction sees it. */
export async function placeBookings(
  transaction: SalonTransaction,
  changes: readonly BookingChange[],
  policy: ClashPolicy,
) {
  const {read} = transaction;
  const claims = changes.filter(claimsTime).map(({after}) => after);
  const dates = claims.map(({date}) => date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return changes;

  const staffIds = uniq(claims.map(({staffId}) => staffId));
  const [members, sheets, schedule] = await Promise.all([
    Promise.all(staffIds.map(read.member)),
    sheetsAt(transaction, claims),
    recallSchedule(transaction, {from, to}, staffIds),
  ]);
  const holds = sheets.flatMap(unpackHolds);
  return place(
    changes,
    {members: members.map(bookableRota), schedule, holds},
    policy,
  );
}
