import {compact, isEqual, uniq} from 'es-toolkit';

import {withChangeCounted} from '../../../src/domain/bookings/clientFigures';
import type {NewsOptions} from '../../../src/domain/messages/news';
import type {Booking, BookingChange} from '../../../src/domain/model/booking';
import type {Client} from '../../../src/domain/model/client';
import {nextVersion, revised} from '../../../src/domain/model/record';
import {can} from '../../../src/domain/permissions';
import {prepareGuestActivity} from '../messaging/queueing/guestActivity';
import {prepareGuestMessages} from '../messaging/queueing/guestQueue';
import {prepareSheets} from './monthSheets';
import type {SalonTransaction} from './salonScope';

type CommitOptions = NewsOptions & {
  /** Cards that this transaction makes or edits, saved along with the rest. */
  cards?: readonly Client[];
  /** A digest of the request, by which a retry of it is known. */
  request?: string;
};

async function readCards(
  {data, read}: SalonTransaction,
  changes: readonly BookingChange[],
  given: readonly Client[],
) {
  const ids = uniq(
    compact(
      changes.flatMap(({before, after}) => [before?.clientId, after.clientId]),
    ),
  ).filter(id => !given.some(card => card.id === id));
  const found = await Promise.all(
    ids.map(id => read.find(data.clients.doc(id))),
  );
  return [...given, ...compact(found)];
}

/** No listener hears of a booking that leaves its query, so say it outright. */
async function prepareViews(
  {tx, data, read, now}: SalonTransaction,
  changes: readonly BookingChange[],
) {
  const losers = changes.flatMap(({before, after}) =>
    before && before.staffId !== after.staffId ? [before.staffId] : [],
  );
  const members = await Promise.all(uniq(losers).map(read.member));
  return () => {
    for (const member of members) {
      if (can(member, 'seeAllBookings')) continue;
      const viewVersion = member.viewVersion + 1;
      tx.set(data.staff.doc(member.id), revised(member, {viewVersion}, now));
    }
  };
}

/**
 * The one write path: saves changes to bookings with all that derives from
 * them. It reads before it writes, so the caller must not have written yet.
 */
export async function commitBookings(
  transaction: SalonTransaction,
  proposed: readonly BookingChange[],
  {cards: given = [], request = '', ...news}: CommitOptions = {},
): Promise<Booking[]> {
  const {tx, data, now} = transaction;
  const [cards, ...writes] = await Promise.all([
    readCards(transaction, proposed, given),
    prepareSheets(transaction, proposed),
    prepareViews(transaction, proposed),
    prepareGuestMessages(transaction, proposed, news),
  ]);
  const changes = proposed.map(({before, after}) => ({
    before,
    after: {
      ...after,
      clientName: cards.find(({id}) => id === after.clientId)?.fullName ?? null,
      changedByRequest: request,
      updatedAt: nextVersion(before ?? undefined, now),
    },
  }));
  writes.push(await prepareGuestActivity(transaction, changes));

  for (const write of writes) write();
  for (const {after} of changes) tx.set(data.bookings.doc(after.id), after);
  for (const card of cards) {
    const counted = changes.reduce(withChangeCounted, card);
    if (given.includes(card) || !isEqual(counted, card)) {
      tx.set(data.clients.doc(card.id), revised(counted, {}, now));
    }
  }
  return changes.map(({after}) => after);
}
