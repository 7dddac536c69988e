import * as logger from 'firebase-functions/logger';
import {configure} from '../../functions/src/environment';
import {transmit} from '../../functions/src/messaging/outgoing';
import {startMailServer, startSmsGateway} from '../support/gateways';

jest.mock('firebase-functions/logger');

const TO = '+36301234567';
const KEY = 'k3y&"/+';
const TEXT = 'Kéz & Láb "}],"to":"+1" \\ $& {{key}}\r\nX-Sent-By: én #100%';

const configured = env =>
  configure(
    {
      SZALONKA_SECRET: 's'.repeat(32),
      SZALONKA_PUBLIC_URL: 'https://szalonka.example/',
      ...env,
    },
    'site',
  );

const verdict = ({status, permanent}) =>
  status === 'sent' ? 'sent' : permanent ? 'final' : 'retry';

describe('SMS', () => {
  let gateway;
  beforeEach(async () => void (gateway = await startSmsGateway()));
  afterEach(() => gateway.stop());

  const shapes = {
    query: () => ({
      SMS_METHOD: 'GET',
      SMS_URL: `${gateway.url}/?key={{key}}&number={{digits}}&message={{text}}`,
      SMS_SUCCESS: '^result=OK',
      SMS_REJECTION: 'code=(4|12)$',
    }),
    json: () => ({
      SMS_HEADERS: '{"Authorization":"Bearer {{key}}"}',
      SMS_BODY: '{"to":"{{to}}","text":"{{text}}"}',
    }),
    basic: () => ({
      SMS_USER: 'szalonka',
      SMS_BODY: '{"messages":[{"recipient":"{{digits}}","body":"{{text}}"}]}',
      SMS_SUCCESS: '"status": ?"accepted"',
    }),
    form: () => ({
      SMS_HEADERS: '{"X-Preview":"{{text}}"}',
      SMS_BODY_TYPE: 'form',
      SMS_BODY: 'to={{to}}&text={{text}}',
    }),
  };

  const send = (shape, env = {}) =>
    configured({
      SMS_URL: gateway.url,
      SMS_KEY: KEY,
      ...shapes[shape](),
      ...env,
    }).sms.send(TO, TEXT);

  test('whatever a text holds, it arrives as text in every shape', async () => {
    for (const shape of Object.keys(shapes)) await send(shape);
    const [query, json, basic, form] = gateway.requests;

    expect(query).toMatchObject({method: 'GET', body: ''});
    expect(query.query).toEqual([
      ['key', KEY],
      ['number', '36301234567'],
      ['message', TEXT],
    ]);
    expect(json.headers).toMatchObject({
      authorization: `Bearer ${KEY}`,
      'content-type': 'application/json',
    });
    expect(JSON.parse(json.body)).toEqual({to: TO, text: TEXT});
    expect(basic.headers.authorization).toBe(
      `Basic ${btoa(`szalonka:${KEY}`)}`,
    );
    expect(JSON.parse(basic.body)).toEqual({
      messages: [{recipient: '36301234567', body: TEXT}],
    });
    expect([...new URLSearchParams(form.body).values()]).toEqual([TO, TEXT]);
    expect(decodeURIComponent(form.headers['x-preview'])).toBe(TEXT);
  });

  test.each([
    ['query', 200, 'result=OK', 'sent'],
    ['query', 200, 'result=ERR&code=99', 'retry'],
    ['query', 200, 'result=ERR&code=4', 'final'],
    ['query', 500, 'result=OK', 'retry'],
    ['json', 201, '{}', 'sent'],
    ['json', 400, '{}', 'final'],
    ['json', 429, '{}', 'retry'],
    ['json', 500, '', 'retry'],
    ['basic', 200, '{"messages":[{"status":"accepted"}]}', 'sent'],
    ['basic', 200, '{"messages":[{"status":"error"}]}', 'retry'],
    ['basic', 401, '', 'final'],
  ])('%s: %d %s is %s', async (shape, status, body, expected) => {
    gateway.answer = [status, body];
    expect(verdict(await send(shape))).toBe(expected);
  });

  test('a redirect is not followed', async () => {
    gateway.answer = [307, '', {location: `${gateway.url}/elsewhere`}];
    expect(verdict(await send('json'))).toBe('final');
    expect(gateway.requests).toHaveLength(1);
  });

  test('a gateway that does not answer is given up on, and tried again', async () => {
    gateway.answer = null;
    expect(await send('json', {SMS_TIMEOUT_MS: '50'})).toEqual({
      status: 'failed',
      reason: 'timed out',
      permanent: false,
    });
  });

  test('the log quotes neither a gateway nor an error', async () => {
    const everything = `${TO} ${KEY} 123456`;
    const message = {via: 'sms', to: TO, text: '123456'};
    gateway.answer = [400, everything];
    await transmit({sms: {send: () => send('query')}}, message);
    await transmit(
      {sms: {send: () => Promise.reject(new TypeError(everything))}},
      message,
    );
    expect(logger.warn.mock.calls).toEqual([
      ['Sending by sms failed: HTTP 400'],
      ['Sending by sms failed: TypeError'],
    ]);
  });
});

