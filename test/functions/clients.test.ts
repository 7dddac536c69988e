import {outcome, newPhone} from '../support/apiClient';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon, owner;
beforeEach(async () => {
  salon = await openSalon(server);
  ({owner} = salon);
});

async function edit(card, changes, by = owner) {
  const seen = Object.fromEntries(
    Object.keys(changes).map(field => [field, card[field]]),
  );
  return (await by.call('client.update', {id: card.id, changes, seen})).client;
}

test('two edits collide only where they change the same field differently', async () => {
  const card = await salon.addClient();
  await salon.book({clientId: card.id});
  await edit(card, {notes: 'Teát kér.'});
  await edit(card, {notes: 'Teát kér.'});
  await edit(card, {warning: 'Latex', phone: '06 30/123-4567'});

  await expect(
    edit(card, {notes: 'Kávét kér.', email: 'kata@example.com'}),
  ).rejects.toMatchObject({
    code: 'card_changed',
    fields: ['notes'],
  });
  expect(await salon.stored('clients')).toMatchObject([
    {
      notes: 'Teát kér.',
      warning: 'Latex',
      phone: '+36301234567',
      email: null,
      bookedDates: ['2027-03-03'],
    },
  ]);

  const blind = {id: card.id, changes: {notes: ''}, seen: {}};
  expect(await outcome(owner.call('client.update', blind))).toBe('required');
  expect(await outcome(edit(card, {noShows: 0}))).toBe('unknown_field');
});

test('a new name reaches every booking and her record, and sends no text', async () => {
  const card = await salon.addClient();
  await salon.book({
    clientId: card.id,
    recurrence: {intervalWeeks: 1, count: 45},
  });
  const queued = await salon.stored('notifications');
  await edit(card, {fullName: 'Tóthné Nagy Kata'});
  expect(await salon.stored('notifications')).toEqual(queued);

  const first = await owner.call('client.record', {id: card.id});
  const last = await owner.call('client.record', {
    id: card.id,
    after: first.next,
  });
  expect(last.next).toBeNull();
  expect(
    [...first.bookings, ...last.bookings].map(({clientName}) => clientName),
  ).toEqual(Array(45).fill('Tóthné Nagy Kata'));
  expect([...first.texts, ...last.texts]).toHaveLength(queued.length);
});

test('a bar and an opt-out hold for the number, until lifted by one who sees all its cards', async () => {
  const phone = newPhone();
  const [strict, free] = [
    {smsOptIn: false, barredOnline: true},
    {smsOptIn: true, barredOnline: false},
  ];
  const mother = await salon.addClient({phone});
  await salon.addClient({phone, fullName: 'Nagy Panni'});
  const barred = await edit(mother, strict);

  const anna = await salon.addMember();
  const son = await salon.addClient(
    {phone, fullName: 'Nagy Bence', ...free},
    anna,
  );
  expect(await outcome(edit(son, free, anna))).toBe('number_shared');
  expect(await salon.stored('clients')).toMatchObject([strict, strict, strict]);

  await edit(barred, free);
  expect(await salon.stored('clients')).toMatchObject([free, free, free]);
});

test('a member edits only her own cards, and learns only her own part of the spend', async () => {
  const anna = await salon.addMember();
  const card = await salon.addClient();
  const {id} = card;
  const grant = permission =>
    server.db
      .doc(`salons/${salon.id}/staff/${anna.id}`)
      .update({[`permissions.${permission}`]: true});
  expect(await outcome(edit(card, {notes: 'x'}, anna))).toBe('forbidden');
  expect(await outcome(salon.addClient({id}, anna))).toBe('forbidden');
  expect(await owner.call('client.spend', {id})).toEqual({spendHuf: 0});

  await salon.setStatus(
    await salon.book({clientId: id, serviceIds: ['colour']}),
    'done',
  );
  await salon.setStatus(
    await salon.book({clientId: id, staffId: anna.id}),
    'done',
  );
  await salon.book({clientId: id, time: '15:00'});
  expect(await outcome(edit(card, {notes: 'x'}, anna))).toBe('ok');
  for (const op of [
    'client.spend',
    'client.delete',
    'client.merge',
    'client.record',
  ]) {
    expect(await outcome(anna.call(op, {id}))).toBe('forbidden');
  }

  await grant('viewRevenue');
  expect(await anna.call('client.spend', {id})).toEqual({spendHuf: 6000});
  expect(await owner.call('client.spend', {id})).toEqual({spendHuf: 20000});
  await grant('manageClients');
  expect(await outcome(anna.call('client.record', {id}))).toBe('forbidden');
});
