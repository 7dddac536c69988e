import {issueManageLink} from '../../functions/src/data/manageLinks';
import {addDays} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {outcome} from '../support/apiClient';
import {FRIDAY, patch, verifiedGuest} from '../support/guest';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon, guest, link;

beforeEach(async () => {
  salon = await openSalon(server);
  guest = await verifiedGuest(server, salon);
  ({link} = await guest.book({id: 'hers'}));
});

const manage = (op, input = {}) =>
  server.guestCall(`booking.${op}`, {link, ...input});
const move = (time, date = FRIDAY) => manage('move', {date, time});
const stored = async () =>
  (await salon.stored('bookings')).find(({id}) => id === 'hers');

test('a link is short, stored only as a hash, and changes nothing when opened', async () => {
  const before = await stored();
  const url = await issueManageLink(server.context, before);
  expect(url).toMatch(/^http:.*\/site\/f\/[\w-]{16}$/);
  link = url.slice(-16);

  expect(await manage('get')).toEqual({
    status: 'confirmed',
    date: FRIDAY,
    time: '10:00',
    totalDurationMin: 45,
    totalPriceHuf: 6000,
    priceFrom: false,
    serviceNames: ['Hajvágás'],
    staffName: 'Kovács Rita',
    changeableUntil: {date: '2027-03-04', minute: 600},
    movable: true,
  });
  expect(await stored()).toEqual(before);
  const {docs} = await server.db.collection('manageLinks').get();
  expect(JSON.stringify(docs.map(doc => [doc.id, doc.data()]))).not.toContain(
    link,
  );
  for (link of ['A'.repeat(16), '../salons']) {
    expect(await outcome(manage('get'))).toBe('link_not_found');
  }
});

test('a move keeps the price and passes every public check', async () => {
  await patch(server, salon, 'services/cut', {priceHuf: 9000});
  await salon.book({date: FRIDAY, time: '12:00'});
  const {days} = await manage('slots', {from: FRIDAY, to: FRIDAY});
  expect(days[FRIDAY]).toContain('10:15');
  expect(await move('10:15')).toMatchObject({
    time: '10:15',
    totalPriceHuf: 6000,
  });

  expect(await outcome(move('12:15'))).toBe('slot_taken');
  expect(await outcome(move('09:00', TODAY))).toBe('slot_taken');
  expect(await outcome(move('09:00', addDays(TODAY, 61)))).toBe('slot_taken');
  const {id} = await salon.addClient({phone: guest.phone});
  await patch(server, salon, `clients/${id}`, {barredOnline: true});
  expect(await outcome(move('15:00'))).toBe('online_barred');
  await patch(server, salon, 'services/cut', {bookableOnline: false});
  expect(await outcome(move('15:00'))).toBe('not_movable');
  expect(await manage('cancel')).toMatchObject({status: 'cancelled'});
});

test('a guest moves a booking five times at most, and can still cancel it', async () => {
  for (const time of ['11:00', '12:00', '13:00', '14:00']) {
    expect((await move(time)).movable).toBe(true);
  }
  expect((await move('15:00')).movable).toBe(false);
  expect(await outcome(move('15:00'))).toBe('ok');
  expect(await outcome(move('16:00'))).toBe('not_movable');
  expect(await outcome(manage('cancel'))).toBe('ok');
});

test('a move is pending again where confirmation is manual', async () => {
  await salon.owner.call('settings.update', {autoConfirm: false});
  const moved = await move('15:00', TODAY);
  expect(moved).toMatchObject({status: 'pending', changeableUntil: null});
  expect(await move('15:00', TODAY)).toEqual(moved);

  const kinds = async name => (await salon.stored(name)).map(({kind}) => kind);
  expect((await kinds('inbox')).sort()).toEqual([
    'new_request',
    'online_booking',
  ]);
  expect(await kinds('notifications')).not.toContain('reminder');
});

test('cancelling frees the time, once and for good', async () => {
  const cancelled = await manage('cancel');
  expect(await manage('cancel')).toEqual(cancelled);
  expect(await outcome(move('10:00'))).toBe('past_deadline');
  expect(await outcome(guest.book())).toBe('ok');
});

test('past the deadline a link only shows the booking', async () => {
  server.clock.set('2027-03-04', '10:00');
  expect(await outcome(move('15:00'))).toBe('past_deadline');
  expect(await outcome(manage('cancel'))).toBe('past_deadline');
  expect(await manage('get')).toMatchObject({
    status: 'confirmed',
    changeableUntil: null,
  });
});

test('a link follows its booking to a later date, and lapses a month after it', async () => {
  await salon.update(await stored(), {date: '2027-09-01'});
  server.clock.set('2027-08-30', '08:00');
  expect(await manage('get')).toMatchObject({
    date: '2027-09-01',
    movable: true,
  });
  server.clock.set('2027-10-02', '08:00');
  expect(await outcome(manage('get'))).toBe('link_not_found');
});

test('a link dies when the booking passes to another guest', async () => {
  await salon.update(await stored(), {clientId: (await salon.addClient()).id});
  expect(await outcome(manage('cancel'))).toBe('link_not_found');
  expect(await outcome(guest.book({id: 'hers'}))).toBe('already_saved');
});

test('a link dies when the number that it went to is corrected', async () => {
  const [{id, phone}] = await salon.stored('clients');
  const correct = (to, seen = phone) =>
    salon.owner.call('client.update', {
      id,
      seen: {phone: seen},
      changes: {phone: to},
    });
  await correct(phone.replace('+36', '06'));
  expect(await outcome(correct('06 20 123 4567', null))).toBe('card_changed');
  expect(await outcome(manage('get'))).toBe('ok');

  await correct('06 20 123 4567');
  expect(await outcome(manage('get'))).toBe('link_not_found');
  await server.runSender();
  link = server.outbox.find(({to}) => to === '+36201234567').text.slice(-16);
  expect(await outcome(manage('get'))).toBe('ok');
});

test('a link dies when its client is deleted', async () => {
  await salon.owner.call('client.delete', {id: (await stored()).clientId});
  expect(await outcome(manage('get'))).toBe('link_not_found');
});
