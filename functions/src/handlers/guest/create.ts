import {newBooking} from '../../../../src/domain/bookings/create';
import {takeOffer} from '../../../../src/domain/guest/freeTimes';
import {
  type Appointment,
  guestAct,
  guestView,
  onlineStatus,
} from '../../../../src/domain/guest/guestBooking';
import {offersFor} from '../../../../src/domain/guest/menu';
import {
  matchCard,
  MAX_UPCOMING_BOOKINGS,
  refuseIfBarred,
  refuseIfOverLimit,
} from '../../../../src/domain/guest/numberRules';
import type {GuestInput} from '../../../../src/domain/operations/guest';
import {refuse} from '../../../../src/domain/refusal';
import {toLocal} from '../../../../src/domain/salonClock';
import {commitBookings} from '../../data/commitBookings';
import {attachManageLink, isStillHers} from '../../data/manageLinks';
import type {SalonTransaction} from '../../data/salonScope';
import {atSlug} from '../../data/slugs';
import {transactInTurn} from '../../data/turns';
import {keyedDigest} from '../../digest';
import type {GuestHandlers} from '../../gate/calls';
import {verifiedPhone} from '../../gate/guestToken';
import {readAppointment} from './manage';
import {readSearch, readVisit, type VisitRecords} from './reads';

type Request = GuestInput<'booking.create'> & {phone: string; digest: string};

/** The cards with this number, provided that it may book once more. */
async function admitNumber(transaction: SalonTransaction, phone: string) {
  const {data, read, now} = transaction;
  const cards = await read.cardsOfNumber(phone);
  refuseIfBarred(cards);
  const upcoming = data.bookings
    .where('source', '==', 'online')
    .where('date', '>=', toLocal(now).date)
    .limit(MAX_UPCOMING_BOOKINGS);
  const clientIds = cards.map(({id}) => id);
  refuseIfOverLimit(await read.listAmong(upcoming, 'clientId', clientIds), now);
  return cards;
}

async function book(
  transaction: SalonTransaction,
  request: Request,
  {salon, services, team}: VisitRecords,
): Promise<Appointment> {
  const {salonId, data, now} = transaction;
  const {id, date, time, fullName, phone} = request;
  const [search, cardsOfNumber] = await Promise.all([
    readSearch(transaction, offersFor(services, team), {from: date, to: date}),
    admitNumber(transaction, phone),
  ]);
  const {member, lines} = takeOffer(
    search,
    request,
    request.maxPriceHuf ?? undefined,
  );
  const smsOptIn = request.smsOptIn ?? true;
  const {clientId, cards} = matchCard(
    cardsOfNumber,
    {id: data.clients.doc().id, salonId, fullName, phone, smsOptIn},
    now,
  );
  const booking = newBooking(
    {
      id,
      salonId,
      clientId,
      staffId: member.id,
      date,
      time,
      services: lines,
      status: onlineStatus(salon.settings),
      source: 'online',
      createdByRequest: request.digest,
    },
    guestAct(now),
  );
  await commitBookings(transaction, [{before: null, after: booking}], {cards});
  return {booking, salon, member, services};
}

/** A retry gets what its first attempt made, and nobody else gets that. */
async function bookOnce(transaction: SalonTransaction, request: Request) {
  const {data, read} = transaction;
  const [stored, visit] = await Promise.all([
    read.find(data.bookings.doc(request.id)),
    readVisit(transaction, request),
  ]);
  if (!stored) return book(transaction, request, visit);
  return stored.createdByRequest === request.digest && isStillHers(stored, 0)
    ? readAppointment(transaction, stored)
    : refuse('already_saved');
}

export const createBooking: GuestHandlers['booking.create'] = (
  input,
  context,
) =>
  atSlug(context, input.slug, scope => {
    const {fullName, serviceIds, staffId, date, time} = input;
    const phone = verifiedPhone(context, scope.salonId, input.token);
    const asked = [phone, fullName, serviceIds, staffId, date, time];
    const request = {...input, phone, digest: keyedDigest(context, asked)};

    return transactInTurn(scope, async transaction => {
      const appointment = await bookOnce(transaction, request);
      const {booking} = appointment;
      return {
        status: booking.status,
        staffId: booking.staffId,
        link: attachManageLink(transaction, booking),
        booking: guestView(appointment, transaction.now),
      };
    });
  });
