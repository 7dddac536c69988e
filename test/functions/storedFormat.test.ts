import {omit} from 'es-toolkit';
import {checkSheets} from '../../functions/src/data/checkSheets';
import {salonData} from '../../functions/src/data/collections';
import {clientPhoto} from '../../src/domain/model/client';
import {tombstone} from '../../src/domain/model/record';
import {salon} from '../../src/domain/model/salon';
import {syncedSchemas} from '../../src/domain/model/synced';
import fixture from '../fixtures/salonFormat1.json';
import {outcome} from '../support/apiClient';
import {FRIDAY} from '../support/guest';
import {describeImage} from '../support/images';
import {sentByJob} from '../support/messages';
import {loadDatabase} from '../support/storedDatabase';
import {withServer} from '../support/withServer';

// The fixture stands for the salons that are already stored. When a change
// fails here, the code must learn to read them: the fixture is never edited.

const OWNER = 'rita.format1@example.com';
const INVITED = 'dora.format1@example.com';
const GUEST_LINK = 'gKQU8AjD7T8Vv52i';
const WEEK = {from: '2027-03-01', to: '2027-03-07'};

const {salonId} = fixture['slugs/tincs'];
const server = withServer();
const data = () => salonData(server.db, salonId);

beforeEach(() => loadDatabase(server.db, fixture));

test('each document of format 1 that a device reads passes its schema whole', async () => {
  const schemas = {...syncedSchemas, salons: salon, photos: clientPhoto};
  for (const [name, schema] of Object.entries(schemas)) {
    const {docs} = await server.db.collectionGroup(name).get();
    const stored = docs.map(doc => omit(doc.data(), ['syncedAt', 'purgeAt']));
    const parsed = stored.map(each =>
      (each.deleted ? tombstone : schema).parse(each),
    );
    expect({[name]: parsed}).toEqual({[name]: stored});
  }
  expect(await checkSheets(data())).toEqual({checked: 5, wrong: []});
});

test('its members get their figures and a photo, and can change a booking', async () => {
  const owner = await server.signIn(OWNER);
  expect(await owner.call('overview.get', WEEK)).toMatchObject({
    bookingCount: 4,
    revenueHuf: 30500,
    noShows: 1,
    comparison: {before: {revenueHuf: 6000}},
    members: [
      {amountHuf: 19500},
      {staffId: 'bea', amountHuf: 6000},
      {staffId: 'anna', amountHuf: 5000},
    ],
  });

  const {base64} = await owner.call('photo.get', {
    clientId: 'kata',
    id: 'after',
  });
  expect((await describeImage(Buffer.from(base64, 'base64'))).size).toEqual([
    40, 30,
  ]);

  const manager = await server.signIn(INVITED);
  const {id, updatedAt} = fixture[`salons/${salonId}/bookings/regular-1`];
  const move = date =>
    manager.call('booking.update', {id, updatedAt, date, following: true});
  expect(await outcome(move(FRIDAY))).toBe('series_clash');
  expect((await move('2027-03-08')).bookings).toMatchObject([
    {start: '2027-03-08T09:00:00.000Z', totalPriceHuf: 5000},
    {start: '2027-04-05T08:00:00.000Z', totalPriceHuf: 5000},
  ]);
  expect((await data().clients.doc('kata').get()).data()).toMatchObject({
    warning: 'PPD-allergia',
    visitDates: ['2027-02-23', '2027-03-01'],
    bookedDates: ['2027-03-08', '2027-04-05'],
    noShows: 1,
  });
  expect((await checkSheets(data())).wrong).toEqual([]);
});

test('its guests get free times, their old links and their reminders', async () => {
  const visit = {slug: 'tincs', serviceIds: ['cut'], from: FRIDAY, to: FRIDAY};
  expect((await server.guestCall('slots.list', visit)).days).toEqual({
    [FRIDAY]: ['09:00', '09:15', '10:45', '11:00', '11:15'],
  });
  expect(
    await server.guestCall('booking.get', {link: GUEST_LINK}),
  ).toMatchObject({
    status: 'pending',
    date: FRIDAY,
    time: '10:00',
  });

  async function textsAt(date, time) {
    server.clock.set(date, time);
    return (await sentByJob(server)).map(({to, text}) => [to, text]);
  }
  await server.tidyUp();
  expect(await textsAt('2027-03-03', '09:00')).toEqual([]);
  const reminder = [
    '+36301234561',
    expect.stringContaining('marc. 4., csütörtök 10:00'),
  ];
  expect(await textsAt('2027-03-03', '10:00')).toEqual([reminder]);
  expect(await textsAt('2027-03-04', '08:00')).toEqual([reminder]);
});
