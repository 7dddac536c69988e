import {noop, range} from 'es-toolkit';
import {addDays, MINUTE_MS} from '../../src/domain/time';
import {at} from '../fakes/clock';
import {outcome} from '../support/apiClient';
import {FRIDAY, patch} from '../support/guest';
import {GATEWAY_DOWN, messageStates, sentByJob} from '../support/messages';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

jest.mock('firebase-functions/logger');

const server = withServer();
let salon;
beforeEach(async () => {
  salon = await openSalon(server);
});

const remindAt = (...reminderOffsetsMin) =>
  salon.owner.call('settings.update', {reminderOffsetsMin});

/** Makes the gateway hang on the next text, until it is given an answer. */
function hangOnce() {
  const hung = {answer: noop};
  hung.reached = new Promise(reached => {
    jest.spyOn(server.context.sms, 'send').mockImplementationOnce(to => {
      reached(to);
      return new Promise(resolve => (hung.answer = resolve));
    });
  });
  return hung;
}

test('a text is tried three times, further and further apart, then reported', async () => {
  const client = await salon.addClient();
  const booking = await salon.book({clientId: client.id, time: '15:00'});
  const send = jest
    .spyOn(server.context.sms, 'send')
    .mockRejectedValueOnce(new Error('The sender has a bug.'))
    .mockResolvedValue(GATEWAY_DOWN);

  const attempts = [];
  for (const minutes of [0, 0, 1, 2, 3, 60]) {
    server.clock.advance(minutes * MINUTE_MS);
    await server.runSender();
    attempts.push([
      send.mock.calls.length,
      ...(await messageStates(salon, booking)),
    ]);
  }
  expect(attempts).toEqual([
    [1, 'confirm queued gateway'],
    [1, 'confirm queued gateway'],
    [2, 'confirm queued gateway'],
    [2, 'confirm queued gateway'],
    [3, 'confirm failed gateway'],
    [3, 'confirm failed gateway'],
  ]);
  expect(await salon.owner.call('message.usage')).toMatchObject({used: 0});

  const [report, ...others] = await salon.stored('inbox');
  expect(others).toEqual([]);
  expect(report).toMatchObject({kind: 'message_failed', clientId: client.id});
  const compose = by => by.call('message.compose', {id: report.messageId});
  expect(await compose(salon.owner)).toEqual({
    to: client.phone,
    text: expect.stringContaining('visszaigazoltuk (marc. 3., szerda 15:00)'),
  });
  expect(await outcome(compose(await salon.addMember()))).toBe('forbidden');
  await salon.setStatus(booking, 'cancelled');
  expect(await outcome(compose(salon.owner))).toBe('message_outdated');
});

test('a permanent error fails a text at once', async () => {
  const booking = await salon.book();
  server.context.sms.send = async () => ({...GATEWAY_DOWN, permanent: true});
  await server.runSender();
  expect(await messageStates(salon, booking)).toEqual([
    'confirm failed gateway',
  ]);
});

test('a text that is not to be sent says why, and troubles nobody', async () => {
  const book = async (time, card) =>
    salon.book({time, clientId: (await salon.addClient(card)).id});
  const phone = '+36301234567';
  const bookings = [
    await book('09:00'),
    await book('10:00', {phone: null}),
    await book('11:00', {phone: '+3612345678'}),
    await book('12:00', {phone}),
  ];
  const mother = await salon.addClient({fullName: 'Nagy Éva', phone});
  await patch(server, salon, `clients/${mother.id}`, {smsOptIn: false});

  server.clock.advance(61 * MINUTE_MS);
  expect(await sentByJob(server)).toEqual([]);
  expect(
    await Promise.all(bookings.map(each => messageStates(salon, each))),
  ).toEqual([
    ['confirm skipped too_late'],
    ['confirm skipped no_phone'],
    ['confirm skipped not_mobile'],
    ['confirm skipped opted_out'],
  ]);
  expect(await salon.stored('inbox')).toEqual([]);
});

