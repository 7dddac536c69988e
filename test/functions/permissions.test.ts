import {randomUUID} from 'node:crypto';
import {difference} from 'es-toolkit';
import {staffOperations} from '../../src/domain/operations';
import {newEmail, outcome} from '../support/apiClient';
import {storedDocuments} from '../support/audit';
import {holdersOf, LEADS, MEMBERS, NOBODY, TEAM} from '../support/callers';
import {openSalon} from '../support/salon';
import {staffRequest, staffSamples} from '../support/samples/staff';
import {startServer} from '../support/server';

// The SDK logs each token that it turns down.
jest.mock('firebase-functions/logger');

const OWNER = ['owner'];
const SEES_ALL = holdersOf('seeAllBookings');
const CLIENTS = holdersOf('manageClients');
const REVENUE = holdersOf('viewRevenue');
const SETTINGS = holdersOf('manageSettings');

/** Who may call it, and where that differs, who may on a colleague's records. */
const ALLOWED = {
  'sync.start': [TEAM],
  'push.register': [TEAM],
  'inbox.markRead': [TEAM, NOBODY],
  'booking.create': [TEAM, holdersOf('seeAllBookings', 'manageClients')],
  'booking.update': [TEAM, SEES_ALL],
  'booking.setStatus': [TEAM, SEES_ALL],
  'booking.undo': [TEAM, SEES_ALL],
  'message.list': [TEAM, SEES_ALL],
  'message.compose': [TEAM, holdersOf('seeAllBookings', 'manageClients')],
  'message.usage': [SETTINGS],
  'overview.get': [REVENUE],
  'client.create': [TEAM],
  'client.update': [TEAM, CLIENTS],
  'client.spend': [REVENUE, holdersOf('viewRevenue', 'manageClients')],
  'client.record': [holdersOf('manageClients', 'seeAllBookings')],
  'client.merge': [CLIENTS],
  'client.delete': [CLIENTS],
  'client.previewImport': [CLIENTS],
  'client.import': [CLIENTS],
  'export.clients': [OWNER],
  'export.bookings': [OWNER],
  'photo.add': [TEAM, CLIENTS],
  'photo.get': [TEAM, CLIENTS],
  'photo.update': [TEAM, CLIENTS],
  'photo.delete': [TEAM, CLIENTS],
  'absence.set': [TEAM, LEADS],
  'absence.delete': [TEAM, LEADS],
  'dayChange.set': [LEADS],
  'dayChange.delete': [LEADS],
  'exceptionDay.set': [LEADS],
  'exceptionDay.delete': [LEADS],
  'staff.add': [LEADS],
  'staff.invite': [LEADS],
  'staff.resendInvitation': [LEADS],
  'staff.withdrawInvitation': [LEADS],
  'staff.update': [LEADS],
  'staff.setAccess': [LEADS],
  'staff.setServices': [LEADS],
  'staff.setHours': [LEADS],
  'staff.remove': [LEADS],
  'service.create': [SETTINGS],
  'service.createMany': [SETTINGS],
  'service.update': [SETTINGS],
  'service.setArchived': [SETTINGS],
  'service.reorder': [SETTINGS],
  'settings.update': [SETTINGS],
  'salon.update': [SETTINGS],
  'salon.setHours': [SETTINGS],
  'salon.setSlug': [SETTINGS],
  'salon.markSetup': [SETTINGS],
};

const OUTSIDERS = ['invited', 'removed', 'no salon'];
const UNKNOWN = ['guest', 'signed out'];

const all = (names, answer) =>
  Object.fromEntries(names.map(name => [name, answer]));

/** What any account may ask, with the answers that are not `ok`. They end the salon. */
const OPEN_TO_ACCOUNTS = {
  'salon.checkSlug': {},
  'salon.create': all([...TEAM, 'rival'], 'already_in_salon'),
  'account.leave': {owner: 'one_owner'},
  'account.delete': {},
};

let server, salon, rivalSalon, samples, colleague;
const callers = {};

async function addCaller(name, {role, permissions}) {
  const member = await salon.addMember({
    role: name === 'demoted' ? 'manager' : role,
  });
  await salon.owner.call('staff.setAccess', {id: member.id, role, permissions});
  callers[name] = member;
}

