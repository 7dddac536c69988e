import {union} from 'es-toolkit';

import type {Booking, BookingChange} from '../model/booking';
import type {Client} from '../model/client';
import type {LocalDate} from '../time';
import {isOpen} from './status';

function tallied(dates: readonly LocalDate[], date: LocalDate, sign: 1 | -1) {
  if (sign === 1) return [...dates, date].sort();
  const first = dates.indexOf(date);
  return dates.filter((_, index) => index !== first);
}

function counted(
  client: Client,
  booking: Booking | null,
  sign: 1 | -1,
): Client {
  if (booking?.clientId !== client.id) return client;
  const {status, date, staffId} = booking;
  const {visitDates, bookedDates, noShows} = client;
  return {
    ...client,
    staffIds: sign === 1 ? union(client.staffIds, [staffId]) : client.staffIds,
    visitDates:
      status === 'done' ? tallied(visitDates, date, sign) : visitDates,
    bookedDates: isOpen(status)
      ? tallied(bookedDates, date, sign)
      : bookedDates,
    noShows: status === 'no_show' ? noShows + sign : noShows,
  };
}

/** The card with its figures following a change to one of her bookings. */
export const withChangeCounted = (
  client: Client,
  {before, after}: BookingChange,
) => counted(counted(client, before, -1), after, 1);
