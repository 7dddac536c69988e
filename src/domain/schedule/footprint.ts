import type {Booking} from '../model/booking';
import type {ServiceTerms} from '../model/service';
import {type Minute, toMinute} from '../time';
import type {Span} from './spans';

/** The shape of a visit in the diary, in minutes from its start. */
export type Footprint = {
  /** How long the guest stays. */
  durationMin: number;
  /** When the member is taken: not in a gap, but also while cleaning. */
  busy: Span[];
};

type Timed = Omit<ServiceTerms, 'priceHuf'>;

/** False also for a line that was shortened until its gap no longer fits. */
export const hasGap = (line: Omit<Timed, 'cleanupMin'>) =>
  line.gapMin > 0 &&
  line.gapStartMin > 0 &&
  line.gapStartMin + line.gapMin < line.durationMin;

export function footprintOf(lines: readonly Timed[]): Footprint {
  const busy: Span[] = [];
  let busySince = 0;
  let elapsed = 0;
  for (const line of lines) {
    if (hasGap(line)) {
      busy.push({from: busySince, to: elapsed + line.gapStartMin});
      busySince = elapsed + line.gapStartMin + line.gapMin;
    }
    elapsed += line.durationMin;
  }
  // The place is cleaned once, when the guest has left.
  const cleanupMin = Math.max(0, ...lines.map(line => line.cleanupMin));
  busy.push({from: busySince, to: elapsed + cleanupMin});
  return {durationMin: elapsed, busy};
}

/** From the guest's arrival to her leaving. */
export function visitSpan(
  booking: Pick<Booking, 'time' | 'totalDurationMin'>,
): Span {
  const from = toMinute(booking.time);
  return {from, to: from + booking.totalDurationMin};
}

/** When the booking keeps its member busy, whatever its status. */
export function busySpans(booking: Pick<Booking, 'time' | 'services'>): Span[] {
  const start = toMinute(booking.time);
  return footprintOf(booking.services).busy.map(({from, to}) => ({
    from: start + from,
    to: start + to,
  }));
}

/** How long a visit starting then must at least be put off: 0 if it fits. */
export function delayBy(
  taken: readonly Span[],
  visit: Footprint,
  start: Minute,
) {
  for (const needed of visit.busy) {
    const from = start + needed.from;
    const to = start + needed.to;
    for (const span of taken) {
      if (from < span.to && span.from < to) return span.to - from;
    }
  }
  return 0;
}

/** Whether a visit starting then would need the member while she is taken. */
export const collides = (visit: Footprint, start: Minute, taken: Span) =>
  delayBy([taken], visit, start) > 0;
