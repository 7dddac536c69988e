import {groupBy, isEqual, omit} from 'es-toolkit';
import {outcome} from '../support/apiClient';
import {storedDocuments} from '../support/audit';
import {countReads} from '../support/countReads';
import {FRIDAY} from '../support/guest';
import {startInstance} from '../support/instance/startInstance';
import {openSalon} from '../support/salon';
import {guestSamples} from '../support/samples/guest';
import {staffRequest, staffSamples} from '../support/samples/staff';
import {withServer} from '../support/withServer';

const REMEMBERED = {
  setup: ['staff', 'services', 'exceptionDays', 'absences'],
  diary: ['monthSheets'],
};

const server = withServer();
let salon, owner;
beforeEach(async () => {
  salon = await openSalon(server);
  ({owner} = salon);
});

async function firstFreeTime(instance) {
  const asked = {
    slug: salon.slug,
    serviceIds: ['cut'],
    from: FRIDAY,
    to: FRIDAY,
  };
  return (await instance.guestCall('slots.list', asked)).days[FRIDAY][0];
}

/** The salon's documents by collection, and each revision by its own name. */
const versions = async () =>
  groupBy(await storedDocuments(server.projectId), ({path}) => {
    const [, , collection, id] = path.split('/');
    return collection === 'revisions' ? id : collection;
  });

test('every operation renews the revisions of just what it changes', async () => {
  const renewing = {setup: [], diary: []};
  async function check(op, call) {
    const before = await versions();
    await call();
    const after = await versions();
    const changed = name => !isEqual(before[name], after[name]);
    for (const [topic, collections] of Object.entries(REMEMBERED)) {
      const isDue = collections.some(changed);
      expect([op, topic, changed(topic)]).toEqual([op, topic, isDue]);
      if (isDue) renewing[topic].push(op);
    }
  }

  for (const [op, sample] of Object.entries(guestSamples(server, salon))) {
    const input = await sample();
    await check(op, () => server.guestCall(op, input));
  }
  const samples = omit(staffSamples(server, salon), ['salon.create']);
  for (const [op, sample] of Object.entries(samples)) {
    const caller = op.startsWith('account.') ? await salon.addMember() : owner;
    const input = await sample(caller);
    await check(op, () => caller.callFunction(...staffRequest(op, input)));
  }
  const invitation = await samples['staff.invite'](owner);
  await owner.call('staff.invite', invitation);
  await check('joining', () => server.signIn(invitation.contact));

  expect(renewing).toEqual({
    setup: expect.arrayContaining(['absence.set', 'account.leave', 'joining']),
    diary: expect.arrayContaining(['booking.move', 'booking.update']),
  });
});

test('what one process changes holds from the next request to another', async () => {
  const other = await startInstance(server);
  const anna = await salon.addMember();
  const bookThere = async time =>
    outcome(
      other.callAs(
        owner,
        'booking.create',
        await salon.bookingInput({date: FRIDAY, time}),
      ),
    );
  try {
    await salon.book({date: FRIDAY, time: '09:00'});
    expect(await firstFreeTime(other)).toBe('09:00');

    await owner.call('staff.remove', {id: anna.id});
    expect(await firstFreeTime(other)).toBe('09:45');

    await salon.book({date: FRIDAY, time: '09:45'});
    expect(await firstFreeTime(other)).toBe('10:30');
    expect(await bookThere('16:00')).toBe('ok');

    await owner.call('absence.set', {
      id: 'dentist',
      staffId: owner.id,
      kind: 'blocked',
      note: '',
      fromDate: FRIDAY,
      toDate: FRIDAY,
      from: '10:30',
      to: '12:00',
    });
    expect(await bookThere('11:00')).toBe('outside_hours');
    expect(await firstFreeTime(other)).toBe('12:00');

    await owner.call('exceptionDay.set', {
      date: FRIDAY,
      closed: true,
      reason: 'Leltár',
    });
    expect(await firstFreeTime(other)).toBeUndefined();
    expect(await bookThere('14:00')).toBe('outside_hours');
  } finally {
    await other.stop();
  }
});

test('an address leads nowhere once its salon is deleted, and then to its next holder', async () => {
  const {slug} = salon;
  const close = ({owner}) =>
    owner.call('account.delete', {confirmation: 'Tincs Szalon'});
  await firstFreeTime(server);
  await close(salon);
  const next = await openSalon(server, {slug});
  expect((await server.guestCall('menu.get', {slug})).team).toMatchObject([
    {id: next.owner.id},
  ]);

  await close(next);
  expect(await outcome(server.guestCall('menu.get', {slug}))).toBe(
    'salon_not_found',
  );
});

test('a removed member who keeps calling is turned away at one read', async () => {
  const anna = await salon.addMember();
  await owner.call('staff.remove', {id: anna.id});
  const series = {
    id: 'hers',
    clientId: 'anyone',
    staffId: owner.id,
    serviceIds: ['cut'],
    date: FRIDAY,
    time: '10:00',
    recurrence: {intervalWeeks: 1, count: 52},
  };
  const tryOnce = async () =>
    expect(await outcome(anna.call('booking.create', series))).toBe(
      'forbidden',
    );
  await tryOnce();
  expect(await countReads(tryOnce)).toBe(1);
});
