import {faker} from '@faker-js/faker/locale/hu';
import {clamp, range} from 'es-toolkit';

import {totalsOf} from '../../src/domain/bookings/lines';
import type {BookingStatus, Payment} from '../../src/domain/model/booking';
import type {LocalTime} from '../../src/domain/salonClock';
import type {Span} from '../../src/domain/schedule/spans';
import {
  addDays,
  type LocalDate,
  type Minute,
  toMinute,
} from '../../src/domain/time';
import type {Regular} from './guests';
import {DAILY_HOURS, opensOn, services} from './salon';

const PAST_DAYS = 15;
const COMING_DAYS = 12;
const OPENS = toMinute(DAILY_HOURS.from);
const CLOSES = toMinute(DAILY_HOURS.to);

export type Visit = Span & {
  guest: Regular;
  date: LocalDate;
  status: BookingStatus;
  payment: Payment;
  formula: string;
};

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

function statusToday({from, to}: Span, minute: Minute): BookingStatus {
  // Opened at dawn or at night, the day is still shown in full swing.
  const now = clamp(minute, OPENS + 140, CLOSES - 160);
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

function fillDay(queue: Iterator<Regular, never>, chance: number) {
  const places: (Span & {guest: Regular})[] = [];
  let from = OPENS;
  while (from < CLOSES - 30) {
    if (!faker.datatype.boolean(chance)) {
      from += 60;
      continue;
    }
    const guest = queue.next().value;
    const to = from + totalsOf(servicesOf(guest)).totalDurationMin;
    if (to <= CLOSES) places.push({guest, from, to});
    from = to + 15;
  }
  return places;
}

/** One member's bookings, oldest first. */
export function planDiary(regulars: Regular[], now: LocalTime): Visit[] {
  const queue = inTurn(regulars);
  return range(-PAST_DAYS, COMING_DAYS + 1).flatMap(day => {
    const date = addDays(now.date, day);
    if (!opensOn(date) && day !== 0) return [];

    function statusOf(place: Span) {
      if (day < 0) return pastStatus();
      return day === 0 ? statusToday(place, now.minute) : 'confirmed';
    }
    return fillDay(queue, demand(day)).map(place => ({
      ...place,
      ...detailsOf(place.guest),
      date,
      status: statusOf(place),
    }));
  });
}
