import fc from 'fast-check';
import {clashesOf} from '../../src/domain/schedule/clashes';
import {footprintOf} from '../../src/domain/schedule/footprint';
import {isWeekB} from '../../src/domain/schedule/hours';
import {occupancyOf} from '../../src/domain/schedule/occupancy';
import {
  freeStarts,
  guestWindow,
  leastBookedFree,
} from '../../src/domain/schedule/slots';
import {hoursFollowing} from '../../src/domain/team/members';
import {toClockTime, WEEKDAYS} from '../../src/domain/time';
import {at} from '../fakes/clock';
import {DATES, isFreeByBruteForce, salons} from './support/slotModel';

const line = (durationMin, extras = {}) => ({
  durationMin,
  gapStartMin: 0,
  gapMin: 0,
  cleanupMin: 0,
  ...extras,
});

function oneDay({
  date = '2027-03-03',
  from = '09:00',
  to = '12:00',
  lines,
  busy = {a: []},
}) {
  const hours = WEEKDAYS.map(weekday => ({weekday, isOpen: true, from, to}));
  return {
    candidates: Object.keys(busy).map(id => ({
      member: {id, hours: hoursFollowing(hours), weekB: null, dayChanges: []},
      visit: footprintOf(lines),
    })),
    schedule: {hours, exceptionDays: [], absences: []},
    occupancy: occupancyOf(
      Object.entries(busy).map(([id, spans]) => ({
        id,
        staffId: id,
        date,
        busy: spans,
      })),
    ),
    window: {earliest: {date, minute: 0}, lastDate: date},
  };
}

const times = search =>
  [...freeStarts(search).values()].flat().map(toClockTime);

test('guests follow each other without a gap, up to closing time', () => {
  const search = oneDay({lines: [line(45)], busy: {a: [{from: 600, to: 660}]}});
  expect(times(search)).toEqual(['09:00', '09:15', '11:00', '11:15']);
});

test('a booking can sit in the gap of a colour, but not in its cleaning time', () => {
  const colour = line(90, {gapStartMin: 30, gapMin: 30, cleanupMin: 15});
  const search = oneDay({lines: [colour], busy: {a: [{from: 630, to: 660}]}});
  expect(times(search)).toEqual(['10:00']);
});

test('the hour that spring skips is not offered', () => {
  const search = oneDay({
    date: '2027-03-28',
    from: '01:00',
    to: '04:00',
    lines: [line(60)],
  });
  expect(times(search)).toEqual(['01:00', '03:00']);
});

test('anyone is the free member who is least booked that day', () => {
  const search = oneDay({
    lines: [line(30)],
    busy: {
      a: [{from: 600, to: 720}],
      b: [{from: 540, to: 555}],
      c: [{from: 660, to: 720}],
    },
  });
  const pick = minute => leastBookedFree(search, {date: '2027-03-03', minute});
  expect(pick(540).member.id).toBe('c');
  expect(pick(545)).toBeUndefined();
});

test('A and B weeks keep alternating through week 53, and before the anchor', () => {
  const mondays = ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'];
  expect(mondays.map(date => isWeekB('2026-12-21', date))).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('notice is real time, and the horizon includes its whole last day', () => {
  const settings = {minNoticeMin: 24 * 60, horizonDays: 10};
  const always = {from: '2000-01-01', to: '2099-01-01'};
  expect(guestWindow(settings, at('2027-03-27', '10:00') + 1, always)).toEqual({
    earliest: {date: '2027-03-28', minute: 11 * 60 + 1},
    lastDate: '2027-04-06',
  });
});

test('free times and clashes agree with a minute-by-minute search', () => {
  const quarters = Array.from({length: 96}, (_, step) => step * 15);
  let offered = 0;
  fc.assert(
    fc.property(salons, salon => {
      const {members, schedule, holds, lines} = salon;
      const occupancy = occupancyOf(holds);
      const found = freeStarts({
        candidates: members.map(member => ({
          member,
          visit: footprintOf(lines),
        })),
        schedule,
        occupancy,
        window: {earliest: {date: DATES[0], minute: 0}, lastDate: DATES.at(-1)},
      });
      for (const date of DATES) {
        const freeBy = isFree =>
          quarters.filter(start =>
            members.some(member => isFree(member, start)),
          );
        const expected = freeBy((member, start) =>
          isFreeByBruteForce(salon, member, date, start),
        );
        const clashless = freeBy((member, start) => {
          const booking = {date, time: toClockTime(start), services: lines};
          return clashesOf(booking, member, schedule, occupancy).length === 0;
        });
        expect(found.get(date)).toEqual(expected);
        expect(clashless).toEqual(expected);
        offered += expected.length;
      }
    }),
    {seed: 20270303, numRuns: 40},
  );
  expect(offered).toBeGreaterThan(1000);
});
