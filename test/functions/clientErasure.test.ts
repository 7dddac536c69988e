import {TODAY} from '../fakes/clock';
import {outcome} from '../support/apiClient';
import {FRIDAY, verifiedGuest} from '../support/guest';
import {uploadPhoto} from '../support/images';
import {openSalon} from '../support/salon';
import {everyDocument} from '../support/storedDatabase';
import {withServer} from '../support/withServer';

const server = withServer();
let salon, owner;
beforeEach(async () => {
  salon = await openSalon(server);
  ({owner} = salon);
});

async function tracesOf(...cards) {
  const numbers = cards.map(({phone}) => phone.slice(3)).join('|');
  const trace = new RegExp(
    `Zsuzsanna|Xantus|titok|photo(s|Files)/|${numbers}`,
    'i',
  );
  return (await everyDocument(server.db)).filter(text => trace.test(text));
}

/** Someone written about in every place that takes text. */
async function wellKnownGuest() {
  const guest = await verifiedGuest(server, salon);
  await guest.book({fullName: 'Xantus Zsuzsanna'});
  const [{id, phone}] = await salon.stored('clients');
  await owner.call('client.update', {
    id,
    changes: {warning: 'titok 1', notes: 'titok 2', email: 'titok@example.com'},
    seen: {warning: '', notes: '', email: null},
  });

  const done = await salon.setStatus(
    await salon.book({clientId: id, note: 'titok 3'}),
    'done',
  );
  await salon.update(done, {formula: 'titok 4', walkInName: 'Zsuzsanna'});
  const off = await salon.book({clientId: id, time: '14:00'});
  await owner.call('booking.setStatus', {
    id: off.id,
    updatedAt: off.updatedAt,
    status: 'cancelled',
    reason: 'titok 5',
  });
  for (let count = 0; count < 6; count++) {
    await uploadPhoto(owner, {
      clientId: id,
      bookingId: done.id,
      caption: 'titok 6',
    });
  }
  await server.runSender();
  return {id, phone};
}

/** The server goes down after the operation's first transaction. */
async function interrupted(op, input) {
  const run = server.db.runTransaction.bind(server.db);
  jest
    .spyOn(server.db, 'runTransaction')
    .mockImplementationOnce(run)
    .mockRejectedValueOnce(Object.assign(new Error('Aborted'), {code: 10}));
  expect(await outcome(owner.call(op, input))).toBe('busy');
}

test('an interrupted deletion, retried, leaves the takings and no trace of her', async () => {
  const her = await wellKnownGuest();
  const {id} = her;
  await interrupted('client.delete', {id});
  expect(await tracesOf(her)).toHaveLength(3);

  const {removed} = await owner.call('client.delete', {id});
  expect(await owner.call('client.delete', {id})).toEqual({removed});
  expect(removed).toEqual({
    id,
    deleted: true,
    staffIds: [owner.id],
    updatedAt: expect.any(Number),
  });
  expect(await tracesOf(her)).toEqual([]);

  const bookings = await salon.stored('bookings');
  expect(
    bookings
      .map(each => [each.status, each.totalPriceHuf, each.clientDeleted])
      .sort(),
  ).toEqual([
    ['cancelled', 6000, true],
    ['cancelled', 6000, true],
    ['done', 6000, true],
  ]);
  expect(await salon.stored('inbox')).toMatchObject([
    {deleted: true, staffId: owner.id},
  ]);
  const queued = (await salon.stored('notifications')).filter(
    ({status}) => status === 'queued',
  );
  expect(queued).toEqual([]);
  expect(await outcome(salon.addClient({id}))).toBe('client_not_found');
  expect(await outcome(uploadPhoto(owner, {clientId: id}))).toBe(
    'client_not_found',
  );
});

test('an interrupted merge, retried, keeps everything, and a deletion then finds it all', async () => {
  const her = await wellKnownGuest();
  const anna = await salon.addMember();
  const kept = await salon.addClient(
    {fullName: 'Xantus Zsuzsi', notes: 'titok 0', smsOptIn: false},
    anna,
  );
  await salon.setStatus(await salon.book({clientId: kept.id}, anna), 'done');
  const texts = await salon.stored('notifications');

  const input = {id: her.id, intoId: kept.id};
  await interrupted('client.merge', input);
  const merged = await owner.call('client.merge', input);
  expect(await owner.call('client.merge', input)).toEqual(merged);
  expect(merged.client).toMatchObject({
    phone: kept.phone,
    email: 'titok@example.com',
    warning: 'titok 1',
    notes: expect.stringMatching(
      /^titok 0\ntitok 2\nAz összevont kartonról: Xantus Zsuzsanna, \+36[\d ]+$/,
    ),
    smsOptIn: false,
    staffIds: [anna.id, owner.id],
    visitDates: [TODAY, TODAY],
    bookedDates: [FRIDAY],
    photoCount: 6,
  });
  expect(await salon.stored('bookings')).toMatchObject(
    Array(4).fill({clientId: kept.id, clientName: 'Xantus Zsuzsi'}),
  );
  expect(await salon.stored('notifications')).toEqual(texts);
  const [{id}] = await salon.stored(`clients/${kept.id}/photos`);
  expect(await outcome(anna.call('photo.get', {clientId: kept.id, id}))).toBe(
    'ok',
  );

  expect(await outcome(owner.call('client.delete', {id: her.id}))).toBe(
    'client_merged',
  );
  await owner.call('client.delete', {id: kept.id});
  expect(await tracesOf(her, kept)).toEqual([]);
});

test('a merge that would lose text is refused before it starts', async () => {
  const [{id}, {id: intoId}] = [
    await salon.addClient({warning: 'a'.repeat(150)}),
    await salon.addClient({warning: 'b'.repeat(150)}),
  ];
  await salon.book({clientId: id});
  const before = await salon.stored('clients');
  expect(await outcome(owner.call('client.merge', {id, intoId}))).toBe(
    'merge_too_long',
  );
  expect(await outcome(owner.call('client.merge', {id, intoId: id}))).toBe(
    'merge_same_card',
  );
  expect(await salon.stored('clients')).toEqual(before);
});

test.each([
  [
    'client.delete',
    {},
    {clientId: null, clientName: null, status: 'cancelled'},
  ],
  ['client.merge', {intoId: 'kept'}, {clientId: 'kept', status: 'confirmed'}],
])(
  '%s also takes a booking that is made while it runs',
  async (op, fields, expected) => {
    await salon.addClient({id: 'kept'});
    const {clientId} = await salon.book();
    const run = server.db.runTransaction.bind(server.db);
    jest
      .spyOn(server.db, 'runTransaction')
      .mockImplementationOnce(run)
      .mockImplementationOnce(async work => {
        await salon.book({clientId, time: '12:00'});
        return run(work);
      });

    await owner.call(op, {id: clientId, ...fields});
    expect(await salon.stored('bookings')).toMatchObject([expected, expected]);
    expect(await outcome(salon.book({clientId, time: '14:00'}))).toBe(
      'client_not_found',
    );
  },
);
