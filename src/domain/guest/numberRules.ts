import {isOpen} from '../bookings/status';
import {newClient} from '../clients/cards';
import {strictestRules} from '../clients/sharedNumber';
import type {Booking} from '../model/booking';
import type {Client} from '../model/client';
import {nameKey} from '../names';
import {refuse} from '../refusal';
import type {Instant} from '../salonClock';

// One phone number may be on several cards: a mother books for her children.

export const MAX_OPEN_BOOKINGS = 5;
/** Cancelled ones count here, so booking and cancelling cannot go on for ever. */
export const MAX_UPCOMING_BOOKINGS = 15;

type Guest = Pick<Client, 'id' | 'salonId' | 'fullName' | 'phone' | 'smsOptIn'>;

export function refuseIfBarred(cardsOfNumber: readonly Client[]) {
  if (strictestRules(cardsOfNumber).barredOnline) refuse('online_barred');
}

export function refuseIfOverLimit(
  onlineBookings: readonly Booking[],
  now: Instant,
) {
  const open = onlineBookings.filter(
    ({status, end}) => isOpen(status) && Date.parse(end) > now,
  );
  if (
    open.length >= MAX_OPEN_BOOKINGS ||
    onlineBookings.length >= MAX_UPCOMING_BOOKINGS
  ) {
    refuse('too_many_bookings');
  }
}

/**
 * The guest's card, and the cards to save with her booking. All that she can
 * change on a card that exists is to stop the texts to her number.
 */
export function matchCard(
  cardsOfNumber: readonly Client[],
  guest: Guest,
  now: Instant,
): {clientId: string; cards: Client[]} {
  const optedOut = cardsOfNumber
    .filter(card => card.smsOptIn && !guest.smsOptIn)
    .map(card => ({...card, smsOptIn: false}));
  const known = cardsOfNumber.find(
    card => nameKey(card.fullName) === nameKey(guest.fullName),
  );
  if (known) return {clientId: known.id, cards: optedOut};

  const smsOptIn = [guest, ...cardsOfNumber].every(each => each.smsOptIn);
  const card = newClient({...guest, smsOptIn}, now);
  return {clientId: card.id, cards: [card, ...optedOut]};
}