test('after an outage only the latest reminder goes', async () => {
  await remindAt(24 * 60, 4 * 60, 2 * 60);
  const booking = await salon.book({date: FRIDAY, time: '15:00'});
  await server.runSender();

  server.clock.set(FRIDAY, '11:30');
  expect(await sentByJob(server)).toHaveLength(1);
  expect((await messageStates(salon, booking)).sort()).toEqual([
    'confirm sent',
    'reminder queued',
    'reminder sent',
    'reminder skipped superseded',
  ]);
});

test('runs at once send nothing twice', async () => {
  for (const hour of range(10, 16)) await salon.book({time: `${hour}:00`});
  await Promise.all(range(3).map(server.runSender));
  const numbers = server.outbox
    .filter(({channel}) => channel === 'sms')
    .map(({to}) => to);
  expect(numbers).toHaveLength(6);
  expect(new Set(numbers).size).toBe(6);
  expect(await salon.owner.call('message.usage')).toMatchObject({used: 6});
});

test('a hung number holds up no other, and a dead run repeats only that one', async () => {
  for (const hour of range(10, 13)) await salon.book({time: `${hour}:00`});
  const hung = hangOnce();
  void server.runSender();
  const inFlight = await hung.reached;
  const statuses = async () =>
    (await salon.stored('notifications')).map(({status}) => status).sort();
  while ((await statuses()).join() !== 'queued,sent,sent');

  expect(await sentByJob(server)).toEqual([]);
  server.clock.advance(5 * MINUTE_MS);
  expect(await sentByJob(server)).toMatchObject([{to: inFlight}]);
  expect(await statuses()).toEqual(['sent', 'sent', 'sent']);
});

test.each([GATEWAY_DOWN, {...GATEWAY_DOWN, permanent: true}])(
  'a text in flight when its booking is cancelled stays gone after %j',
  async answer => {
    const booking = await salon.book();
    const hung = hangOnce();
    const run = server.runSender();
    await hung.reached;
    await salon.setStatus(booking, 'cancelled');
    hung.answer(answer);
    await run;

    server.clock.advance(10 * MINUTE_MS);
    await server.runSender();
    expect(await messageStates(salon, booking)).toEqual(['cancel sent']);
    expect(await salon.stored('inbox')).toEqual([]);
  },
);

test('undoing a cancellation whose text is in flight confirms again', async () => {
  const {id, updatedAt} = await salon.setStatus(
    await salon.book(),
    'cancelled',
  );
  const hung = hangOnce();
  const run = server.runSender();
  await hung.reached;
  await salon.owner.call('booking.undo', {id, updatedAt});
  hung.answer({status: 'sent'});
  await run;
  await server.runSender();
  expect(await messageStates(salon, {id})).toEqual(['confirm sent']);
});

test('bookings already made follow new reminder times, however many', async () => {
  await remindAt(24 * 60, 60);
  for (const time of ['10:00', '11:00']) {
    const recurrence = {intervalWeeks: 1, count: 50};
    await salon.book({date: FRIDAY, time, recurrence});
  }
  // A clock so fast that the request runs out of time, and leaves it to the job.
  const rushed = jest.spyOn(server.context, 'clock').mockImplementation(() => {
    server.clock.advance(1200);
    return server.clock.now();
  });
  await remindAt(120, 60);
  rushed.mockRestore();
  expect(await salon.stored('reminderSweeps')).toHaveLength(1);
  await server.tidyUp();

  const reminders = (await salon.stored('notifications')).filter(
    ({kind}) => kind === 'reminder',
  );
  expect(reminders.map(({dueAt}) => dueAt).sort()).toEqual(
    range(50).flatMap(week =>
      ['08:00', '09:00', '09:00', '10:00'].map(time =>
        at(addDays(FRIDAY, 7 * week), time),
      ),
    ),
  );
  expect(await salon.stored('reminderSweeps')).toEqual([]);
});
