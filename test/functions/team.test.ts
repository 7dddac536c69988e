import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../../src/domain/time';
import {newEmail, newPhone, outcome} from '../support/apiClient';
import {GATEWAY_DOWN} from '../support/messages';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon;
let owner;
beforeEach(async () => {
  salon = await openSalon(server);
  owner = salon.owner;
});

const change = async (op, input, by = owner) =>
  (await by.call(`staff.${op}`, input)).member;

const invite = (fields = {}, by = owner) =>
  change(
    'invite',
    {
      id: randomUUID(),
      name: 'Anna',
      contact: newEmail(),
      role: 'staff',
      ...fields,
    },
    by,
  );

const sentTo = contact => server.outbox.filter(({to}) => to === contact);

const claimsOf = ({idToken}) =>
  JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString());

test('an invitation is sent once, lasts a week, and joins however the number is typed', async () => {
  const phone = newPhone();
  const typed = phone.replace('+3630', '06 30/');
  const anna = await invite({contact: typed});
  expect(anna).toMatchObject({status: 'invited', phone, color: 1});
  expect(await invite({id: anna.id, contact: typed})).toEqual(anna);
  expect(sentTo(phone)).toHaveLength(1);
  await expect(invite({contact: phone})).rejects.toMatchObject({
    code: 'already_invited',
    field: 'contact',
  });

  server.clock.advance(7 * DAY_MS);
  expect((await server.signIn(phone)).invitation.outcome).toBe('expired');
  await change('resendInvitation', {id: anna.id});
  const joined = await server.signIn(phone);
  expect((await joined.call('sync.start')).member.id).toBe(anna.id);
  for (const op of ['resendInvitation', 'withdrawInvitation']) {
    expect(await outcome(change(op, {id: anna.id}))).toBe('already_joined');
  }
});

test('an invitation that cannot be sent leaves nobody invited', async () => {
  const input = {id: 'anna', contact: newEmail()};
  jest.spyOn(server.context.mail, 'send').mockResolvedValueOnce(GATEWAY_DOWN);
  expect(await outcome(invite(input))).toBe('send_failed');
  expect(await salon.stored('staff')).toHaveLength(1);

  expect(await invite(input)).toMatchObject({status: 'invited'});
  expect(sentTo(input.contact)).toHaveLength(1);

  const resend = () => outcome(change('resendInvitation', {id: 'anna'}));
  for (let attempt = 3; attempt <= 5; attempt++) await resend();
  expect(await resend()).toBe('rate_limited');
});

test('an invitation that is withdrawn or sent elsewhere lets nobody in', async () => {
  const first = await invite();
  const second = await invite({id: first.id});
  expect((await server.signIn(first.email)).invitation).toBeNull();

  expect(await change('withdrawInvitation', {id: first.id})).toMatchObject({
    status: 'removed',
    email: null,
  });
  expect((await server.signIn(second.email)).invitation).toBeNull();
  expect(await outcome(invite({id: first.id}))).toBe('staff_not_found');
  expect((await invite()).color).toBe(first.color);
});

test('a member with no log-in stays at work while she is invited', async () => {
  const {id} = await change('add', {id: 'vera', name: 'Vera'});
  expect((await invite({id})).status).toBe('active');
  const withdrawn = await change('withdrawInvitation', {id});
  expect(withdrawn).toMatchObject({
    status: 'active',
    invitationExpiresAt: null,
  });
  expect((await server.signIn(withdrawn.email)).invitation).toBeNull();

  const vera = await server.signIn((await invite({id})).email);
  expect((await vera.call('sync.start')).member.id).toBe(id);
});

test('editing a contact never rebinds an account', async () => {
  const anna = await salon.addMember();
  const email = newEmail();
  await change('update', {id: anna.id, email});
  const stranger = await server.signIn(email);
  expect(await outcome(stranger.call('sync.start'))).toBe('forbidden');
  expect(await outcome(anna.call('sync.start'))).toBe('ok');
  expect(await outcome(invite({id: anna.id}))).toBe('already_joined');

  const {id} = await invite();
  expect(await outcome(change('update', {id, email: newEmail()}))).toBe(
    'invitation_open',
  );
  await expect(change('update', {id: owner.id, email})).rejects.toMatchObject({
    code: 'already_invited',
    field: 'email',
  });
});

