import {TODAY} from '../fakes/clock';
import {outcome} from '../support/apiClient';
import {FRIDAY, verifiedGuest} from '../support/guest';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon;
beforeEach(async () => {
  salon = await openSalon(server);
});

const undo = async ({id, updatedAt}, fields = {}) =>
  (await salon.owner.call('booking.undo', {id, updatedAt, ...fields}))
    .bookings[0];

test('totals are snapshots: neither a new price nor a move changes them', async () => {
  const booking = await salon.book({serviceIds: ['cut', 'colour']});
  const totals = {totalDurationMin: 135, totalPriceHuf: 20000};
  expect(booking).toMatchObject({...totals, end: '2027-03-03T11:15:00.000Z'});

  const dearer = {id: 'cut', name: 'Hajvágás', durationMin: 60, priceHuf: 9000};
  await salon.owner.call('service.update', dearer);
  const moved = await salon.update(booking, {
    time: '10:30',
    serviceIds: ['cut', 'colour'],
  });
  expect(moved).toMatchObject({...totals, start: '2027-03-03T09:30:00.000Z'});
});

test('an overlap and closed hours are named, and can be overridden', async () => {
  const first = await salon.book();
  await expect(salon.book({time: '10:44'})).rejects.toMatchObject({
    code: 'slot_taken',
    clashes: [{reason: 'overlap', bookingId: first.id}],
  });
  await expect(salon.book({date: '2027-03-06'})).rejects.toMatchObject({
    code: 'outside_hours',
    clashes: [{reason: 'day_off'}],
  });
  expect(await outcome(salon.book({time: '10:45'}))).toBe('ok');

  const squeezed = await salon.book({time: '10:10', override: true});
  expect(await outcome(salon.update(squeezed, {note: 'Siet.'}))).toBe('ok');
});

test('a retry gets the stored result, and a stale write a conflict', async () => {
  const input = await salon.bookingInput();
  const made = await salon.owner.call('booking.create', input);
  expect(await salon.owner.call('booking.create', input)).toEqual(made);
  expect(await outcome(salon.book({...input, time: '15:00'}))).toBe(
    'already_saved',
  );

  const [seen] = made.bookings;
  const moved = await salon.update(seen, {time: '11:00'});
  expect(await salon.update(seen, {time: '11:00'})).toEqual(moved);
  expect(await outcome(salon.update(seen, {time: '12:00'}))).toBe('conflict');
  expect(await salon.stored('bookings')).toMatchObject([{time: '11:00'}]);
});

test('a retry of an overridden move needs no second answer', async () => {
  const booking = await salon.book();
  const moved = await salon.update(booking, {time: '19:00', override: true});
  expect(await salon.update(booking, {time: '19:00'})).toEqual(moved);
});

test.each([
  [{date: '2027-02-30'}, 'invalid_date'],
  [{serviceIds: []}, 'no_services'],
  [{time: '23:30', override: true}, 'past_midnight'],
  [{clientId: 'elsewhere'}, 'client_not_found'],
  [{staffId: 'elsewhere'}, 'staff_not_found'],
  [{serviceIds: ['elsewhere']}, 'service_not_found'],
  [{id: 'a/b'}, 'invalid_id'],
  [{status: 'done'}, 'unknown_field'],
])('%j is refused as %s', async (fields, code) => {
  expect(await outcome(salon.book(fields))).toBe(code);
  expect(await salon.stored('bookings')).toEqual([]);
});

test('finishing passes through the steps, counts a visit, and can be undone', async () => {
  const done = await salon.setStatus(await salon.book(), 'done');
  expect(done.history.map(({status}) => status)).toEqual([
    'confirmed',
    'arrived',
    'in_progress',
    'done',
  ]);
  expect(await salon.stored('clients')).toMatchObject([
    {visitDates: [TODAY], bookedDates: []},
  ]);
  expect(await outcome(salon.setStatus(done, 'cancelled'))).toBe(
    'invalid_transition',
  );

  const reopened = await undo(done);
  expect(reopened.status).toBe('confirmed');
  expect(await salon.stored('clients')).toMatchObject([
    {visitDates: [], bookedDates: [TODAY]},
  ]);
  expect(await outcome(undo(reopened))).toBe('nothing_to_undo');
});

test('a cancellation frees the time, so undoing it checks the time again', async () => {
  const cancelled = await salon.setStatus(await salon.book(), 'cancelled');
  await salon.book();
  expect(await outcome(undo(cancelled))).toBe('slot_taken');
  expect((await undo(cancelled, {override: true})).status).toBe('confirmed');
});

test("undo revives neither a deleted guest's booking nor a request past its start", async () => {
  await salon.owner.call('settings.update', {autoConfirm: false});
  await (await verifiedGuest(server, salon)).book({id: 'asked'});
  const [request] = await salon.stored('bookings');
  await salon.setStatus(request, 'confirmed');
  const {clientId} = await salon.setStatus(await salon.book(), 'cancelled');
  await salon.owner.call('client.delete', {id: clientId});

  server.clock.set(FRIDAY, '10:00');
  for (const booking of await salon.stored('bookings')) {
    expect(await outcome(undo(booking))).toBe('nothing_to_undo');
  }
});

test('a walk-in starts as arrived, gets no text, and can be given a card', async () => {
  const walkIn = await salon.book({walkIn: true});
  expect(walkIn).toMatchObject({
    status: 'arrived',
    source: 'walkin',
    clientId: null,
  });
  const client = await salon.addClient();
  expect((await salon.update(walkIn, {clientId: client.id})).clientName).toBe(
    'Nagy Kata',
  );
  expect(await salon.stored('notifications')).toEqual([]);
});

test('a member keeps to her own column and her own clients', async () => {
  const anna = await salon.addMember();
  const ritas = await salon.book();
  expect(await outcome(salon.book({staffId: salon.owner.id}, anna))).toBe(
    'forbidden',
  );
  expect(await outcome(salon.book({clientId: ritas.clientId}, anna))).toBe(
    'forbidden',
  );
  expect(await outcome(salon.setStatus(ritas, 'arrived', anna))).toBe(
    'forbidden',
  );

  const handedOver = await salon.update(ritas, {staffId: anna.id});
  const again = {clientId: ritas.clientId, time: '15:00'};
  expect(await outcome(salon.book(again, anna))).toBe('ok');

  await salon.update(handedOver, {staffId: salon.owner.id});
  const record = (await salon.stored('staff')).find(({id}) => id === anna.id);
  expect(record.viewVersion).toBe(1);
});

test("a former member's booking answers a retry, and moves only after a warning", async () => {
  const {id} = await salon.addMember();
  const input = await salon.bookingInput({staffId: id});
  const booking = await salon.book(input);
  await salon.owner.call('staff.remove', {id});

  expect(await salon.book(input)).toEqual(booking);
  await expect(salon.update(booking, {time: '15:00'})).rejects.toMatchObject({
    code: 'outside_hours',
    clashes: [{reason: 'day_off'}],
  });
});
