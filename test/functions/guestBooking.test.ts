import {countBy, range} from 'es-toolkit';
import {salonData} from '../../functions/src/data/collections';
import {renewRevisions} from '../../functions/src/data/revisions';
import {MAX_OPEN_BOOKINGS} from '../../src/domain/guest/numberRules';
import {addDays} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {newEmail, outcome} from '../support/apiClient';
import {countReads} from '../support/countReads';
import {FRIDAY, patch, verifiedGuest} from '../support/guest';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon, guest;

beforeEach(async () => {
  salon = await openSalon(server);
  guest = await verifiedGuest(server, salon);
});

const slots = (fields = {}) =>
  server.guestCall('slots.list', {
    slug: salon.slug,
    serviceIds: ['cut'],
    from: FRIDAY,
    to: FRIDAY,
    ...fields,
  });

test('only the times that are listed can be booked', async () => {
  await salon.book({date: FRIDAY, serviceIds: ['blow']});
  const {days, closed} = await slots({
    staffId: null,
    from: '2020-01-01',
    to: '2099-01-01',
  });
  expect(days[FRIDAY].slice(0, 3)).toEqual(['09:00', '09:15', '11:00']);
  expect(days[FRIDAY].at(-1)).toBe('17:15');
  expect(days[TODAY][0]).toBe('10:15');
  expect(Object.keys(days).at(-1)).toBe(addDays(TODAY, 60));
  expect(closed.slice(0, 2)).toEqual(['2027-03-06', '2027-03-07']);
  expect((await slots({to: TODAY})).days).toEqual({});

  for (const slot of [
    {time: '09:30'},
    {time: '11:05'},
    {time: '17:30'},
    {time: '24:00'},
    {date: '2027-03-06'},
    {date: TODAY, time: '09:00'},
    {date: addDays(TODAY, -1)},
    {date: addDays(TODAY, 61)},
  ]) {
    expect([slot, await outcome(guest.book(slot))]).toEqual([
      slot,
      'slot_taken',
    ]);
  }
  expect(await guest.book({time: '09:15'})).toMatchObject({
    status: 'confirmed',
    staffId: salon.owner.id,
  });
});

test('guests get only online services, from active members with a column', async () => {
  const desk = await salon.addMember({name: 'Pultos Panni'});
  await patch(server, salon, `staff/${desk.id}`, {hasColumn: false});
  await salon.owner.call('staff.invite', {
    id: 'invited',
    name: 'Új Ubul',
    contact: newEmail(),
    role: 'staff',
  });
  await salon.owner.call('service.setArchived', {id: 'colour', archived: true});
  await patch(server, salon, 'services/blow', {bookableOnline: false});

  expect(await server.guestCall('menu.get', {slug: salon.slug})).toEqual({
    team: [{id: salon.owner.id, name: 'Kovács Rita', color: 0}],
    services: [
      {
        id: 'cut',
        name: 'Hajvágás',
        category: '',
        priceFrom: false,
        offers: [{staffId: salon.owner.id, durationMin: 45, priceHuf: 6000}],
      },
    ],
  });
  for (const [fields, code] of [
    [{serviceIds: ['colour']}, 'service_not_found'],
    [{serviceIds: ['cut', 'blow']}, 'service_not_found'],
    [{staffId: desk.id}, 'nobody_offers'],
    [{staffId: 'invited'}, 'nobody_offers'],
    [{staffId: 'stranger'}, 'staff_not_found'],
  ]) {
    expect(await outcome(slots(fields))).toBe(code);
    expect(await outcome(guest.book(fields))).toBe(code);
  }
});

test('anyone is the least booked member who does it all at the price shown', async () => {
  const anna = await salon.addMember();
  await patch(server, salon, `staff/${anna.id}`, {
    serviceIds: ['cut'],
    ownTerms: [{serviceId: 'cut', priceHuf: 8000, durationMin: 30}],
  });
  await salon.book({date: FRIDAY, time: '09:00', serviceIds: ['colour']});
  expect((await slots()).days[FRIDAY].at(-1)).toBe('17:30');

  expect(await guest.book({time: '11:00', maxPriceHuf: 8000})).toMatchObject({
    staffId: anna.id,
    booking: {totalPriceHuf: 8000, totalDurationMin: 30},
  });
  expect(await guest.book({time: '12:00', maxPriceHuf: 6000})).toMatchObject({
    staffId: salon.owner.id,
    booking: {totalPriceHuf: 6000},
  });
  expect(await outcome(guest.book({maxPriceHuf: 6000}))).toBe('price_changed');
  expect(
    await guest.book({time: '14:00', serviceIds: ['cut', 'blow']}),
  ).toMatchObject({staffId: salon.owner.id});
});

