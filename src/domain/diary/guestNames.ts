import {shortNameOf} from '../clients/cards';
import type {Booking} from '../model/booking';
import type {Client} from '../model/client';
import {guessShortName, tellApart} from '../names';

/** Null for a deleted client, and for a walk-in who gave no name. */
export const guestNameOf = (booking: Booking, card: Client | undefined) =>
  booking.clientDeleted
    ? null
    : (card?.fullName ?? booking.clientName ?? booking.walkInName);

/** The same for all of one guest's bookings. */
export const guestKeyOf = (booking: Booking) => booking.clientId ?? booking.id;

/** The short names of one day's guests, by their key. */
export function shortNamesOf(
  day: readonly Booking[],
  cards: ReadonlyMap<string, Client>,
) {
  return tellApart(
    day.flatMap(booking => {
      const card = booking.clientId ? cards.get(booking.clientId) : undefined;
      const name = guestNameOf(booking, card);
      if (!name) return [];
      return {
        id: guestKeyOf(booking),
        shortName: card ? shortNameOf(card) : guessShortName(name),
        phone: card?.phone ?? null,
      };
    }),
  );
}
