import {attempt, partition} from 'es-toolkit';
import fc from 'fast-check';
import {checked} from '../../functions/src/gate/input';
import {problemOf} from '../../functions/src/gate/requestLimits';
import {staffOperations} from '../../src/domain/operations';
import {authOperations} from '../../src/domain/operations/auth';
import {guestOperations} from '../../src/domain/operations/guest';
import {Refusal} from '../../src/domain/refusal';
import {isRefusalCode} from '../../src/i18n/errorText';
import {newPhone, outcome} from '../support/apiClient';
import {changesTo} from '../support/badValues';
import {IS_LONG_RUN} from '../support/longRun';
import {openSalon} from '../support/salon';
import {guestSamples} from '../support/samples/guest';
import {staffRequest, staffSamples} from '../support/samples/staff';
import {startServer} from '../support/server';

/** Of each operation's changed inputs that get past its schema. */
const SENT = IS_LONG_RUN ? Infinity : 4;
const SEED = 2027;
const FUNCTIONS = [
  'staffApi',
  'guestApi',
  'uploadPhoto',
  'requestCode',
  'verifyCode',
  'site/api/guestApi',
];

if (IS_LONG_RUN) jest.setTimeout(600_000);

let server, salon, forStaff, forGuests;

beforeAll(async () => {
  server = await startServer();
});

// A long run would fill one salon's team and menu to their limits.
(IS_LONG_RUN ? beforeEach : beforeAll)(async () => {
  salon = await openSalon(server);
  forStaff = staffSamples(server, salon);
  forGuests = guestSamples(server, await openSalon(server));
});

afterAll(() => server.stop());

function some(items, count) {
  const length = Math.min(count, items.length);
  const choice = fc.subarray(items, {minLength: length, maxLength: length});
  return fc.sample(choice, {seed: SEED, numRuns: 1})[0];
}

function passesGate(schema, data) {
  if (problemOf({body: {data}})) return false;
  const [error] = attempt(() => checked(schema, data));
  if (error && !(error instanceof Refusal)) throw error;
  return !error;
}

/** Holds every change against the gate's checks, and sends some of each outcome. */
async function expectNamedAnswers(schema, sample, send) {
  const good = await sample();
  const [passed, stopped] = partition(changesTo(good), ({apply}) =>
    passesGate(schema, apply(good)),
  );
  const faults = passed
    .filter(({isWrong}) => isWrong)
    .map(({name}) => `${name} is let in`);

  for (const change of [...some(stopped, 3), ...some(passed, SENT)]) {
    const mayWork = passed.includes(change);
    const answer = await outcome(
      send(change.apply(mayWork ? await sample() : good)),
    );
    if (!isRefusalCode(answer) && !(mayWork && answer === 'ok')) {
      faults.push(`${change.name} gets ${answer}`);
    }
  }
  expect(faults).toEqual([]);
}

test.each(FUNCTIONS)(
  '%s refuses by name what the SDK could not decode',
  async name => {
    async function post(data) {
      const response = await fetch(`${server.url}/${name}`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          origin: 'https://desk.example',
        },
        body: `{"data": ${data}}`,
      });
      expect(response.status).toBe(400);
      expect(response.headers.has('access-control-allow-origin')).toBe(true);
      return (await response.json()).error.details.code;
    }
    const file = `{"op": "client.import", "input": "${'a'.repeat(2 ** 24)}"}`;
    expect(await post(file)).toBe('request_too_large');
    expect(await post('['.repeat(50_000) + ']'.repeat(50_000))).toBe(
      'request_too_large',
    );
    expect(await post(`[${Array(5001).fill(0)}]`)).toBe('request_too_large');
    expect(await post('{"input": {"@type": "x"}}')).toBe('unknown_field');
    expect(await post('{"__proto__": {"op": "menu.get"}}')).toBe(
      'unknown_field',
    );
  },
);

test('only a request with a file may be large, and the file has its own limit', async () => {
  const answer = async (op, fields) =>
    outcome(
      salon.owner.callFunction(
        ...staffRequest(op, {...(await forStaff[op](salon.owner)), ...fields}),
      ),
    );
  const base64 = Buffer.alloc(11 * 2 ** 20).toString('base64');
  expect(await answer('client.create', {notes: 'ű'.repeat(10_000)})).toBe('ok');
  expect(await answer('client.create', {notes: 'a'.repeat(10_001)})).toBe(
    'too_long',
  );
  expect(await answer('client.create', {notes: 'a'.repeat(2 ** 18)})).toBe(
    'request_too_large',
  );
  expect(await answer('photo.add', {base64})).toBe('photo_too_large');
  expect(await answer('client.previewImport', {base64})).toBe(
    'import_too_large',
  );
});

test.each(['photo.add', 'constructor', '__proto__', ''])(
  'there is no operation "%s"',
  async op => {
    expect(await outcome(salon.owner.call(op))).toBe('unknown_operation');
    expect(await outcome(server.guestCall(op))).toBe('unknown_operation');
  },
);

test('a series cannot run past the last date that can be asked for', async () => {
  const series = {
    date: '2099-12-31',
    recurrence: {intervalWeeks: 52, count: 52},
    override: true,
  };
  expect(await outcome(salon.book(series))).toBe('invalid_date');
});

test('half a surrogate pair does not reach a query', async () => {
  const after = ['\ud83d', 'x'];
  expect(await outcome(salon.owner.call('export.clients', {after}))).toBe('ok');
});

test.each(Object.keys(authOperations))('bad input to %s', name => {
  const code = name === 'verifyCode' && {code: '123456'};
  return expectNamedAnswers(
    authOperations[name].input,
    () => ({contact: newPhone(), slug: salon.slug, ...code}),
    input => server.call(name, input),
  );
});

test.each(Object.keys(guestOperations))("bad input to a guest's %s", op =>
  expectNamedAnswers(guestOperations[op].input, forGuests[op], input =>
    server.guestCall(op, input),
  ),
);

test.each(Object.keys(staffOperations))("bad input to the staff's %s", op =>
  expectNamedAnswers(
    staffOperations[op].input,
    () => forStaff[op](salon.owner),
    input => salon.owner.callFunction(...staffRequest(op, input)),
  ),
);
