import {faker} from '@faker-js/faker/locale/hu';
import {clamp, mapValues, range} from 'es-toolkit';

import {totalsOf} from '../../src/domain/bookings/lines';
import type {BookingStatus, Payment} from '../../src/domain/model/booking';
import type {LocalTime} from '../../src/domain/salonClock';
import type {Span} from '../../src/domain/schedule/spans';
import {
  addDays,
  type LocalDate,
  type Minute,
  MINUTES_IN_DAY,
  toMinute,
} from '../../src/domain/time';
import type {Regular} from './guests';
import {DAILY_HOURS, opensOn, services} from './salon';

const PAST_DAYS = 15;
const COMING_DAYS = 12;
const USUAL: Span = mapValues(DAILY_HOURS, toMinute);

export type Visit = Span & {
  guest: Regular;
  date: LocalDate;
  status: BookingStatus;
  payment: Payment;
  formula: string;
};

/** Hours that keep the salon at work today, where its usual ones would not. */
export function specialHours({date, minute}: LocalTime): Span | undefined {
  if (minute < USUAL.to - 60) return opensOn(date) ? undefined : USUAL;
  const to = Math.min((Math.floor(minute / 60) + 3) * 60, MINUTES_IN_DAY);
  return {from: USUAL.from + to - USUAL.to, to};
}

/** The chance that a free hour gets a guest, so many days from today. */
function demand(day: number) {
  if (day < 0) return 0.3;
  return day === 0 ? 0.9 : 0.7 / Math.sqrt(day * 1.5);
}

const pastStatus = () =>
  faker.helpers.weightedArrayElement<BookingStatus>([
    {value: 'done', weight: 22},
    {value: 'cancelled', weight: 2},
    {value: 'no_show', weight: 1},
  ]);

function statusAt(now: Minute, {from, to}: Span): BookingStatus {
  if (to <= now) return 'done';
  if (from <= now) return 'in_progress';
  return from <= now + 30 ? 'arrived' : 'confirmed';
}

const servicesOf = (guest: Regular) =>
  services.filter(({id}) => guest.serviceIds.includes(id));

function detailsOf(guest: Regular) {
  const formulas = servicesOf(guest).flatMap(each => each.formulas ?? []);
  return {
    payment: faker.helpers.arrayElement<Payment>(['card', 'card', 'cash']),
    formula: faker.helpers.shuffle(formulas)[0] ?? '',
  };
}

function* inTurn(regulars: Regular[]): Generator<Regular, never> {
  for (;;) yield* regulars;
}

function fillDay(hours: Span, queue: Iterator<Regular, never>, chance: number) {
  const places: (Span & {guest: Regular})[] = [];
  let from = hours.from;
  while (from < hours.to - 30) {
    if (!faker.datatype.boolean(chance)) {
      from += 60;
      continue;
    }
    const guest = queue.next().value;
    const to = from + totalsOf(servicesOf(guest)).totalDurationMin;
    if (to <= hours.to) places.push({guest, from, to});
    from = to + 15;
  }
  return places;
}

/** One member's bookings, oldest first. */
export function planDiary(regulars: Regular[], now: LocalTime): Visit[] {
  const queue = inTurn(regulars);
  const today = specialHours(now) ?? USUAL;
  // Even at dawn or at midnight, the day is shown in full swing.
  const minute = clamp(now.minute, today.from + 140, today.to - 130);
  return range(-PAST_DAYS, COMING_DAYS + 1).flatMap(day => {
    const date = addDays(now.date, day);
    if (!opensOn(date) && day !== 0) return [];

    function statusOf(place: Span) {
      if (day < 0) return pastStatus();
      return day === 0 ? statusAt(minute, place) : 'confirmed';
    }
    return fillDay(day === 0 ? today : USUAL, queue, demand(day)).map(
      place => ({
        ...place,
        ...detailsOf(place.guest),
        date,
        status: statusOf(place),
      }),
    );
  });
}
