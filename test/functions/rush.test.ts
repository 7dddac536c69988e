import {randomUUID} from 'node:crypto';
import {difference, range, sortBy, windowed} from 'es-toolkit';
import {checkSheets} from '../../functions/src/data/checkSheets';
import {salonData} from '../../functions/src/data/collections';
import {signGuestToken} from '../../functions/src/gate/guestToken';
import {toClockTime} from '../../src/domain/time';
import {newPhone, outcome} from '../support/apiClient';
import {FRIDAY} from '../support/guest';
import {startInstance} from '../support/instance/startInstance';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();

let instances;
beforeEach(async () => {
  instances = await Promise.all(range(3).map(() => startInstance(server)));
});
afterEach(() => Promise.all(instances.map(each => each.stop())));

test('200 guests and members at once, through three processes, book no time twice', async () => {
  const salon = await openSalon(server);
  const team = [salon.owner, await salon.addMember()];

  function attempt(id, index) {
    const instance = instances[index % instances.length];
    const member = team[index % team.length];
    const visit = {
      id,
      serviceIds: [index % 11 === 0 ? 'colour' : 'cut'],
      date: FRIDAY,
      time: toClockTime(600 + ((index % 7) % 4) * 15),
    };
    if (index % 5 === 0) {
      return instance.callAs(member, 'booking.create', {
        ...visit,
        staffId: member.id,
        walkIn: true,
      });
    }
    return instance.guestCall('booking.create', {
      ...visit,
      slug: salon.slug,
      token: signGuestToken(server.context, salon.id, newPhone()),
      fullName: `Vendég ${index}`,
      staffId: index % 5 < 3 ? member.id : null,
    });
  }
  const ids = range(200).map(() => randomUUID());
  const answers = await Promise.all(ids.map(attempt).map(outcome));

  expect(difference(answers, ['ok', 'slot_taken', 'busy'])).toEqual([]);
  const bookings = sortBy(await salon.stored('bookings'), ['staffId', 'start']);
  expect(bookings.map(({id}) => id).sort()).toEqual(
    ids.filter((_, index) => answers[index] === 'ok').sort(),
  );
  expect(new Set(bookings.map(({staffId}) => staffId)).size).toBe(team.length);
  expect(
    windowed(bookings, 2).filter(
      ([first, next]) =>
        first.staffId === next.staffId && next.start < first.end,
    ),
  ).toEqual([]);
  expect(await salon.stored('clients')).toHaveLength(
    bookings.filter(({source}) => source === 'online').length,
  );
  expect(await checkSheets(salonData(server.db, salon.id))).toEqual({
    checked: 2,
    wrong: [],
  });
}, 240_000);
