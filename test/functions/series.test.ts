import {sortBy} from 'es-toolkit';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon;
beforeEach(async () => {
  salon = await openSalon(server);
});

const weekly = (rule, fields = {}) =>
  salon.bookingInput({
    id: 's',
    date: '2027-03-17',
    recurrence: {intervalWeeks: 1, ...rule},
    ...fields,
  });
const create = input => salon.owner.call('booking.create', input);
const series = async () =>
  sortBy(
    (await salon.stored('bookings')).filter(({seriesId}) => seriesId),
    ['id'],
  );

test('clashes are listed, then skipped, and use up the count', async () => {
  await salon.book({date: '2027-03-31', notify: false});
  const input = await weekly({count: 4});
  await expect(create(input)).rejects.toMatchObject({
    code: 'series_clash',
    dates: ['2027-03-31'],
  });

  const made = await create({...input, skipClashes: true});
  expect(made.bookings.map(({id, start}) => [id, start])).toEqual([
    ['s-1', '2027-03-17T09:00:00.000Z'],
    ['s-2', '2027-03-24T09:00:00.000Z'],
    ['s-4', '2027-04-07T08:00:00.000Z'],
  ]);
  expect(await create({...input, skipClashes: true})).toEqual(made);
  const kinds = (await salon.stored('notifications')).map(({kind}) => kind);
  expect(kinds.sort()).toEqual(['confirm', 'reminder', 'reminder', 'reminder']);
});

test('the end date is included, and a cut at 52 is said', async () => {
  const short = await create(
    await weekly({intervalWeeks: 2, until: '2027-04-14'}),
  );
  expect([short.bookings.length, short.truncated]).toEqual([3, false]);
  const long = await create(
    await weekly({count: 60}, {id: 'l', time: '12:00'}),
  );
  expect([long.bookings.length, long.truncated]).toEqual([52, true]);
});

test('this and following leaves earlier, done and cancelled ones alone', async () => {
  const {bookings} = await create(await weekly({count: 5}));
  await salon.setStatus(bookings[2], 'done');
  await salon.setStatus(bookings[3], 'cancelled');
  const {id, updatedAt} = await salon.update(bookings[1], {
    date: '2027-03-25',
    time: '14:00',
    following: true,
  });
  expect((await series()).map(({date, time}) => `${date} ${time}`)).toEqual([
    '2027-03-17 10:00',
    '2027-03-25 14:00',
    '2027-03-31 10:00',
    '2027-04-07 10:00',
    '2027-04-15 14:00',
  ]);

  const cancel = {id, updatedAt, status: 'cancelled', following: true};
  const result = await salon.owner.call('booking.setStatus', cancel);
  expect(result.bookings.map(booking => booking.id)).toEqual(['s-2', 's-5']);
});

test('a series can move onto its own times, but not onto one that stays', async () => {
  const {bookings} = await create(await weekly({count: 3}));
  const first = await salon.update(bookings[0], {
    date: '2027-03-24',
    following: true,
  });

  await salon.book({date: '2027-04-14'});
  const again = {date: '2027-03-31', following: true, skipClashes: true};
  await expect(salon.update(first, again)).rejects.toMatchObject({
    code: 'series_clash',
  });
  expect((await series()).map(({date}) => date)).toEqual([
    '2027-03-24',
    '2027-03-31',
    '2027-04-07',
  ]);
});

test("each following booking gets its own member's price, and no step of a visit", async () => {
  const {id} = await salon.addMember();
  const offers = [{serviceId: 'blow', priceHuf: 1000}];
  await salon.owner.call('staff.setServices', {id, offers});
  const {bookings} = await create(await weekly({count: 2}));
  await salon.update(bookings[1], {staffId: id});

  const {updatedAt} = await salon.update(bookings[0], {
    serviceIds: ['cut', 'blow'],
    following: true,
  });
  await salon.owner.call('booking.setStatus', {
    id: 's-1',
    updatedAt,
    status: 'done',
    following: true,
  });
  expect(await series()).toMatchObject([
    {totalPriceHuf: 11000, status: 'done'},
    {totalPriceHuf: 7000, status: 'confirmed'},
  ]);
});
