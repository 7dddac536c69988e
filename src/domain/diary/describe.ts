import {sumBy} from 'es-toolkit';
import {formatDate, formatTime} from '../format';
import type {Booking} from '../model/booking';

/** Hajvágás, Hajfestés */
export const serviceNamesOf = ({services}: Pick<Booking, 'services'>) =>
  services.map(line => line.nameSnapshot).join(', ');

/** márc. 5., péntek 9:05 */
export const formatStart = ({date, time}: Pick<Booking, 'date' | 'time'>) =>
  `${formatDate(date, 'day')} ${formatTime(time)}`;

export const priceOf = (bookings: readonly Booking[]) =>
  sumBy(bookings, booking => booking.totalPriceHuf);
