import fc from 'fast-check';
import {timed} from '../../src/domain/bookings/lines';
import {USUAL_OPENING_HOURS} from '../../src/domain/operations/openingHours';
import {
  affectedBookings,
  isNewlyAffected,
} from '../../src/domain/schedule/affected';
import {clashesOf} from '../../src/domain/schedule/clashes';
import {exceptionRuns} from '../../src/domain/schedule/exceptionRuns';
import {holidaysOf, proposedHolidays} from '../../src/domain/schedule/holidays';
import {holdOf, occupancyOf} from '../../src/domain/schedule/occupancy';
import {withDayChange} from '../../src/domain/schedule/planning';
import {remediesFor} from '../../src/domain/schedule/remedies';
import {suggestedBreak} from '../../src/domain/schedule/shifts';
import {newMember} from '../../src/domain/team/members';
import {addDays, toClockTime} from '../../src/domain/time';
import {at, TODAY} from '../fakes/clock';

const usual = {hours: USUAL_OPENING_HOURS, exceptionDays: [], absences: []};
const annaSick = {
  ...usual,
  absences: [{staffId: 'anna', fromDate: TODAY, toDate: TODAY}],
};

const member = (id, fields = {}) => ({
  ...newMember({id, name: id, role: 'staff'}, usual, 0),
  serviceIds: ['cut'],
  ...fields,
});

const booking = (
  id,
  {date = TODAY, time = '10:00', durationMin = 45, ...fields} = {},
) => ({
  id,
  staffId: 'anna',
  status: 'confirmed',
  ...timed({
    date,
    time,
    services: [{serviceId: 'cut', durationMin, gapMin: 0, cleanupMin: 0}],
  }),
  ...fields,
});

const staffing = (schedule, team) => ({
  schedule,
  staff: new Map(team.map(each => [each.id, each])),
});

const remedies = (bookings, team) =>
  remediesFor(
    affectedBookings(
      bookings,
      staffing(annaSick, team),
      {},
      at(TODAY, '08:00'),
    ),
    {
      columns: team,
      schedule: annaSick,
      occupancy: occupancyOf(bookings.map(holdOf)),
      now: {date: TODAY, minute: 480},
    },
  );

test.each([
  '2024-03-31',
  '2027-03-28',
  '2028-04-16',
  '2038-04-25',
  '2049-04-18',
  '2076-04-19',
])('Easter falls on %s', date => {
  expect(holidaysOf(Number(date.slice(0, 4)))).toContainEqual({
    name: 'easterSunday',
    date,
  });
});

test('only holidays that could still be booked are proposed', () => {
  const schedule = {...usual, exceptionDays: [{date: '2027-03-15'}]};
  const worksMayDay = member('anna', {
    dayChanges: [
      {
        date: '2027-05-01',
        isWorking: true,
        from: '09:00',
        to: '12:00',
        breaks: [],
      },
    ],
  });
  expect(
    proposedHolidays(TODAY, schedule, [worksMayDay]).map(({date}) =>
      date.slice(5),
    ),
  ).toEqual(['03-26', '03-29', '05-01', '05-17', '08-20', '11-01', '12-24']);
});

test('exceptional days form a run only if they are alike and in a row', () => {
  const day = (date, reason) => ({
    date: `2027-08-${date}`,
    closed: true,
    reason,
  });
  expect(
    exceptionRuns([day(11, 'a'), day(10, 'a'), day(12, 'b'), day(14, 'b')]).map(
      ({date, toDate}) => `${date.slice(8)}-${toDate.slice(8)}`,
    ),
  ).toEqual(['10-11', '12-12', '14-14']);
});

test('a new break starts inside the shift and clear of the others', () => {
  const lunch = suggestedBreak({from: '09:00', to: '18:00', breaks: []});
  expect(lunch).toEqual({from: '12:00', to: '12:30'});
  expect(
    suggestedBreak({from: '09:00', to: '18:00', breaks: [lunch]}).from,
  ).toBe('15:00');
  expect(suggestedBreak({from: '14:00', to: '20:00', breaks: []}).from).toBe(
    '17:00',
  );
});

test('a full list of changed days drops a past one, never a coming one', () => {
  const changing = first =>
    member('anna', {
      dayChanges: Array.from({length: 120}, (_, day) => ({
        date: addDays(TODAY, first + day),
      })),
    });
  const change = {date: '2028-01-03'};
  const {dayChanges} = withDayChange(changing(-1), change, TODAY);
  expect([dayChanges.length, dayChanges[0].date]).toEqual([120, TODAY]);
  expect(() => withDayChange(changing(0), change, TODAY)).toThrow(
    'too_many_day_changes',
  );
});

test('affected are the bookings still to come that nobody will be there for', () => {
  const team = [member('anna'), member('gone', {status: 'removed'})];
  const affected = affectedBookings(
    [
      booking('over', {time: '09:00'}),
      booking('waiting', {time: '09:45', status: 'arrived'}),
      booking('request', {status: 'pending'}),
      booking('cancelled', {status: 'cancelled'}),
      booking('tomorrow', {date: '2027-03-04'}),
      booking('squeezed', {date: '2027-03-04', time: '18:00'}),
      booking('next year', {date: '2028-03-03', staffId: 'gone'}),
    ],
    staffing(annaSick, team),
    {},
    at(TODAY, '09:50'),
  );
  expect(
    affected.map(each => [
      each.booking.id,
      each.cause,
      isNewlyAffected(each, staffing(usual, [member('anna'), member('gone')])),
    ]),
  ).toEqual([
    ['waiting', 'absence', true],
    ['request', 'absence', true],
    ['squeezed', 'outside_hours', false],
    ['next year', 'no_member', true],
  ]);
});

test('a colleague must have joined and offer the service; a new time stays near the old', () => {
  const [remedy] = remedies(
    [
      booking('today', {time: '16:00'}),
      booking('in the way', {date: '2027-03-04', time: '15:45'}),
    ],
    [
      member('anna'),
      member('new', {status: 'invited'}),
      member('nails', {serviceIds: []}),
      member('rita'),
    ],
  );
  expect(remedy.freeColleagues.map(({id}) => id)).toEqual(['rita']);
  expect(remedy.newTime).toEqual({date: '2027-03-04', time: '16:30'});
});

test('taking every suggested colleague, or every new time, makes no clash', () => {
  const team = ['anna', 'rita', 'vera'].map(id => member(id));
  const anyBooking = fc.record({
    staffId: fc.constantFrom('anna', 'anna', 'rita', 'vera'),
    date: fc.constantFrom(TODAY, '2027-03-04'),
    time: fc.integer({min: 540, max: 960}).map(toClockTime),
    durationMin: fc.integer({min: 15, max: 120}),
  });
  const ways = [
    ({colleague}) => colleague && {staffId: colleague.id},
    ({newTime}) => newTime,
  ];

  fc.assert(
    fc.property(
      fc.array(anyBooking, {minLength: 12, maxLength: 30}),
      fc.constantFrom(...ways),
      (drafts, way) => {
        const bookings = drafts.map((draft, index) =>
          booking(`b${index}`, draft),
        );
        const changed = remedies(bookings, team)
          .filter(way)
          .map(remedy => ({...remedy.booking, ...way(remedy)}));
        const holds = [...bookings, ...changed].map(holdOf);
        for (const each of changed) {
          const taker = team.find(({id}) => id === each.staffId);
          expect(
            clashesOf(each, taker, annaSick, occupancyOf(holds, [each.id])),
          ).toEqual([]);
        }
      },
    ),
    {seed: 4, numRuns: 100},
  );
});
