import fc from 'fast-check';
import {newBooking} from '../../src/domain/bookings/create';
import {
  checkedDraft,
  draftOf,
  newDraft,
  updateFor,
  withAdjustment,
} from '../../src/domain/bookings/draft';
import {memberForWalkIn} from '../../src/domain/bookings/walkIn';
import {columnsOf, hoursShown} from '../../src/domain/calendar/columns';
import {
  blockLanding,
  gapAt,
  isClear,
  moveLanding,
  spotAt,
} from '../../src/domain/calendar/grid';
import {piecesOf, shadesOf} from '../../src/domain/calendar/layout';
import {suggestedStarts} from '../../src/domain/calendar/suggestions';
import {formatSpan} from '../../src/domain/format';
import {USUAL_OPENING_HOURS} from '../../src/domain/operations/openingHours';
import {overlaps} from '../../src/domain/schedule/spans';
import {newMember} from '../../src/domain/team/members';
import {toClockTime, toMinute, weekAround} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';

const schedule = {hours: USUAL_OPENING_HOURS, exceptionDays: [], absences: []};
const member = (id, fields = {}) => ({
  ...newMember({id, name: id, role: 'staff'}, {id: 's', ...schedule}, 0),
  ...fields,
});

function booking(time, durationMin, {line = {}, ...fields} = {}) {
  const terms = {priceHuf: 6000, gapStartMin: 0, gapMin: 0, cleanupMin: 0};
  const service = {serviceId: 'cut', nameSnapshot: 'Vágás', position: 0};
  return newBooking(
    {
      id: 'b',
      salonId: 's',
      clientId: 'kata',
      staffId: 'rita',
      date: TODAY,
      time,
      services: [{...service, ...terms, durationMin, ...line}],
      status: 'confirmed',
      source: 'staff',
      createdByRequest: '',
      ...fields,
    },
    {at: 1, by: {kind: 'system'}},
  );
}

/** A minute is a pixel high, and a column a hundred wide. */
function gridOf(...bookings) {
  const team = [member('rita'), member('anna')];
  const columns = columnsOf({from: TODAY, to: TODAY}, team, schedule, bookings);
  const hours = hoursShown(columns, schedule);
  const at = (time, x = 50) => ({x, y: toMinute(time) - hours.from});
  return {columns, hours, columnWidth: 100, minuteHeight: 1, at};
}

describe('the page', () => {
  test('a former member has a column only on the days of her bookings', () => {
    const columns = columnsOf(
      weekAround(TODAY),
      [member('rita', {status: 'removed'})],
      schedule,
      [
        booking('10:00', 30),
        booking('10:00', 30, {date: '2027-03-04', status: 'cancelled'}),
      ],
    );
    expect(columns).toMatchObject([{date: TODAY, working: []}]);
  });

  test('the hours stretch to take in every booking, within the day', () => {
    expect(formatSpan(gridOf().hours)).toBe('8:00–19:00');
    const {hours} = gridOf(booking('06:30', 30), booking('23:00', 60));
    expect(formatSpan(hours)).toBe('5:00–24:00');
  });

  test('no block covers another, and one that overlaps none is full width', () => {
    const visit = fc.tuple(
      fc.integer({min: 540, max: 900}),
      fc.integer({min: 5, max: 120}),
    );
    fc.assert(
      fc.property(fc.array(visit, {maxLength: 12}), visits => {
        const pieces = piecesOf(
          visits.map(([start, length]) => booking(toClockTime(start), length)),
        );
        expect(pieces).toHaveLength(visits.length);
        for (const piece of pieces) {
          const beside = pieces.filter(
            other => other !== piece && overlaps(other, piece),
          );
          expect(piece.lane).toBeLessThan(piece.lanes);
          expect(piece.lanes === 1).toBe(beside.length === 0);
          expect(
            beside.filter(
              ({lane, lanes}) => lane === piece.lane || lanes !== piece.lanes,
            ),
          ).toEqual([]);
        }
      }),
      {seed: 3},
    );
  });

  test('a developing gap is free, and a guest in it has the whole width', () => {
    const colour = booking('10:00', 90, {
      line: {gapStartMin: 20, gapMin: 40, cleanupMin: 10},
    });
    const {columns, hours} = gridOf(colour, booking('10:20', 30));
    expect(
      piecesOf(columns[0].bookings).map(piece => [
        formatSpan(piece),
        piece.lanes,
      ]),
    ).toEqual([
      ['10:00–10:20', 1],
      ['10:20–10:50', 1],
      ['11:00–11:30', 1],
    ]);
    expect(
      shadesOf(columns[0], hours).map(
        shade => `${shade.kind} ${formatSpan(shade)}`,
      ),
    ).toEqual([
      'closed 8:00–9:00',
      'closed 18:00–19:00',
      'gap 10:20–11:00',
      'cleanup 11:30–11:40',
    ]);
  });
});