test('a retry gets the stored result, and another guest gets nothing', async () => {
  await salon.owner.call('settings.update', {autoConfirm: false});
  const first = await guest.book({id: 'once'});
  expect(first.status).toBe('pending');
  expect(await guest.book({id: 'once', staffId: null})).toEqual(first);

  const other = await verifiedGuest(server, salon);
  const {id} = await salon.book();
  expect(await outcome(other.book({id: 'once'}))).toBe('already_saved');
  expect(await outcome(other.book({id}))).toBe('already_saved');
  expect(await salon.stored('bookings')).toHaveLength(2);
});

test('a token is good for one salon and half an hour', async () => {
  const {slug} = await openSalon(server);
  expect(await outcome(guest.book({slug}))).toBe('unauthenticated');
  server.clock.set(TODAY, '08:31');
  expect(await outcome(guest.book())).toBe('unauthenticated');
});

test('a card is matched by number and name, and is neither shown nor overwritten', async () => {
  const {id} = await salon.addClient({
    fullName: 'Török Éva',
    phone: guest.phone,
  });
  await patch(server, salon, `clients/${id}`, {
    notes: 'Titok',
    smsOptIn: false,
  });

  const result = await guest.book({fullName: 'eva TOROK', smsOptIn: true});
  await guest.book({fullName: 'Török Bence', time: '11:00'});

  expect(JSON.stringify(result)).not.toMatch(/Török|Titok|\+36/);
  const cards = await salon.stored('clients');
  expect(cards.map(card => card.smsOptIn)).toEqual([false, false]);
  expect(cards.find(card => card.id === id)).toMatchObject({
    fullName: 'Török Éva',
    notes: 'Titok',
    bookedDates: [FRIDAY],
  });
});

test('an opt-out and a bar hold for the number, under any name', async () => {
  const {id} = await salon.addClient({phone: guest.phone});
  await guest.book({smsOptIn: false});
  const cards = await salon.stored('clients');
  expect(cards.map(card => card.smsOptIn)).toEqual([false, false]);

  await patch(server, salon, `clients/${id}`, {barredOnline: true});
  expect(await outcome(guest.book({fullName: 'Más Név', time: '12:00'}))).toBe(
    'online_barred',
  );
});

test('a number holds only so many open online bookings', async () => {
  const card = await salon.addClient({phone: guest.phone});
  await salon.book({clientId: card.id});
  const booked = [];
  for (const n of range(MAX_OPEN_BOOKINGS)) {
    booked.push(await guest.book({fullName: `Gyerek ${n}`, time: `1${n}:00`}));
  }
  expect(await outcome(guest.book({time: '17:00'}))).toBe('too_many_bookings');

  await server.guestCall('booking.cancel', {link: booked[0].link});
  expect(await outcome(guest.book({time: '17:00'}))).toBe('ok');
});

test('with eight members, sixty days take 50 reads at most, a booking 15, and with anyone 35', async () => {
  for (const n of range(7)) await salon.addMember({name: `Fodrász ${n}`});
  const serviceIds = ['cut', 'blow'];
  const list = () => slots({serviceIds, from: TODAY, to: addDays(TODAY, 60)});
  const byStaff = await salon.bookingInput({serviceIds});
  async function coldReads(work) {
    await renewRevisions(salonData(server.db, salon.id));
    return countReads(work);
  }

  const sheets = 8 * 3;
  const listing = await coldReads(list);
  expect(listing).toBeGreaterThan(sheets);
  expect(listing).toBeLessThanOrEqual(50);
  // The salon, its two revisions and the two services.
  expect(await countReads(list)).toBe(5);
  expect(await coldReads(() => guest.book({serviceIds}))).toBeLessThanOrEqual(
    35,
  );
  for (const book of [
    () => guest.book({serviceIds, staffId: salon.owner.id, time: '14:00'}),
    () => salon.owner.call('booking.create', byStaff),
  ]) {
    expect(await coldReads(book)).toBeLessThanOrEqual(15);
  }
});

test('50 simultaneous requests for one slot leave exactly one booking', async () => {
  const guests = await Promise.all(
    range(50).map(() => verifiedGuest(server, salon)),
  );
  const outcomes = await Promise.all(guests.map(each => outcome(each.book())));

  expect(countBy(outcomes, code => code)).toEqual({ok: 1, slot_taken: 49});
  expect(await salon.stored('bookings')).toHaveLength(1);
  expect(await salon.stored('clients')).toHaveLength(1);
});
