import {range} from 'es-toolkit';
import {datesIn, MINUTE_MS, toClockTime} from '../../src/domain/time';
import {TODAY} from '../fakes/clock';
import {newPhone, outcome} from '../support/apiClient';
import {FRIDAY, patch, verifiedGuest} from '../support/guest';
import {sentByJob, withoutLink} from '../support/messages';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const THURSDAY = '2027-03-04';
const MONDAY = '2027-03-08';
const TUESDAY = '2027-03-09';

const server = withServer();
let salon;
beforeEach(async () => {
  salon = await openSalon(server, {name: 'Tűz Stúdió'});
});

test('a week of bookings, moves and cancellations sends exactly these texts', async () => {
  await salon.owner.call('settings.update', {
    autoConfirm: false,
    reminderOffsetsMin: [24 * 60, 120],
  });
  const names = new Map();
  const bookings = {};
  async function book(fullName, fields) {
    const {id: clientId, phone} = await salon.addClient({fullName});
    names.set(phone, fullName);
    bookings[fullName] = await salon.book({clientId, ...fields});
  }
  async function request(fullName, fields) {
    const guest = await verifiedGuest(server, salon);
    names.set(guest.phone, fullName);
    await guest.book({fullName, ...fields});
    bookings[fullName] = (await salon.stored('bookings')).find(
      ({clientName}) => clientName === fullName,
    );
  }
  const lastLinkOf = name =>
    server.outbox.findLast(({to}) => names.get(to) === name).text.slice(-16);

  const diary = {
    async [`${TODAY} 08:00`]() {
      await book('Kata', {time: '11:00'});
      await book('Bea', {date: FRIDAY, time: '14:00'});
      const recurrence = {intervalWeeks: 1, count: 3};
      await book('Sára', {date: THURSDAY, time: '16:00', recurrence});
      await book('Walk-in', {time: '17:00', walkIn: true});
    },
    async [`${TODAY} 12:00`]() {
      await request('Éva', {date: MONDAY, time: '10:00'});
      await request('Dóra', {date: MONDAY, time: '11:00'});
      await request('Unanswered', {date: FRIDAY, time: '09:00'});
    },
    async [`${TODAY} 13:00`]() {
      await salon.setStatus(bookings.Éva, 'confirmed');
      await salon.setStatus(bookings.Dóra, 'declined');
    },
    [`${THURSDAY} 10:00`]: () => salon.update(bookings.Bea, {date: TUESDAY}),
    [`${FRIDAY} 15:00`]: () =>
      server.guestCall('booking.cancel', {link: lastLinkOf('Éva')}),
    async [`${MONDAY} 16:00`]() {
      const phone = newPhone();
      names.set(phone, 'Bea, new number');
      await patch(server, salon, `clients/${bookings.Bea.clientId}`, {phone});
    },
  };

  const texts = [];
  for (const date of datesIn({from: TODAY, to: TUESDAY})) {
    for (const time of range(8, 18).map(hour => toClockTime(hour * 60))) {
      server.clock.set(date, time);
      await diary[`${date} ${time}`]?.();
      for (const {to, text} of await sentByJob(server)) {
        texts.push(
          `${date.slice(5)} ${time} ${names.get(to)} < ${withoutLink(text)}`,
        );
      }
    }
  }
  expect(texts.sort()).toEqual([
    '03-03 08:00 Bea < Tüz Studio: Idöpontodat visszaigazoltuk (marc. 5., péntek 14:00). Modositas, lemondas: …',
    '03-03 08:00 Kata < Tüz Studio: Idöpontodat visszaigazoltuk (marc. 3., szerda 11:00). Modositas, lemondas: …',
    '03-03 08:00 Sára < Tüz Studio: 3 idöpontodat visszaigazoltuk. Az elsö: marc. 4., csütörtök 16:00. Részletek: …',
    '03-03 09:00 Kata < Tüz Studio: Emlékeztetö! Varunk: marc. 3., szerda 11:00. Modositas, lemondas: …',
    '03-03 13:00 Dóra < Tüz Studio: Sajnos ekkor nem tudunk fogadni: marc. 8., hétfö 11:00. Uj foglalas: …',
    '03-03 13:00 Éva < Tüz Studio: Idöpontodat visszaigazoltuk (marc. 8., hétfö 10:00). Modositas, lemondas: …',
    '03-03 16:00 Sára < Tüz Studio: Emlékeztetö! Varunk: marc. 4., csütörtök 16:00. Modositas, lemondas: …',
    '03-04 10:00 Bea < Tüz Studio: Foglalasod modosult. Uj idöpontod: marc. 9., kedd 14:00. Részletek: …',
    '03-04 14:00 Sára < Tüz Studio: Emlékeztetö! Varunk: marc. 4., csütörtök 16:00. Modositas, lemondas: …',
    '03-05 15:00 Éva < Tüz Studio: Idöpontod lemondva (marc. 8., hétfö 10:00). Uj foglalas: …',
    '03-08 14:00 Bea < Tüz Studio: Emlékeztetö! Varunk: marc. 9., kedd 14:00. Modositas, lemondas: …',
    '03-09 12:00 Bea, new number < Tüz Studio: Emlékeztetö! Varunk: marc. 9., kedd 14:00. Modositas, lemondas: …',
  ]);

  await server.tidyUp();
  const lapsed = (await salon.stored('bookings')).find(
    ({id}) => id === bookings.Unanswered.id,
  );
  expect(lapsed.history.at(-1)).toMatchObject({
    status: 'declined',
    by: {kind: 'system'},
  });
});

