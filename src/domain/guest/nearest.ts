import {dayNumber, MINUTES_IN_DAY, toMinute} from '../daysAndMinutes';
import type {FreeTimes, Slot} from './freeTimes';

const minuteOf = ({date, time}: Slot) =>
  dayNumber(date) * MINUTES_IN_DAY + toMinute(time);

/** The free times closest to the one that was wanted, in order of time. */
export function nearestSlots({days}: FreeTimes, wanted: Slot, count: number) {
  const distance = (slot: Slot) => Math.abs(minuteOf(slot) - minuteOf(wanted));
  return Object.entries(days)
    .flatMap(([date, times]) => times.map(time => ({date, time})))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, count)
    .sort((a, b) => minuteOf(a) - minuteOf(b));
}
