import {isOpen, withStatus} from '../../../../src/domain/bookings/status';
import {freeTimes, takeOffer} from '../../../../src/domain/guest/freeTimes';
import {
  type Appointment,
  guestAct,
  guestView,
  isChangeable,
  isMovable,
  movedByGuest,
} from '../../../../src/domain/guest/guestBooking';
import {offerOf} from '../../../../src/domain/guest/menu';
import {refuseIfBarred} from '../../../../src/domain/guest/numberRules';
import type {Booking} from '../../../../src/domain/model/booking';
import type {Client} from '../../../../src/domain/model/client';
import {refuse} from '../../../../src/domain/refusal';
import type {DateRange} from '../../../../src/domain/time';
import type {Context} from '../../context';
import {commitBookings} from '../../data/commitBookings';
import {findManageLink, linkedBooking} from '../../data/manageLinks';
import {
  type SalonScope,
  salonScope,
  type SalonTransaction,
} from '../../data/salonScope';
import {transactInTurn} from '../../data/turns';
import type {GuestHandlers} from '../../gate/calls';
import {readSearch} from './reads';

type Change = {
  /** True for a retry, which succeeds even once the deadline has passed. */
  isMade: (booking: Booking) => boolean;
  make: (
    appointment: Appointment,
    transaction: SalonTransaction,
    card: Client,
  ) => Booking | Promise<Booking>;
};

export async function readAppointment(
  {read}: SalonScope,
  booking: Booking,
): Promise<Appointment> {
  const [salon, member, services] = await Promise.all([
    read.salon(),
    read.member(booking.staffId),
    read.services(booking.services.map(line => line.serviceId)),
  ]);
  return {booking, salon, member, services};
}

/** Changes nothing, since chat apps open links to make their previews. */
export async function openLink(context: Context, link: string) {
  const stored = await findManageLink(context, link);
  const scope = salonScope(context, stored.salonId);
  const {booking} = await linkedBooking(scope, stored);
  return {scope, appointment: await readAppointment(scope, booking)};
}

async function changeLinked(context: Context, link: string, change: Change) {
  const stored = await findManageLink(context, link);
  return transactInTurn(
    salonScope(context, stored.salonId),
    async transaction => {
      const {now} = transaction;
      const {booking: before, card} = await linkedBooking(transaction, stored);
      const appointment = await readAppointment(transaction, before);
      if (change.isMade(before)) return guestView(appointment, now);
      if (!isChangeable(appointment, now)) refuse('past_deadline');

      const after = await change.make(appointment, transaction, card);
      await commitBookings(transaction, [{before, after}]);
      return guestView({...appointment, booking: after}, now);
    },
  );
}

/** A move keeps the member, and the lengths and prices that were agreed. */
function readMoveSearch(
  scope: SalonScope,
  appointment: Appointment,
  range: DateRange,
) {
  if (!isMovable(appointment)) refuse('not_movable');
  const {booking, member} = appointment;
  const offer = offerOf(member, booking.services);
  return readSearch(scope, [offer], range, booking.id);
}

export const getBooking: GuestHandlers['booking.get'] = async (
  {link},
  context,
) => guestView((await openLink(context, link)).appointment, context.clock());

export const slotsForMove: GuestHandlers['booking.slots'] = async (
  input,
  context,
) => {
  const {scope, appointment} = await openLink(context, input.link);
  const now = context.clock();
  if (!isChangeable(appointment, now)) refuse('past_deadline');
  return freeTimes(await readMoveSearch(scope, appointment, input), now);
};

export const moveBooking: GuestHandlers['booking.move'] = (
  {link, ...slot},
  context,
) =>
  changeLinked(context, link, {
    isMade: ({status, date, time}) =>
      isOpen(status) && date === slot.date && time === slot.time,
    async make(appointment, transaction, card) {
      const range = {from: slot.date, to: slot.date};
      const [search, cardsOfNumber] = await Promise.all([
        readMoveSearch(transaction, appointment, range),
        card.phone ? transaction.read.cardsOfNumber(card.phone) : [card],
      ]);
      refuseIfBarred(cardsOfNumber);
      takeOffer(search, slot);
      return movedByGuest(appointment, slot, transaction.now);
    },
  });

export const cancelBooking: GuestHandlers['booking.cancel'] = (
  {link},
  context,
) =>
  changeLinked(context, link, {
    isMade: ({status}) => status === 'cancelled',
    make: ({booking}, {now}) => withStatus(booking, 'cancelled', guestAct(now)),
  });
