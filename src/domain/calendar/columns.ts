import {groupBy} from 'es-toolkit';
import {isCalledOff} from '../bookings/status';
import type {Booking} from '../model/booking';
import type {Staff} from '../model/staff';
import {visitSpan} from '../schedule/footprint';
import {
  memberDay,
  type MemberDay,
  salonDay,
  type Schedule,
} from '../schedule/hours';
import {type Span, toSpan} from '../schedule/spans';
import {bookableRota, takesBookings} from '../team/members';
import {type DateRange, datesIn, type LocalDate, MINUTES_IN_DAY} from '../time';

/** One member's one day. */
export type Column = MemberDay & {
  date: LocalDate;
  member: Staff;
  isSalonOpen: boolean;
  bookings: Booking[];
};

const CORE_HOURS: Span = {from: 9 * 60, to: 17 * 60};

/** Someone who takes no more bookings keeps a column on days she has some. */
export function columnsOf(
  range: DateRange,
  members: readonly Staff[],
  schedule: Schedule,
  bookings: readonly Booking[],
): Column[] {
  const booked = groupBy(
    bookings.filter(({status}) => !isCalledOff(status)),
    ({date, staffId}) => date + staffId,
  );
  return datesIn(range).flatMap(date => {
    const day = salonDay(schedule, date);
    return members
      .filter(member => takesBookings(member) || booked[date + member.id])
      .map(member => ({
        ...memberDay(bookableRota(member), day),
        date,
        member,
        isSalonOpen: day.open !== null,
        bookings: booked[date + member.id] ?? [],
      }));
  });
}

/** Whole hours around all that is open, worked or booked, with one to spare. */
export function hoursShown(
  columns: readonly Column[],
  {hours}: Schedule,
): Span {
  const spans = [
    CORE_HOURS,
    ...hours.filter(day => day.isOpen).map(toSpan),
    ...columns.flatMap(({shift}) => shift ?? []),
    ...columns.flatMap(({away}) => away.filter(({absence}) => absence.from)),
    ...columns.flatMap(({bookings}) => bookings.map(visitSpan)),
  ];
  const first = Math.floor(Math.min(...spans.map(({from}) => from)) / 60);
  const last = Math.ceil(Math.max(...spans.map(({to}) => to)) / 60);
  return {
    from: Math.max(0, (first - 1) * 60),
    to: Math.min(MINUTES_IN_DAY, (last + 1) * 60),
  };
}
