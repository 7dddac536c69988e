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
