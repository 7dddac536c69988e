import type {OpeningHours} from '../model/salon';
import type {Absence, ExceptionDay} from '../model/schedule';
import type {Staff} from '../model/staff';
import {existsOnClock} from '../salonClock';
import {daysBetween, type LocalDate, MINUTES_IN_DAY, weekdayOf} from '../time';
import {intersect, overlaps, type Span, subtract, toSpan} from './spans';

/** All that decides who works when, beside the members' own rotas. */
export type Schedule = {
  hours: readonly OpeningHours[];
  exceptionDays: readonly ExceptionDay[];
  absences: readonly Absence[];
};

export type Rota = Pick<Staff, 'id' | 'hours' | 'weekB' | 'dayChanges'>;

export type SalonDay = {
  date: LocalDate;
  weekday: number;
  open: Span | null;
  exception: ExceptionDay | undefined;
  absences: Absence[];
};

export type MemberDay = {
  exception: ExceptionDay | undefined;
  /** From the start of work to its end, or null on a day off. */
  shift: Span | null;
  breaks: Span[];
  away: (Span & {absence: Absence})[];
  /** The shift without its breaks and absences. */
  working: Span[];
};

export const WHOLE_DAY: Span = {from: 0, to: MINUTES_IN_DAY};
const CLOCK_CHANGE: Span = {from: 120, to: 180};

const timesOf = ({from, to}: ExceptionDay | Absence) =>
  from && to ? toSpan({from, to}) : null;

export function salonDay(schedule: Schedule, date: LocalDate): SalonDay {
  const weekday = weekdayOf(date);
  const usual = schedule.hours.find(day => day.weekday === weekday);
  const usuallyOpen = usual?.isOpen ? toSpan(usual) : null;
  const exception = schedule.exceptionDays.find(day => day.date === date);
  return {
    date,
    weekday,
    open: exception ? timesOf(exception) : usuallyOpen,
    exception,
    absences: schedule.absences.filter(
      absence => absence.fromDate <= date && date <= absence.toDate,
    ),
  };
}

/** Counted from the anchor, since week numbers repeat a parity at New Year. */
export const isWeekB = (anchorMonday: LocalDate, date: LocalDate) =>
  Math.floor(daysBetween(anchorMonday, date) / 7) % 2 !== 0;

function plannedHours({hours, weekB, dayChanges}: Rota, day: SalonDay) {
  const change = dayChanges.find(({date}) => date === day.date);
  if (change) return {...change, followsSalon: false};
  const week =
    weekB && isWeekB(weekB.anchorMonday, day.date) ? weekB.hours : hours;
  return week.find(({weekday}) => weekday === day.weekday);
}

function shiftOf(planned: ReturnType<typeof plannedHours>, day: SalonDay) {
  if (planned?.followsSalon) return day.open;
  if (!planned?.isWorking) return null;
  if (!day.exception) return toSpan(planned);
  return day.open && intersect(toSpan(planned), day.open);
}

export function memberDay(member: Rota, day: SalonDay): MemberDay {
  const planned = plannedHours(member, day);
  const shift = shiftOf(planned, day);
  const breaks = shift && planned ? planned.breaks.map(toSpan) : [];
  const away = day.absences
    .filter(absence => absence.staffId === member.id)
    .map(absence => ({...(timesOf(absence) ?? WHOLE_DAY), absence}));
  const holes = [...breaks, ...away];
  if (
    shift &&
    overlaps(shift, CLOCK_CHANGE) &&
    !existsOnClock(day.date, CLOCK_CHANGE.from)
  ) {
    holes.push(CLOCK_CHANGE);
  }
  const working = shift ? subtract([shift], holes) : [];
  return {exception: day.exception, shift, breaks, away, working};
}
