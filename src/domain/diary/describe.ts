import {sumBy} from 'es-toolkit';
import {formatDate, formatTime} from '../format';
import type {Booking} from '../model/booking';
import {type Instant, toLocal} from '../salonClock';

/** Hajvágás, Hajfestés */
export const serviceNamesOf = ({services}: Pick<Booking, 'services'>) =>
  services.map(line => line.nameSnapshot).join(', ');

/** márc. 5., péntek 9:05 */
export const formatStart = ({date, time}: Pick<Booking, 'date' | 'time'>) =>
  `${formatDate(date, 'day')} ${formatTime(time)}`;

export const priceOf = (bookings: readonly Booking[]) =>
  sumBy(bookings, booking => booking.totalPriceHuf);

/** 2027. márc. 5. 9:05 */
export function formatMoment(instant: Instant) {
  const {date, minute} = toLocal(instant);
  return `${formatDate(date, 'date')} ${formatTime(minute)}`;
}