test('a manager grants nothing that she lacks, by any route', async () => {
  const manager = await salon.addMember({role: 'manager'});
  const revenue = viewRevenue => ({permissions: {viewRevenue}});
  await change('setAccess', {id: manager.id, ...revenue(false)});
  const {id} = await invite();
  const fullManager = await invite({role: 'manager'});

  for (const refused of [
    () => change('setAccess', {id, ...revenue(true)}, manager),
    () => change('setAccess', {id: manager.id, ...revenue(true)}, manager),
    () => invite({id: fullManager.id, role: 'manager'}, manager),
  ]) {
    expect(await outcome(refused())).toBe('cannot_grant');
  }
  const clipped = {permissions: {viewRevenue: false, manageClients: true}};
  expect(await invite({role: 'manager'}, manager)).toMatchObject(clipped);
  expect(
    await change('setAccess', {id, role: 'manager'}, manager),
  ).toMatchObject(clipped);
});

test('there is one owner, whom only she edits', async () => {
  const manager = await salon.addMember({role: 'manager'});
  const {id, hours} = (await owner.call('sync.start')).member;
  const attempts = [
    ['update', {id, name: 'Más'}, manager, 'forbidden'],
    ['setHours', {id, hours}, manager, 'forbidden'],
    ['setServices', {id, offers: []}, manager, 'forbidden'],
    ['setAccess', {id, role: 'staff'}, manager, 'forbidden'],
    ['remove', {id}, manager, 'forbidden'],
    ['remove', {id}, owner, 'one_owner'],
    ['setAccess', {id, role: 'manager'}, owner, 'one_owner'],
    ['setAccess', {id: manager.id, role: 'owner'}, owner, 'invalid_input'],
  ];
  for (const [op, input, by, code] of attempts) {
    expect([op, await outcome(change(op, input, by))]).toEqual([op, code]);
  }

  for (const viewRevenue of [false, true]) {
    const permissions = {viewRevenue};
    expect(await change('setAccess', {id, permissions})).toMatchObject({
      permissions,
    });
  }
});

test('demotion and removal act on a token that is still valid', async () => {
  const anna = await salon.addMember({role: 'manager'});
  const booking = await salon.book({staffId: anna.id});

  const demoted = await change('setAccess', {id: anna.id, role: 'staff'});
  expect(Object.values(demoted.permissions)).not.toContain(true);
  expect(await outcome(invite({}, anna))).toBe('forbidden');
  await anna.refresh();
  expect(claimsOf(anna).role).toBe('staff');

  const gone = {
    status: 'removed',
    name: 'Szabó Anna',
    email: null,
    userId: null,
  };
  expect(await change('remove', {id: anna.id})).toMatchObject(gone);
  expect(await change('remove', {id: anna.id})).toMatchObject(gone);
  expect(await outcome(anna.call('sync.start'))).toBe('forbidden');
  await anna.refresh();
  expect(claimsOf(anna)).not.toHaveProperty('salonId');
  expect(await salon.stored('bookings')).toMatchObject([booking]);

  await invite({contact: anna.contact});
  expect((await server.signIn(anna.contact)).invitation.outcome).toBe('joined');
});

test('her own price and length go on her bookings alone', async () => {
  const {id} = await change('add', {id: 'vera', name: 'Vera'});
  const offer = offered => change('setServices', {id, offers: [offered]});
  await offer({serviceId: 'cut', durationMin: 60, priceHuf: 0});
  const vera = await offer({serviceId: 'colour', offered: false});
  expect(vera.serviceIds.sort()).toEqual(['blow', 'cut']);
  expect(await outcome(offer({serviceId: 'perm'}))).toBe('service_not_found');

  expect(await salon.book({staffId: id})).toMatchObject({
    totalDurationMin: 60,
    totalPriceHuf: 0,
  });
  expect((await salon.book()).totalPriceHuf).toBe(6000);
});
