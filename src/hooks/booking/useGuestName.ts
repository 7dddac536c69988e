import {memoize} from 'es-toolkit';
import {
  guestKeyOf,
  guestNameOf,
  shortNamesOf,
} from '../../domain/diary/guestNames';
import type {Booking} from '../../domain/model/booking';
import type {LocalDate} from '../../domain/time';
import {i18n} from '../../i18n';
import {bookingsByDate} from '../../store/bookingsByDate';
import {type SalonState, useSalonStore} from '../../store/salonStore';
import {useClient} from '../clients/useClient';

const nameless = ({clientDeleted}: Booking) =>
  i18n.t(clientDeleted ? 'booking:guest.deleted' : 'booking:guest.walkIn');

const nameBookOf = (state: SalonState) => ({
  bookings: state.bookings,
  clients: state.clients,
  on: memoize((date: LocalDate) =>
    shortNamesOf(bookingsByDate(state)[date] ?? [], state.clients),
  ),
});

// Every card on screen asks after each change, so they share one answer a day.
let nameBook = nameBookOf(useSalonStore.getState());

export function selectShortName(state: SalonState, booking: Booking) {
  if (
    nameBook.bookings !== state.bookings ||
    nameBook.clients !== state.clients
  ) {
    nameBook = nameBookOf(state);
  }
  return (
    nameBook.on(booking.date).get(guestKeyOf(booking)) ?? nameless(booking)
  );
}

/** "Kata N.", or "Kata N. 67" when the day has another. */
export const useShortName = (booking: Booking) =>
  useSalonStore(state => selectShortName(state, booking));

/** The full name, as her card has it now. */
export const useGuestName = (booking: Booking) =>
  guestNameOf(booking, useClient(booking.clientId)) ?? nameless(booking);
