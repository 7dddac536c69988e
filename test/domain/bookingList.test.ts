import fc from 'fast-check';
import {
  ALL_DATES,
  filterOf,
  guestMatcher,
  passes,
} from '../../src/domain/diary/listFilter';
import {
  beforeCursor,
  directionOf,
  firstCursor,
  nextCursor,
  PAGE_SIZE,
  rowsOf,
} from '../../src/domain/diary/listPaging';
import {windowAround} from '../../src/domain/syncWindow';
import {addDays, isWithin} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {sampleBooking} from '../fakes/sampleBooking';

test.each([
  [undefined, false, {from: TODAY, to: ALL_DATES.to}],
  [{}, true, ALL_DATES],
  [{to: '2027-01-31'}, false, {from: ALL_DATES.from, to: '2027-01-31'}],
  [
    {from: '2027-05-01', to: '2027-04-01'},
    true,
    {from: '2027-04-01', to: '2027-05-01'},
  ],
  [
    {
      from: '2027-02-30',
      staffId: 'a/b',
      payment: 'gold',
      statuses: 'done,,x,done',
    },
    false,
    {from: TODAY, staffId: undefined, payment: undefined, statuses: ['done']},
  ],
])('the parameters %j are read as a filter', (given, isSearch, filter) => {
  expect(filterOf(given, TODAY, isSearch)).toMatchObject(filter);
});

test.each([
  ['staffId', 'rita', 'anna'],
  ['statuses', 'done,confirmed', 'done'],
  ['serviceId', 'cut', 'colour'],
  ['source', 'staff', 'online'],
  ['payment', 'card', 'cash'],
  ['to', TODAY, '2027-03-02'],
])('the list filters by %s', (name, matching, other) => {
  const passesWith = value =>
    passes(
      sampleBooking({payment: 'card'}),
      filterOf({[name]: value}, TODAY, false),
    );
  expect([matching, other].map(passesWith)).toEqual([true, false]);
});

test('a search goes by the card where there is one, and else by the booking', () => {
  const matches = guestMatcher(
    'eva tor',
    new Set(['found']),
    new Map([
      ['found', {}],
      ['renamed', {}],
    ]),
  );
  const bookings = [
    {clientId: 'found', clientName: 'Régi Név'},
    {clientId: 'renamed', clientName: 'Török Éva'},
    {clientId: 'unseen', clientName: 'Török Éva'},
    {walkInName: 'Torma Éva'},
    {},
  ].map(sampleBooking);
  expect(bookings.map(matches)).toEqual([true, false, true, true, false]);
});

test('at every page the list is an unbroken start of the whole, and ends whole', () => {
  const window = windowAround(TODAY);
  const diary = Array.from({length: 900}, (_, index) =>
    sampleBooking({
      id: `b${index}`,
      date: addDays(TODAY, (index % 300) - 120),
      time: index < 600 ? '00:00' : '23:00',
    }),
  );
  const date = fc
    .integer({min: -130, max: 190})
    .map(days => addDays(TODAY, days));
  const end = fc.option(date, {freq: 2, nil: undefined});

  fc.assert(
    fc.property(end, end, (from, to) => {
      const filter = filterOf({from, to}, TODAY, true);
      const listed = (bookings, dates = filter) =>
        rowsOf(
          bookings.filter(each => isWithin(each.date, dates)),
          directionOf(filter),
        ).filter(row => row.id);
      const whole = listed(diary).map(({id}) => id);
      const held = new Set(
        diary.filter(
          (each, index) => isWithin(each.date, window) || index % 7 === 0,
        ),
      );

      let cursor = firstCursor(filter, window);
      while (cursor) {
        const shown = listed([...held]).filter(beforeCursor(cursor));
        expect(shown.map(({id}) => id)).toEqual(whole.slice(0, shown.length));
        const stretch = listed(diary, cursor.dates);
        const start = stretch.findIndex(({id}) => id === cursor.after?.id) + 1;
        const page = stretch.slice(start, start + PAGE_SIZE);
        page.forEach(each => held.add(each));
        cursor = nextCursor(cursor, page);
      }
      expect(listed([...held]).map(({id}) => id)).toEqual(whole);
    }),
    {seed: 3, numRuns: 40},
  );
});
