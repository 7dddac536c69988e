import {contactInput} from '../../src/domain/contacts';
import {
  formatDate,
  formatDuration,
  formatHuf,
  formatTime,
  formatWeekday,
  parseHuf,
} from '../../src/domain/format';
import {guessShortName, nameKey, tellApart} from '../../src/domain/names';
import {toInstant, toLocal} from '../../src/domain/salonClock';
import {proposeSlug} from '../../src/domain/slug';
import {compareText} from '../../src/domain/text';
import {WEEKDAYS} from '../../src/domain/time';

test.each([
  ['Nagy Kata', 'Kata N.'],
  ['nagy kata', 'Kata N.'],
  ['Szabó Éva', 'Éva Sz.'],
  ['Dzsida Lili', 'Lili Dzs.'],
  ['Nagy Anna Mária', 'Anna N.'],
  ['dr. Kiss Júlia', 'Júlia K.'],
  ['Tóthné Szabó Éva', 'Éva T.'],
  ['Tóth Pálné Szabó Éva', 'Éva T.'],
  ['Tóthné Éva', 'Éva T.'],
  ['Tóth Pálné', 'Tóth Pálné'],
  ['Kovács René', 'René K.'],
  ['B. Nagy Éva', 'Éva N.'],
  ['Kati néni', 'Kati néni'],
  ['Kati', 'Kati'],
  ['Kati (szomszéd)', 'Kati (szomszéd)'],
])('%s is shortened to %s', (full, short) => {
  expect(guessShortName(full)).toBe(short);
});

test('namesakes of one day get two phone digits, a returning guest does not', () => {
  const kata = {id: 'a', shortName: 'Kata N.', phone: '+36301234567'};
  const eva = {id: 'c', shortName: 'Éva T.', phone: '+36301234500'};
  const names = tellApart([
    kata,
    {...kata, id: 'b', phone: '+36301234512'},
    eva,
    eva,
  ]);
  expect([...names.values()]).toEqual(['Kata N. 67', 'Kata N. 12', 'Éva T.']);
});

test('names match and sort as Hungarians expect', () => {
  expect(nameKey('eva  TOROK')).toBe(nameKey('Török Éva'));
  expect(nameKey('Szűcs Győző')).toBe('gyozo szucs');
  const sorted = ['Ács', 'Antal', 'Cukor', 'Csaba', 'Ózdi', 'Ödön'];
  expect([...sorted].reverse().sort(compareText)).toEqual(sorted);
  expect(proposeSlug('Fürtök & Tűzkő Szalon!')).toBe('furtok-tuzko-szalon');
});

test.each(['06 30/123-4567', '0036301234567', '36301234567', '301234567'])(
  '%s is one mobile number',
  typed => expect(contactInput.parse(typed)).toBe('+36301234567'),
);

test.each([
  ['06 30 123 456', 'invalid_contact'],
  ['06 1 234 5678', 'not_mobile'],
  ['06 90 123 456', 'not_mobile'],
  ['rita@', 'invalid_contact'],
  [' ', 'required'],
])('the contact "%s" is refused as %s', (typed, code) => {
  expect(contactInput.safeParse(typed).error.issues[0].message).toBe(code);
});

test('dates, lengths and prices read as in Hungarian', () => {
  expect(`${formatDate('2027-03-05')} ${formatTime('09:05')}`).toBe(
    '2027. márc. 5., péntek 9:05',
  );
  expect(formatDate('2027-02-01', 'short')).toBe('febr. 1.');
  expect(
    WEEKDAYS.map(day => formatWeekday(day, 'weekdayShort')).join(' '),
  ).toBe('H K Sze Cs P Szo V');
  expect([45, 120, 135].map(formatDuration)).toEqual([
    '45 perc',
    '2 óra',
    '2 óra 15 perc',
  ]);
  expect([6000, 14000].map(formatHuf)).toEqual([
    '6000\u00a0Ft',
    '14\u00a0000\u00a0Ft',
  ]);
});

test('prices are read as people type them, or not at all', () => {
  for (const typed of ['6000', '6.000', '6 000', '6000,-', ' 6\u00a0000 Ft']) {
    expect(parseHuf(typed)).toBe(6000);
  }
  for (const typed of ['', '6,5', '6.5', '-1', 'hat']) {
    expect(parseHuf(typed)).toBeNaN();
  }
});

test.each([
  ['2027-03-27', 600, '2027-03-27T09:00:00Z'],
  ['2027-03-28', 119, '2027-03-28T00:59:00Z'],
  ['2027-03-28', 180, '2027-03-28T01:00:00Z'],
  ['2027-07-01', 0, '2027-06-30T22:00:00Z'],
  ['2027-10-31', 119, '2027-10-30T23:59:00Z'],
  ['2027-10-31', 180, '2027-10-31T02:00:00Z'],
])('%s at minute %d is %s', (date, minute, iso) => {
  expect(toInstant(date, minute)).toBe(Date.parse(iso));
  expect(toLocal(Date.parse(iso))).toEqual({date, minute});
});
