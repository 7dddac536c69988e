import {type Instant, toLocal} from '../../src/domain/salonClock';
import {addDays} from '../../src/domain/time';
import {asGuest, proveContact} from './actors';
import {demoPhone} from './guests';
import {salon} from './salon';

type Newcomer = {serial: number; fullName: string; serviceIds: string[]};

/** A new guest takes the first time that the page offers from tomorrow. */
export async function bookOnline(
  at: Instant,
  {serial, fullName, serviceIds}: Newcomer,
) {
  const visit = {slug: salon.slug, serviceIds};
  const from = addDays(toLocal(at).date, 1);
  const range = {from, to: addDays(from, 30)};
  const {days} = await asGuest(at, 'slots.list', {...visit, ...range});
  const [slot] = Object.entries(days).flatMap(([date, times]) =>
    times.map(time => ({date, time})),
  );
  if (!slot) throw new Error(`The demo salon has no time for ${fullName}.`);

  await asGuest(at, 'booking.create', {
    ...visit,
    ...slot,
    id: `online-${serial}`,
    fullName,
    token: await proveContact(at, demoPhone(serial), salon.slug),
  });
}
