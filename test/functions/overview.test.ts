import {TODAY} from '../fakes/clock';
import {outcome} from '../support/apiClient';
import {countReads} from '../support/countReads';
import {FRIDAY, verifiedGuest} from '../support/guest';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const WEEK = {from: '2027-03-01', to: '2027-03-07'};

const server = withServer();

const finish = async (salon, fields) =>
  salon.setStatus(await salon.book(fields), 'done');

test('revenue is what is done, and the count leaves out what is not to be', async () => {
  const salon = await openSalon(server);
  const {owner} = salon;
  await owner.call('settings.update', {autoConfirm: false});
  const paid = await finish(salon, {serviceIds: ['cut', 'colour']});
  await salon.update(paid, {
    payment: 'card',
    adjustments: [{serviceId: 'cut', priceHuf: 5500}],
  });
  await salon.book({date: '2027-03-02', serviceIds: ['blow']});
  await salon.book({date: FRIDAY, time: '14:00'});
  await salon.setStatus(await salon.book({time: '13:00'}), 'no_show');
  await salon.setStatus(await salon.book({time: '15:00'}), 'cancelled');
  await (await verifiedGuest(server, salon)).book();

  expect(await owner.call('overview.get', WEEK)).toMatchObject({
    bookingCount: 3,
    revenueHuf: 19500,
    noShows: 1,
    noShowHuf: 6000,
    onlineCount: 0,
    coming: {count: 1, amountHuf: 6000},
    unclosed: {count: 1, amountHuf: 5000},
    // Monday is from before the salon was made, and has no booking.
    load: {bookedMin: 135 + 60 + 45 + 45, workingMin: 4 * 540},
    payments: [{payment: 'card', count: 1, amountHuf: 19500}],
    topServices: [
      {serviceId: 'cut', bookingCount: 2, revenueHuf: 5500},
      {serviceId: 'colour', bookingCount: 1, revenueHuf: 14000},
      {serviceId: 'blow', bookingCount: 1, revenueHuf: 0},
    ],
  });
});

test('a chair renter gets her own figures, which stay the salon’s when she leaves', async () => {
  const salon = await openSalon(server);
  const {owner} = salon;
  const anna = await salon.addMember();
  await finish(salon, {serviceIds: ['colour']});
  await finish(salon, {serviceIds: ['colour'], date: '2027-02-23'});
  await finish(salon, {staffId: anna.id});
  expect(await outcome(anna.call('overview.get', WEEK))).toBe('forbidden');

  await owner.call('staff.setAccess', {
    id: anna.id,
    permissions: {viewRevenue: true},
  });
  const own = await anna.call('overview.get', WEEK);
  expect(own).toMatchObject({
    bookingCount: 1,
    revenueHuf: 6000,
    members: [{staffId: anna.id}],
  });
  expect(JSON.stringify(own)).not.toMatch(/colour|:14000/);

  await owner.call('staff.remove', {id: anna.id});
  expect(await owner.call('overview.get', WEEK)).toMatchObject({
    revenueHuf: 20000,
    members: [
      {staffId: owner.id, amountHuf: 14000},
      {staffId: anna.id, amountHuf: 6000},
    ],
  });
});

test('a period runs forwards, for at most a year', async () => {
  const {owner} = await openSalon(server);
  const ask = to => outcome(owner.call('overview.get', {from: TODAY, to}));
  expect(await ask('2028-03-02')).toBe('ok');
  expect(await ask('2028-03-03')).toBe('period_too_long');
  expect(await ask('2027-03-02')).toBe('ends_before_start');
  expect(await ask('2027-04-31')).toBe('invalid_date');
});

test('a week of eight members costs 29 reads, then 19, however long the history', async () => {
  const salon = await openSalon(server);
  const {owner} = salon;
  const {id: clientId} = await salon.addClient();
  const others = [...'abcdefg'];
  for (const id of others)
    await owner.call('staff.add', {id, name: `Tag ${id}`});
  for (const staffId of [owner.id, ...others]) {
    const recurrence = {intervalWeeks: 4, count: 8};
    await salon.book({staffId, clientId, date: '2026-09-16', recurrence});
  }
  const ask = () => owner.call('overview.get', WEEK);
  expect([await countReads(ask), await countReads(ask)]).toEqual([29, 19]);
  expect(await ask()).toMatchObject({bookingCount: 8});
});
