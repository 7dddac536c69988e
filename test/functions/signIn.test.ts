import {countBy, range} from 'es-toolkit';
import jwt from 'jsonwebtoken';
import {MINUTE_MS} from '../../src/domain/time';
import {newEmail, newPhone, outcome} from '../support/apiClient';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer({settings: {codesPerCallerHourly: 8}});

const request = (contact, slug?, headers?) =>
  server.call('requestCode', {contact, slug}, headers);
const verify = (contact, code, slug?) =>
  outcome(server.call('verifyCode', {contact, code, slug}));
const otherThan = code => (code === '000000' ? '111111' : '000000');

async function codeFor(contact, slug?) {
  await request(contact, slug);
  return server.lastCode(contact);
}

test('a code works once, and neither it nor the contact is stored', async () => {
  const contact = newEmail();
  const code = await codeFor(contact);
  const [stored] = (await server.db.collection('codes').get()).docs;
  expect(Object.values(stored.data())).not.toContain(code);
  expect(stored.id + JSON.stringify(stored.data())).not.toContain(contact);

  expect(await verify(` ${contact.toUpperCase()} `, code)).toBe('ok');
  expect(await verify(contact, code)).toBe('code_expired');
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newPhone(), newPhone()];
  const codes = [await codeFor(early), await codeFor(late)];
  server.clock.advance(9 * MINUTE_MS);
  expect(await verify(early.replace('+36', '06 '), codes[0])).toBe('ok');
  server.clock.advance(MINUTE_MS);
  expect(await verify(late, codes[1])).toBe('code_expired');
});

test('five wrong guesses lock a code, also when they come together', async () => {
  const contact = newEmail();
  const code = await codeFor(contact);
  const answers = await Promise.all(
    range(7).map(() => verify(contact, otherThan(code))),
  );
  expect(countBy(answers, answer => answer).code_wrong).toBe(4);
  expect(await verify(contact, code)).toBe('code_locked');
});

test('codes are limited for each contact and each caller', async () => {
  const contact = newEmail();
  const answers = [];
  for (const to of [
    ...range(6).map(() => contact),
    ...range(3).map(newEmail),
  ]) {
    const claimed = `192.0.2.${answers.length}, 198.51.100.1`;
    answers.push(
      await outcome(request(to, undefined, {'x-forwarded-for': claimed})),
    );
  }
  expect(answers.join(' ')).toBe(
    'ok ok ok ok ok rate_limited ok ok rate_limited',
  );
  expect(await outcome(request(newEmail()))).toBe('ok');
});

test('a code serves only its own purpose and salon', async () => {
  const [salon, other] = [await openSalon(server), await openSalon(server)];
  const phone = newPhone();
  const code = await codeFor(phone, salon.slug);
  expect(server.outbox.at(-1).text).toContain('Tincs Szalon');
  expect(await verify(phone, code)).toBe('code_expired');
  expect(await verify(phone, code, other.slug)).toBe('code_expired');
  expect(await verify(phone, code, salon.slug)).toBe('ok');
});

test('the token names the salon and the role', async () => {
  const salon = await openSalon(server);
  const manager = await salon.addMember({role: 'manager'});
  expect(jwt.decode(salon.owner.idToken)).toMatchObject({
    salonId: salon.id,
    role: 'owner',
  });
  expect(jwt.decode(manager.idToken)).toMatchObject({
    salonId: salon.id,
    role: 'manager',
  });
  expect(await request(manager.contact)).toEqual(await request(newEmail()));
});
