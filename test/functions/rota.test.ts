import {toClockTime, toMinute} from '../../src/domain/time';
import {outcome} from '../support/apiClient';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const MONDAY = '2027-03-08';
const TUESDAY = '2027-03-09';
const SATURDAY = '2027-03-13';
const NEXT_MONDAY = '2027-03-15';
const USUAL = '09:00-18:00';

const server = withServer();
let salon;
let owner;
beforeEach(async () => {
  salon = await openSalon(server);
  owner = salon.owner;
});

/** The stretches of a day in which guests are offered an hour's service. */
async function onSale(date) {
  const {days} = await server.guestCall('slots.list', {
    slug: salon.slug,
    serviceIds: ['blow'],
    from: date,
    to: date,
  });
  const starts = (days[date] ?? []).map(toMinute);
  const firsts = starts.filter(start => !starts.includes(start - 15));
  const lasts = starts.filter(start => !starts.includes(start + 15));
  return firsts
    .map(
      (first, run) => `${toClockTime(first)}-${toClockTime(lasts[run] + 60)}`,
    )
    .join(' ');
}

async function weekWith(monday) {
  const {hours} = (await owner.call('sync.start')).member;
  return hours.map(day => (day.weekday === 1 ? {...day, ...monday} : day));
}

const setMondays = async (monday, weekB?) =>
  owner.call('staff.setHours', {
    id: owner.id,
    hours: await weekWith(monday),
    weekB,
  });

const own = (from, to, breaks = []) => ({
  followsSalon: false,
  from,
  to,
  breaks,
});

const absent = (fields, by = owner) =>
  by.call('absence.set', {
    id: 'away',
    staffId: by.id,
    kind: 'leave',
    fromDate: MONDAY,
    toDate: MONDAY,
    ...fields,
  });

const except = (fields, by = owner) =>
  by.call('exceptionDay.set', {
    date: MONDAY,
    closed: true,
    reason: 'Leltár',
    ...fields,
  });

test('breaks and alternating weeks change what is on sale', async () => {
  await setMondays({breaks: [{from: '12:00', to: '12:30'}]});
  expect(await onSale(MONDAY)).toBe('09:00-12:00 12:30-18:00');

  await setMondays(own('07:00', '13:00'), {
    anchorMonday: TUESDAY,
    hours: await weekWith(own('13:00', '20:00')),
  });
  expect(await onSale(MONDAY)).toBe('07:00-13:00');
  expect(await onSale(NEXT_MONDAY)).toBe('13:00-20:00');
  expect(await onSale('2027-03-22')).toBe('07:00-13:00');
  expect(await onSale(TUESDAY)).toBe(USUAL);
});

test('a one-day change holds for that day, until it is deleted', async () => {
  const day = {staffId: owner.id, date: SATURDAY};
  const shift = {isWorking: true, from: '08:00', to: '12:00', breaks: []};
  await owner.call('dayChange.set', {...day, ...shift});
  await owner.call('dayChange.set', {
    ...day,
    ...shift,
    date: MONDAY,
    isWorking: false,
  });
  expect(await onSale(SATURDAY)).toBe('08:00-12:00');
  expect(await onSale(MONDAY)).toBe('');
  expect(await onSale(NEXT_MONDAY)).toBe(USUAL);

  await owner.call('dayChange.delete', day);
  expect(await onSale(SATURDAY)).toBe('');
});

test('leave and a blocked hour go off sale, and cancel nothing', async () => {
  const booking = await salon.book({date: TUESDAY});
  await absent({toDate: TUESDAY});
  expect([await onSale(MONDAY), await onSale(TUESDAY)]).toEqual(['', '']);
  expect(await salon.stored('bookings')).toMatchObject([booking]);

  await absent({kind: 'blocked', from: '14:00', to: '15:00'});
  expect(await onSale(MONDAY)).toBe('09:00-14:00 15:00-18:00');
  await owner.call('absence.delete', {id: 'away'});
  expect(await onSale(MONDAY)).toBe(USUAL);
});

test('exceptional days close or open a run of dates, and can be edited', async () => {
  const week = {date: MONDAY, toDate: SATURDAY};
  await except({...week, from: '09:00', to: '12:00'});
  expect([await onSale(MONDAY), await onSale(TUESDAY)]).toEqual(['', '']);

  await except({
    date: SATURDAY,
    closed: false,
    from: '10:00',
    to: '14:00',
    replaces: week,
  });
  expect(await onSale(MONDAY)).toBe(USUAL);
  expect(await onSale(SATURDAY)).toBe('10:00-14:00');
  await owner.call('exceptionDay.delete', {date: SATURDAY});
  expect(await onSale(SATURDAY)).toBe('');
});

test('a member manages her own absences and no others', async () => {
  const anna = await salon.addMember();
  const manager = await salon.addMember({role: 'manager'});
  await absent({id: 'hers'}, anna);
  await absent({staffId: owner.id, kind: 'sick', note: 'Láz'}, manager);
  expect(JSON.stringify(await salon.stored('absences'))).not.toMatch(
    /sick|Láz/,
  );
  expect(await salon.stored('absenceReasons')).toMatchObject([
    {id: 'away', kind: 'sick', note: 'Láz'},
    {id: 'hers', kind: 'leave'},
  ]);

  for (const refused of [
    () => absent({id: 'new', staffId: owner.id}, anna),
    () => absent({}, anna),
    () => anna.call('absence.delete', {id: 'away'}),
    () => except({}, anna),
    () => manager.call('dayChange.delete', {staffId: owner.id, date: MONDAY}),
  ]) {
    expect(await outcome(refused())).toBe('forbidden');
  }
  expect(await anna.call('absence.delete', {id: 'hers'})).toMatchObject({
    absences: [{id: 'hers', deleted: true}],
    absenceReasons: [{id: 'hers', deleted: true, staffId: anna.id}],
  });
});

test('bad hours are refused under the field that is wrong', async () => {
  const lunch = {from: '12:00', to: '13:00'};
  const dawn = {from: '07:00', to: '08:00'};
  const cases = [
    [setMondays, own('14:00', '09:00'), 'ends_before_start', 'hours.1.to'],
    [
      setMondays,
      own('14:00', '20:00', [lunch]),
      'break_outside_hours',
      'hours.1.breaks.0',
    ],
    [
      setMondays,
      {from: '06:00', breaks: [dawn]},
      'break_outside_hours',
      'hours.1.breaks.0',
    ],
    [
      setMondays,
      {breaks: [lunch, lunch]},
      'breaks_overlap',
      'hours.1.breaks.1',
    ],
    [absent, {fromDate: TUESDAY}, 'last_day_before_first', 'toDate'],
    [absent, {from: '10:00'}, 'times_required', 'to'],
    [absent, {from: '10:00', to: '10:00'}, 'ends_before_start', 'to'],
    [absent, {toDate: '2031-01-01'}, 'date_too_far', 'toDate'],
    [except, {closed: false}, 'times_required', 'to'],
    [
      except,
      {closed: false, from: '13:00', to: '09:00'},
      'ends_before_start',
      'to',
    ],
    [except, {toDate: '2027-05-09'}, 'exception_too_long', 'toDate'],
    [except, {date: '2027-02-30'}, 'invalid_date', 'date'],
  ];
  for (const [send, input, code, field] of cases) {
    await expect(send(input)).rejects.toMatchObject({code, field});
  }
  expect(await onSale(MONDAY)).toBe(USUAL);
});
