import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {range} from 'es-toolkit';
import {configure} from '../../functions/src/environment';
import {fromRoot} from '../../scripts/support/paths';
import {DAY_MS} from '../../src/domain/time';
import {newEmail, newPhone, outcome} from '../support/apiClient';
import {GATEWAY_DOWN, messageStates, sentByJob} from '../support/messages';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

jest.mock('firebase-functions/logger');

const server = withServer();
let salon, settings;
beforeEach(async () => {
  salon = await openSalon(server);
  settings = server.context.settings();
});

const askCode = (contact, slug?) =>
  outcome(server.call('requestCode', {contact, slug}));

async function confirmationOf(fields) {
  const booking = await salon.book(fields);
  await server.runSender();
  return (await messageStates(salon, booking))[0];
}

const inboxKinds = async () =>
  (await salon.stored('inbox')).map(({kind}) => kind).sort();

test("a flood of guests' codes starves no other text and no other salon", async () => {
  Object.assign(settings.smsDailyCaps.guestCode, {
    perNumber: 1,
    perSalon: 2,
    total: 3,
  });
  const other = await openSalon(server);
  const {id: clientId, phone} = await salon.addClient();
  expect([
    await askCode(phone, salon.slug),
    await askCode(phone, other.slug),
    await askCode(newPhone(), salon.slug),
    await askCode(newPhone(), salon.slug),
    await askCode(newPhone(), other.slug),
    await askCode(newPhone(), other.slug),
  ]).toEqual(['ok', 'sms_capped', 'ok', 'sms_capped', 'ok', 'sms_capped']);
  await askCode(newPhone(), salon.slug);
  expect(await inboxKinds()).toEqual(['codes_capped']);
  expect(await other.stored('inbox')).toMatchObject([{kind: 'codes_capped'}]);

  expect(await askCode(phone)).toBe('ok');
  expect(await confirmationOf({clientId})).toBe('confirm sent');
  expect(await salon.owner.call('message.usage')).toMatchObject({used: 1});
  server.clock.advance(DAY_MS);
  expect(await askCode(phone, salon.slug)).toBe('ok');
});

test('a cap holds under a race, and counts only what went', async () => {
  settings.smsDailyCaps.signInCode.total = 3;
  jest.spyOn(server.context.sms, 'send').mockResolvedValueOnce(GATEWAY_DOWN);
  expect(await askCode(newPhone())).toBe('send_failed');

  await Promise.all(range(10).map(() => askCode(newPhone())));
  while ((await askCode(newPhone())) === 'ok');
  expect(server.outbox.filter(({channel}) => channel === 'sms')).toHaveLength(
    3,
  );
});

test('invitations and booking texts fail visibly at their caps', async () => {
  settings.smsDailyCaps.invitation.perSalon = 1;
  settings.smsDailyCaps.booking.perSalon = 1;
  const invite = () =>
    salon.owner.call('staff.invite', {
      id: randomUUID(),
      name: 'Anna',
      contact: newPhone(),
      role: 'staff',
    });
  await invite();
  expect(await outcome(invite())).toBe('sms_capped');

  await salon.book();
  expect(await confirmationOf({time: '11:00'})).toBe(
    'confirm failed daily_cap',
  );
  expect(await inboxKinds()).toEqual(['message_failed']);
});

test('no text goes outside the listed countries', async () => {
  const phone = '+5511961234567';
  expect(await askCode('+436641234567')).toBe('ok');
  expect(await askCode(phone)).toBe('sms_country');
  const {id: clientId} = await salon.addClient({phone});
  expect(await confirmationOf({clientId})).toBe('confirm failed country');
});

test('a deployment with no gateway and no mail server says so', async () => {
  const {sms, mail} = configure({
    SZALONKA_SECRET: settings.secret,
    SZALONKA_PUBLIC_URL: settings.publicUrl,
  });
  Object.assign(server.context, {sms, mail, push: undefined});
  expect(await askCode(newPhone())).toBe('sms_unavailable');
  expect(await askCode(newEmail())).toBe('mail_unavailable');
  expect(await confirmationOf({})).toBe('confirm failed unconfigured');
  expect(await salon.stored('notifications')).toHaveLength(1);
  expect(await outcome(salon.owner.call('push.register', {token: 'a'}))).toBe(
    'push_unavailable',
  );
});

test('the allowance warns, runs out, can be raised, and starts again each month', async () => {
  settings.smsAllowance = 5;
  for (const hour of range(9, 13)) await salon.book({time: `${hour + 1}:00`});
  await server.runSender();
  expect(await sentByJob(server, 'push')).toMatchObject([
    {to: salon.owner.id, title: 'Fogytán a havi SMS-keret'},
  ]);

  await salon.book({time: '14:00'});
  expect(await confirmationOf({time: '15:00'})).toBe(
    'confirm failed allowance',
  );
  expect(await inboxKinds()).toEqual([
    'allowance_low',
    'allowance_spent',
    'message_failed',
  ]);

  const {stdout} = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    fromRoot('scripts/operator/allowance.ts'),
    ...[server.projectId, salon.slug, '50'],
  ]);
  expect(stdout).toBe(`${salon.slug}: 50 segments a month\n`);
  await salon.owner.call('settings.update', {smsAccents: true});
  expect(await confirmationOf({time: '16:00'})).toBe('confirm sent');
  const usage = () => salon.owner.call('message.usage');
  expect(await usage()).toEqual({used: 8, allowance: 50});
  server.clock.set('2027-04-01', '00:00');
  expect(await usage()).toEqual({used: 0, allowance: 50});
});
