import {minBy} from 'es-toolkit';

import type {BookingSettings} from '../model/salon';
import {type Instant, type LocalTime, toLocal} from '../salonClock';
import {
  addDays,
  type ClockTime,
  type DateRange,
  datesIn,
  type LocalDate,
  type Minute,
  MINUTE_MS,
  MINUTES_IN_DAY,
  toClockTime,
  toMinute,
} from '../time';
import {delayBy, type Footprint} from './footprint';
import {
  memberDay,
  type Rota,
  type SalonDay,
  salonDay,
  type Schedule,
} from './hours';
import type {Occupancy} from './occupancy';
import {totalMinutes} from './spans';

export const SLOT_STEP_MIN = 15;

/** Someone who could take the visit, and its shape in her hands. */
export type Candidate = {member: Rota; visit: Footprint};

/** From the earliest start to the whole of the last day. */
export type SlotWindow = {earliest: LocalTime; lastDate: LocalDate};

export type SlotSearch<C extends Candidate = Candidate> = {
  candidates: readonly C[];
  schedule: Schedule;
  occupancy: Occupancy;
  window: SlotWindow;
};

/** What the notice and the horizon leave to guests of the dates they ask for. */
export function guestWindow(
  settings: Pick<BookingSettings, 'minNoticeMin' | 'horizonDays'>,
  now: Instant,
  {from, to}: DateRange,
): SlotWindow {
  const nextMinute = Math.ceil(now / MINUTE_MS);
  const earliest = toLocal((nextMinute + settings.minNoticeMin) * MINUTE_MS);
  const horizon = addDays(toLocal(now).date, settings.horizonDays);
  return {
    earliest: from > earliest.date ? {date: from, minute: 0} : earliest,
    lastDate: to < horizon ? to : horizon,
  };
}

function freeStartsOn(search: SlotSearch, day: SalonDay): Minute[] {
  const {earliest} = search.window;
  const notBefore = day.date === earliest.date ? earliest.minute : 0;
  const isFree = new Array<boolean>(MINUTES_IN_DAY / SLOT_STEP_MIN).fill(false);

  for (const {member, visit} of search.candidates) {
    const taken = search.occupancy(member.id, day.date);
    for (const {from, to} of memberDay(member, day).working) {
      let step = Math.ceil(Math.max(from, notBefore) / SLOT_STEP_MIN);
      const last = Math.floor((to - visit.durationMin) / SLOT_STEP_MIN);
      while (step <= last) {
        const start = step * SLOT_STEP_MIN;
        const delay = isFree[step] ? 0 : delayBy(taken, visit, start);
        if (delay === 0) isFree[step] = true;
        step += Math.max(1, Math.ceil(delay / SLOT_STEP_MIN));
      }
    }
  }

  const starts: Minute[] = [];
  for (let step = 0; step < isFree.length; step += 1) {
    if (isFree[step]) starts.push(step * SLOT_STEP_MIN);
  }
  return starts;
}

/** For each date of the window, the starts at which some candidate is free. */
export function freeStarts(search: SlotSearch): Map<LocalDate, Minute[]> {
  const {earliest, lastDate} = search.window;
  return new Map(
    datesIn({from: earliest.date, to: lastDate}).map(date => [
      date,
      freeStartsOn(search, salonDay(search.schedule, date)),
    ]),
  );
}

/** On the window's first day, the free time nearest to the one wanted. */
export function nearestFreeTime(search: SlotSearch, wanted: ClockTime) {
  const starts = freeStarts(search).get(search.window.earliest.date) ?? [];
  const nearest = minBy(starts, start => Math.abs(start - toMinute(wanted)));
  return nearest === undefined ? null : toClockTime(nearest);
}

/** Of those free at that start, the one who is least booked that day. */
export function leastBookedFree<C extends Candidate>(
  search: SlotSearch<C>,
  {date, minute}: LocalTime,
): C | undefined {
  const free = search.candidates.filter(candidate =>
    freeStarts({...search, candidates: [candidate]})
      .get(date)
      ?.includes(minute),
  );
  return minBy(free, ({member}) =>
    totalMinutes(search.occupancy(member.id, date)),
  );
}
