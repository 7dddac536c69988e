import {faker} from '@faker-js/faker/locale/hu';
import {mapValues} from 'es-toolkit';

import {sendDueMessages} from '../../functions/src/messaging/job/sendDueMessages';
import {type Instant, toLocal} from '../../src/domain/salonClock';
import {addDays, DAY_MS, mondayOf, toClockTime} from '../../src/domain/time';
import {type Actor, serverAt, signIn} from './actors';
import {bookOnline} from './bookOnline';
import {planDiary, specialHours} from './diary';
import {foundSalon} from './foundSalon';
import {regularsOf} from './guests';
import {playVisit} from './playVisit';
import {type DemoMember, team} from './salon';

const foundedAt = (now: Instant) => now - 30 * DAY_MS;

async function noteUnusualDays(asOwner: Actor, now: Instant) {
  const today = toLocal(now).date;
  const hours = specialHours(toLocal(now));
  if (hours) {
    await asOwner(now, 'exceptionDay.set', {
      ...mapValues(hours, toClockTime),
      date: today,
      closed: false,
      reason: 'Születésnapos a szalon',
    });
  }
  const monday = addDays(mondayOf(today), 21);
  await asOwner(now, 'exceptionDay.set', {
    date: monday,
    closed: true,
    reason: 'Továbbképzés',
  });
  await asOwner(now, 'absence.set', {
    id: 'holiday',
    staffId: 'reka',
    kind: 'leave',
    fromDate: addDays(monday, 1),
    toDate: addDays(monday, 5),
  });
}

async function keepDiary(member: DemoMember, staffId: string, now: Instant) {
  const regulars = regularsOf(member);
  const act = await signIn(foundedAt(now), member.contact);
  for (const {card} of regulars) {
    await act(foundedAt(now), 'client.create', card);
  }
  for (const visit of planDiary(regulars, toLocal(now))) {
    await playVisit(act, staffId, visit, now);
  }
}

async function takeOnlineBookings(asOwner: Actor, now: Instant) {
  await bookOnline(now, {
    serial: 1,
    fullName: 'Tóthné Molnár Zsuzsa',
    serviceIds: ['pedicure'],
  });
  await asOwner(now, 'settings.update', {autoConfirm: false});
  await bookOnline(now, {
    serial: 2,
    fullName: 'Farkas Dóra',
    serviceIds: ['roots', 'cut'],
  });
}

/** Lives a salon's last weeks through the operations that the app calls. */
export async function makeDemoSalon(now: Instant) {
  faker.seed(1);
  const {asOwner, idOf} = await foundSalon(foundedAt(now));
  await noteUnusualDays(asOwner, now);
  // One at a time: transactions that meet wait seconds on the emulator's lock.
  for (const member of team) await keepDiary(member, idOf(member), now);
  await takeOnlineBookings(asOwner, now);
  // What is due by now goes out here, and so never reaches the outbox.
  await sendDueMessages(serverAt(now));
}
