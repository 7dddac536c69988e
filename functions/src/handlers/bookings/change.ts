import {mapAsync, omit} from 'es-toolkit';

import type {ClashPolicy} from '../../../../src/domain/bookings/placement';
import {isOpen} from '../../../../src/domain/bookings/status';
import type {Act, Booking} from '../../../../src/domain/model/booking';
import type {Staff} from '../../../../src/domain/model/staff';
import {canSeeColumn, demand} from '../../../../src/domain/permissions';
import {refuse} from '../../../../src/domain/refusal';
import type {Instant} from '../../../../src/domain/salonClock';
import type {SalonData} from '../../data/collections';
import {commitBookings} from '../../data/commitBookings';
import {placeBookings} from '../../data/placeBookings';
import type {SalonTransaction} from '../../data/salonScope';
import {digest} from '../../digest';
import type {MemberTransaction} from '../../gate/calls';

type Flag = 'following' | 'quiet' | 'override' | 'skipClashes';

type ChangeRequest = Pick<Booking, 'id' | 'updatedAt'> &
  Partial<Record<Flag, boolean | null>>;

/** Gives a booking back untouched to leave it out. */
type Change = (booking: Booking, act: Act) => Booking | Promise<Booking>;

/** A retry starts over, without what was answered to a warning. */
export const withoutAnswers = (input: ClashPolicy) =>
  omit(input, ['override', 'skipClashes']);

export const actOf = (member: Staff, now: Instant): Act => ({
  at: now,
  by: {kind: 'member', staffId: member.id},
});

async function laterInSeries({data, read}: SalonTransaction, first: Booking) {
  if (!first.seriesId) return [];
  const {bookingIds} = await read.get(
    data.series.doc(first.seriesId),
    'booking_not_found',
  );
  const laterIds = bookingIds.slice(bookingIds.indexOf(first.id) + 1);
  return Promise.all(laterIds.map(read.booking));
}

/** Reads what the change needs. */
type Prepare<Input> = (
  input: Input,
  first: Booking,
  transaction: MemberTransaction,
) => Change | Promise<Change>;

/**
 * A handler that changes the booking that the caller saw, and with `following`
 * the open ones after it in its series.
 */
export const changeBookings = <Input extends ChangeRequest>(
  prepare: Prepare<Input>,
) => ({
  needs: ({id}: Input, data: SalonData) => [data.bookings.doc(id), data.salon],

  async run(input: Input, transaction: MemberTransaction) {
    const {member, read, now} = transaction;
    const maySee = ({staffId}: Booking) => canSeeColumn(member, staffId);
    const first = await read.booking(input.id);
    demand(maySee(first));
    const later = input.following
      ? (await laterInSeries(transaction, first)).filter(maySee)
      : [];

    const request = digest(member.id, withoutAnswers(input));
    if (first.updatedAt !== input.updatedAt) {
      // A retry is stale too, by its own first attempt.
      const bookings = [first, ...later].filter(
        booking => booking.changedByRequest === request,
      );
      return bookings.includes(first) ? {bookings} : refuse('conflict');
    }

    const change = await prepare(input, first, transaction);
    const act = actOf(member, now);
    const proposed = await mapAsync(
      [first, ...later.filter(({status}) => isOpen(status))],
      async before => ({before, after: await change(before, act)}),
    );
    const changes = proposed.filter(({before, after}) => before !== after);
    if (changes.length === 0) return {bookings: [first]};

    const options = {...input, isSeries: changes.length > 1, request};
    const placed = await placeBookings(transaction, changes, options);
    return {bookings: await commitBookings(transaction, placed, options)};
  },
});
