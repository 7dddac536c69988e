import fc from 'fast-check';
import {datesIn, toClockTime} from '../../../src/domain/time';

const ANCHOR = '2027-03-22';
/** An A week and the start of a B week, around the spring clock change. */
export const DATES = datesIn({from: ANCHOR, to: '2027-03-31'});

const date = fc.constantFrom(...DATES);
const staffId = fc.constantFrom('a', 'b');
const few = (item, maxLength = 3) => fc.array(item, {maxLength});
const fives = (min, max) =>
  fc.integer({min: min / 5, max: max / 5}).map(n => n * 5);
const span = longest =>
  fc
    .tuple(fives(420, 840), fives(5, longest))
    .map(([from, length]) => ({from, to: from + length}));
const timed = (longest, fields = {}) =>
  fc.tuple(span(longest), fc.record(fields)).map(([{from, to}, rest]) => ({
    ...rest,
    from: toClockTime(from),
    to: toClockTime(to),
  }));
const week = day =>
  fc
    .array(day, {minLength: 7, maxLength: 7})
    .map(days => days.map((each, weekday) => ({...each, weekday})));
const byDate = item =>
  fc.uniqueArray(item, {maxLength: 3, selector: each => each.date});
const untimedIf = flag => each =>
  each[flag] ? {...each, from: null, to: null} : each;

const shift = {isWorking: fc.boolean(), breaks: few(timed(60), 2)};
const ownWeek = week(timed(540, {...shift, followsSalon: fc.boolean()}));
const member = id =>
  fc.record({
    id: fc.constant(id),
    hours: ownWeek,
    weekB: fc.option(
      fc.record({anchorMonday: fc.constant(ANCHOR), hours: ownWeek}),
    ),
    dayChanges: byDate(timed(540, {...shift, date})),
  });

const line = fc
  .tuple(fives(5, 30), fives(0, 30), fives(5, 30), fives(0, 15))
  .map(([gapStartMin, gapMin, rest, cleanupMin]) => ({
    durationMin: gapStartMin + gapMin + rest,
    gapStartMin,
    gapMin,
    cleanupMin,
  }));

export const salons = fc.record({
  members: fc.tuple(member('a'), member('b')),
  schedule: fc.record({
    hours: week(timed(540, {isOpen: fc.boolean()})),
    exceptionDays: byDate(
      timed(540, {date, closed: fc.boolean()}).map(untimedIf('closed')),
    ),
    absences: few(
      timed(120, {
        staffId,
        fromDate: date,
        toDate: date,
        allDay: fc.boolean(),
      }).map(untimedIf('allDay')),
    ),
  }),
  holds: few(
    fc.record({id: fc.uuid(), staffId, date, busy: few(span(60), 2)}),
    30,
  ),
  lines: fc.array(line, {minLength: 1, maxLength: 2}),
});

function worksAt({schedule}, who, day, minute) {
  const time = toClockTime(minute);
  const covers = ({from, to}) => from === null || (from <= time && time < to);
  const index = DATES.indexOf(day);
  const weekday = (index + 1) % 7;
  const own =
    who.dayChanges.find(change => change.date === day) ??
    (who.weekB && index >= 7 ? who.weekB : who).hours[weekday];
  const exception = schedule.exceptionDays.find(each => each.date === day);
  const usual = schedule.hours[weekday];

  if (exception && (exception.closed || !covers(exception))) return false;
  if (own.followsSalon && !exception && !(usual.isOpen && covers(usual)))
    return false;
  if (!own.followsSalon && !(own.isWorking && covers(own))) return false;
  const away = schedule.absences.filter(
    each =>
      each.staffId === who.id && each.fromDate <= day && day <= each.toDate,
  );
  return ![...own.breaks, ...away].some(covers);
}

/** Walks through the visit a minute at a time. */
export function isFreeByBruteForce(salon, who, day, start) {
  const repeat = (count, what) => new Array(count).fill(what);
  const minutes = [
    ...salon.lines.flatMap(({durationMin, gapStartMin, gapMin}) =>
      repeat(durationMin, 'work').fill(
        'gap',
        gapStartMin,
        gapStartMin + gapMin,
      ),
    ),
    ...repeat(Math.max(...salon.lines.map(each => each.cleanupMin)), 'clean'),
  ];
  const taken = salon.holds
    .filter(hold => hold.staffId === who.id && hold.date === day)
    .flatMap(hold => hold.busy);

  return minutes.every((what, offset) => {
    const minute = start + offset;
    return (
      (what === 'clean' || worksAt(salon, who, day, minute)) &&
      (what === 'gap' ||
        !taken.some(({from, to}) => from <= minute && minute < to))
    );
  });
}
