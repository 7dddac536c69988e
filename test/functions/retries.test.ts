import {outcome} from '../support/apiClient';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();

test('a retried creation gets its result, and one edited since is told so', async () => {
  const {owner} = await openSalon(server);
  for (const [op, fields, edit] of [
    [
      'client.create',
      {fullName: 'Nagy Kata', phone: '06 30 123 4567'},
      {warning: 'Allergiás'},
    ],
    [
      'service.create',
      {name: 'Frufru', durationMin: 15, priceHuf: 2000},
      {priceHuf: 2500},
    ],
    ['staff.add', {name: 'Anna'}, {name: 'Szabó Anna'}],
  ]) {
    const input = {id: 'once', ...fields};
    const made = await owner.call(op, input);
    expect(await owner.call(op, input)).toEqual(made);
    expect(await outcome(owner.call(op, {...input, ...edit}))).toBe(
      'already_saved',
    );
  }
});
