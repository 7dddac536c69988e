import {faker} from '@faker-js/faker/locale/hu';
import {omit} from 'es-toolkit';

import {type Instant, toLocal} from '../../src/domain/salonClock';
import {DAY_MS} from '../../src/domain/time';
import {signIn} from './actors';
import {planDiary} from './diary';
import {regularsOf} from './guests';
import {playVisit} from './playVisit';
import {colleagues, type DemoMember, owner, salon, services} from './salon';

const openedAt = (now: Instant) => now - 45 * DAY_MS;

async function keepDiary(member: DemoMember, staffId: string, now: Instant) {
  const regulars = regularsOf(member);
  const visits = planDiary(regulars, toLocal(now));
  const act = await signIn(openedAt(now), member.contact);
  for (const {card} of regulars)
    await act(openedAt(now), 'client.create', card);
  for (const visit of visits) await playVisit(act, staffId, visit, now);
}

/** Lives a salon's last weeks through the operations that the app calls. */
export async function makeDemoSalon(now: Instant) {
  faker.seed(1);
  const opened = openedAt(now);
  const founder = await signIn(opened, owner.contact);
  const {staffId} = await founder(opened, 'salon.create', salon);

  const asOwner = await signIn(opened, owner.contact);
  await asOwner(opened, 'service.createMany', {
    services: services.map(service => omit(service, ['formulas'])),
  });
  for (const colleague of colleagues) {
    await asOwner(opened, 'staff.invite', omit(colleague, ['visits']));
  }
  // One at a time: transactions that meet wait seconds on the emulator's lock.
  await keepDiary(owner, staffId, now);
  for (const member of colleagues) await keepDiary(member, member.id, now);
}