/** What members get by e-mail or SMS once that much more time has passed. */
async function alertsAfter(minutes) {
  server.clock.advance(minutes * MINUTE_MS);
  server.outbox.length = 0;
  await server.runSender();
  return server.outbox
    .filter(({text}) => text.startsWith('Szalonka:'))
    .map(({to, text}) => [to, text.replace(server.url, '')]);
}

test('a request left unread for ten minutes follows the member home', async () => {
  await salon.owner.call('settings.update', {autoConfirm: false});
  const anna = await salon.addMember({contact: newPhone()});
  const guest = await verifiedGuest(server, salon);
  await guest.book({id: 'open', staffId: anna.id, date: TUESDAY});
  await guest.book({id: 'answered', staffId: anna.id});
  const [answered] = await salon.stored('bookings');
  await salon.setStatus(answered, 'confirmed');

  const ids = (await salon.stored('inbox'))
    .filter(({staffId}) => staffId === salon.owner.id)
    .map(({id}) => id);
  expect(await outcome(anna.call('inbox.markRead', {ids}))).toBe('forbidden');
  await salon.owner.call('inbox.markRead', {ids});

  expect(await alertsAfter(8)).toEqual([]);
  expect(await alertsAfter(2)).toEqual([
    [
      anna.contact,
      'Szalonka: Uj foglalasi kérelem (marc. 9., kedd 10:00). Megnyitas: /site/app/',
    ],
  ]);
  expect(await alertsAfter(10)).toEqual([]);
});

test('of online changes, only those to the next two days are chased', async () => {
  await salon.owner.call('push.register', {token: 'her-phone'});
  expect([...server.pushTokens]).toEqual([['her-phone', salon.owner.id]]);

  const guest = await verifiedGuest(server, salon);
  await guest.book({date: TUESDAY});
  const {link} = await guest.book({date: THURSDAY, time: '15:00'});
  expect(await sentByJob(server, 'push')).toHaveLength(2);
  expect(await alertsAfter(10)).toEqual([
    [
      salon.owner.contact,
      expect.stringContaining('(márc. 4., csütörtök 15:00)'),
    ],
  ]);

  await server.guestCall('booking.move', {link, date: MONDAY, time: '10:00'});
  expect(await alertsAfter(10)).toEqual([
    [salon.owner.contact, expect.stringContaining('A vendég áthelyezte')],
  ]);
  await server.guestCall('booking.cancel', {link});
  expect(await alertsAfter(10)).toEqual([]);
});
