import {sumBy} from 'es-toolkit';

import type {Booking, BookingLine} from '../model/booking';
import {localDate} from '../model/fields';
import type {Service} from '../model/service';
import type {Staff} from '../model/staff';
import {refuse} from '../refusal';
import {toInstant} from '../salonClock';
import {MINUTE_MS, MINUTES_IN_DAY, toMinute} from '../time';

/** A price or length agreed for one booking. */
export type LineAdjustment = Pick<BookingLine, 'serviceId'> &
  Partial<Pick<BookingLine, 'priceHuf' | 'durationMin'>>;

function snapshot(service: Service, member: Pick<Staff, 'ownTerms'>) {
  const own = member.ownTerms.find(({serviceId}) => serviceId === service.id);
  return {
    serviceId: service.id,
    nameSnapshot: service.name,
    durationMin: own?.durationMin ?? service.durationMin,
    priceHuf: own?.priceHuf ?? service.priceHuf,
    gapStartMin: service.gapStartMin,
    gapMin: service.gapMin,
    cleanupMin: service.cleanupMin,
  };
}

/** Lines on the member's terms. Those already `agreed` keep theirs. */
export const linesFor = (
  services: readonly Service[],
  member: Pick<Staff, 'ownTerms'>,
  agreed: readonly BookingLine[] = [],
): BookingLine[] =>
  services.map((service, position) => ({
    ...(agreed.find(line => line.serviceId === service.id) ??
      snapshot(service, member)),
    position,
  }));

export function adjusted(
  lines: readonly BookingLine[],
  adjustments: readonly LineAdjustment[] = [],
): BookingLine[] {
  return lines.map(line => {
    const change = adjustments.find(each => each.serviceId === line.serviceId);
    return {
      ...line,
      priceHuf: change?.priceHuf ?? line.priceHuf,
      durationMin: change?.durationMin ?? line.durationMin,
    };
  });
}

export const totalsOf = (
  lines: readonly Pick<BookingLine, 'durationMin' | 'priceHuf'>[],
) => ({
  totalDurationMin: sumBy(lines, line => line.durationMin),
  totalPriceHuf: sumBy(lines, line => line.priceHuf),
});

/** A booking's date, time and lines, with all that follows from them. */
export function timed({
  date,
  time,
  services,
}: Pick<Booking, 'date' | 'time' | 'services'>) {
  // A series can reach dates that no request could name.
  if (!localDate.safeParse(date).success)
    refuse('invalid_date', {field: 'date'});
  const totals = totalsOf(services);
  const minute = toMinute(time);
  if (minute + totals.totalDurationMin > MINUTES_IN_DAY) {
    refuse('past_midnight', {field: 'time'});
  }
  const start = toInstant(date, minute);
  return {
    date,
    time,
    services,
    ...totals,
    start: new Date(start).toISOString(),
    end: new Date(start + totals.totalDurationMin * MINUTE_MS).toISOString(),
  };
}
