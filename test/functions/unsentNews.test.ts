import {FRIDAY, verifiedGuest} from '../support/guest';
import {sentByJob} from '../support/messages';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();
let salon;
beforeEach(async () => {
  salon = await openSalon(server);
  await salon.owner.call('settings.update', {smsAccents: true});
});

const change = async (op, {id, updatedAt}, fields = {}) =>
  (await salon.owner.call(op, {id, updatedAt, ...fields})).bookings[0];

const cancelAndUndo = async (booking, fields = {}) =>
  change(
    'booking.undo',
    await change('booking.setStatus', booking, {
      status: 'cancelled',
      ...fields,
    }),
  );

const sent = async () =>
  (await sentByJob(server))
    .map(({text}) => /: (.*?\d:\d\d)/.exec(text)[1])
    .sort();

test('news that is still queued outlasts a quiet change and an undone cancellation', async () => {
  let booking = await cancelAndUndo(await salon.book());
  expect(await sent()).toEqual([
    'Időpontodat visszaigazoltuk (márc. 3., szerda 10:00',
  ]);

  const {id: staffId} = await salon.addMember();
  booking = await salon.update(booking, {time: '11:00'});
  booking = await salon.update(booking, {staffId, quiet: true});
  booking = await cancelAndUndo(booking);
  expect(await sent()).toEqual([
    'Foglalásod módosult. Új időpontod: márc. 3., szerda 11:00',
  ]);

  await cancelAndUndo(booking);
  expect(await sent()).toEqual([]);
});

test("a change to a series' first booking leaves the text about the rest", async () => {
  let first = await salon.book({recurrence: {intervalWeeks: 1, count: 4}});
  first = await salon.update(first, {time: '11:00'});
  expect(await sent()).toEqual([
    '3 időpontodat visszaigazoltuk. Az első: márc. 10., szerda 10:00',
    'Időpontodat visszaigazoltuk (márc. 3., szerda 11:00',
  ]);

  await cancelAndUndo(first, {following: true});
  expect(await sent()).toEqual([
    '3 időpontod lemondva. Az első: márc. 10., szerda 10:00',
  ]);
});

test("a later booking that is cancelled drops out of its series' unsent text", async () => {
  const {bookings} = await salon.owner.call(
    'booking.create',
    await salon.bookingInput({recurrence: {intervalWeeks: 1, count: 4}}),
  );
  await salon.setStatus(bookings[1], 'cancelled');
  await salon.update(bookings[0], {time: '11:00'});
  expect(await sent()).toEqual([
    '2 időpontodat visszaigazoltuk. Az első: márc. 17., szerda 10:00',
    'Időpontod lemondva (márc. 10., szerda 10:00',
    'Időpontodat visszaigazoltuk (márc. 3., szerda 11:00',
  ]);
});

test('undoing a confirmation tells the guest, if she has heard of it', async () => {
  await salon.owner.call('settings.update', {autoConfirm: false});
  const {link} = await (await verifiedGuest(server, salon)).book();
  async function textsAfter(...steps) {
    for (const step of steps) {
      const [booking] = await salon.stored('bookings');
      await (step === 'undo'
        ? change('booking.undo', booking)
        : salon.setStatus(booking, step));
    }
    return sent();
  }
  const confirmed = ['Időpontodat visszaigazoltuk (márc. 5., péntek 10:00'];
  const notFinal = ['Időpontod mégsem végleges (márc. 5., péntek 10:00'];

  expect(await textsAfter('confirmed', 'undo')).toEqual([]);
  for (const slip of [[], ['confirmed', 'undo'], ['declined', 'undo']]) {
    expect(await textsAfter('confirmed')).toEqual(confirmed);
    expect(await textsAfter('undo', ...slip)).toEqual(notFinal);
  }

  // Her own move makes it a request again, and the page tells her so.
  expect(await textsAfter('confirmed')).toEqual(confirmed);
  await server.guestCall('booking.move', {link, date: FRIDAY, time: '12:00'});
  expect(await sent()).toEqual([]);
});
