import {range, uniq} from 'es-toolkit';
import {checkSheets} from '../../functions/src/data/checkSheets';
import {salonData} from '../../functions/src/data/collections';
import {BLANK_DETAILS} from '../../src/domain/clients/details';
import {MINUTE_MS} from '../../src/domain/time';
import {newPhone} from '../support/apiClient';
import {FRIDAY} from '../support/guest';
import {uploadPhoto} from '../support/images';
import {startInstance} from '../support/instance/startInstance';
import {IS_LONG_RUN} from '../support/longRun';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();

// The emulator keeps a dead process's locks for a minute, so a death in an open
// transaction is left to the long run.
const MOMENTS = IS_LONG_RUN ? ['afterCommit', 'beforeCommit'] : ['afterCommit'];

const YEAR = {date: FRIDAY, recurrence: {intervalWeeks: 1, count: 52}};

let salon;
beforeEach(async () => {
  salon = await openSalon(server);
});

async function dieIn(crash, work) {
  const instance = await startInstance(server, crash);
  try {
    await expect(work(instance)).rejects.toThrow('fetch failed');
    expect(await instance.ended).toBe('SIGKILL');
  } finally {
    await instance.stop();
  }
}

const untilNotBusy = attempt =>
  attempt().catch(error =>
    error.code === 'busy' ? untilNotBusy(attempt) : Promise.reject(error),
  );

const liveCards = async () =>
  (await salon.stored('clients')).filter(({deleted}) => !deleted);

describe.each(MOMENTS)('a process is killed %s', moment => {
  async function killedAndRetried(op, input) {
    await dieIn({[moment]: 1}, instance =>
      instance.callAs(salon.owner, op, input),
    );
    const result = await untilNotBusy(() => salon.owner.call(op, input));
    expect((await checkSheets(salonData(server.db, salon.id))).wrong).toEqual(
      [],
    );
    return result;
  }

  /** With more bookings than one transaction goes through. */
  async function regularGuest() {
    const card = await salon.addClient({
      fullName: 'Török Éva',
      notes: 'Kávét kér',
    });
    await salon.book({...YEAR, clientId: card.id});
    await uploadPhoto(salon.owner, {clientId: card.id});
    return card;
  }

  test('a series is there once, with one confirmation', async () => {
    const {bookings} = await killedAndRetried(
      'booking.create',
      await salon.bookingInput(YEAR),
    );

    expect(bookings).toHaveLength(52);
    expect(await salon.stored('bookings')).toHaveLength(52);
    expect((await liveCards())[0].bookedDates).toEqual(
      bookings.map(({date}) => date),
    );
    expect(await salon.stored('notifications')).toHaveLength(1 + 52);
  });

  test('an import adds each guest once', async () => {
    const cards = range(100).map(index => ({
      ...BLANK_DETAILS,
      fullName: `Vendég ${index}`,
      phone: index % 2 ? newPhone() : null,
    }));
    await salon.owner.call('client.import', {cards: cards.slice(0, 30)});
    await killedAndRetried('client.import', {cards});

    const namesOn = list => list.map(({fullName}) => fullName).sort();
    expect(namesOn(await liveCards())).toEqual(namesOn(cards));
  });

  test('a merge brings everything over once', async () => {
    const {id} = await regularGuest();
    const kept = await salon.addClient({notes: 'Teát kér'});
    await killedAndRetried('client.merge', {id, intoId: kept.id});

    const [card, ...others] = await liveCards();
    expect([card.id, card.photoCount, card.bookedDates.length, others]).toEqual(
      [kept.id, 1, 52, []],
    );
    expect(card.notes.match(/Teát|Kávét/g)).toEqual(['Teát', 'Kávét']);
    expect(await salon.stored(`clients/${kept.id}/photos`)).toHaveLength(1);
    expect(
      (await salon.stored('bookings')).map(({clientId}) => clientId),
    ).toEqual(Array(52).fill(kept.id));
  });

  test('a deletion leaves her bookings and nothing of her', async () => {
    const {id, phone} = await regularGuest();
    await killedAndRetried('client.delete', {id});

    const [bookings, cards, ...rest] = await Promise.all(
      ['bookings', 'clients', 'notifications', 'photoFiles'].map(salon.stored),
    );
    expect(bookings.map(({status}) => status)).toEqual(
      Array(52).fill('cancelled'),
    );
    expect(JSON.stringify([bookings, cards])).not.toMatch(
      new RegExp(`Török|Kávét|${phone.slice(1)}`),
    );
    expect(rest).toEqual([[], []]);
  });
});

test('a sender that is killed loses no text, and repeats only those in flight', async () => {
  const bookAt = async hour => {
    const {id, phone} = await salon.addClient();
    await salon.book({clientId: id, time: `${hour}:00`});
    return phone;
  };
  const recipients = () =>
    server.outbox.filter(({channel}) => channel === 'sms').map(({to}) => to);
  const settled = await bookAt(10);
  await server.runSender();
  const waiting = [];
  for (const hour of range(11, 16)) waiting.push(await bookAt(hour));

  await dieIn({beforeText: 2}, instance => instance.call('sendMessages', {}));
  const [, inFlight, ...more] = recipients();
  expect(waiting).toContain(inFlight);
  await server.runSender();
  expect([recipients(), more]).toEqual([[settled, inFlight], []]);

  server.clock.advance(5 * MINUTE_MS);
  await server.runSender();
  expect(recipients().sort()).toEqual([settled, inFlight, ...waiting].sort());
  const texts = await salon.stored('notifications');
  expect([texts.length, uniq(texts.map(({status}) => status))]).toEqual([
    6,
    ['sent'],
  ]);
});
