import {refuse} from '../refusal';
import {type Instant, toLocal} from '../salonClock';
import {salonDay} from '../schedule/hours';
import {freeStarts, leastBookedFree, type SlotSearch} from '../schedule/slots';
import {type ClockTime, type LocalDate, toClockTime, toMinute} from '../time';
import type {Offer} from './menu';

export type Slot = {date: LocalDate; time: ClockTime};

export type FreeTimes = {
  days: Record<LocalDate, ClockTime[]>;
  /** The days that have no time because the salon is shut, not full. */
  closed: LocalDate[];
  today: LocalDate;
};

export function freeTimes(search: SlotSearch, now: Instant): FreeTimes {
  const result: FreeTimes = {days: {}, closed: [], today: toLocal(now).date};
  for (const [date, starts] of freeStarts(search)) {
    result.days[date] = starts.map(toClockTime);
    if (starts.length === 0 && !salonDay(search.schedule, date).open) {
      result.closed.push(date);
    }
  }
  return result;
}

/** Who takes the visit. A guest is never told why a time is not free. */
export function takeOffer(
  search: SlotSearch<Offer>,
  {date, time}: Slot,
  maxPriceHuf = Infinity,
): Offer {
  const start = {date, minute: toMinute(time)};
  const candidates = search.candidates.filter(
    ({priceHuf}) => priceHuf <= maxPriceHuf,
  );
  return (
    leastBookedFree({...search, candidates}, start) ??
    refuse(leastBookedFree(search, start) ? 'price_changed' : 'slot_taken')
  );
}
