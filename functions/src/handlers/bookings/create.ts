import {compact, uniq} from 'es-toolkit';

import {newBooking} from '../../../../src/domain/bookings/create';
import {adjusted, linesFor} from '../../../../src/domain/bookings/lines';
import {occurrencesOf} from '../../../../src/domain/bookings/recurrence';
import type {CheckedInput} from '../../../../src/domain/operations';
import {canSeeColumn} from '../../../../src/domain/permissions';
import {refuse} from '../../../../src/domain/refusal';
import type {SalonData} from '../../data/collections';
import {commitBookings} from '../../data/commitBookings';
import {sheetRefAt} from '../../data/monthSheets';
import {placeBookings} from '../../data/placeBookings';
import type {SalonTransaction} from '../../data/salonScope';
import {digest} from '../../digest';
import type {DiaryHandler, MemberTransaction} from '../../gate/calls';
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

const bookingRefs = (input: Input, data: SalonData) =>
  uniq([input, ...planOccurrences(input).places].map(({id}) => id)).map(id =>
    data.bookings.doc(id),
  );

const needs = (input: Input, data: SalonData) => [
  data.salon,
  data.revisions.setup,
  data.series.doc(input.id),
  data.staff.doc(input.staffId),
  ...input.serviceIds.map(id => data.services.doc(id)),
  ...compact([input.clientId]).map(id => data.clients.doc(id)),
  ...bookingRefs(input, data),
  ...planOccurrences(input).places.map(place => sheetRefAt(data, place)),
];

/** Whatever is already stored under the ids that this request would use. */
async function alreadyStored(input: Input, {data, read}: SalonTransaction) {
  const series = await read.find(data.series.doc(input.id));
  const refs =
    series?.bookingIds.map(id => data.bookings.doc(id)) ??
    bookingRefs(input, data);
  return compact(await Promise.all(refs.map(ref => read.find(ref))));
}

async function run(input: Input, transaction: MemberTransaction) {
  const {member: caller, salonId, tx, data, now} = transaction;
  const {id, clientId = null, recurrence, walkIn} = input;
  const {places, truncated} = planOccurrences(input);
  const request = digest(withoutAnswers(input));

  // A retry succeeds even if what it chose has gone since.
  const stored = await alreadyStored(input, transaction);
  if (stored[0]) {
    if (stored[0].createdByRequest !== request) refuse('already_saved');
    const bookings = stored.filter(({staffId}) =>
      canSeeColumn(caller, staffId),
    );
    return {bookings, truncated};
  }

  const choose = choicesOf(caller, transaction);
  const member = await choose.column(input.staffId);
  if (clientId) await visibleClient(caller, transaction, clientId);
  const services = await choose.services(input.serviceIds);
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
      actOf(caller, now),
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
}

export const createBooking: DiaryHandler<'booking.create'> = {needs, run};
