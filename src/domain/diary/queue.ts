import {maxBy, minBy, sortBy} from 'es-toolkit';
import {holdsSlot, isOpen} from '../bookings/status';
import type {Booking, BookingStatus} from '../model/booking';
import type {Instant} from '../salonClock';
import type {LocalDate} from '../time';
import {priceOf} from './describe';
import {timingOf} from './steps';

/** The day's own bookings, and those of other days that wait for an answer. */
export const concernsDay = ({date, status}: Booking, day: LocalDate) =>
  date === day || (date < day ? isUnfinished(status) : status === 'pending');

/** Agreed on, and not yet closed. */
export const isUnfinished = (status: BookingStatus) =>
  isOpen(status) && status !== 'pending';

export function queueOf(bookings: readonly Booking[], day: LocalDate) {
  const all = sortBy(
    bookings.filter(booking => concernsDay(booking, day)),
    ['start', 'id'],
  );
  const own = all.filter(({date}) => date === day);
  const ownIn = (wanted: BookingStatus) =>
    own.filter(({status}) => status === wanted);
  return {
    requests: all.filter(({status}) => status === 'pending'),
    unfinished: all.filter(({date}) => date < day),
    upcoming: ownIn('confirmed'),
    arrived: ownIn('arrived'),
    inProgress: ownIn('in_progress'),
    done: ownIn('done'),
    dropped: own.filter(({status}) => !holdsSlot(status)),
    visits: own.filter(({status}) => isUnfinished(status) || status === 'done'),
  };
}

export type Queue = ReturnType<typeof queueOf>;

export const figuresOf = ({visits, done}: Queue, now: Instant) => ({
  left: visits.length - done.length,
  late: visits.filter(visit => timingOf(visit, now)?.kind === 'late').length,
  takenHuf: priceOf(done),
  expectedHuf: priceOf(visits),
  last: maxBy(
    visits.filter(({status}) => isOpen(status)),
    ({end}) => Date.parse(end),
  ),
});

export const firstVisitAfter = (bookings: readonly Booking[], day: LocalDate) =>
  minBy(
    bookings.filter(({date, status}) => date > day && isUnfinished(status)),
    ({start}) => Date.parse(start),
  );
