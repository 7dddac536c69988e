import {range, sortBy} from 'es-toolkit';
import {USUAL_OPENING_HOURS} from '../../src/domain/operations/openingHours';
import {outcome} from '../support/apiClient';
import {FRIDAY} from '../support/guest';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon;
let owner;
beforeEach(async () => {
  salon = await openSalon(server, {slug: 'tincs'});
  owner = salon.owner;
});

const storedSalon = async () =>
  (await server.db.doc(`salons/${salon.id}`).get()).data();
const slotsOn = async (slug, date) => {
  const input = {slug, serviceIds: ['blow'], from: date, to: date};
  return (await server.guestCall('slots.list', input)).days[date];
};

test('two who want one address get it once, and a retry makes no second salon', async () => {
  const input = {
    name: 'Fürt',
    type: 'hair',
    city: 'Pécs',
    ownerName: 'Kiss Éva',
    slug: 'furt',
    hours: USUAL_OPENING_HOURS,
  };
  const rivals = [await server.signIn(), await server.signIn()];
  const create = (user, slug = input.slug) =>
    outcome(user.call('salon.create', {...input, slug}));
  const outcomes = await Promise.all(rivals.map(user => create(user)));
  expect([...outcomes].sort()).toEqual(['ok', 'slug_taken']);

  const winner = rivals[outcomes.indexOf('ok')];
  expect(await create(winner)).toBe('ok');
  expect(await create(winner, 'masik')).toBe('already_in_salon');
  expect((await server.db.collection('salons').get()).size).toBe(2);
});

test('earlier addresses keep working and stay hers, up to ten', async () => {
  const other = await openSalon(server, {slug: 'masik', services: []});
  const setSlug = (slug, by = owner) =>
    outcome(by.call('salon.setSlug', {slug}));
  expect(await setSlug('masik')).toBe('slug_taken');
  expect(await setSlug('app')).toBe('slug_taken');
  expect(await setSlug('új cím')).toBe('invalid_slug');

  for (const n of range(2, 11)) expect(await setSlug(`tincs-${n}`)).toBe('ok');
  expect(await slotsOn('tincs', FRIDAY)).toContain('09:00');
  expect(await setSlug('tincs', other.owner)).toBe('slug_taken');
  expect(await setSlug('tincs-11')).toBe('too_many_slugs');
  expect(await owner.call('salon.checkSlug', {slug: 'tincs'})).toEqual({
    available: true,
  });
  expect(await setSlug('Tincs')).toBe('ok');
  expect(await storedSalon()).toMatchObject({slug: 'tincs'});
});

test('new opening hours reach the days that follow them, in both weeks', async () => {
  const [{hours}] = await salon.stored('staff');
  const lunch = [{from: '12:00', to: '12:30'}];
  const ownWeek = hours.map(day => ({
    ...day,
    ...{1: {followsSalon: false, to: '15:00'}, 2: {breaks: lunch}}[day.weekday],
  }));
  await owner.call('staff.setHours', {
    id: owner.id,
    hours: ownWeek,
    weekB: {anchorMonday: '2027-03-01', hours: ownWeek},
  });
  const setHours = times =>
    owner.call('salon.setHours', {
      hours: USUAL_OPENING_HOURS.map(day => ({...day, isOpen: true, ...times})),
    });

  await expect(setHours({to: '08:00'})).rejects.toMatchObject({
    code: 'ends_before_start',
    field: 'hours.0.to',
  });
  await setHours({from: '10:00', to: '14:00'});
  const [member] = await salon.stored('staff');
  for (const week of [member.hours, member.weekB.hours]) {
    expect(sortBy(week, ['weekday']).slice(0, 3)).toMatchObject([
      {isWorking: true, from: '10:00', to: '14:00'},
      {from: '09:00', to: '15:00'},
      {from: '10:00', to: '14:00', breaks: lunch},
    ]);
  }
  const slots = await slotsOn('tincs', FRIDAY);
  expect([slots[0], slots.at(-1)]).toEqual(['10:00', '13:00']);
});

test('the profile is cleaned, and settings stay valid as a whole', async () => {
  const profile = {
    name: ' Új  Tincs ',
    type: 'salon',
    city: 'Pécs',
    address: 'Király utca 1.',
    phone: '06 72 511 000',
    houseRules: 'Ne késs.\nKártyát elfogadunk.',
  };
  const call = (op, input) => outcome(owner.call(op, input));
  expect([
    await call('salon.update', {...profile, phone: '123'}),
    await call('salon.update', profile),
    await call('settings.update', {reminderOffsetsMin: [60, 120, 180, 240]}),
    await call('settings.update', {minNoticeMin: 7 * 24 * 60}),
    await call('settings.update', {horizonDays: 3}),
    await call('salon.markSetup', {step: 'anything'}),
  ]).toEqual([
    'invalid_phone',
    'ok',
    'too_many_reminders',
    'ok',
    'notice_beyond_horizon',
    'invalid_input',
  ]);
  expect(await storedSalon()).toMatchObject({
    ...profile,
    name: 'Új Tincs',
    phone: '+3672511000',
    settings: {horizonDays: 60},
    setupSteps: ['rules'],
  });
});

test('services keep their order, and their edits leave bookings alone', async () => {
  const order = async () =>
    sortBy(await salon.stored('services'), ['sortOrder']).map(({id}) => id);
  const wash = {id: 'wash', name: 'Mosás', durationMin: 15, priceHuf: 2000};
  await salon.book();
  await owner.call('service.update', {...wash, id: 'cut'});
  await owner.call('service.setArchived', {id: 'cut', archived: true});
  expect(await salon.stored('bookings')).toMatchObject([{totalPriceHuf: 6000}]);
  expect(await outcome(salon.book({time: '14:00'}))).toBe('service_not_found');

  await owner.call('service.create', wash);
  await owner.call('service.create', wash);
  await owner.call('service.reorder', {ids: ['blow', 'colour']});
  expect(await order()).toEqual(['blow', 'colour', 'cut', 'wash']);
  expect(await outcome(owner.call('service.reorder', {ids: ['other']}))).toBe(
    'service_not_found',
  );
  await expect(
    owner.call('service.update', {...wash, gapStartMin: 5, gapMin: 10}),
  ).rejects.toMatchObject({code: 'gap_outside_service', field: 'gapMin'});
});
