import type {Booking, BookingLine} from '../model/booking';
import type {Service} from '../model/service';
import type {Staff} from '../model/staff';
import {clashesOf} from '../schedule/clashes';
import type {Schedule} from '../schedule/hours';
import {holdOf, occupancyOf} from '../schedule/occupancy';
import {totalMinutes} from '../schedule/spans';
import type {BookingDraft} from './draft';
import {adjusted, linesFor} from './lines';

type Visit = Pick<BookingDraft, 'id' | 'date' | 'time' | 'adjustments'> & {
  services: readonly Service[];
  /** The lines that it was saved with, if it is being edited. */
  agreed: readonly BookingLine[] | undefined;
};

/** A visit with each of the members: its lines, and what would be in its way. */
export function previewVisit(
  {id, date, time, services, agreed, adjustments}: Visit,
  members: readonly Staff[],
  schedule: Schedule,
  bookings: readonly Booking[],
) {
  const others = bookings.filter(
    each => each.id !== id && each.seriesId !== id,
  );
  const occupancy = occupancyOf(others.map(holdOf));
  return members.map(member => {
    const lines = adjusted(linesFor(services, member, agreed), adjustments);
    return {
      member,
      lines,
      bookedMin: totalMinutes(occupancy(member.id, date)),
      clashes:
        time && lines.length > 0
          ? clashesOf(
              {date, time, services: lines},
              member,
              schedule,
              occupancy,
            )
          : [],
    };
  });
}