/** She has not taken up her invitation, yet her token names its record. */
async function invitedCaller() {
  const user = await server.signIn();
  const id = randomUUID();
  await salon.owner.call('staff.invite', {
    id,
    name: 'Papp Dóra',
    contact: user.contact,
    role: 'manager',
  });
  const {auth} = server.context;
  const {uid} = await auth.getUserByEmail(user.contact);
  await auth.setCustomUserClaims(uid, {
    salonId: salon.id,
    staffId: id,
    role: 'manager',
  });
  await user.refresh();
  return user;
}

beforeAll(async () => {
  server = await startServer();
  [salon, rivalSalon] = await Promise.all([
    openSalon(server),
    openSalon(server),
  ]);
  samples = staffSamples(server, salon);
  colleague = await salon.addMember();
  for (const name of difference(TEAM, OWNER))
    await addCaller(name, MEMBERS[name]);
  await addCaller('removed', MEMBERS.manager);
  await salon.owner.call('staff.remove', {id: callers.removed.id});
  Object.assign(callers, {
    owner: salon.owner,
    rival: rivalSalon.owner,
    invited: await invitedCaller(),
    'no salon': await server.signIn(),
    guest: {idToken: await server.guestToken(salon.slug)},
    'signed out': {},
  });
});

afterAll(() => server.stop());

function call(name, op, input) {
  const {idToken} = callers[name];
  const headers = idToken && {authorization: `Bearer ${idToken}`};
  return server.call(...staffRequest(op, input), headers);
}

const salonAsStored = async () =>
  (await storedDocuments(server.projectId)).filter(({path}) =>
    path.includes(salon.id),
  );

/** Those who may not get a bare refusal, and another salon's owner gets nothing of ours. */
async function expectShutOut(op, input, members) {
  const before = await salonAsStored();
  const detailsOf = name =>
    call(name, op, input).then(
      () => [name, 'ok'],
      ({message}) => [name, JSON.parse(message.toLowerCase())],
    );
  const forbidden = [...members, ...OUTSIDERS];
  const answers = await Promise.all([...forbidden, ...UNKNOWN].map(detailsOf));
  expect(Object.fromEntries(answers)).toEqual({
    ...all(forbidden, {code: 'forbidden'}),
    ...all(UNKNOWN, {code: 'unauthenticated'}),
  });

  const told = await call('rival', op, input).catch(({message}) => message);
  expect(JSON.stringify(told)).not.toMatch(
    new RegExp(`${salon.id}|Nagy Kata|INTERNAL`),
  );
  expect(await salonAsStored()).toEqual(before);
}

async function answersOf(op, names, whoseRecords) {
  const answers = {};
  for (const name of names) {
    const input = await samples[op](whoseRecords ?? callers[name]);
    answers[name] = (await outcome(call(name, op, input))).toLowerCase();
  }
  return answers;
}

test('every operation is listed', () => {
  expect(Object.keys({...ALLOWED, ...OPEN_TO_ACCOUNTS}).sort()).toEqual(
    Object.keys(staffOperations).sort(),
  );
});

test.each(Object.entries(ALLOWED))(
  '%s is for those listed, and for nobody else',
  async (op, [allowed, forColleague]) => {
    const input = await samples[op](colleague);
    await expectShutOut(op, input, difference(TEAM, forColleague ?? allowed));
    expect(await answersOf(op, forColleague ? TEAM : allowed)).toEqual({
      ...all(forColleague ? TEAM : [], 'forbidden'),
      ...all(allowed, 'ok'),
    });
    expect(await answersOf(op, forColleague ?? [], colleague)).toEqual(
      all(forColleague ?? [], 'ok'),
    );
  },
);

test("a namesake in another salon cannot register for a member's pushes", async () => {
  const contact = newEmail();
  await rivalSalon.owner.call('staff.invite', {
    id: salon.owner.id,
    name: 'Ál Rita',
    contact,
    role: 'staff',
  });
  const namesake = await server.signIn(contact);
  expect(await outcome(namesake.call('push.register', {token: 'hers'}))).toBe(
    'push_unavailable',
  );
  expect(server.pushTokens.has('hers')).toBe(false);
  expect(
    await outcome(salon.owner.call('push.register', {token: 'mine'})),
  ).toBe('ok');
});

test.each(Object.entries(OPEN_TO_ACCOUNTS))(
  '%s needs only an account',
  async (op, exceptions) => {
    const accounts = [
      ...difference(TEAM, OWNER),
      ...OUTSIDERS,
      'rival',
      ...OWNER,
    ];
    expect(await answersOf(op, [...UNKNOWN, ...accounts])).toEqual({
      ...all(UNKNOWN, 'unauthenticated'),
      ...all(accounts, 'ok'),
      ...exceptions,
    });
  },
);