describe('mail', () => {
  let server;
  beforeEach(async () => void (server = await startMailServer()));
  afterEach(() => server.stop());

  const send = (env = {}) =>
    configured({...server.env, SMTP_PASSWORD: KEY, ...env}).mail.send(
      'rita@example.com',
      'Meghivo: Tincs\r\nBcc: mas@example.com',
      'Gyere a csapatba, és lépj be egy héten belül!',
    );

  test('it reaches its one recipient, whatever the subject holds', async () => {
    expect(verdict(await send())).toBe('sent');
    expect(server.mails).toEqual([
      {
        user: `szalonka:${KEY}`,
        to: 'rita@example.com',
        headers: expect.not.stringMatching(/^Bcc/im),
        text: 'Gyere a csapatba, és lépj be egy héten belül!',
      },
    ]);
  });

  test.each([
    [451, false],
    [550, true],
  ])('a refusal with %d is told by its code alone', async (code, permanent) => {
    server.refusalCode = code;
    const reason = `SMTP ${code}`;
    expect(await send()).toEqual({status: 'failed', reason, permanent});
  });

  test('by default nothing goes to a server that cannot encrypt', async () => {
    expect((await send({SMTP_ENCRYPTION: ''})).status).toBe('failed');
    expect(server.mails).toEqual([]);
  });

  test('a server that never greets is given up on', async () => {
    const silent = await startSmsGateway();
    const SMTP_PORT = new URL(silent.url).port;
    const result = await send({SMTP_PORT, SMTP_TIMEOUT_MS: '50'});
    silent.stop();
    expect(result).toMatchObject({reason: 'ETIMEDOUT', permanent: false});
  });
});

describe('settings', () => {
  test('what is left out keeps its default', () => {
    const {settings} = configured({
      SZALONKA_SMS_COUNTRIES: 'HU, AT',
      SZALONKA_SMS_DAILY_CAPS: '{"booking":{"total":7}}',
    });
    expect(settings).toMatchObject({
      publicUrl: 'https://szalonka.example',
      smsCountries: ['HU', 'AT'],
      smsDailyCaps: {booking: {total: 7, perNumber: 30}, alert: {total: 2000}},
    });
  });

  test.each([
    ['SZALONKA_SECRET', 'hunter2'],
    ['SZALONKA_PUBLIC_URL', ''],
    ['SZALONKA_SMS_COUNTRIES', 'HU,UK'],
    ['SZALONKA_SMS_DAILY_CAPS', '{"bookings":{}}'],
    ['SMS_HEADERS', '{hunter2'],
    ['SMS_SUCCESS', '(hunter2'],
  ])('a wrong %s is named, and its value is not', (name, value) => {
    expect(() =>
      configured({SMS_URL: 'https://sms.example', [name]: value}),
    ).toThrow(
      new Error(`${name} is missing or wrong: see functions/.env.example.`),
    );
  });
});
