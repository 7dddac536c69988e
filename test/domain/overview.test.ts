import {USUAL_OPENING_HOURS as hours} from '../../src/domain/operations/openingHours';
import {axisTicks} from '../../src/domain/overview/axis';
import {periodAround, samePartBefore} from '../../src/domain/overview/periods';
import {overviewOf} from '../../src/domain/overview/summary';
import {bookingsVersion} from '../../src/domain/overview/version';
import {newMember} from '../../src/domain/team/members';
import {TODAY} from '../fakes/clock';

const NOON = 720;
const WEEK = periodAround.week(TODAY);
const rita = newMember(
  {id: 'rita', name: 'Rita', role: 'owner'},
  {id: 's', hours},
  0,
);

const entry = (date, from, to, serviceId = 'cut') => ({
  id: `${date}-${from}`,
  staffId: 'rita',
  date,
  busy: [{from, to}],
  status: 'done',
  source: 'staff',
  payment: null,
  lines: [{serviceId, priceHuf: 1000}],
});

const weekOf = (entries, schedule = {}) =>
  overviewOf(
    {
      entries,
      team: [rita],
      schedule: {hours, exceptionDays: [], absences: [], ...schedule},
    },
    WEEK,
    {date: TODAY, minute: NOON},
  );

test.each([
  ['day', TODAY, TODAY, ['2027-02-24', '2027-02-24', NOON]],
  ['week', TODAY, TODAY, ['2027-02-22', '2027-02-24', NOON]],
  ['week', '2027-01-01', TODAY, ['2026-12-21', '2026-12-27', null]],
  ['month', TODAY, TODAY, ['2027-02-01', '2027-02-03', NOON]],
  ['month', TODAY, '2027-03-30', ['2027-02-01', '2027-02-28', null]],
  ['month', '2027-02-10', '2027-03-01', ['2027-01-01', '2027-01-31', null]],
])(
  'the %s of %s, seen on %s, is compared with %j',
  (kind, day, date, [from, to, untilMinute]) => {
    expect(
      samePartBefore(periodAround[kind](day), {date, minute: NOON}),
    ).toEqual({from, to, untilMinute});
  },
);

test('a period that has not begun is compared with nothing', () => {
  expect(samePartBefore(WEEK, {date: '2027-02-28', minute: NOON})).toBeNull();
});

test('at noon, last week’s afternoon takings are not held against this week', () => {
  const {comparison} = weekOf([
    entry('2027-02-23', 900, 960),
    entry('2027-02-24', 660, NOON),
    entry('2027-02-24', NOON, 780),
    entry('2027-02-25', 600, 660),
    entry(TODAY, 600, 660),
    entry('2027-03-04', 600, 660),
  ]);
  expect(comparison).toMatchObject({
    before: {revenueHuf: 2000, bookingCount: 3},
    soFar: {revenueHuf: 1000, bookingCount: 1},
  });
});

test('the load leaves out closed days, leave, overtime and a minute booked twice', () => {
  const {load} = weekOf(
    [
      entry(TODAY, 480, 600),
      entry(TODAY, 570, 630),
      entry('2027-03-06', 600, 660),
    ],
    {
      exceptionDays: [{date: '2027-03-01', from: null, to: null}],
      absences: [
        {staffId: 'rita', fromDate: '2027-03-04', toDate: '2027-03-10'},
      ],
    },
  );
  expect(load).toEqual({bookedMin: 90, workingMin: 2 * 540});
});

test('a past day worked by an earlier rota stays as full as it was', () => {
  const {load} = weekOf([
    entry('2027-03-01', 360, 720),
    entry('2027-03-02', 360, 1200),
  ]);
  expect(load).toEqual({bookedMin: 360 + 540, workingMin: 5 * 540});
});

test('only the five most booked services are named', () => {
  const ids = ['f', 'e', 'd', 'constructor', 'b', 'a', 'f', 'constructor', 'f'];
  const {topServices} = weekOf(
    ids.map((id, index) => entry(TODAY, index, index + 1, id)),
  );
  expect(topServices.map(({serviceId}) => serviceId)).toEqual([
    'f',
    'constructor',
    'a',
    'b',
    'd',
  ]);
});

test.each([
  [0, [0, 5, 10]],
  [15_000, [0, 5, 10, 15]],
  [20_001, [0, 10, 20, 30]],
  [86_500, [0, 50, 100]],
  [640_000, [0, 200, 400, 600, 800]],
])('an axis for %i Ft has the thousands %j', (highest, thousands) => {
  expect(axisTicks(highest)).toEqual(thousands.map(each => each * 1000));
});

describe('a period’s version', () => {
  const booking = (date, updatedAt, history = []) => ({
    date,
    updatedAt,
    history,
  });
  const held = [booking(TODAY, 900)];
  const versionOf = bookings => bookingsVersion(bookings, WEEK, 500);

  test.each([
    ['a write that arrives late', booking(TODAY, 800), true],
    ['a change in the week before', booking('2027-02-22', 950), true],
    [
      'a move out of it',
      booking('2027-05-03', 950, [{movedFrom: {date: TODAY}}]),
      true,
    ],
    ['a change in the week after', booking('2027-03-08', 950), false],
    ['an old booking that is looked up', booking(TODAY, 100), false],
  ])('after %s', (_, arrived, differs) => {
    expect(versionOf([...held, arrived]) !== versionOf(held)).toBe(differs);
  });
});
