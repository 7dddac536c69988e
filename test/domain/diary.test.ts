import {newClient} from '../../src/domain/clients/cards';
import {usualWeeks} from '../../src/domain/clients/habit';
import {greetingName} from '../../src/domain/diary/greeting';
import {shortNamesOf} from '../../src/domain/diary/guestNames';
import {figuresOf, queueOf} from '../../src/domain/diary/queue';
import {rebookingOptions} from '../../src/domain/diary/rebooking';
import {likelySteps, timingOf} from '../../src/domain/diary/steps';
import {lastWithFormula} from '../../src/domain/diary/wrapUp';
import {USUAL_OPENING_HOURS} from '../../src/domain/operations/openingHours';
import {holdOf, occupancyOf} from '../../src/domain/schedule/occupancy';
import {at, TODAY} from '../fakes/clock';
import {sampleBooking} from '../fakes/sampleBooking';

test('a guest is named by her card, and told apart only from somebody else', () => {
  const cards = new Map(
    [
      {id: 'a', fullName: 'Nagy Kata', phone: '+36301234567'},
      {id: 'b', fullName: 'Németh Kata', phone: '+36301234589'},
      {id: 'c', fullName: 'Szabó Éva', shortName: 'Évi', phone: '+36301234511'},
    ].map(card => [card.id, newClient({...card, salonId: 'salon'}, 0)]),
  );
  const day = [
    {clientId: 'a', clientName: 'Régi Név'},
    {clientId: 'b'},
    {clientId: 'c'},
    {clientId: 'c'},
    {clientId: 'unseen', clientName: 'Tóth Lili'},
    {id: 'named', walkInName: 'Kati néni'},
    {id: 'nameless'},
    {id: 'erased', clientDeleted: true},
  ].map(sampleBooking);

  expect(Object.fromEntries(shortNamesOf(day, cards))).toEqual({
    a: 'Kata N. 67',
    b: 'Kata N. 89',
    c: 'Évi',
    unseen: 'Lili T.',
    named: 'Kati néni',
  });
});

test.each([
  ['Kovács Rita', 'Rita'],
  ['Tóthné Szabó Éva', 'Éva'],
  ['Tóth Pálné', 'Tóth Pálné'],
  ['Anna', 'Anna'],
])('%s is greeted as %s', (name, greeted) => {
  expect(greetingName(name)).toBe(greeted);
});

test.each([
  ['confirmed', '08:59', null, ['arrived']],
  ['confirmed', '09:00', {kind: 'soon', minutes: 60}, ['arrived']],
  ['confirmed', '10:04', null, ['no_show', 'arrived']],
  ['confirmed', '10:05', {kind: 'late', minutes: 5}, ['no_show', 'arrived']],
  [
    'confirmed',
    '10:45',
    {kind: 'missed', minutes: 45},
    ['no_show', 'arrived', 'done'],
  ],
  ['arrived', '10:30', null, ['done', 'in_progress']],
  ['in_progress', '10:55', {kind: 'overrun', minutes: 10}, ['done']],
  ['done', '12:00', null, []],
])('a %s visit of 10:00–10:45, seen at %s', (status, time, timing, steps) => {
  const booking = sampleBooking({status});
  expect(timingOf(booking, at(TODAY, time))).toEqual(timing);
  expect(likelySteps(booking, at(TODAY, time))).toEqual(steps);
});

test('the day counts its own visits, and keeps what other days left to answer', () => {
  const queue = queueOf(
    [
      {id: 'second', time: '15:00'},
      {id: 'first'},
      {id: 'paid', time: '09:00', status: 'done'},
      {id: 'off', time: '17:00', status: 'cancelled'},
      {id: 'far', date: '2027-12-01', status: 'pending'},
      {id: 'near', status: 'pending'},
      {id: 'lapsed', date: '2027-03-01', status: 'pending'},
      {id: 'forgotten', date: '2026-01-05', status: 'in_progress'},
      {id: 'closed', date: '2027-03-02', status: 'done'},
      {id: 'tomorrow', date: '2027-03-04'},
    ].map(sampleBooking),
    TODAY,
  );
  expect(queue).toMatchObject({
    requests: [{id: 'near'}, {id: 'far'}],
    unfinished: [{id: 'forgotten'}],
    upcoming: [{id: 'first'}, {id: 'second'}],
    dropped: [{id: 'off'}],
  });
  expect(figuresOf(queue, at(TODAY, '10:10'))).toMatchObject({
    left: 2,
    late: 1,
    takenHuf: 6000,
    expectedHuf: 18000,
    last: {id: 'second'},
  });
});

describe('rebooking', () => {
  const hours = USUAL_OPENING_HOURS;
  const diary = {
    member: {
      id: 'rita',
      hours: hours.map(day => ({
        ...day,
        isWorking: true,
        followsSalon: true,
        breaks: [],
      })),
      weekB: null,
      dayChanges: [],
    },
    schedule: {hours, exceptionDays: [], absences: []},
    occupancy: occupancyOf([
      holdOf(sampleBooking({date: '2027-03-24', time: '09:45'})),
    ]),
  };
  const optionsAfter = fields =>
    rebookingOptions(sampleBooking(fields), diary, TODAY);

  test('offers 2 to 8 weeks, and the nearest free time where it is taken', () => {
    const options = optionsAfter({});
    expect(options.map(({weeks}) => weeks)).toEqual([2, 3, 4, 5, 6, 7, 8]);
    expect(options.slice(1, 3)).toMatchObject([
      {date: '2027-03-24', clashes: [{reason: 'overlap'}], otherTime: '10:30'},
      {date: '2027-03-31', time: '10:00', clashes: [], otherTime: null},
    ]);
  });

  test('counts from this week for an old visit, and keeps its weekday', () => {
    expect(optionsAfter({date: '2026-10-05'})[0].date).toBe('2027-03-15');
  });

  test('puts only a walk-in on the quarter', () => {
    expect(optionsAfter({time: '10:07', source: 'walkin'})[0].time).toBe(
      '10:00',
    );
    expect(optionsAfter({time: '10:07'})[0].time).toBe('10:07');
  });

  test('knows her usual rhythm in spite of one long pause', () => {
    expect(usualWeeks(['2026-09-02', '2027-01-06', '2027-02-04', TODAY])).toBe(
      4,
    );
    expect(usualWeeks([TODAY, TODAY])).toBeNull();
  });
});

test('a formula is offered again only to the guest that it was mixed for', () => {
  const earlier = [
    {clientId: 'a', date: '2027-01-06', formula: '6.0'},
    {clientId: 'a', date: '2027-02-03', formula: '7.1'},
    {clientId: 'a', date: '2027-02-17'},
    {clientId: 'b', date: '2027-02-24', formula: '9.3'},
    {date: '2027-03-01', formula: '4.0'},
  ].map(sampleBooking);
  expect(lastWithFormula(earlier, sampleBooking({clientId: 'a'})).formula).toBe(
    '7.1',
  );
  expect(lastWithFormula(earlier, sampleBooking())).toBeUndefined();
});