describe('touches', () => {
  const odd = booking('09:40', 45, {id: 'odd'});
  const grid = gridOf(
    odd,
    booking('11:00', 60, {id: 'left'}),
    booking('11:30', 60, {id: 'right'}),
  );
  const moved = (time, x?) =>
    moveLanding(grid, odd, grid.at('10:00'), grid.at(time, x));

  test('a touch finds the booking in its own lane', () => {
    expect(spotAt(grid, grid.at('11:45', 20)).booking.id).toBe('left');
    expect(spotAt(grid, grid.at('11:45', 80)).booking.id).toBe('right');
    expect(spotAt(grid, grid.at('11:10', 80)).booking).toBeUndefined();
  });

  test.each([
    ['10:27', '10:25'],
    ['10:44', '10:30'],
    ['08:20', '08:15'],
  ])('a tap at %s books from %s', (tapped, start) => {
    expect(
      toClockTime(gapAt(grid.columns[0], toMinute(tapped), grid.hours).from),
    ).toBe(start);
  });

  test.each([
    ['10:05', '9:40–10:25', true],
    ['10:30', '10:15–11:00', true],
    ['10:50', '10:30–11:15', false],
    ['01:00', '8:00–8:45', false],
    ['23:59', '18:15–19:00', false],
  ])('a drag from 10:00 to %s lands on %s', (reached, span, clear) => {
    expect([formatSpan(moved(reached)), isClear(moved(reached))]).toEqual([
      span,
      clear,
    ]);
  });

  test('a drag past the last column stays in it', () => {
    expect(moved('10:00', 900).column.member.id).toBe('anna');
  });

  test.each([
    ['10:35', '10:35', '10:30–11:00'],
    ['14:05', '14:05', '14:00–15:00'],
    ['14:05', '16:20', '14:00–16:30'],
    ['14:05', '13:20', '13:15–14:15'],
  ])('holding at %s and ending at %s blocks %s', (held, reached, span) => {
    expect(
      formatSpan(blockLanding(grid, grid.at(held), grid.at(reached))),
    ).toBe(span);
  });
});

describe('the form', () => {
  const opened = booking('10:00', 45);

  test('an edit sends only what changed, with the version it was opened on', () => {
    expect(updateFor(opened, {...draftOf(opened), note: 'Frufru'})).toEqual({
      id: 'b',
      updatedAt: 1,
      note: 'Frufru',
    });
  });

  test('an empty form names all that it lacks at once', () => {
    const {error} = checkedDraft.safeParse(
      newDraft({id: 'b', staffId: 'rita', date: TODAY}),
    );
    expect(error.issues.flatMap(({path}) => path).sort()).toEqual([
      'clientId',
      'serviceIds',
      'time',
    ]);
  });

  test('a booking whose client was deleted can still be corrected', () => {
    expect(
      checkedDraft.safeParse(draftOf({...opened, clientId: null})).error,
    ).toBeUndefined();
  });

  test('a new length keeps the price agreed before it', () => {
    expect(
      withAdjustment([{serviceId: 'cut', priceHuf: 0}], {
        serviceId: 'cut',
        durationMin: 20,
      }),
    ).toEqual([{serviceId: 'cut', priceHuf: 0, durationMin: 20}]);
  });

  test('the starts offered open a free stretch or fall on the hour', () => {
    expect(suggestedStarts([555, 570, 585, 600, 615, 690, 705])).toEqual([
      555, 600, 690,
    ]);
  });

  test('a walk-in goes to who is in, does the service, is free and is least booked', () => {
    const option = (id, serviceIds, bookedMin, reason?) => ({
      member: member(id, {serviceIds}),
      bookedMin,
      clashes: reason ? [{date: TODAY, reason}] : [],
    });
    const worstFirst = [
      option('away', ['cut'], 0, 'absence'),
      option('nails', ['gel'], 0),
      option('busy', ['cut'], 30, 'overlap'),
      option('tired', ['cut'], 300),
      option('fresh', ['cut'], 60),
    ];
    worstFirst.forEach((best, index) =>
      expect(memberForWalkIn(worstFirst.slice(0, index + 1), ['cut'])).toBe(
        best.member,
      ),
    );
  });
});
