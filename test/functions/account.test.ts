import {DAY_MS} from '../../src/domain/time';
import {newEmail, outcome} from '../support/apiClient';
import {verifiedGuest} from '../support/guest';
import {sentByJob} from '../support/messages';
import {openSalon} from '../support/salon';
import {everyDocument} from '../support/storedDatabase';
import {withServer} from '../support/withServer';

const server = withServer();
let salon;
let anna;
beforeEach(async () => {
  salon = await openSalon(server, {slug: 'tincs'});
  anna = await salon.addMember();
});
afterEach(() => jest.restoreAllMocks());

const authUser = ({contact}) => server.context.auth.getUserByEmail(contact);
const deleteAccount = (user, confirmation = null) =>
  outcome(user.call('account.delete', {confirmation}));

/** The path of every document, at any depth, that holds the text. */
const tracesOf = async text =>
  (await everyDocument(server.db))
    .filter(line => line.includes(text))
    .map(line => line.split(' ')[0]);

test('a member can leave, and her bookings stay; the owner cannot', async () => {
  const leave = user =>
    outcome(user.call('account.leave', {salonId: salon.id}));
  await salon.book({}, anna);
  expect(await leave(salon.owner)).toBe('one_owner');
  await anna.call('account.leave', {salonId: 'another'});
  expect(await outcome(anna.call('sync.start'))).toBe('ok');

  expect([await leave(anna), await leave(anna)]).toEqual(['ok', 'ok']);
  expect(await outcome(anna.call('sync.start'))).toBe('forbidden');
  expect((await authUser(anna)).customClaims?.salonId).toBeUndefined();
  expect(await salon.stored('bookings')).toMatchObject([{status: 'confirmed'}]);
});

test("deleting a member's account leaves neither her contact nor her log-in", async () => {
  const {uid} = await authUser(anna);
  await server.db.doc(`users/${uid}`).set({theme: 'dark'});
  expect(await deleteAccount(anna, 'Tincs Szalon')).toBe('ok');
  expect(await tracesOf(anna.contact)).toEqual([]);
  expect(await tracesOf(uid)).toEqual([]);
  expect(await outcome(authUser(anna))).toBe('auth/user-not-found');
  expect(await outcome(salon.book())).toBe('ok');
});

test("deleting the owner's account erases her salon, and no other", async () => {
  const other = await openSalon(server);
  await (await verifiedGuest(server, other)).book();
  const untouched = await tracesOf(other.id);
  const invited = {id: 'eva', name: 'Éva', contact: newEmail(), role: 'staff'};
  await salon.owner.call('staff.invite', invited);
  const {link} = await (await verifiedGuest(server, salon)).book();
  await salon.owner.call('salon.setSlug', {slug: 'uj-tincs'});
  await server.db.doc(`salons/${salon.id}/clients/c/photos/p`).set({});

  expect(await deleteAccount(salon.owner)).toBe('confirmation_mismatch');
  expect(await deleteAccount(salon.owner, 'Tincs')).toBe(
    'confirmation_mismatch',
  );
  expect(await deleteAccount(salon.owner, 'tincs szalon')).toBe('ok');

  expect(await tracesOf(salon.id)).toEqual([`erasures/${salon.id}`]);
  expect(await tracesOf(other.id)).toEqual(untouched);
  expect(await outcome(authUser(salon.owner))).toBe('auth/user-not-found');
  expect((await authUser(anna)).customClaims?.salonId).toBeUndefined();
  expect(await outcome(server.guestCall('booking.get', {link}))).toBe(
    'link_not_found',
  );
  expect((await server.signIn(invited.contact)).invitation).toBeNull();
});

test('an interrupted deletion keeps the salon shut, and is finished later', async () => {
  const guest = await verifiedGuest(server, salon);
  await guest.book();
  jest
    .spyOn(jest.requireActual('firebase-functions/logger'), 'error')
    .mockImplementation();
  jest
    .spyOn(server.context.auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('cut off'));
  expect(await deleteAccount(salon.owner, 'Tincs Szalon')).toBe('INTERNAL');
  expect(await outcome(anna.call('sync.start'))).toBe('forbidden');
  expect(await outcome(guest.book({time: '14:00'}))).toBe('salon_not_found');

  expect(await deleteAccount(salon.owner, 'Tincs Szalon')).toBe('ok');
  server.clock.advance(DAY_MS);
  expect(await sentByJob(server)).toEqual([]);
  await server.tidyUp();
  expect(await tracesOf(salon.id)).toEqual([]);
  expect(await tracesOf(salon.owner.contact)).toEqual([]);
  expect((await authUser(anna)).customClaims?.salonId).toBeUndefined();
});
