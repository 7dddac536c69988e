import {z} from 'zod';

import type {Booking} from '../model/booking';
import {toMinute} from '../time';
import {collides, footprintOf} from './footprint';
import {
  type MemberDay,
  memberDay,
  type Rota,
  salonDay,
  type Schedule,
} from './hours';
import type {Occupancy} from './occupancy';
import {contains, overlaps, type Span} from './spans';

/** Something in a booking's way, with enough to name it in a warning. */
export const clash = z.object({
  date: z.string(),
  reason: z.enum([
    'overlap',
    'absence',
    'break',
    'exception',
    'day_off',
    'outside_hours',
  ]),
  /** With `overlap`: the other booking. */
  bookingId: z.string().optional(),
  /** With `exception`: the reason given for that day. */
  label: z.string().optional(),
  /** What is in the way, or with `outside_hours` the hours that are worked. */
  span: z.object({from: z.number(), to: z.number()}).optional(),
});

export type Clash = z.infer<typeof clash>;

const times = ({from, to}: Span) => ({from, to});

function whyNotWorking(day: MemberDay, visit: Span): Omit<Clash, 'date'> {
  const {exception, shift} = day;
  if (exception && !(shift && contains(shift, visit))) {
    return {reason: 'exception', label: exception.reason};
  }
  if (!shift) return {reason: 'day_off'};
  const away = day.away.find(span => overlaps(span, visit));
  if (away) return {reason: 'absence', span: times(away)};
  const pause = day.breaks.find(span => overlaps(span, visit));
  if (pause) return {reason: 'break', span: pause};
  return {reason: 'outside_hours', span: shift};
}

/** Everything that keeps the member from taking the booking. */
export function clashesOf(
  {date, time, services}: Pick<Booking, 'date' | 'time' | 'services'>,
  member: Rota,
  schedule: Schedule,
  occupancy: Occupancy,
): Clash[] {
  const start = toMinute(time);
  const footprint = footprintOf(services);
  const visit = {from: start, to: start + footprint.durationMin};
  const day = memberDay(member, salonDay(schedule, date));

  const clashes = occupancy(member.id, date)
    .filter(taken => collides(footprint, start, taken))
    .map((taken): Clash => ({
      date,
      reason: 'overlap',
      bookingId: taken.bookingId,
      span: times(taken),
    }));
  return day.working.some(span => contains(span, visit))
    ? clashes
    : [{date, ...whyNotWorking(day, visit)}, ...clashes];
}
