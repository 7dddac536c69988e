import {noop} from 'es-toolkit';

import {newBooking} from '../../../../src/domain/bookings/create';
import {adjusted, linesFor} from '../../../../src/domain/bookings/lines';
import {occurrencesOf} from '../../../../src/domain/bookings/recurrence';
import type {CheckedInput} from '../../../../src/domain/operations';
import {canSeeColumn} from '../../../../src/domain/permissions';
import {refuse} from '../../../../src/domain/refusal';
import {commitBookings} from '../../data/commitBookings';
import {sheetsAt} from '../../data/monthSheets';
import {placeBookings} from '../../data/placeBookings';
import type {SalonTransaction} from '../../data/salonScope';
import {transactInTurn} from '../../data/turns';
import {digest} from '../../digest';
import type {Handler} from '../../gate/calls';
import {visibleClient} from '../visible';
import {actOf, withoutAnswers} from './change';
import {choicesOf} from './choices';

type Input = CheckedInput<'booking.create'>;

function planOccurrences({id, date, staffId, recurrence}: Input) {
  if (!recurrence) return {places: [{id, date, staffId}], truncated: false};
  const {dates, truncated} = occurrencesOf(date, recurrence);
  const places = dates.map((day, index) => ({
    id: `${id}-${index + 1}`,
    date: day,
    staffId,
  }));
  return {places, truncated};
}

/** Whatever is already stored under the ids that this request would use. */
async function alreadyStored(
  {data, read}: SalonTransaction,
  id: string,
  occurrenceIds: string[],
) {
  const find = (ids: Iterable<string>) =>
    Promise.all([...ids].map(each => read.find(data.bookings.doc(each))));
  const [series, direct] = await Promise.all([
    read.find(data.series.doc(id)),
    find(new Set([id, ...occurrenceIds])),
  ]);
  const found = series ? await find(series.bookingIds) : direct;
  return found.filter(booking => booking !== undefined);
}

export const createBooking: Handler<'booking.create'> = (input, call) =>
  transactInTurn(call, async transaction => {
    const {salonId, tx, data} = transaction;
    const {id, clientId = null, recurrence, walkIn} = input;
    const {places, truncated} = planOccurrences(input);
    const choose = choicesOf(call.member, transaction);
    const request = digest(withoutAnswers(input));

    // All that the steps below will need, asked for in one round trip.
    const chosen = Promise.all([
      choose.column(input.staffId),
      choose.services(input.serviceIds),
      clientId
        ? visibleClient(call.member, transaction, clientId)
        : Promise.resolve(),
      transaction.read.salon(),
      sheetsAt(transaction, places),
    ]);
    const [stored] = await Promise.all([
      alreadyStored(
        transaction,
        id,
        places.map(place => place.id),
      ),
      // A retry succeeds even if what it chose has gone since.
      chosen.catch(noop),
    ]);
    if (stored[0]) {
      if (stored[0].createdByRequest !== request) refuse('already_saved');
      const bookings = stored.filter(({staffId}) =>
        canSeeColumn(call.member, staffId),
      );
      return {bookings, truncated};
    }

    const [member, services] = await chosen;
    const drafts = places.map(place => ({
      before: null,
      after: newBooking(
        {
          ...place,
          salonId,
          clientId,
          walkInName: clientId ? null : (input.walkInName ?? null),
          time: input.time,
          services: adjusted(linesFor(services, member), input.adjustments),
          status: walkIn ? 'arrived' : 'confirmed',
          source: walkIn ? 'walkin' : 'staff',
          seriesId: recurrence ? id : null,
          note: input.note,
          notify: input.notify,
          createdByRequest: request,
        },
        actOf(call, transaction),
      ),
    }));
    const isSeries = Boolean(recurrence);
    const placed = await placeBookings(transaction, drafts, {
      ...input,
      isSeries,
    });
    const bookings = await commitBookings(transaction, placed, {isSeries});
    if (recurrence) {
      const bookingIds = bookings.map(booking => booking.id);
      tx.create(data.series.doc(id), {id, rule: recurrence, bookingIds});
    }
    return {bookings, truncated};
  });
