import {omit, range, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {newClient} from '../../src/domain/clients/cards';
import {syncedSchemas} from '../../src/domain/model/synced';
import {windowAround} from '../../src/domain/syncWindow';
import {addDays} from '../../src/domain/time';
import {provideServices} from '../../src/services';
import {COPY_VERSION, mirror} from '../../src/services/storage/mirror';
import {receive, useSalonStore} from '../../src/store/salonStore';
import {TODAY} from '../fakes/clock';
import {sampleBooking} from '../fakes/sampleBooking';
import {sampleSalon} from '../fakes/sampleSalon';

const RITA = {uid: 'rita', membership: {salonId: 'salon', staffId: 'rita'}};

const card = number =>
  newClient({id: `c${number}`, salonId: 'salon', fullName: 'Nagy Kata'}, 1);

const copyWith = (clients, bookings = []) => ({
  owner: RITA,
  salon: sampleSalon,
  publicUrl: '',
  window: windowAround(TODAY),
  view: '',
  cursors: {},
  lastSyncedAt: 1,
  records: {
    staff: [],
    services: [],
    exceptionDays: [],
    absences: [],
    absenceReasons: [],
    inbox: [],
    clients,
    bookings,
  },
});

let rows;
let storage;

beforeEach(() => {
  rows = {};
  storage = {
    getItem: async key => rows[key] ?? null,
    getMany: async () => ({...rows}),
    getAllKeys: async () => Object.keys(rows),
    setMany: jest.fn(async entries => Object.assign(rows, entries)),
    removeMany: async keys => (rows = omit(rows, keys)),
  };
  provideServices({device: {storage}});
});

async function storeOneCard() {
  await mirror.write(copyWith([card(1)]));
  expect(await mirror.read(RITA)).toEqual(copyWith([card(1)]));
}

test('a big salon lies in small rows, and a change writes only its own', async () => {
  const clients = range(3000).map(card);
  const bookings = range(5000).map(number =>
    sampleBooking({id: `b${number}`, date: addDays(TODAY, number % 90)}),
  );
  await mirror.write(copyWith(clients, bookings));
  expect(
    Math.max(...Object.values(rows).map(text => text.length)),
  ).toBeLessThan(100_000);

  clients[7] = {...clients[7], notes: 'Latexallergia', updatedAt: 2};
  const later = bookings.filter(({date}) => date > TODAY);
  await mirror.write(copyWith(clients, later));
  expect(Object.keys(storage.setMany.mock.lastCall[0])).toEqual([
    expect.stringContaining('clients'),
    'mirror/head',
  ]);
  expect(Object.keys(rows).join()).not.toContain(TODAY);

  const {records} = await mirror.read(RITA);
  expect(sortBy(records.clients, ['id'])).toEqual(sortBy(clients, ['id']));
  expect(records.bookings).toHaveLength(later.length);
});

test.each([
  ['is not JSON', '[{"id'],
  ['has the wrong shape', '[{"id":"c1","updatedAt":1}]'],
  ['is from another write', JSON.stringify([{...card(1), updatedAt: 2}])],
  ['is missing', null],
])('a copy is thrown away if a row %s', async (_, text) => {
  await storeOneCard();
  rows['mirror/clients/0'] = text;
  expect(await mirror.read(RITA)).toBeNull();
  expect(rows).toEqual({});
});

test.each([
  ['opens', undefined, copyWith([card(1)])],
  ['is thrown away', 2, null],
])('a copy %s if its version is %s', async (_, version, copy) => {
  await storeOneCard();
  const head = JSON.parse(rows['mirror/head']);
  rows['mirror/head'] = JSON.stringify({...head, version});
  expect(await mirror.read(RITA)).toEqual(copy);
});

test('a new field in a synced record comes with a new version of the copy', () => {
  let fields = 0;
  z.toJSONSchema(z.union(Object.values(syncedSchemas)), {
    io: 'input',
    override: ({jsonSchema: {properties = {}}}) =>
      (fields += Object.keys(properties).length),
  });
  expect({COPY_VERSION, fields}).toEqual({COPY_VERSION: 1, fields: 157});
});

test('a full store is emptied, and not left with a deleted guest', async () => {
  await storeOneCard();
  storage.setMany.mockRejectedValueOnce(new Error('The disk is full.'));
  await mirror.write(copyWith([card(2)]));
  expect(rows).toEqual({});
});

test('nobody else is given her copy', async () => {
  await storeOneCard();
  expect(await mirror.read({...RITA, uid: 'anna'})).toBeNull();
  expect(rows).toEqual({});
});

test('a wipe outlasts a write in flight, and spares what others store', async () => {
  rows.token = 'kept';
  await Promise.all([mirror.write(copyWith([card(1)])), mirror.wipe()]);
  expect(rows).toEqual({token: 'kept'});
});

test('a late answer does not bring a deleted guest back', () => {
  receive('clients', [{id: 'c1', deleted: true, updatedAt: 2}]);
  receive('clients', [card(1)]);
  expect(useSalonStore.getState().clients.size).toBe(0);
});
