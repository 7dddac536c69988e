import fc from 'fast-check';
import {newClient} from '../../src/domain/clients/cards';
import {detailsFromSearch, joinedText} from '../../src/domain/clients/details';
import {mergedCard} from '../../src/domain/clients/merge';
import {timesToOffer} from '../../src/domain/clients/offer';
import {segmenterOn} from '../../src/domain/clients/segments';
import {addDays} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';

const card = fields =>
  newClient({id: 'a', salonId: 's', fullName: 'Nagy Kata', ...fields}, 0);
const days = offsets => offsets.map(offset => addDays(TODAY, offset));

test.each([
  ['an imported card', [], [], []],
  ['a first booking', [], [3], ['new']],
  ['a first visit 30 days ago', [-30], [], ['new']],
  ['a first visit 31 days ago', [-31, -1], [], []],
  ['a four-weekly guest a week late', [-91, -63, -35], [], []],
  ['one a day later than that', [-92, -64, -36], [], ['overdue']],
  ['a late one who has booked', [-92, -64, -36], [20], []],
  ['a late one whose last visit was never closed', [-92, -64, -36], [-8], []],
  [
    'a late one with a booking forgotten long ago',
    [-92, -64, -36],
    [-120],
    ['overdue'],
  ],
  [
    'a late one who once stayed away a year',
    [-485, -120, -92, -64, -36],
    [],
    ['overdue'],
  ],
  ['three services on two days', [-200, -200, -170], [], []],
])('the segments of %s', (_, visits, booked, expected) => {
  const client = card({visitDates: days(visits), bookedDates: days(booked)});
  expect(segmenterOn(TODAY)(client)).toEqual(['all', ...expected]);
});

test('two additions to one text are joined without repeating it', () => {
  expect(joinedText('notes', 'Tea\nKésik', 'Tea\nFrufru')).toBe(
    'Tea\nKésik\nFrufru',
  );
  expect(joinedText('warning', 'nem latex', 'latex')).toBe('nem latex; latex');
});

test('a merge loses no line or address, and a second one changes nothing', () => {
  const text = separator =>
    fc
      .array(fc.constantFrom('a', 'b', 'ab', 'c'), {maxLength: 4})
      .map(parts => parts.join(separator));
  const anyCard = fc
    .record({
      fullName: fc.constantFrom('Nagy Kata', 'Tóthné Kati'),
      email: fc.constantFrom(null, 'x@example.com', 'y@example.com'),
      warning: text('; '),
      notes: text('\n'),
    })
    .map(card);
  const partsOf = ({fullName, email, warning, notes}) =>
    [fullName, email, warning, notes]
      .join('\n')
      .split(/\n|[;,] /)
      .filter(Boolean);

  fc.assert(
    fc.property(anyCard, anyCard, (kept, other) => {
      const merged = mergedCard(kept, other, String);
      expect(partsOf(merged)).toEqual(
        expect.arrayContaining([kept, other].flatMap(partsOf)),
      );
      expect(mergedCard(merged, other, String)).toEqual(merged);
    }),
    {seed: 6, numRuns: 500},
  );
});

test('an offer spreads over three days, and leaves her time to get there', () => {
  const hours = (offset, ...starts) => ({
    date: addDays(TODAY, offset),
    minutes: starts.map(hour => hour * 60),
  });
  const free = [
    hours(0, 17),
    hours(1, 9, 9.25, 14, 15, 17),
    hours(2, 12.75, 13),
    hours(5, 16),
    hours(6, 9),
  ];
  expect(timesToOffer(free, {date: TODAY, minute: 16.5 * 60})).toEqual([
    hours(1, 9, 14, 17),
    hours(2, 12.75),
    hours(5, 16),
  ]);
});

test('a search that found nobody starts the new card', () => {
  expect(detailsFromSearch('ózdi éva')).toMatchObject({
    fullName: 'Ózdi Éva',
    phone: null,
  });
  expect(detailsFromSearch('kiss-tóth éva 06 30 123 4567')).toMatchObject({
    fullName: 'Kiss-Tóth Éva',
    phone: '06 30 123 4567',
  });
  expect(detailsFromSearch('06 30/123')).toMatchObject({
    fullName: '',
    phone: '06 30/123',
  });
});
