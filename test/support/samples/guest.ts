import {randomUUID} from 'node:crypto';
import {once} from 'es-toolkit';
import {FRIDAY} from '../guest';

const DATES = {from: FRIDAY, to: '2027-04-30'};

/** For each of a guest's operations, makes a good input. */
export function guestSamples(server, {slug, owner}) {
  const visit = {slug, serviceIds: ['cut'], staffId: owner.id};
  async function freeStart() {
    const {days} = await server.guestCall('slots.list', {...visit, ...DATES});
    const [date, [time]] = Object.entries(days).find(([, times]) => times[0]);
    return {date, time};
  }
  const request = async () => ({
    ...visit,
    ...(await freeStart()),
    id: randomUUID(),
    token: await server.guestToken(slug),
    fullName: 'Török Éva',
    maxPriceHuf: 6000,
  });
  const linked = once(async () => ({
    link: (await server.guestCall('booking.create', await request())).link,
  }));
  return {
    'menu.get': () => ({slug}),
    'slots.list': () => ({...visit, ...DATES}),
    'booking.create': request,
    'booking.get': linked,
    'booking.slots': async () => ({...(await linked()), ...DATES}),
    'booking.move': async () => ({...(await linked()), ...(await freeStart())}),
    'booking.cancel': linked,
  };
}
