import {groupBy, orderBy, partition, union} from 'es-toolkit';
import type {SheetEntry} from '../bookings/sheetEntry';
import type {Staff} from '../model/staff';
import type {LocalTime} from '../salonClock';
import {salonDay, type Schedule} from '../schedule/hours';
import {occupancyOf} from '../schedule/occupancy';
import {takesBookings} from '../team/members';
import {type DateRange, datesIn, isWithin, type LocalDate} from '../time';
import {loadOf, totalLoad} from './load';
import {type PeriodPart, samePartBefore} from './periods';
import {behind, paymentsOf, tallyOf, topServices, totalsOf} from './tally';

type Entries = readonly SheetEntry[];

/** `entries` cover the period and the one before it, and may reach further. */
type Sources = {entries: Entries; team: readonly Staff[]; schedule: Schedule};

function daysOf(entries: Entries, range: DateRange) {
  const byDate = groupBy(entries, ({date}) => date);
  return datesIn(range).map(date => {
    const own = byDate[date] ?? [];
    const openHuf = tallyOf(behind('open', own)).amountHuf;
    return {date, ...totalsOf(own), openHuf};
  });
}

/** Whoever has a column, and whoever had bookings before giving hers up. */
function membersOf(
  {entries, team, schedule}: Sources,
  range: DateRange,
  today: LocalDate,
) {
  const days = datesIn(range).map(date => salonDay(schedule, date));
  const occupancy = occupancyOf(entries);
  const columns = team.filter(takesBookings);
  const done = behind('revenue', entries);
  const members = union(
    columns.map(({id}) => id),
    entries.map(({staffId}) => staffId),
  ).map(staffId => {
    const member = columns.find(({id}) => id === staffId);
    return {
      staffId,
      ...tallyOf(done.filter(entry => entry.staffId === staffId)),
      load: member ? loadOf(member, days, occupancy, today) : totalLoad([]),
    };
  });
  return orderBy(members, ['amountHuf', 'staffId'], ['desc', 'asc']);
}

/** A day's bookings count from its morning, but its takings come in by the hour. */
function reachedIn(entries: Entries, {untilMinute, ...range}: PeriodPart) {
  const own = entries.filter(({date}) => isWithin(date, range));
  const ended = own.filter(
    ({date, busy}) =>
      untilMinute === null ||
      date < range.to ||
      busy.every(({to}) => to <= untilMinute),
  );
  return {
    bookingCount: totalsOf(own).bookingCount,
    revenueHuf: totalsOf(ended).revenueHuf,
  };
}

function comparisonOf(entries: Entries, range: DateRange, now: LocalTime) {
  const part = samePartBefore(range, now);
  const to = now.date < range.to ? now.date : range.to;
  return (
    part && {
      ...part,
      before: reachedIn(entries, part),
      soFar: reachedIn(entries, {from: range.from, to, untilMinute: null}),
    }
  );
}

/** Every figure of a period. */
export function overviewOf(sources: Sources, range: DateRange, now: LocalTime) {
  const entries = sources.entries.filter(({date}) => isWithin(date, range));
  const members = membersOf({...sources, entries}, range, now.date);
  const [unclosed, coming] = partition(
    behind('open', entries),
    ({date}) => date < now.date,
  );
  const online = entries.filter(({source}) => source === 'online');
  return {
    ...range,
    today: now.date,
    ...totalsOf(entries),
    doneCount: behind('revenue', entries).length,
    onlineCount: behind('count', online).length,
    noShowHuf: tallyOf(behind('noShows', entries)).amountHuf,
    /** Booked for today or later, and not finished yet. */
    coming: tallyOf(coming),
    /** Left open on earlier days, and so missing from the revenue. */
    unclosed: tallyOf(unclosed),
    load: totalLoad(members.map(({load}) => load)),
    days: daysOf(entries, range),
    topServices: topServices(entries),
    members,
    payments: paymentsOf(entries),
    comparison: comparisonOf(sources.entries, range, now),
  };
}

export type Overview = ReturnType<typeof overviewOf>;
export type OverviewDay = Overview['days'][number];
