import {BLANK_DETAILS} from '../../src/domain/clients/details';
import {withAdditions} from '../../src/domain/transfer/additions';
import {tableOf} from '../../src/domain/transfer/layout';
import {review} from '../../src/domain/transfer/review';
import {rowsOf} from '../../src/domain/transfer/rows';

const rows = (...lines) =>
  rowsOf(
    tableOf(
      ['Név;Telefon;Megjegyzés;Allergia', ...lines].map((line, index) => ({
        number: index + 1,
        cells: line.split(';'),
      })),
    ),
  );

test('a guest is known by her name and number together', () => {
  const cards = [
    {...BLANK_DETAILS, fullName: 'Török Éva', phone: '+36301234567'},
    {...BLANK_DETAILS, fullName: 'Kiss Ági'},
  ];
  const file = rows(
    'eva TOROK;06301234567',
    'Török Panni;06301234567',
    'Török Éva;06207654321',
    'Török Éva',
    'Kiss Ági;06701112222',
    ';06701112222',
  );
  expect(review(file, cards)).toMatchObject([
    {verdict: 'known'},
    {verdict: 'new', mayBeKnown: false},
    {verdict: 'new', mayBeKnown: false},
    {verdict: 'new', mayBeKnown: true},
    {verdict: 'new', mayBeKnown: true},
    {verdict: 'unreadable'},
  ]);
});

test('a repeated guest gets one card with all that her rows say', () => {
  const file = rows(
    'Török Éva;06301234567;Teát kér',
    'Éva Török;+36301234567;Késni szokott;PPD',
    `Török Éva;301234567;${'a'.repeat(9999)}`,
    'Nagy Kata;;szőke',
    'Nagy Kata;;barna',
  );
  expect(review(file, [])).toMatchObject([
    {verdict: 'new', card: {notes: 'Teát kér\nKésni szokott', warning: 'PPD'}},
    {verdict: 'repeated'},
    {verdict: 'unreadable', problem: 'long_notes'},
    {verdict: 'new'},
    {verdict: 'new'},
  ]);
});

test('namesakes without a number stay apart if their warnings differ', () => {
  const file = rows('Nagy Éva;;;PPD', 'Nagy Éva;;;latex');
  expect(review(file, [])).toMatchObject([{verdict: 'new'}, {verdict: 'new'}]);
});

test('a row that says more than her card is an addition to it', () => {
  const card = {
    ...BLANK_DETAILS,
    fullName: 'Török Éva',
    phone: '+36301234567',
    notes: 'Teát kér',
  };
  const verdicts = (...remarks) =>
    review(rows(...remarks.map(each => `Török Éva;06301234567;${each}`)), [
      card,
    ]).map(({verdict}) => verdict);
  expect(verdicts('Teát kér')).toEqual(['known']);
  expect(verdicts('', ';PPD')).toEqual(['addition', 'repeated']);
  expect(verdicts('a'.repeat(9999))).toEqual(['unreadable']);
});

test.each([
  [{warning: 'PPD; latex'}, {warning: 'latex; PPD'}, {}],
  [{notes: 'Saját\nA\nB'}, {notes: 'A\nC'}, {notes: 'Saját\nA\nB\nC'}],
  [{warning: 'x'.repeat(199)}, {warning: 'PPD'}, {notes: 'PPD'}],
  [{}, {smsOptIn: false, barredOnline: true}, {}],
])(
  'addition %# brings only what the card lacks, and only once',
  (held, said, added) => {
    const [card, row] = [held, said].map(each => ({...BLANK_DETAILS, ...each}));
    const once = withAdditions(card, row);
    expect(once).toEqual({...card, ...added});
    expect(withAdditions(once, row)).toEqual(once);
  },
);
